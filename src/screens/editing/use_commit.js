import {createBranchRequest} from '../../api/github/branches';
import {commitFile} from '../../api/github/file_writes';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {getBaseName} from '../../utils/file_paths';
import {cleanName, getBranchNameError} from '../../utils/git_names';
import {getFieldError, requireValidInput} from './field_errors';

function getDefaultMessage({path, newPath, sha, text}) {
  if (newPath) {
    return `Rename ${path} to ${newPath}`;
  }
  const name = getBaseName(path);
  if (text === null) {
    return `Delete ${name}`;
  }
  return `${sha === null ? 'Create' : 'Update'} ${name}`;
}

/**
 * The fields, validation and write of the commit sheet. `onDone` receives `{newBranch}`.
 * The calling component must be an `observer`.
 */
export function useCommit({
  repoFullName,
  branch,
  change,
  draft,
  onDone,
  onPathError,
}) {
  const {api} = useStore();
  const branchResource = useResource(createBranchRequest(repoFullName, branch));
  const isProtected = Boolean(branchResource.data?.protected);
  // An empty repository has no commit to branch from.
  const canBranch = branchResource.data !== null;
  const {
    message = change && getDefaultMessage(change),
    usesNewBranch = isProtected,
    branchName = '',
  } = draft.commitDraft.value;
  const newBranch = usesNewBranch ? cleanName(branchName) : undefined;

  async function submitCommit() {
    requireValidInput('message', !message.trim() && 'Enter a commit message');
    requireValidInput(
      'branchName',
      usesNewBranch && getBranchNameError(newBranch),
    );
    try {
      await commitFile(api, {
        ...change,
        repoFullName,
        branch,
        newBranch,
        message: message.trim(),
      });
    } catch (error) {
      if (error.field === 'path') {
        onPathError(error.message);
      }
      throw error;
    }
  }

  const write = useDraftSubmission(draft, {
    onSubmit: submitCommit,
    onDone: () => onDone({newBranch}),
  });

  return {
    write,
    fieldProps: {
      branch,
      canBranch,
      isProtected,
      values: {message, usesNewBranch, branchName},
      errors: {
        message: getFieldError(write, 'message'),
        branchName: getFieldError(write, 'branchName'),
      },
      onChange(values) {
        draft.commitDraft.setValue({...draft.commitDraft.value, ...values});
        write.clearError();
      },
    },
  };
}
