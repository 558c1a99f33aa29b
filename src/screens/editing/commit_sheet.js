import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {isWorkflowChange} from '../../api/github/file_writes';
import Button from '../../components/controls/button';
import SubmitButton from '../../components/controls/submit_button';
import DiffList from '../../components/diff/diff_list';
import {SheetScrollView} from '../../components/sheets/scrollables';
import Sheet from '../../components/sheets/sheet';
import WriteError from '../../components/states/write_error';
import Text from '../../components/text';
import {createChangePreview} from '../../utils/change_preview';
import CommitFields from './commit_fields';
import {omitFieldError} from './field_errors';

const LIST_HEIGHT_RATIO = 0.6;
const BRANCH_RULE_MESSAGE = /protected|rule violation|pull request/i;

function ChangePreview({change, header}) {
  const {height} = useWindowDimensions();
  const files = useMemo(() => [createChangePreview(change)], [change]);
  return (
    <View style={[styles.list, {height: height * LIST_HEIGHT_RATIO}]}>
      <DiffList
        files={files}
        header={header}
        renderScrollComponent={SheetScrollView}
      />
    </View>
  );
}

function CommitActions({change, commit, reloadLabel, onReload}) {
  const {write, fieldProps} = commit;
  const {error} = write;
  if (error?.isStaleFile) {
    return (
      <>
        <WriteError write={write} />
        <Button
          variant="primary"
          icon="sync"
          label={reloadLabel}
          isDisabled={write.isDisabled}
          onPress={onReload}
        />
      </>
    );
  }
  const isRefusedByRule =
    !fieldProps.values.usesNewBranch &&
    BRANCH_RULE_MESSAGE.test(error?.message);
  return (
    <>
      {error?.kind === 'permission' && isWorkflowChange(change) && (
        <Text variant="meta" color="muted">
          Files in .github/workflows also need the workflow scope.
        </Text>
      )}
      {isRefusedByRule && (
        <Button
          icon="git-branch"
          label="Use a new branch"
          onPress={() => fieldProps.onChange({usesNewBranch: true})}
        />
      )}
      <SubmitButton label="Commit" write={omitFieldError(write)} />
    </>
  );
}

/** Shows the diff of `change` below the fields of `commit`, from `useCommit`. */
function CommitSheet({isOpen, onClose, change, commit, ...actionProps}) {
  return (
    <Sheet
      hasOwnList
      isOpen={isOpen}
      onClose={onClose}
      title="Commit changes"
      footer={
        change && (
          <CommitActions change={change} commit={commit} {...actionProps} />
        )
      }>
      {change && (
        <ChangePreview
          change={change}
          header={<CommitFields {...commit.fieldProps} />}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({list: {flexShrink: 1, marginBottom: 12}});

export default observer(CommitSheet);
