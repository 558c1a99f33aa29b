import {act, screen} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {
  pressControl,
  typeInto,
  waitForRoute,
} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const REPOSITORY = 'acme/pagefold';
const DIRECTORY = '.github/ISSUE_TEMPLATE';

function openChooser(repoFullName = REPOSITORY, token = TEST_TOKENS.main) {
  return renderApp(servers, {token, route: 'NewIssue', params: {repoFullName}});
}

function getLastIssue(repoFullName = REPOSITORY) {
  return servers.github.listIssues(repoFullName).at(-1);
}

function addTemplate(repoFullName, fileName, text) {
  const files = {[`${DIRECTORY}/${fileName}`]: text};
  servers.github.commitFiles(repoFullName, {files});
}

async function createIssue(navigation) {
  await pressControl('Create issue');
  await waitForRoute(navigation, 'Issue');
}

test('a form submits the body that the website would', async () => {
  const {navigation} = await openChooser();
  await pressControl(/^Bug report/);
  await typeInto('Title', '[Bug]: Blank pages');
  await typeInto('Version', ' 3.2.0 ');
  await pressControl('Operating systems: none');
  await pressControl('Windows');
  await pressControl('Linux');
  await typeInto('What happened?', 'Page 2 is blank.');
  await pressControl(/^I searched/, 'checkbox');

  await createIssue(navigation);

  expect(getLastIssue()).toMatchObject({
    title: '[Bug]: Blank pages',
    labels: [{name: 'bug'}],
    body: [
      '### Version\n\n3.2.0',
      '### File format\n\nPDF',
      '### Operating systems\n\nLinux, Windows',
      '### What happened?\n\nPage 2 is blank.',
      '### Log output\n\n_No response_',
      '### Checks\n\n- [x] I searched the open issues\n- [ ] I can share the document',
    ].join('\n\n'),
  });
});

test('missing required answers are marked and nothing is sent', async () => {
  await openChooser();
  await pressControl(/^Bug report/);

  await pressControl('Create issue');

  expect(screen.getAllByText('This field is required')).toHaveLength(2);
  expect(screen.getByText('Check every required box')).toBeOnTheScreen();
  expect(getLastIssue().number).toBe(483);
});

test('a form’s answers survive Back', async () => {
  const {navigation} = await openChooser();
  await pressControl(/^Bug report/);
  await typeInto('Version', '3.1.9');
  act(() => navigation.goBack());

  await pressControl('Draft');

  expect(await screen.findByDisplayValue('3.1.9')).toBeOnTheScreen();
});

test.each([
  ['a writer', TEST_TOKENS.main],
  ['a reader', TEST_TOKENS.second],
])('a Markdown template applies its metadata for %s', async (_, token) => {
  const {navigation} = await openChooser(REPOSITORY, token);
  await pressControl(/^Feature request/);
  await typeInto('Title', 'Feature: EPUB');

  await createIssue(navigation);

  expect(getLastIssue()).toMatchObject({
    body: '## Problem\n\n## Proposal\n',
    labels: [{name: 'enhancement'}],
    assignees: ['maintainer'],
  });
});

test('a template’s unknown label and assignee are ignored', async () => {
  const header = 'name: Stale\ntitle: Old\nlabels: BUG, gone\nassignees: left';
  addTemplate(REPOSITORY, 'stale.md', `---\n${header}\n---\n`);
  const {navigation} = await openChooser();
  await pressControl('Stale');

  await createIssue(navigation);

  expect(getLastIssue()).toMatchObject({
    labels: [{name: 'bug'}],
    assignees: [],
  });
});

test.each([
  ['bug', 'Bug'],
  ['Retired', undefined],
])(
  'a template of the type %s creates an issue of the type %s',
  async (type, expectedType) => {
    servers.github.getAccount('acme').issueTypes = [{id: 1, name: 'Bug'}];
    addTemplate(
      REPOSITORY,
      'typed.md',
      `---\nname: Typed\ntitle: Crash\ntype: ${type}\n---\n`,
    );
    const {navigation} = await openChooser();
    await pressControl('Typed');

    await createIssue(navigation);

    expect(getLastIssue().type?.name).toBe(expectedType);
  },
);

test('Back from the created issue skips the form and the chooser', async () => {
  const {navigation} = await openChooser();
  await pressControl(/^Feature request/);
  await createIssue(navigation);

  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('Trending');
});

test('a broken template is named and the others remain', async () => {
  addTemplate(REPOSITORY, 'broken.yml', 'name: [');

  await openChooser();

  expect(await screen.findByText('broken.yml')).toBeOnTheScreen();
  expect(screen.getByText('Bug report')).toBeOnTheScreen();
});

test.each([
  ['a writer', TEST_TOKENS.main, 1],
  ['a reader', TEST_TOKENS.second, 0],
])(
  'with blank issues off, the option depends on being %s',
  async (_, token, expectedCount) => {
    await openChooser(REPOSITORY, token);
    await screen.findByText('Bug report');

    expect(screen.queryAllByText('Blank issue')).toHaveLength(expectedCount);
  },
);

test('a contact link opens in the browser', async () => {
  const {services} = await openChooser();

  await pressControl(/^Ask a question/, 'link');

  expect(services.browser.openUrl).toHaveBeenCalledWith(
    'https://acme.example.com/forum',
  );
});

test('a repository without templates uses its owner’s', async () => {
  await openChooser('contoso/ledgerline');

  expect(await screen.findByText('Feature request')).toBeOnTheScreen();
});

test('a config file alone turns the owner’s templates off', async () => {
  addTemplate('contoso/ledgerline', 'config.yml', 'blank_issues_enabled: true');

  await openChooser('contoso/ledgerline');

  expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
});

test.each([
  ['sample-dev/no-readme', TEST_TOKENS.main, 'Issues are turned off'],
  ['acme/legacy-converter', TEST_TOKENS.main, 'This repository is archived'],
  [REPOSITORY, null, 'Sign in to open an issue'],
])(
  '%s takes no issue and says why',
  async (repoFullName, token, expectedText) => {
    await openChooser(repoFullName, token);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a repository limited to collaborators tells a reader so', async () => {
  servers.github.getRepository(REPOSITORY).issueCreationPolicy =
    'COLLABORATORS_ONLY';

  await openChooser(REPOSITORY, TEST_TOKENS.second);

  expect(
    await screen.findByText('You cannot open issues here'),
  ).toBeOnTheScreen();
});
