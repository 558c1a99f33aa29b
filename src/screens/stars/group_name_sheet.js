import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import Button from '../../components/controls/button';
import TextField from '../../components/controls/text_field';
import Sheet from '../../components/sheets/sheet';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {GROUP_NAME_LIMIT} from '../../utils/star_rules';

const GroupNameForm = observer(function GroupNameForm({group, onSaved}) {
  const {groups} = useStore().stars;
  const [name, setName] = useState(group?.name ?? '');
  const save = useWrite(
    async () => {
      await (group
        ? groups.renameGroup(group.id, name)
        : groups.createGroup(name));
      onSaved();
    },
    {showsErrorInline: true, isLocal: true},
  );
  return (
    <>
      <TextField
        autoFocus
        label="Group name"
        hint={`Up to ${GROUP_NAME_LIMIT} characters`}
        returnKeyType="done"
        value={name}
        error={save.error?.message}
        onChangeText={text => {
          setName(text);
          save.clearError();
        }}
        onSubmitEditing={() => save.run()}
      />
      <Button
        label={group ? 'Rename' : 'Create group'}
        variant="primary"
        isPending={save.isPending}
        onPress={save.run}
      />
    </>
  );
});

/** Renames `group`, or creates a group when it is null. */
export default function GroupNameSheet({isOpen, onClose, group}) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={group ? 'Rename group' : 'New group'}>
      <GroupNameForm group={group} onSaved={onClose} />
    </Sheet>
  );
}
