import {splitRepoFullName} from '../../utils/repository_names';
import {createGraphqlRequest} from '../requests';

// REST does not say which reactions are the viewer's.
const REACTION_GROUPS =
  'reactionGroups { content viewerHasReacted reactors { totalCount } }';

const CONVERSATION_FIELDS = `id ${REACTION_GROUPS}
  comments(first: 100, after: $cursor) {
    nodes { id ${REACTION_GROUPS} }
    pageInfo { hasNextPage endCursor }
  }`;

const REACTIONS_QUERY = `query Reactions($owner: String!, $name: String!, $number: Int!, $cursor: String) {
  repository(owner: $owner, name: $name) {
    issueOrPullRequest(number: $number) {
      ... on Issue { ${CONVERSATION_FIELDS} }
      ... on PullRequest { ${CONVERSATION_FIELDS} }
    }
  }
}`;

function selectReactionPage({repository}) {
  const {comments, ...issue} = repository.issueOrPullRequest;
  const {hasNextPage, endCursor} = comments.pageInfo;
  return {
    subjects: [issue, ...comments.nodes].map(({id, reactionGroups}) => ({
      id,
      reactionGroups: reactionGroups.filter(
        group => group.reactors.totalCount > 0,
      ),
    })),
    nextCursor: hasNextPage ? endCursor : null,
  };
}

/** Its items are the `{id, reactionGroups}` of an issue or pull request and of each comment. */
export function createReactionsRequest(repoFullName, number, cursor = null) {
  return createGraphqlRequest(
    REACTIONS_QUERY,
    {...splitRepoFullName(repoFullName), number, cursor},
    {
      select: selectReactionPage,
      selectKey: 'subjects',
      getItems: page => page.subjects,
      getNextRequest: ({nextCursor}) =>
        nextCursor && createReactionsRequest(repoFullName, number, nextCursor),
      loadsAllPages: true,
    },
  );
}

/**
 * Adds or removes the viewer's reaction, and resolves with the subject's reaction groups.
 *
 * @param {{subjectId: string, content: string, isAdded: boolean}} reaction
 *   `subjectId` is a node id and `content` a GraphQL ReactionContent.
 */
export async function setReaction(api, {subjectId, content, isAdded}) {
  const mutationName = isAdded ? 'addReaction' : 'removeReaction';
  const data = await api.mutate(
    `mutation SetReaction($subjectId: ID!, $content: ReactionContent!) {
      ${mutationName}(input: {subjectId: $subjectId, content: $content}) {
        ${REACTION_GROUPS}
      }
    }`,
    {subjectId, content},
  );
  return data[mutationName].reactionGroups;
}
