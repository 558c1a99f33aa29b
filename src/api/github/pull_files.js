import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

/** GitHub lists no more files of one pull request. */
export const MAX_PULL_FILE_COUNT = 3000;

/**
 * `commitSha` is the head that the patch was computed for. The endpoint takes no
 * commit, so it is read from the file's URL. A removed file's URL names an older commit.
 */
function selectFile(file) {
  const {filename, status, sha, additions, deletions, patch} = file;
  const ref = file.contents_url?.match(/\?ref=([0-9a-f]+)$/)?.[1];
  return {
    filename,
    previous_filename: file.previous_filename,
    status,
    sha,
    additions,
    deletions,
    patch,
    commitSha: status === 'removed' ? undefined : ref,
  };
}

export function createPullFilesRequest(repoFullName, number) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'pulls', number, 'files'),
    {
      query: {per_page: 100},
      loadsAllPages: true,
      select: files => files.map(selectFile),
      selectKey: 'diff',
      getItemKey: file => file.filename,
    },
  );
}
