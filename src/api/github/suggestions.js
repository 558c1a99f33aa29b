import {
  SuggestionError,
  createSuggestionCommitMessage,
  getApplyRefusal,
  replaceLines,
} from '../../utils/review/suggestions';
import {createEditableFileRequest} from './editable_files';
import {commitFile} from './file_writes';
import {createThreadStatesRequest, setThreadResolved} from './review_threads';

const MAX_FILE_BYTES = 1024 * 1024;

const FILE_REFUSALS = {
  missing: 'is no longer on the branch',
  notFile: 'is not a file',
  symlink: 'is a symbolic link',
  tooLarge: 'is over 1 MB',
  notText: 'is not UTF-8 text',
  lfs: 'is stored with Git LFS',
};

async function fetchApplicableThread(api, {repoFullName, number}, threadId) {
  const states = await api.fetchBody(
    createThreadStatesRequest(repoFullName, number),
  );
  const state = states.find(each => each.id === threadId);
  const refusal = state
    ? getApplyRefusal(state)
    : 'This conversation was deleted';
  if (refusal) {
    throw new SuggestionError(refusal);
  }
  return state;
}

async function fetchFile(api, location) {
  const file = await api.fetchBody(
    createEditableFileRequest({...location, maxBytes: MAX_FILE_BYTES}),
  );
  if (file.refusal) {
    throw new SuggestionError(
      `${location.path} ${FILE_REFUSALS[file.refusal]}, so the suggestion was not applied`,
    );
  }
  return file;
}

/**
 * Commits a suggestion to the head branch, then resolves its thread where permitted.
 * The thread and the file are read again first, at one head.
 *
 * @param {{repoFullName: string, number: number, login: string}} pull
 * @param {object} suggestion
 * @param {object | null} suggestion.author The REST user who wrote it.
 * @param {string[]} suggestion.expectedLines The lines that the user saw it replace.
 * @returns {Promise<{hasFailedToResolve: boolean}>}
 */
export async function applySuggestion(
  api,
  pull,
  {threadId, author, expectedLines, suggestedLines},
) {
  api.assertWritable(['public_repo']);
  const thread = await fetchApplicableThread(api, pull, threadId);
  const {path, pullRequest} = thread;
  const repoFullName = pullRequest.headRepository.nameWithOwner;
  const startLine = thread.startLine ?? thread.line;
  const file = await fetchFile(api, {
    repoFullName,
    ref: pullRequest.headRefOid,
    path,
  });
  await commitFile(api, {
    repoFullName,
    branch: pullRequest.headRefName,
    path,
    sha: file.sha,
    text: replaceLines(file.text, {startLine, expectedLines, suggestedLines}),
    message: createSuggestionCommitMessage({path, author, login: pull.login}),
  });
  try {
    if (thread.viewerCanResolve) {
      await setThreadResolved(api, threadId, true);
    }
    return {hasFailedToResolve: false};
  } catch {
    return {hasFailedToResolve: true};
  }
}
