import {useNavigation, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Keyboard} from 'react-native';
import Button from '../../components/controls/button';
import {ActionBar} from '../../components/controls/form';
import WriteError from '../../components/states/write_error';
import {useStore} from '../../hooks/use_store';
import CommitSheet from './commit_sheet';
import {useCommit} from './use_commit';
import {useSheetContent} from './use_sheet_content';

/**
 * The button that opens the commit sheet, for the `repoFullName` and `branch` of the route.
 *
 * @param {object} props
 * @param {boolean} [props.isHidden] Hides the button. Unmounting would interrupt a commit's navigation.
 * @param {object} props.draft From `useFileDraft`. Cleared by a successful commit.
 * @param {() => object | null} props.createChange Returns the FileChange to preview, or null if the
 *   input is invalid. It is called once, so that exactly the previewed change is committed.
 * @param {(change: object) => void} props.onCommitted Navigates after a commit to the same branch.
 * @param {() => void} [props.onReload] Called when the user answers a stale file.
 * @param {(message: string) => void} [props.onPathError] Called when the new path is in use.
 */
function CommitBar({
  label = 'Review and commit',
  variant = 'primary',
  isHidden,
  isDisabled,
  draft,
  createChange,
  onCommitted,
  reloadLabel = 'Reload the file',
  onReload,
  onPathError,
}) {
  const navigation = useNavigation();
  const {repoFullName, branch} = useRoute().params;
  const {messages} = useStore();
  const sheet = useSheetContent();
  const change = sheet.content;

  async function leaveScreen({newBranch}) {
    await sheet.close();
    messages.showToast({text: `Committed to ${newBranch ?? branch}`});
    if (newBranch) {
      navigation.replace('NewPullRequest', {
        repoFullName,
        base: branch,
        head: newBranch,
      });
    } else {
      onCommitted(change);
    }
  }

  function showPathError(message) {
    onPathError(message);
    sheet.close();
  }

  const commit = useCommit({
    repoFullName,
    branch,
    change,
    draft,
    onDone: leaveScreen,
    onPathError: showPathError,
  });

  // A commit can fail after its sheet was closed. The screen shows a path error itself.
  const {error, clearError} = commit.write;
  const showsError = !change && error && error.field !== 'path';

  function dismissSheet() {
    return sheet.close().then(clearError);
  }

  function openSheet() {
    Keyboard.dismiss();
    const createdChange = createChange();
    if (createdChange) {
      clearError();
      sheet.open(createdChange);
    }
  }

  return (
    <>
      {!isHidden && (
        <ActionBar>
          {showsError && <WriteError write={commit.write} />}
          <Button
            variant={variant}
            icon="git-commit"
            label={label}
            isPending={commit.write.isPending && !change}
            isDisabled={isDisabled}
            onPress={openSheet}
          />
        </ActionBar>
      )}
      <CommitSheet
        isOpen={sheet.isOpen}
        onClose={sheet.handleClosed}
        change={change}
        commit={commit}
        reloadLabel={reloadLabel}
        onReload={() => dismissSheet().then(onReload)}
      />
    </>
  );
}

export default observer(CommitBar);
