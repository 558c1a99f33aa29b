import {splitRepoFullName} from '../../utils/repository_names';
import {createGitHubRequest, createGraphqlRequest} from '../requests';
import {getRepositoryPath} from './paths';

// An annotated tag is an object of its own, which points to the commit.
const BLAME_QUERY = `query Blame($owner: String!, $name: String!, $ref: String!, $path: String!) {
  repository(owner: $owner, name: $name) {
    object(expression: $ref) {
      ...BlamedCommit
      ... on Tag { target { ...BlamedCommit } }
    }
  }
}
fragment BlamedCommit on Commit {
  oid
  blame(path: $path) {
    ranges {
      startingLine
      age
      commit { oid messageHeadline authoredDate author { name avatarUrl user { login } } }
    }
  }
}`;

/** The history of `ref`, or of `path` on it. An empty repository answers 409, which gives no items. */
export function createCommitsRequest(repoFullName, {ref, path}) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'commits'), {
    query: {sha: ref, path: path || null, per_page: 50},
    nullStatuses: [409],
    getItemKey: commit => commit.sha,
  });
}

/** The body is the commit, and the items are its changed files. */
export function createCommitRequest(repoFullName, sha) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'commits', sha), {
    getItems: commit => commit.files ?? [],
    getItemKey: file => file.filename,
    loadsAllPages: true,
  });
}

function selectBlame({repository}) {
  const commit = repository.object?.target ?? repository.object;
  return commit?.blame ? {sha: commit.oid, ranges: commit.blame.ranges} : null;
}

/** The result is `{sha, ranges}`, or null when `ref` names no commit. */
export function createBlameRequest(repoFullName, {ref, path}) {
  return createGraphqlRequest(
    BLAME_QUERY,
    {...splitRepoFullName(repoFullName), ref: ref ?? 'HEAD', path},
    {select: selectBlame, selectKey: 'ranges'},
  );
}
