import {formatDate, formatShortDate} from './dates';
import {formatCount} from './numbers';

/** Splits the days into runs of consecutive ranked days, so that absences are drawn as gaps. */
export function getRankRuns(items) {
  const runs = [];
  items.forEach(({rank}, dayIndex) => {
    if (rank === null) {
      return;
    }
    if (dayIndex === 0 || items[dayIndex - 1].rank === null) {
      runs.push([]);
    }
    runs[runs.length - 1].push({dayIndex, rank});
  });
  return runs;
}

/** Returns three ranks to label: 1, a midpoint, and a multiple of 10 that covers every rank. */
export function getRankTicks(items) {
  const worstRank = Math.max(10, ...items.map(({rank}) => rank ?? 0));
  const lastTick = Math.ceil(worstRank / 10) * 10;
  return [1, lastTick / 2, lastTick];
}

export function getMonthTicks(items) {
  return items
    .map(({date}, dayIndex) => ({date, dayIndex}))
    .filter(({date}) => date.endsWith('-01'))
    .map(({date, dayIndex}) => ({dayIndex, label: formatDate(date, 'MMM')}));
}

/** The text equivalent of the timeline. */
export function describeRankHistory(items) {
  const rankedDays = items.filter(({rank}) => rank !== null);
  if (rankedDays.length === 0) {
    return `Not on this list in the last ${items.length} days`;
  }
  const bestDay = rankedDays.reduce((best, day) =>
    day.rank <= best.rank ? day : best,
  );
  return `Listed on ${formatCount(rankedDays.length, 'day')}, best #${bestDay.rank} on ${formatShortDate(bestDay.date)}`;
}
