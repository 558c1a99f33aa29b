import {useMemo} from 'react';
import {createPullFilesRequest} from '../../api/github/pull_files';
import {createReviewCommentsRequest} from '../../api/github/review_comments';
import {createThreadStatesRequest} from '../../api/github/review_threads';
import {useResource} from '../../hooks/use_resource';

/**
 * Loads the files of a pull request and, with `loadsThreads`, its threads, without waiting
 * for the pull request itself. The calling component must be an `observer`.
 *
 * @param {object} conversation From `useConversation`.
 * @param {{pullResources: object[]}} options `pullResources` are memoized, and join `resources`.
 */
export function useReview(conversation, {pullResources, loadsThreads}) {
  const {repoFullName, number, login} = conversation;
  const {canComment, canReact} = conversation.permissions;
  const filesResource = useResource(
    createPullFilesRequest(repoFullName, number),
  );
  const commentsResource = useResource(
    loadsThreads && createReviewCommentsRequest(repoFullName, number),
  );
  const statesResource = useResource(
    loadsThreads && login && createThreadStatesRequest(repoFullName, number),
  );
  return useMemo(
    () => ({
      repoFullName,
      number,
      login,
      canComment,
      canReact,
      filesResource,
      commentsResource,
      statesResource,
      resources: [
        filesResource,
        commentsResource,
        statesResource,
        ...pullResources,
      ],
    }),
    [
      repoFullName,
      number,
      login,
      canComment,
      canReact,
      filesResource,
      commentsResource,
      statesResource,
      pullResources,
    ],
  );
}
