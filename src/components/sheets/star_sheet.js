import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {useDraft} from '../../hooks/use_draft';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {
  cleanReason,
  countCharacters,
  getGroupNameError,
  getReasonError,
  REASON_LIMIT,
  UNGROUPED_NAME,
} from '../../utils/star_rules';
import Button from '../controls/button';
import Chip from '../controls/chip';
import TextField from '../controls/text_field';
import RepositoryName from '../repository_name';
import WriteError from '../states/write_error';
import Text from '../text';
import Sheet from './sheet';

const GroupChoice = observer(function GroupChoice({value, onChange}) {
  const {groups} = useStore().stars;
  const isCreating = value.newGroupName !== null;
  const selectedId = groups.getRecord(value.groupId)?.id ?? null;
  return (
    <View>
      <Text variant="meta" weight="semibold">
        Group
      </Text>
      <View style={styles.chips}>
        {[{id: null, name: UNGROUPED_NAME}, ...groups.items].map(group => {
          const isSelected = !isCreating && group.id === selectedId;
          return (
            <Chip
              key={group.id}
              label={group.name}
              icon={isSelected && 'check'}
              isSelected={isSelected}
              onPress={() => onChange({groupId: group.id, newGroupName: null})}
            />
          );
        })}
        <Chip
          label="New group"
          icon={isCreating ? 'check' : 'plus'}
          isSelected={isCreating}
          onPress={() => onChange({newGroupName: value.newGroupName ?? ''})}
        />
      </View>
    </View>
  );
});

/**
 * Edits the reason and group of `repository`. Input is a draft until it is saved.
 *
 * @param {object} props
 * @param {{repoId: number, repoFullName: string}} props.repository
 * @param {boolean} [props.addsStar] Saving stars the repository first.
 * @param {Function} [props.onStarred]
 */
function StarSheet({isOpen, onClose, repository, addsStar, onStarred}) {
  const {stars} = useStore();
  const note = stars.notes.getRecord(repository.repoId);
  const draft = useDraft(`star/${repository.repoId}`, {
    reason: note?.reason ?? '',
    groupId: note?.groupId ?? null,
    newGroupName: null,
  });
  const {reason, newGroupName} = draft.value;
  const updateDraft = changes => draft.setValue({...draft.value, ...changes});

  const save = useWrite(
    async () => {
      if (addsStar) {
        await stars.addStar(repository);
        onStarred?.();
      }
      await stars.saveNote(repository, draft.value);
      draft.clear();
      onClose();
    },
    {showsErrorInline: true, isLocal: !addsStar},
  );

  const reasonError = getReasonError(reason);
  const groupNameError =
    newGroupName === null ? null : getGroupNameError(newGroupName);

  function closeSheet() {
    save.clearError();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={addsStar ? 'Star with reason' : 'Reason and group'}
      footer={
        <>
          <WriteError write={save} />
          <View style={styles.actions}>
            {draft.hasDraft && (
              <Button
                label="Discard"
                accessibilityLabel="Discard changes"
                isDisabled={save.isPending}
                onPress={() => {
                  draft.clear();
                  closeSheet();
                }}
              />
            )}
            <Button
              label={addsStar ? 'Star and save' : 'Save'}
              variant="primary"
              isPending={save.isPending}
              isDisabled={
                save.isDisabled || Boolean(reasonError || groupNameError)
              }
              onPress={save.run}
              style={styles.save}
            />
          </View>
        </>
      }>
      <RepositoryName repoFullName={repository.repoFullName} />
      <TextField
        multiline
        label="Reason"
        placeholder="What will you want this for?"
        editable={!save.isPending}
        value={reason}
        error={reasonError}
        hint={`${countCharacters(cleanReason(reason))} of ${REASON_LIMIT} · stays on this device`}
        onChangeText={text => updateDraft({reason: text})}
      />
      <GroupChoice value={draft.value} onChange={updateDraft} />
      {newGroupName !== null && (
        <TextField
          autoFocus
          label="Group name"
          value={newGroupName}
          error={newGroupName !== '' && groupNameError}
          onChangeText={text => updateDraft({newGroupName: text})}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 2,
    rowGap: 4,
  },
  actions: {flexDirection: 'row', gap: 8},
  save: {flex: 1},
});

export default observer(StarSheet);
