import {useNavigation, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';
import Button from '../../components/controls/button';
import {ActionBar} from '../../components/controls/form';
import WriteError from '../../components/states/write_error';
import {useStore} from '../../hooks/use_store';
import CommitSheet from './commit_sheet';
import {useCommit} from './use_commit';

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
 * @param {(message: string) => void} [props.onPathError]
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
  const [change, setChange] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const [result, setResult] = useState(null);
  const closeSheet = () => setIsOpen(false);
  const commit = useCommit({
    repoFullName,
    branch,
    change,
    draft,
    onDone: ({newBranch}) => {
      setResult({change, newBranch});
      closeSheet();
    },
  });
  const {error} = commit.write;

  const showPathError = useEffectEvent(message => {
    if (onPathError) {
      onPathError(message);
    } else {
      messages.showToast({text: message});
    }
    closeSheet();
  });
  useEffect(() => {
    if (error?.field === 'path') {
      showPathError(error.message);
    }
  }, [error]);

  const leaveScreen = useEffectEvent(() => {
    const {newBranch} = result;
    messages.showToast({text: `Committed to ${newBranch ?? branch}`});
    if (newBranch) {
      navigation.replace('NewPullRequest', {
        repoFullName,
        base: branch,
        head: newBranch,
      });
    } else {
      onCommitted(result.change);
    }
  });
  // The sheet is a native modal, so its screen is removed only once it has gone.
  useEffect(() => {
    if (result && !change) {
      leaveScreen();
    }
  }, [result, change]);

  function openSheet() {
    const createdChange = createChange();
    if (createdChange) {
      Keyboard.dismiss();
      commit.write.clearError();
      setChange(createdChange);
      setIsOpen(true);
    }
  }

  return (
    <>
      {!isHidden && (
        <ActionBar>
          {/* A commit can fail after its sheet was closed. */}
          {!change && error && <WriteError write={commit.write} />}
          <Button
            variant={variant}
            icon="git-commit"
            label={label}
            isPending={commit.write.isPending && !isOpen}
            isDisabled={isDisabled}
            onPress={openSheet}
          />
        </ActionBar>
      )}
      <CommitSheet
        isOpen={isOpen}
        onClose={() => {
          closeSheet();
          setChange(null);
          commit.write.clearError();
        }}
        change={change}
        commit={commit}
        reloadLabel={reloadLabel}
        onReload={() => {
          closeSheet();
          onReload();
        }}
        onLeave={closeSheet}
      />
    </>
  );
}

export default observer(CommitBar);
