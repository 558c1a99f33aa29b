import {observer} from 'mobx-react-lite';
import PickerSheet from '../../components/sheets/picker_sheet';
import {useStore} from '../../hooks/use_store';
import {UNGROUPED_NAME} from '../../utils/star_rules';

/** Moves the star of `row` to another group. */
function MoveSheet({isOpen, onClose, row}) {
  const {stars, messages} = useStore();
  const groups = [...stars.groups.items, {id: null, name: UNGROUPED_NAME}];

  function moveToGroup(groupId) {
    onClose();
    stars.notes.saveNote(row, {groupId}).catch(messages.showError);
  }

  return (
    <PickerSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Move to group"
      searchPlaceholder="Search groups"
      options={groups.map(({id, name}) => ({
        value: id,
        label: name,
        icon: id ? 'file-directory' : 'star',
      }))}
      selectedValues={[stars.groups.getRecord(row.groupId)?.id ?? null]}
      onSelect={moveToGroup}
    />
  );
}

export default observer(MoveSheet);
