import {
  listRequestedReviewers,
  listReviewers,
  splitReviewerKeys,
} from '../../../src/utils/pulls/reviewers';

const AUTHOR = {login: 'contributor'};
const REVIEWER = {login: 'reviewer'};

function listVerdicts(reviews, fields) {
  return listReviewers({user: AUTHOR, ...fields}, reviews).map(
    ({name, verdict}) => `${name} ${verdict}`,
  );
}

test.each([
  [['CHANGES_REQUESTED', 'APPROVED'], ['reviewer APPROVED']],
  [['APPROVED', 'COMMENTED'], ['reviewer APPROVED']],
  [['COMMENTED', 'CHANGES_REQUESTED'], ['reviewer CHANGES_REQUESTED']],
  [['APPROVED', 'DISMISSED'], ['reviewer DISMISSED']],
  [['PENDING'], []],
])('the reviews %j give %j', (states, expected) => {
  expect(listVerdicts(states.map(state => ({state, user: REVIEWER})))).toEqual(
    expected,
  );
});

test('a new request replaces an earlier verdict', () => {
  const verdicts = listVerdicts([{state: 'APPROVED', user: REVIEWER}], {
    requested_reviewers: [REVIEWER],
  });

  expect(verdicts).toEqual(['reviewer REQUESTED']);
});

test('the author’s replies do not make the author a reviewer', () => {
  expect(listVerdicts([{state: 'COMMENTED', user: AUTHOR}])).toEqual([]);
});

test('a deleted reviewer is ghost', () => {
  expect(listVerdicts([{state: 'APPROVED', user: null}])).toEqual([
    'ghost APPROVED',
  ]);
});

test('a user and a team of the same name stay apart', () => {
  const reviewers = listRequestedReviewers({
    requested_reviewers: [{login: 'docs'}],
    requested_teams: [{slug: 'docs', name: 'Docs'}],
  });

  expect(splitReviewerKeys(reviewers.map(({key}) => key))).toEqual({
    logins: ['docs'],
    slugs: ['docs'],
  });
});
