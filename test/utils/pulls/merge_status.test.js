import {getMergeStatus} from '../../../src/utils/pulls/merge_status';

const QUEUE = {isMergeQueueEnabled: true};

function getStatus(fields, context) {
  const pullRequest = {
    state: 'open',
    mergeable: true,
    mergeable_state: 'clean',
    base: {ref: 'main'},
    ...fields,
  };
  return getMergeStatus({pullRequest, reviewers: [], ...context});
}

test.each([
  [{}, undefined, 'ready', true],
  [{mergeable_state: 'has_hooks'}, undefined, 'ready', true],
  [{mergeable_state: 'unstable'}, undefined, 'unstable', true],
  [{mergeable: null}, undefined, 'unknown', false],
  [{mergeable: false}, undefined, 'conflicting', false],
  [{draft: true}, undefined, 'draft', false],
  [{mergeable_state: 'behind'}, undefined, 'behind', false],
  [{mergeable_state: 'behind'}, QUEUE, 'ready', true],
  [{mergeable_state: 'blocked'}, undefined, 'blocked', false],
  [{mergeable_state: 'blocked'}, QUEUE, 'ready', true],
  [
    {mergeable_state: 'blocked'},
    {...QUEUE, reviewDecision: 'REVIEW_REQUIRED'},
    'blocked',
    false,
  ],
  [{}, {mergeQueueEntry: {position: 2}}, 'queued', false],
  [{state: 'closed', mergeable: null}, undefined, 'closed', false],
  [
    {state: 'closed', merged_at: '2026-01-01T00:00:00Z'},
    undefined,
    'merged',
    false,
  ],
])('%j with the rules %j is %s', (fields, rules, kind, canMerge) => {
  const status = getStatus(fields, {rules});

  expect([status.kind, Boolean(status.canMerge)]).toEqual([kind, canMerge]);
});

test('a blocked merge names every known cause', () => {
  const status = getStatus(
    {mergeable_state: 'blocked'},
    {
      rules: {reviewDecision: 'REVIEW_REQUIRED'},
      checkSummary: {state: 'failed', text: '2 checks failed'},
    },
  );

  expect(status.detail).toBe(
    'An approving review is required. 2 checks failed.',
  );
});
