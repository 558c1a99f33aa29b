import {act, fireEvent, screen} from '@testing-library/react-native';
import {MAIN_LOGIN} from '../../../dev/test_logins';
import {pressButton} from '../../support/pull_helpers';
import {setUpTestServers} from '../../support/test_servers';
import {
  PATH,
  REPOSITORY,
  addPullRequest,
  openFiles,
  pushFiles,
  typeInto,
  waitUntilClosed,
  writeComment,
} from './helpers';

const servers = setUpTestServers();

async function openReviewablePull(fields) {
  const pull = addPullRequest(servers.github, fields);
  const {navigate, store} = await openFiles(servers, pull);
  async function openReview() {
    await navigate('SubmitReview', {
      repoFullName: REPOSITORY,
      number: pull.number,
    });
    await screen.findByLabelText('Summary', {exact: true});
  }
  return {pull, store, openReview};
}

async function addPendingComment(lineLabel, body) {
  await writeComment([lineLabel], body);
  await pressButton('Add to review');
  await waitUntilClosed('Your comment');
}

async function submit(verdict) {
  fireEvent.press(screen.getByRole('radio', {name: verdict}));
  await pressButton('Submit review');
  await waitUntilClosed('Submit review');
}

test('pending comments stay on the device until the review is submitted', async () => {
  const {pull} = await openReviewablePull();

  await addPendingComment(/^Added line 3/, 'Why?');

  expect(screen.getByText(/^Pending/)).toBeOnTheScreen();
  expect(pull.reviews).toEqual([]);
});

test('one review carries the verdict and every pending comment', async () => {
  const {pull, openReview} = await openReviewablePull();
  await addPendingComment(/^Added line 3/, 'Why?');
  await addPendingComment(/^Removed line 2/, 'Good riddance');
  await openReview();
  await typeInto('Summary', 'Nearly there');

  await submit('Request changes');

  expect(pull.reviews).toMatchObject([
    {state: 'CHANGES_REQUESTED', body: 'Nearly there'},
  ]);
  expect(pull.threads).toMatchObject([
    {side: 'RIGHT', line: 3},
    {side: 'LEFT', line: 2},
  ]);
  expect(screen.queryByText(/^Pending/)).toBeNull();
});

test('a review whose reply is lost is submitted once', async () => {
  const {pull, openReview} = await openReviewablePull();
  await openReview();
  servers.github.injectFault({path: /reviews$/, fault: 'apply_then_drop'});

  await submit('Approve');

  expect(pull.reviews).toMatchObject([{state: 'APPROVED'}]);
});

test('requesting changes needs a summary', async () => {
  const {openReview} = await openReviewablePull();
  await openReview();
  fireEvent.press(screen.getByRole('radio', {name: 'Request changes'}));

  await pressButton('Submit review');

  expect(screen.getByText('Say what should change')).toBeOnTheScreen();
});

test('one’s own pull request offers no verdict', async () => {
  const {openReview} = await openReviewablePull({author: MAIN_LOGIN});

  await openReview();

  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test('an approval covers the head that was on screen, not a later push', async () => {
  const {pull, openReview} = await openReviewablePull();
  const seenSha = pull.headSha;
  pushFiles(servers.github, {'unseen.txt': 'unseen\n'});
  await openReview();
  await screen.findByText(/^New commits were pushed/);

  await submit('Approve');

  expect(pull.reviews.map(review => review.commitSha)).toEqual([seenSha]);
});

describe('after a push that the screen has loaded', () => {
  async function approveAfterPush(files, lineLabel) {
    const {pull, store, openReview} = await openReviewablePull();
    await addPendingComment(/^Added line 3: third/, 'Why?');
    pushFiles(servers.github, files);
    act(() => store.connection.recordWrite());
    await screen.findByLabelText(lineLabel);
    await openReview();
    await submit('Approve');
    return pull;
  }

  test('a pending comment on an untouched file joins the review', async () => {
    const pull = await approveAfterPush(
      {'a.txt': 'new\n'},
      'Added line 1: new',
    );

    expect(pull.reviews).toHaveLength(1);
    expect(pull.threads).toMatchObject([{line: 3, commitSha: pull.headSha}]);
  });

  test('a pending comment on a changed file keeps its own line', async () => {
    const pull = await approveAfterPush(
      {[PATH]: 'zero\none\nsecond\nthird\nlast\n'},
      'Added line 4: third',
    );

    expect(
      servers.github.listReviewThreads(REPOSITORY, pull.number),
    ).toMatchObject([{line: 4}]);
  });
});
