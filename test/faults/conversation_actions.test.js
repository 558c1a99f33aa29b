import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../dev/test_logins';
import {renderApp} from '../support/render_app';
import {expectText, pressControl} from '../support/screen_actions';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();
const repoFullName = 'acme/pagefold';
const ISSUE = {route: 'Issue', number: 477};
const MUTATION = {method: 'POST', bodyPattern: /mutation/};

function moveBaseBranch(github) {
  github.commitFiles(repoFullName, {files: {'NOTICE.md': 'New\n'}});
  github.getRepository(repoFullName).protectedBranches.main = {
    requiresUpToDate: true,
  };
}

function removeEarlierThreads(github) {
  const pull = github.getPullRequest(repoFullName, 482);
  pull.threads = pull.threads.slice(-1);
}

// Each of `taps` is a button's name, or the arguments of `pressControl`.
const LABELS_SHEET = {
  title: 'Labels',
  ...ISSUE,
  taps: ['Labels: bug, tables', /^performance/, 'Save'],
  request: {method: 'PATCH'},
};

const SHEETS = [
  LABELS_SHEET,
  {
    title: 'Milestone',
    ...ISSUE,
    taps: ['Milestone: v3.3', 'v4.0', 'Save'],
    request: {method: 'PATCH'},
  },
  {
    title: 'Reviewers',
    route: 'PullRequest',
    number: 479,
    taps: ['Request reviewers', /^maintainer/, 'Save'],
    request: {method: 'POST', path: /requested_reviewers$/},
  },
];

// `staleLabel` is on screen until the write's result is.
const ACTIONS = [
  {
    title: 'Close issue',
    ...ISSUE,
    taps: ['Close issue', /^Not planned/],
    request: {method: 'PATCH'},
    staleLabel: 'Close issue',
  },
  {
    title: 'Reopen pull request',
    route: 'PullRequest',
    number: 472,
    taps: ['Reopen'],
    request: {method: 'PATCH'},
    staleLabel: 'Reopen',
  },
  {
    title: 'Mark ready',
    route: 'PullRequest',
    number: 478,
    taps: ['Mark ready'],
    request: MUTATION,
    staleLabel: 'Mark ready',
  },
  {
    title: 'Reaction',
    ...ISSUE,
    taps: ['Thumbs up, 3'],
    request: MUTATION,
    staleLabel: 'Thumbs up, 3',
  },
  {
    title: 'Delete comment',
    ...ISSUE,
    taps: [
      'Actions for the comment by sample-dev',
      ['Delete', 'menuitem'],
      'Delete',
    ],
    request: {method: 'DELETE'},
    staleLabel: 'Actions for the comment by sample-dev',
  },
  {
    title: 'Update branch',
    route: 'PullRequest',
    number: 474,
    arrange: moveBaseBranch,
    taps: ['Update branch'],
    request: {method: 'PUT'},
    staleLabel: 'Update branch',
  },
  {
    title: 'Apply suggestion',
    route: 'PullRequest',
    number: 482,
    tab: 'files',
    arrange: removeEarlierThreads,
    taps: ['Apply suggestion'],
    request: {method: 'PUT'},
    staleLabel: 'Resolve',
  },
  {
    title: 'Resolve',
    route: 'PullRequest',
    number: 482,
    tab: 'files',
    arrange: removeEarlierThreads,
    taps: ['Resolve'],
    request: MUTATION,
    staleLabel: 'Resolve',
  },
];

async function performUnderFault(action, fault) {
  const {route, number, tab, arrange, taps, request} = action;
  arrange?.(servers.github);
  servers.github.injectFault({...request, ...fault});
  await renderApp(servers, {
    token: TEST_TOKENS.main,
    route,
    params: {repoFullName, number, tab},
  });
  for (const tap of taps) {
    await pressControl(...[tap].flat());
  }
}

function waitUntilRemoved(label) {
  return waitFor(() =>
    expect(screen.queryByLabelText(label)).not.toBeOnTheScreen(),
  );
}

describe.each(ACTIONS)('$title', action => {
  test.each([
    ['server_error', 'GitHub did not confirm this'],
    ['rate_limit', 'Rate limit reached'],
  ])('under %s it says "%s" and shows no result', async (fault, message) => {
    await performUnderFault(action, {fault});

    await expectText(message);
    expect(screen.getByLabelText(action.staleLabel)).toBeOnTheScreen();
  });

  test('its result is shown although its reply is lost', async () => {
    await performUnderFault(action, {fault: 'apply_then_drop'});

    await waitUntilRemoved(action.staleLabel);
  });
});

describe.each(SHEETS)('The $title sheet', sheet => {
  const [, option] = sheet.taps;

  test.each([
    ['server_error', 'GitHub did not confirm this'],
    ['rate_limit', 'Rate limit reached'],
  ])('under %s it says "%s" and keeps the choice', async (fault, message) => {
    await performUnderFault(sheet, {fault});

    await expectText(message);
    expect(
      screen.getByRole('button', {name: option, selected: true}),
    ).toBeOnTheScreen();
  });

  test('saving again after a lost reply completes', async () => {
    await performUnderFault(sheet, {fault: 'apply_then_drop'});
    await expectText('GitHub did not confirm this');

    await pressControl('Save');

    await waitUntilRemoved('Save');
  });
});

test('a save that fails after its sheet was closed is reported', async () => {
  let releaseRead;
  const until = new Promise(resolve => (releaseRead = resolve));
  const path = /issues\/477$/;
  servers.github.injectFault({path, skip: 1, fault: 'delay', until});
  await performUnderFault(LABELS_SHEET, {fault: 'validation', message: 'No'});
  fireEvent.press(screen.getByLabelText('Close'));
  await waitUntilRemoved('Save');

  releaseRead();

  expect(await screen.findByText('No')).toBeOnTheScreen();
});
