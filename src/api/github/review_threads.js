import {splitRepoFullName} from '../../utils/repository_names';
import {createGraphqlRequest} from '../requests';

const THREADS_QUERY = `query ($owner: String!, $name: String!, $number: Int!, $after: String) {
  repository(owner: $owner, name: $name) {
    pullRequest(number: $number) {
      state viewerCanApplySuggestion headRefName headRefOid
      headRepository { nameWithOwner }
      reviewThreads(first: 100, after: $after) {
        pageInfo { hasNextPage endCursor }
        nodes {
          id isResolved isOutdated subjectType
          path line startLine diffSide startDiffSide
          viewerCanResolve viewerCanUnresolve
          resolvedBy { login }
          comments(first: 100) {
            nodes { fullDatabaseId reactionGroups { content viewerHasReacted } }
          }
        }
      }
    }
  }
}`;

const RESOLVE_MUTATION = `mutation ($threadId: ID!) {
  resolveReviewThread(input: {threadId: $threadId}) { thread { id } }
}`;

const UNRESOLVE_MUTATION = `mutation ($threadId: ID!) {
  unresolveReviewThread(input: {threadId: $threadId}) { thread { id } }
}`;

/** Maps the id of each comment to the ReactionContent values that the viewer has added. */
function selectOwnReactions(comments) {
  return Object.fromEntries(
    comments.map(({fullDatabaseId, reactionGroups}) => [
      fullDatabaseId,
      (reactionGroups ?? [])
        .filter(group => group.viewerHasReacted)
        .map(group => group.content),
    ]),
  );
}

function selectThreadStates(data) {
  const {reviewThreads, ...pullRequest} = data.repository.pullRequest;
  const {hasNextPage, endCursor} = reviewThreads.pageInfo;
  return {
    nextCursor: hasNextPage ? endCursor : null,
    states: reviewThreads.nodes.map(({comments, ...thread}) => ({
      ...thread,
      firstCommentId: String(comments.nodes[0]?.fullDatabaseId),
      ownReactions: selectOwnReactions(comments.nodes),
      pullRequest,
    })),
  };
}

/**
 * Lists what REST does not say about each thread. Each item holds the `pullRequest`
 * of the same reply, so its line numbers are those of that `headRefOid`.
 */
export function createThreadStatesRequest(repoFullName, number, after) {
  return createGraphqlRequest(
    THREADS_QUERY,
    {...splitRepoFullName(repoFullName), number, after},
    {
      loadsAllPages: true,
      select: selectThreadStates,
      selectKey: 'states',
      getItems: page => page.states,
      getNextRequest: ({nextCursor}) =>
        nextCursor
          ? createThreadStatesRequest(repoFullName, number, nextCursor)
          : null,
    },
  );
}

export function setThreadResolved(api, threadId, isResolved) {
  return api.mutate(isResolved ? RESOLVE_MUTATION : UNRESOLVE_MUTATION, {
    threadId,
  });
}
