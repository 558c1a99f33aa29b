export const MAXIMUM_SCORE = 10;

/** In the radar's clockwise order, starting at the top. */
export const SCORE_DIMENSIONS = [
  {key: 'pain', label: 'Pain point', question: 'Does it solve a real problem?'},
  {key: 'clarity', label: 'Clarity', question: 'Is it easy to understand?'},
  {key: 'value', label: 'Value', question: 'Can you rely on it?'},
  {key: 'momentum30', label: 'Momentum', question: 'Did it grow in 30 days?'},
  {key: 'activity', label: 'Activity', question: 'Is it being worked on?'},
  {key: 'freshness', label: 'Freshness', question: 'How new is it?'},
];

export function formatTotalScore(totalScore) {
  return totalScore.toFixed(1);
}

/** The text equivalent of a radar chart. */
export function describeScores(scores) {
  const values = SCORE_DIMENSIONS.map(
    ({key, label}) => `${label} ${scores[key]}`,
  );
  return `Scores out of ${MAXIMUM_SCORE}: ${values.join(', ')}`;
}
