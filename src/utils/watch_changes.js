function getWatchEntry(item, summary) {
  if (!summary) {
    return {item, hasChanged: false};
  }
  const {currentRank, totalScore} = summary;
  // An item without a score has no baseline, so nothing counts as a change.
  const {lastRank, lastScore} =
    item.lastScore === null
      ? {lastRank: currentRank, lastScore: totalScore}
      : item;
  const wasRanked = lastRank !== null;
  const isRanked = currentRank !== null;
  const scoreChange = Number((totalScore - lastScore).toFixed(1));
  return {
    item,
    summary,
    rankChange: wasRanked && isRanked ? lastRank - currentRank : 0,
    hasEnteredList: isRanked && !wasRanked,
    hasLeftList: wasRanked && !isRanked,
    scoreChange,
    hasChanged: currentRank !== lastRank || scoreChange !== 0,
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
