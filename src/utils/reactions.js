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

/** Returns every reaction with its `count` and `isOwn`, from GraphQL's `reactionGroups`. */
export function readReactionGroups(reactionGroups) {
  return REACTIONS.map(reaction => {
    const group = reactionGroups.find(
      ({content}) => content === reaction.content,
    );
    return {
      ...reaction,
      count: group?.reactors.totalCount ?? 0,
      isOwn: Boolean(group?.viewerHasReacted),
    };
  });
}

/** The same from REST's `counts`, which do not say that `ownContents` are the viewer's. */
export function readReactionCounts(counts, ownContents = []) {
  return REACTIONS.map(reaction => ({
    ...reaction,
    count: counts?.[reaction.restName] ?? 0,
    isOwn: ownContents.includes(reaction.content),
  }));
}
