function getWatchEntry(item, summary) {
  if (!summary) {
    return {item, hasChanged: false};
  }
  const {currentRank, totalScore} = summary;
  const wasRanked = item.lastRank !== null;
  const isRanked = currentRank !== null;
  const scoreChange =
    item.lastScore === null
      ? 0
      : Number((totalScore - item.lastScore).toFixed(1));
  return {
    item,
    summary,
    rankChange: wasRanked && isRanked ? item.lastRank - currentRank : 0,
    hasEnteredList: isRanked && !wasRanked,
    hasLeftList: wasRanked && !isRanked,
    scoreChange,
    hasChanged: currentRank !== item.lastRank || scoreChange !== 0,
  };
}

/** Pairs each watchlist item with its changes since the user last looked, changed items first. */
export function getWatchEntries(items, findSummary) {
  const entries = items.map(item => getWatchEntry(item, findSummary(item)));
  return [
    ...entries.filter(entry => entry.hasChanged),
    ...entries.filter(entry => !entry.hasChanged),
  ];
}
