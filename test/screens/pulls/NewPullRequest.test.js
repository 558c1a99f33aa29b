import {fireEvent, screen} from '@testing-library/react-native';
import {MAIN_LOGIN, TEST_TOKENS} from '../../../dev/test_logins';
import {PAGEFOLD} from '../../support/pull_helpers';
import {renderApp} from '../../support/render_app';
import {pressControl} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const BRANCH = 'fix/标题#2';
const TITLE = 'Explain headings';

function commitToBranch(repoFullName) {
  servers.github.commitFiles(repoFullName, {
    branch: BRANCH,
    message: TITLE,
    files: {'HEADINGS.md': 'Six levels.\n'},
  });
}

function openForm(params, options) {
  return renderApp(servers, {
    token: TEST_TOKENS.main,
    route: 'NewPullRequest',
    params: {repoFullName: PAGEFOLD, ...params},
    ...options,
  });
}

async function submitForm(
  label = 'Create pull request',
  repoFullName = PAGEFOLD,
) {
  await pressControl(label);
  await screen.findByRole('tab', {name: 'Summary'});
  return servers.github
    .listPullRequests(repoFullName)
    .filter(pull => pull.headRef === BRANCH);
}

beforeEach(() => commitToBranch(PAGEFOLD));

test('a chosen branch is proposed with its commit’s title and the template', async () => {
  await openForm();
  await pressControl('From branch: none');
  await pressControl(BRANCH);

  const pulls = await submitForm();

  expect(pulls).toMatchObject([
    {
      title: TITLE,
      baseRef: 'main',
      isDraft: false,
      body: expect.stringMatching(/^## What changes/),
    },
  ]);
});

test('the switch creates a draft', async () => {
  await openForm({head: BRANCH});
  fireEvent(
    await screen.findByLabelText('Create as draft'),
    'valueChange',
    true,
  );

  expect(await submitForm('Create draft pull request')).toMatchObject([
    {isDraft: true},
  ]);
});

test('the Files tab shows the comparison’s diff', async () => {
  await openForm({head: BRANCH});

  fireEvent.press(await screen.findByRole('tab', {name: 'Files 1'}));

  expect(await screen.findByText(/Six levels/)).toBeOnTheScreen();
});

test('the owner’s template applies to a repository without one', async () => {
  servers.github.addRepository({
    fullName: `${MAIN_LOGIN}/.github`,
    files: {'docs/PULL_REQUEST_TEMPLATE.md': '## Why\n'},
  });
  commitToBranch(`${MAIN_LOGIN}/dotfiles`);

  await openForm({repoFullName: `${MAIN_LOGIN}/dotfiles`, head: BRANCH});

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(
    /## Why/,
  );
});

test('a reader proposes a branch of the reader’s fork', async () => {
  const repoFullName = 'contoso/ledgerline';
  servers.github.forkRepository(repoFullName, MAIN_LOGIN);
  commitToBranch(`${MAIN_LOGIN}/ledgerline`);
  await openForm({repoFullName});
  await pressControl('From branch: none');
  await pressControl(BRANCH);

  const [pull] = await submitForm('Create pull request', repoFullName);

  expect(pull.headOwnerLogin).toBe(MAIN_LOGIN);
});

test.each([
  [{head: 'main'}, 'Nothing to compare'],
  [{head: 'retry-uploads'}, 'A pull request is already open'],
  [{head: 'deleted-branch'}, 'These branches cannot be compared'],
  [{repoFullName: 'contoso/ledgerline'}, 'You need a fork to propose changes'],
  [{repoFullName: 'acme/legacy-converter'}, 'This repository is archived'],
])('%j says “%s”', async (params, text) => {
  await openForm(params);

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Create pull request')).toBeNull();
});

test('a reader without a fork can open GitHub’s page for making one', async () => {
  const {services} = await openForm({repoFullName: 'contoso/ledgerline'});

  await pressControl('Fork on GitHub');

  expect(services.browser.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/\/contoso\/ledgerline\/fork$/),
  );
});

test('a failure keeps the form usable when the template cannot load either', async () => {
  servers.github.injectFault({
    path: /contents/,
    fault: 'server_error',
    times: Infinity,
  });
  servers.github.injectFault({
    method: 'POST',
    path: /pulls$/,
    fault: 'validation',
    message: 'Drafts are off',
  });
  await openForm({head: BRANCH});

  await pressControl('Create pull request');

  expect(await screen.findByText('Drafts are off')).toBeOnTheScreen();
});

test('the typed title survives a restart', async () => {
  const {store, services} = await openForm({head: BRANCH});
  fireEvent.changeText(
    await screen.findByLabelText('Title'),
    'Document headings',
  );
  await store.drafts.flush();
  screen.unmount();

  await openForm({head: BRANCH}, {services, token: undefined});

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'Document headings',
  );
});
