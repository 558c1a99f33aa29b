import {MAXIMUM_SCORE, SCORE_DIMENSIONS} from './scores';

/** Returns the point of `score` on an axis, relative to the centre. Axis 0 points up. */
function getRadarPoint(axisIndex, score, radius) {
  const angle = (2 * Math.PI * axisIndex) / SCORE_DIMENSIONS.length;
  const distance = (radius * score) / MAXIMUM_SCORE;
  return {x: distance * Math.sin(angle), y: -distance * Math.cos(angle)};
}

export function getScorePoints(scores, radius) {
  return SCORE_DIMENSIONS.map(({key}, axisIndex) =>
    getRadarPoint(axisIndex, scores[key], radius),
  );
}

export function getRingPoints(score, radius) {
  return SCORE_DIMENSIONS.map((_, axisIndex) =>
    getRadarPoint(axisIndex, score, radius),
  );
}

/** Formats points for an SVG `points` attribute. */
export function formatPoints(points) {
  return points.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
