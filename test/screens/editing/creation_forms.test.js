import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const NAME = 'acme/pagefold';
const servers = setUpTestServers();

const pressButton = async name =>
  fireEvent.press(await screen.findByLabelText(name));

async function fillForm(route, params, label, text) {
  const app = await renderApp(servers, {
    token: TEST_TOKENS.main,
    route,
    params,
  });
  fireEvent.changeText(await screen.findByLabelText(label), text);
  return app;
}

function waitForSheetToClose() {
  return waitFor(() =>
    expect(screen.queryByLabelText('Close')).not.toBeOnTheScreen(),
  );
}

function expectRepositoryScreen({navigation}, params) {
  return waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Repository',
      params,
    }),
  );
}

describe('NewRepository', () => {
  const fillName = name =>
    fillForm('NewRepository', undefined, 'Repository name', name);

  test('a new repository is private, has a README and opens', async () => {
    const app = await fillName(' my app ');
    await pressButton('Create repository');
    await expectRepositoryScreen(app, {repoFullName: 'sample-dev/my-app'});
    expect(servers.github.getRepository('sample-dev/my-app').isPrivate).toBe(
      true,
    );
    expect(servers.github.listFiles('sample-dev/my-app')).toEqual([
      'README.md',
    ]);
  });

  test('an organization can be the owner', async () => {
    const app = await fillName('tools');
    await pressButton('Owner: sample-dev');
    fireEvent.press(await screen.findByText('acme'));
    await waitForSheetToClose();
    await pressButton('Create repository');
    await expectRepositoryScreen(app, {repoFullName: 'acme/tools'});
  });

  test('a repository whose reply was lost still opens', async () => {
    const app = await fillName('tools');
    servers.github.injectFault({
      method: 'POST',
      path: '/user/repos',
      fault: 'apply_then_drop',
    });
    await pressButton('Create repository');
    await expectRepositoryScreen(app, {repoFullName: 'sample-dev/tools'});
  });

  test('a name in use is refused', async () => {
    await fillName('Dotfiles');
    await pressButton('Create repository');
    expect(
      await screen.findByText('sample-dev/Dotfiles already exists'),
    ).toBeOnTheScreen();
  });
});

describe('NewBranch', () => {
  const fillName = (name, params) =>
    fillForm('NewBranch', {repoFullName: NAME, ...params}, 'Branch name', name);

  test('a new branch starts at its source and opens', async () => {
    const app = await fillName('fix/page size', {sourceRef: 'docs/中文#1'});
    await pressButton('Create branch');
    await expectRepositoryScreen(app, {ref: 'fix/page-size'});
    expect(servers.github.getSha(NAME, 'fix/page-size')).toBe(
      servers.github.getSha(NAME, 'docs/中文#1'),
    );
  });

  test.each([
    ['main', NAME, 'A branch named main already exists'],
    ['a..b', NAME, 'A branch name cannot contain ..'],
    ['next', 'sample-dev/empty', /This repository is empty/],
    [
      'next',
      'contoso/ledgerline',
      'You do not have write access to contoso/ledgerline',
    ],
  ])(
    '%s in %s is refused with its cause',
    async (name, repoFullName, cause) => {
      await fillName(name, {repoFullName});
      await pressButton('Create branch');
      expect(await screen.findByText(cause)).toBeOnTheScreen();
    },
  );
});

test('a new file at a path in use is refused beside the path', async () => {
  const params = {repoFullName: NAME, branch: 'main', directory: ''};
  await fillForm('NewFile', params, 'File path', 'README.md');
  await pressButton('Review and commit');
  await pressButton('Commit');
  await waitForSheetToClose();
  expect(
    await screen.findByText('README.md already exists on main'),
  ).toBeOnTheScreen();
});
