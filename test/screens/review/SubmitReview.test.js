import {act, fireEvent, screen} from '@testing-library/react-native';
import {MAIN_LOGIN} from '../../../dev/test_logins';
import {pressControl, typeInto} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';
import {
  PATH,
  REPOSITORY,
  addPullRequest,
  openFiles,
  pushFiles,
  waitUntilClosed,
  writeComment,
} from './helpers';

const servers = setUpTestServers();

async function openReviewablePull(fields) {
  const pull = addPullRequest(servers.github, fields);
  const {store, navigation} = await openFiles(servers, pull);
  return {pull, store, navigation};
}

async function openReview() {
  await pressControl(/^Review/);
  await screen.findByLabelText('Summary', {exact: true});
}

async function loadPush(store, files) {
  pushFiles(servers.github, files);
  act(() => store.connection.recordWrite());
  await screen.findByText('The branch has new commits');
}

async function addPendingComment(lineLabel, body) {
  await writeComment([lineLabel], body);
  await pressControl('Add to review');
  await waitUntilClosed('Your comment');
}

async function submit(verdict) {
  fireEvent.press(screen.getByRole('radio', {name: verdict}));
  await pressControl('Submit review');
  await waitUntilClosed('Submit review');
}

test('pending comments stay on the device until the review is submitted', async () => {
  const {pull} = await openReviewablePull();

  await addPendingComment(/^Added line 3/, 'Why?');

  expect(screen.getByText(/^Pending/)).toBeOnTheScreen();
  expect(pull.reviews).toEqual([]);
});

test('one review carries the verdict and every pending comment', async () => {
  const {pull} = await openReviewablePull();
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

test('requesting changes needs a summary', async () => {
  await openReviewablePull();
  await openReview();
  fireEvent.press(screen.getByRole('radio', {name: 'Request changes'}));

  await pressControl('Submit review');

  expect(screen.getByText('Say what should change')).toBeOnTheScreen();
});

test('one’s own pull request offers no verdict', async () => {
  await openReviewablePull({author: MAIN_LOGIN});

  await openReview();

  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test('an approval covers the head that was on screen, not a later push', async () => {
  const {pull} = await openReviewablePull();
  const seenSha = pull.headSha;
  pushFiles(servers.github, {'unseen.txt': 'unseen\n'});
  await openReview();
  await screen.findByText(/^New commits are not/);

  await submit('Approve');

  expect(pull.reviews.map(review => review.commitSha)).toEqual([seenSha]);
});

test('an approval does not cover a push that a background reload brought in', async () => {
  const {pull, store} = await openReviewablePull();
  const seenSha = pull.headSha;
  await loadPush(store, {'unseen.txt': 'unseen\n'});
  await openReview();

  await submit('Approve');

  expect(pull.reviews.map(review => review.commitSha)).toEqual([seenSha]);
});

describe('after an approval that GitHub took but did not confirm', () => {
  async function loseApproval() {
    const app = await openReviewablePull();
    await addPendingComment(/^Added line 3/, 'Why?');
    await openReview();
    const {github} = servers;
    github.injectFault({
      method: 'POST',
      path: /reviews$/,
      fault: 'apply_then_drop',
    });
    github.injectFault({
      path: /comments\?.*since=/,
      skip: 1,
      fault: 'server_error',
    });
    await pressControl('Approve', 'radio');
    await pressControl('Submit review');
    await screen.findByText(/GitHub did not confirm this/);
    return app;
  }

  test('a retry adds no second review', async () => {
    const {pull} = await loseApproval();

    await submit('Approve');

    expect(pull.reviews).toHaveLength(1);
  });

  test('a retry with another summary does not repeat the comments', async () => {
    const {pull} = await loseApproval();
    await typeInto('Summary', 'Looks good');

    await submit('Approve');

    expect(pull.threads).toHaveLength(1);
  });

  test('Comment now does not repeat a comment', async () => {
    const {pull, navigation} = await loseApproval();
    act(() => navigation.goBack());
    await pressControl(/^Edit pending comment/);

    await pressControl('Comment now');

    await waitUntilClosed('Your comment');
    expect(pull.threads).toHaveLength(1);
  });
});

describe('after a push that the user has viewed', () => {
  async function approveAfterPush(files, lineLabel) {
    const {pull, store} = await openReviewablePull();
    await addPendingComment(/^Added line 3: third/, 'Why?');
    await loadPush(store, files);
    await screen.findByLabelText(lineLabel);
    await pressControl('View commits');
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
