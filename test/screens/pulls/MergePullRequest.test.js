import {act, fireEvent, screen} from '@testing-library/react-native';
import {PAGEFOLD, openPullRequest} from '../../support/pull_helpers';
import {pressControl} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const NUMBER = 474;

async function openMergeForm(number = NUMBER, options) {
  const app = await openPullRequest(servers, number, options);
  await pressControl('Merge');
  await screen.findByText(/, up to /);
  return app;
}

function getPull() {
  return servers.github.getPullRequest(PAGEFOLD, NUMBER);
}

function pushCommit() {
  servers.github.commitFiles(PAGEFOLD, {
    branch: 'progress-bar',
    files: {'late.py': 'pass\n'},
  });
}

test('a squash merge uses the edited commit title', async () => {
  await openMergeForm();
  fireEvent.press(screen.getByRole('radio', {name: /^Squash/}));
  fireEvent.changeText(
    screen.getByLabelText('Commit title'),
    ' Show progress ',
  );

  await pressControl('Squash and merge');

  await screen.findByText('Pull request merged');
  const [commit] = servers.github.listCommits(PAGEFOLD);
  expect([commit.message.trim(), commit.parents.length]).toEqual([
    'Show progress',
    1,
  ]);
});

test('only the allowed methods are offered', async () => {
  servers.github.getRepository(PAGEFOLD).mergeMethods = ['rebase'];

  await openMergeForm();

  expect(screen.getByRole('radio')).toHaveTextContent(/^Rebase/);
  expect(screen.queryByLabelText('Commit title')).toBeNull();
});

test('the summary shows a merge that finished after several polls', async () => {
  servers.github.state.pendingMergePollCount = 2;
  await openMergeForm();

  await pressControl('Confirm merge');

  expect(await screen.findByText('By sample-dev, just now.')).toBeOnTheScreen();
});

test('a head that moved while the form was open is not merged', async () => {
  await openMergeForm();
  pushCommit();

  await pressControl('Confirm merge');

  expect(await screen.findByText('The branch has changed')).toBeOnTheScreen();
  expect(getPull().mergedAt).toBeNull();
});

test('a commit that arrived in a background reload is merged only after the user views it', async () => {
  const {store} = await openPullRequest(servers, NUMBER);
  await screen.findByText('2 checks passed');
  pushCommit();
  act(() => store.connection.recordResume());
  await screen.findByText('The branch has new commits');

  await pressControl('Merge');
  await screen.findByText('The branch has changed');
  await pressControl('View commits');
  await pressControl('Merge');
  await pressControl('Confirm merge');

  await screen.findByText('Pull request merged');
  expect(servers.github.listFiles(PAGEFOLD)).toContain('late.py');
});

test('a commit pushed while the user read the cached pull request offline is not merged', async () => {
  const {navigation, navigate, services} = await openPullRequest(
    servers,
    NUMBER,
  );
  await screen.findByText('2 checks passed');
  act(() => navigation.goBack());
  act(() => services.network.setOnline(false));
  await navigate('PullRequest', {repoFullName: PAGEFOLD, number: NUMBER});
  await screen.findByText(/^Offline/);
  pushCommit();
  act(() => services.network.setOnline(true));

  await pressControl('Merge');

  expect(await screen.findByText('The branch has changed')).toBeOnTheScreen();
});

test('a failed poll does not claim that the merge failed', async () => {
  servers.github.injectFault({path: /merge-async\/.+/, fault: 'server_error'});
  await openMergeForm();

  await pressControl('Confirm merge');

  expect(
    await screen.findByText(/GitHub accepted the merge/),
  ).toBeOnTheScreen();
});

test('GitHub’s refusal is shown, and the typed title is kept', async () => {
  await openMergeForm();
  fireEvent.changeText(screen.getByLabelText('Commit title'), 'Show progress');
  getPull().isDraft = true;

  await pressControl('Confirm merge');

  expect(
    await screen.findByText('The pull request is a draft.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Commit title')).toHaveDisplayValue(
    'Show progress',
  );
});

test('a blocked merge cannot be submitted', async () => {
  await openMergeForm(476);

  expect(screen.getByRole('button', {name: 'Confirm merge'})).toBeDisabled();
});

test('a branch with a merge queue reports the pull request as queued', async () => {
  await openMergeForm(31, {repoFullName: 'acme/queuelite'});

  await pressControl('Add to merge queue');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(servers.github.getPullRequest('acme/queuelite', 31)).toMatchObject({
    isQueued: true,
    mergedAt: null,
  });
});
