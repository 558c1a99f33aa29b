/** GitHub's reactions in its own order. `content` is the GraphQL name. */
const REACTIONS = [
  {content: 'THUMBS_UP', restName: '+1', emoji: '👍', label: 'Thumbs up'},
  {content: 'THUMBS_DOWN', restName: '-1', emoji: '👎', label: 'Thumbs down'},
  {content: 'LAUGH', restName: 'laugh', emoji: '😄', label: 'Laugh'},
  {content: 'HOORAY', restName: 'hooray', emoji: '🎉', label: 'Hooray'},
  {content: 'CONFUSED', restName: 'confused', emoji: '😕', label: 'Confused'},
  {content: 'HEART', restName: 'heart', emoji: '❤️', label: 'Heart'},
  {content: 'ROCKET', restName: 'rocket', emoji: '🚀', label: 'Rocket'},
  {content: 'EYES', restName: 'eyes', emoji: '👀', label: 'Eyes'},
];

/**
 * Returns every reaction with its `count` and `isOwn`, from GraphQL's
 * `reactionGroups` when they are known, or else from REST's `restCounts`.
 */
export function getReactions(restCounts, reactionGroups) {
  return REACTIONS.map(reaction => {
    const group = reactionGroups?.find(
      ({content}) => content === reaction.content,
    );
    const count = reactionGroups
      ? group?.reactors.totalCount
      : restCounts?.[reaction.restName];
    return {
      ...reaction,
      count: count ?? 0,
      isOwn: Boolean(group?.viewerHasReacted),
    };
  });
}
