import {getRankRuns, getRankTicks} from '../../src/utils/rank_timeline';

function buildDays(ranks) {
  return ranks.map(rank => ({date: '2027-01-01', rank}));
}

test('days off the list split the line', () => {
  expect(getRankRuns(buildDays([3, 1, null, null, 7]))).toEqual([
    [
      {dayIndex: 0, rank: 3},
      {dayIndex: 1, rank: 1},
    ],
    [{dayIndex: 4, rank: 7}],
  ]);
});

test.each([
  [[null], [1, 5, 10]],
  [
    [2, 11],
    [1, 10, 20],
  ],
  [[25], [1, 15, 30]],
])('the axis of the ranks %j is %j', (ranks, expected) => {
  expect(getRankTicks(buildDays(ranks))).toEqual(expected);
});
