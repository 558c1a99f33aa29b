import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {PAGEFOLD, openPullRequest} from '../../support/pull_helpers';
import {renderApp} from '../../support/render_app';
import {pressControl} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

function getPull(number) {
  return servers.github.getPullRequest(PAGEFOLD, number);
}

test.each([
  [482, 'Ready to merge'],
  [480, 'A reviewer requested changes. 1 check failed.'],
  [478, 'Still a draft'],
  [476, 'An approving review is required.'],
  [475, 'This branch has conflicts'],
  [473, 'Fork deleted'],
  [472, 'Closed without merging'],
  [466, 'ghost'],
])('the summary of #%i says “%s”', async (number, text) => {
  await openPullRequest(servers, number);

  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
});

test('an unknown merge state is polled until GitHub knows it', async () => {
  getPull(474).unknownReadCount = 3;

  await openPullRequest(servers, 474);

  expect(await screen.findByText('Checking for conflicts…')).toBeOnTheScreen();
  expect(await screen.findByText('Ready to merge')).toBeOnTheScreen();
});

test('commit statuses count among the checks', async () => {
  servers.github.addCheck(PAGEFOLD, 474, {name: 'deploy', isStatus: true});

  await openPullRequest(servers, 474);

  expect(await screen.findByText('3 checks passed')).toBeOnTheScreen();
});

test('a token that cannot read check runs is not told that the checks passed', async () => {
  servers.github.addCheck(PAGEFOLD, 480, {name: 'deploy', isStatus: true});

  await openPullRequest(servers, 480, {token: TEST_TOKENS.fineGrained});

  expect(
    await screen.findByText('Your token cannot read every check'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('1 check passed')).toBeNull();
});

test('a signed-out user reads the verdicts and is asked to sign in', async () => {
  await openPullRequest(servers, 474, {token: null});

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
  expect(await screen.findByText('Sign in to comment')).toBeOnTheScreen();
});

test('a reader may review but is offered no merge and no reviewer request', async () => {
  await openPullRequest(servers, 482, {token: TEST_TOKENS.second});

  await screen.findByRole('button', {name: 'Review'});
  await screen.findByText('Awaiting review');
  expect(screen.queryByText('Merge')).toBeNull();
  expect(screen.queryByText('Request reviewers')).toBeNull();
});

test('the Commits tab lists the commits', async () => {
  await openPullRequest(servers, 474);

  fireEvent.press(screen.getByRole('tab', {name: 'Commits'}));

  expect(
    await screen.findByText(getPull(474).headSha.slice(0, 7)),
  ).toBeOnTheScreen();
});

test('the number of an issue opens the issue', async () => {
  const {navigation} = await renderApp(servers, {
    route: 'PullRequest',
    params: {repoFullName: PAGEFOLD, number: 477},
  });

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Issue'));
});

test('saving reviewers adds and removes requests, and keeps one made meanwhile', async () => {
  await openPullRequest(servers, 479);
  await pressControl('Request reviewers');
  await pressControl('maintainer');
  await pressControl(/^sample-dev/);
  getPull(479).requestedReviewers.push('reviewer');

  await pressControl('Save');

  await waitFor(() =>
    expect(getPull(479).requestedReviewers).toEqual(['reviewer', 'maintainer']),
  );
});

test('closing asks first, then offers Reopen', async () => {
  await openPullRequest(servers, 474);
  await screen.findByText('Merge');
  fireEvent.press(screen.getByLabelText('More actions'));
  fireEvent.press(screen.getByRole('menuitem', {name: 'Close pull request'}));

  await pressControl('Close pull request');

  expect(await screen.findByText('Reopen')).toBeOnTheScreen();
  expect(getPull(474).state).toBe('closed');
});

test('a closed pull request is reopened', async () => {
  await openPullRequest(servers, 472);

  await pressControl('Reopen');

  expect(await screen.findByText('Merge')).toBeOnTheScreen();
  expect(getPull(472).state).toBe('open');
});

test('a merged pull request cannot be reopened', async () => {
  await openPullRequest(servers, 469);

  await screen.findByLabelText('Add a comment');
  expect(screen.queryByText('Reopen')).toBeNull();
});

test('a draft is marked ready for review', async () => {
  await openPullRequest(servers, 478);

  await pressControl('Mark ready');

  expect(await screen.findByText('Merge')).toBeOnTheScreen();
  expect(getPull(478).isDraft).toBe(false);
});

test('a branch that is behind is updated from its base', async () => {
  servers.github.commitFiles(PAGEFOLD, {files: {'NOTICE.md': 'New\n'}});
  servers.github.getRepository(PAGEFOLD).protectedBranches.main = {
    requiresUpToDate: true,
  };
  await openPullRequest(servers, 474);

  await pressControl('Update branch');

  expect(await screen.findByText('Ready to merge')).toBeOnTheScreen();
  expect(servers.github.listFiles(PAGEFOLD, 'progress-bar')).toContain(
    'NOTICE.md',
  );
});

test('one Retry recovers from an outage', async () => {
  const {navigate} = await renderApp(servers, {token: TEST_TOKENS.main});
  servers.github.injectFault({fault: 'server_error', times: Infinity});
  await navigate('PullRequest', {repoFullName: PAGEFOLD, number: 474});
  await screen.findByText('GitHub is unavailable');
  servers.github.clearFaults();

  await pressControl('Retry');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('a merge status that could not be reloaded is marked as stale', async () => {
  const {store} = await openPullRequest(servers, 474);
  servers.github.injectFault({path: /pulls\/474$/, fault: 'server_error'});

  act(() => store.connection.recordResume());

  expect(
    await screen.findByText(/GitHub is unavailable · updated/),
  ).toBeOnTheScreen();
});

test('a review in the timeline leads to its comments in the diff', async () => {
  const {number} = servers.github.addPullRequest(PAGEFOLD, {
    files: {'a.txt': 'one\n'},
  });
  servers.github.addReviewThread(PAGEFOLD, number, {
    path: 'a.txt',
    line: 1,
    body: 'Why one?',
  });
  await openPullRequest(servers, number);

  await pressControl(/reviewed the changes/, 'link');

  expect(await screen.findByText('Why one?')).toBeOnTheScreen();
});
