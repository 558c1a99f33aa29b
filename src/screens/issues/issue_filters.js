import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/controls/button';
import Chip from '../../components/controls/chip';
import {
  ASSIGNEES_FIELD,
  LABELS_FIELD,
} from '../../components/conversation/metadata_fields';
import StateFilter from '../../components/conversation/state_filter';
import PickerSheet from '../../components/sheets/picker_sheet';
import {useSheetResource} from '../../hooks/use_sheet_resource';
import {GUTTER} from '../../theme/tokens';
import {toggleValue} from '../../utils/selections';

const UNASSIGNED = 'none';

const GENERAL_ASSIGNEE_OPTIONS = [
  {value: null, label: 'Anyone', icon: 'people'},
  {value: UNASSIGNED, label: 'Unassigned', icon: 'circle-slash'},
];

const LabelFilter = observer(function LabelFilter({
  repoFullName,
  labels,
  onChange,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const resource = useSheetResource(
    LABELS_FIELD.createRequest(repoFullName),
    isOpen,
  );
  return (
    <>
      <Chip
        opensPicker
        label={labels.join(', ') || 'Label'}
        accessibilityLabel={`Label filter: ${labels.join(', ') || 'any'}`}
        isSelected={labels.length > 0}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Filter by label"
        emptyText={LABELS_FIELD.emptyText}
        resource={resource}
        options={resource.items.map(LABELS_FIELD.getOption)}
        selectedValues={labels}
        onSelect={name => onChange(toggleValue(labels, name))}
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
      />
    </>
  );
});

const AssigneeFilter = observer(function AssigneeFilter({
  repoFullName,
  assignee,
  onChange,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const resource = useSheetResource(
    ASSIGNEES_FIELD.createRequest(repoFullName),
    isOpen,
  );
  const name = assignee === UNASSIGNED ? 'Unassigned' : assignee;
  const userOptions = resource.items.map(ASSIGNEES_FIELD.getOption);
  return (
    <>
      <Chip
        opensPicker
        label={name ?? 'Assignee'}
        accessibilityLabel={`Assignee filter: ${name ?? 'anyone'}`}
        isSelected={assignee !== null}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Filter by assignee"
        resource={resource}
        options={
          resource.hasData ? [...GENERAL_ASSIGNEE_OPTIONS, ...userOptions] : []
        }
        selectedValues={[assignee]}
        onSelect={value => {
          onChange(value);
          setIsOpen(false);
        }}
      />
    </>
  );
});

export default function IssueFilters({
  repoFullName,
  filters,
  onChange,
  newAction,
}) {
  return (
    <>
      <StateFilter
        state={filters.state}
        onChange={state => onChange({...filters, state})}
        newAction={newAction}
      />
      <View style={styles.row}>
        <LabelFilter
          repoFullName={repoFullName}
          labels={filters.labels}
          onChange={labels => onChange({...filters, labels})}
        />
        <AssigneeFilter
          repoFullName={repoFullName}
          assignee={filters.assignee}
          onChange={assignee => onChange({...filters, assignee})}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER},
});
