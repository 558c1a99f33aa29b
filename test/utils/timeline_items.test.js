import {buildTimelineItems} from '../../src/utils/timeline_items';

const CONTEXT = {repoFullName: 'acme/pagefold', issue: {}};
const SHA = 'abcdef0123456789';

function buildEvent(event, fields) {
  const actor = {login: 'maintainer'};
  return {event, actor, created_at: '2027-01-01T00:00:00Z', ...fields};
}

test.each([
  ['reviewed', {state: 'approved'}, 'maintainer approved these changes'],
  ['reviewed', {state: 'CHANGES_REQUESTED'}, 'maintainer requested changes'],
  [
    'committed',
    {author: {name: 'dev'}, message: 'Fix\n\nWhy'},
    'dev committed Fix',
  ],
  [
    'review_requested',
    {requested_team: {name: 'core'}},
    'maintainer requested a review from core',
  ],
  ['merged', {commit_id: SHA}, 'maintainer merged commit abcdef0'],
  ['head_ref_force_pushed', {}, 'maintainer force-pushed the branch'],
  ['ready_for_review', {}, 'maintainer marked this ready for review'],
  [
    'closed',
    {state_reason: 'not_planned'},
    'maintainer closed this as not planned',
  ],
  [
    'assigned',
    {assignee: {login: 'maintainer'}},
    'maintainer self-assigned this',
  ],
  ['assigned', {actor: null, assignee: null}, 'ghost assigned ghost'],
])('%s with %j reads "%s"', (event, fields, expectedSentence) => {
  const [{actorName, text, subject}] = buildTimelineItems(
    [buildEvent(event, fields)],
    CONTEXT,
  );

  expect([actorName, text, subject].join(' ').trim()).toBe(expectedSentence);
});

test.each([
  ['subscribed', {}],
  ['an_event_of_the_future', {}],
  ['reviewed', {state: 'pending'}],
  ['cross-referenced', {source: {}}],
])('%s with %j is left out', (event, fields) => {
  expect(buildTimelineItems([buildEvent(event, fields)], CONTEXT)).toEqual([]);
});

test('the closing that belongs to a merge is left out', () => {
  const event = buildEvent('closed');
  const issue = {pull_request: {merged_at: event.created_at}};

  expect(buildTimelineItems([event], {...CONTEXT, issue})).toEqual([]);
});

test('labels that one user added together share a row', () => {
  const [bug, tables] = [{name: 'bug'}, {name: 'tables'}];
  const events = [
    buildEvent('labeled', {id: 1, label: bug}),
    buildEvent('labeled', {id: 2, label: tables}),
    buildEvent('unlabeled', {id: 3, label: bug}),
  ];

  expect(buildTimelineItems(events, CONTEXT)).toMatchObject([
    {text: 'added', labels: [bug, tables]},
    {text: 'removed', labels: [bug]},
  ]);
});
