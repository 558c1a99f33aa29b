import {
  readCheckRun,
  readCommitStatus,
  sortChecks,
  summarizeChecks,
} from '../../../src/utils/pulls/checks';

test.each([
  [null, 'pending', 'In progress'],
  ['success', 'passed', 'Passed'],
  ['neutral', 'skipped', 'Neutral'],
  ['timed_out', 'failed', 'Timed out'],
  ['startup_failure', 'failed', 'Failed'],
])('a run with the conclusion %s is %s', (conclusion, state, label) => {
  expect(readCheckRun({conclusion})).toMatchObject({state, label});
});

test('a commit status with an error has failed', () => {
  expect(readCommitStatus({state: 'error'}).state).toBe('failed');
});

test.each([
  [[], false, undefined],
  [['passed', 'skipped', 'passed'], false, '2 checks passed'],
  [['passed', 'pending'], false, '1 check in progress'],
  [['pending', 'failed', 'passed'], false, '1 check failed'],
  [['passed'], true, undefined],
  [['failed'], true, '1 check failed'],
])(
  '%j with isIncomplete %s is summarized as %s',
  (states, isIncomplete, expected) => {
    const checks = sortChecks(states.map(state => ({state})));

    expect(summarizeChecks({checks, isIncomplete})?.text).toBe(expected);
  },
);
