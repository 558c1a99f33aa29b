import {useMemo} from 'react';
import {createIssueRequest, createTimelineRequest} from '../api/github/issues';
import {createReactionsRequest} from '../api/github/reactions';
import {createRepositoryRequest} from '../api/github/repositories';
import {getIssuePermissions} from '../utils/issue_permissions';
import {useResource} from './use_resource';
import {useStore} from './use_store';

/**
 * Loads, in parallel, what the parts in components/conversation/ need for an issue
 * or pull request. `issue` and `repository` are undefined until they have loaded.
 * The calling component must be an `observer`.
 */
export function useConversation(repoFullName, number) {
  const login = useStore().session.account?.login;
  const issueResource = useResource(createIssueRequest(repoFullName, number));
  const repositoryResource = useResource(createRepositoryRequest(repoFullName));
  const timeline = useResource(createTimelineRequest(repoFullName, number));
  const reactions = useResource(
    login ? createReactionsRequest(repoFullName, number) : null,
  );
  const issue = issueResource.data;
  const repository = repositoryResource.data;
  return useMemo(
    () => ({
      repoFullName,
      number,
      login,
      issue,
      repository,
      permissions: getIssuePermissions({repository, issue, login}),
      markdownContext: {repoFullName},
      issueResource,
      repositoryResource,
      timeline,
      reactions,
    }),
    [
      repoFullName,
      number,
      login,
      issue,
      repository,
      issueResource,
      repositoryResource,
      timeline,
      reactions,
    ],
  );
}
