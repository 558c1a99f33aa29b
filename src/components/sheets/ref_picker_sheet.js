import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useRepository} from '../../hooks/use_repository';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import Button from '../controls/button';
import SegmentedControl from '../controls/segmented_control';
import Text from '../text';
import PickerSheet from './picker_sheet';
import {useRefNames} from './use_ref_names';

const KINDS = {
  branches: {label: 'Branches', icon: 'git-branch'},
  tags: {label: 'Tags', icon: 'tag'},
};
const KIND_OPTIONS = Object.entries(KINDS).map(([value, {label}]) => ({
  value,
  label,
}));

function listOptions(names, {kind, defaultBranch}) {
  const hasDefault = kind === 'branches' && defaultBranch && names.length > 0;
  const sortedNames = hasDefault
    ? [defaultBranch, ...names.filter(name => name !== defaultBranch)]
    : names;
  return sortedNames.map((name, index) => ({
    value: name,
    label: name,
    icon: KINDS[kind].icon,
    subtitle: hasDefault && index === 0 ? 'Default branch' : undefined,
  }));
}

/** Chooses a branch or tag: calls `onSelect(name)`, then `onClose`. It loads nothing while closed. */
function RefPickerSheet({
  isOpen,
  onClose,
  repoFullName,
  selectedRef,
  onSelect,
  branchesOnly,
  title = branchesOnly ? 'Branch' : 'Branch or tag',
}) {
  const {session} = useStore();
  const [kind, setKind] = useState('branches');
  const [term, setTerm] = useState('');
  const repository = useRepository(isOpen ? repoFullName : null);
  const {names, resource, isSearching} = useRefNames({
    repoFullName,
    kind,
    term,
    isOpen,
  });

  function renderFooter() {
    if (isSearching && !resource.hasData) {
      return (
        <Button
          label={`Search all ${kind}`}
          isPending={!resource.error}
          onPress={resource.refresh}
        />
      );
    }
    if (resource.hasMore) {
      return (
        <Button
          label={`Load more ${kind}`}
          isPending={resource.isFetching}
          onPress={resource.loadMore}
        />
      );
    }
    return (
      isSearching &&
      !session.isSignedIn && (
        <Text variant="meta" color="muted" style={styles.hint}>
          Not listed? Type the name from its start, or sign in to search inside
          names.
        </Text>
      )
    );
  }

  return (
    <PickerSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      resource={resource}
      options={listOptions(names, {
        kind,
        defaultBranch: repository.data?.default_branch,
      })}
      selectedValues={[selectedRef]}
      onSelect={name => {
        onSelect(name);
        onClose();
      }}
      onSearch={setTerm}
      searchPlaceholder={`Search ${kind}`}
      emptyText={`No ${kind} yet`}
      header={
        !branchesOnly && (
          <SegmentedControl
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
            style={styles.kinds}
          />
        )
      }
      footer={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  kinds: {marginBottom: 4, marginHorizontal: GUTTER},
  hint: {textAlign: 'center'},
});

export default observer(RefPickerSheet);
