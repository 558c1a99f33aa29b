import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {pressControl, typeInto} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const NAME = 'acme/pagefold';
const servers = setUpTestServers();

async function fillForm(route, params, label, text) {
  const app = await renderApp(servers, {
    token: TEST_TOKENS.main,
    route,
    params,
  });
  await typeInto(label, text);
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

  describe('with the default options', () => {
    const repoFullName = 'sample-dev/my-app';

    beforeEach(async () => {
      const app = await fillName(' my app ');
      await pressControl('Create repository');
      await expectRepositoryScreen(app, {repoFullName});
    });

    test('the repository is private', () => {
      expect(servers.github.getRepository(repoFullName).isPrivate).toBe(true);
    });

    test('the repository has a README', () => {
      expect(servers.github.listFiles(repoFullName)).toEqual(['README.md']);
    });
  });

  test('an organization can be the owner', async () => {
    const app = await fillName('tools');
    await pressControl('Owner: sample-dev');
    fireEvent.press(await screen.findByText('acme'));
    await waitForSheetToClose();
    await pressControl('Create repository');
    await expectRepositoryScreen(app, {repoFullName: 'acme/tools'});
  });

  test('a name in use is refused', async () => {
    await fillName('Dotfiles');
    await pressControl('Create repository');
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
    await pressControl('Create branch');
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
      await pressControl('Create branch');
      expect(await screen.findByText(cause)).toBeOnTheScreen();
    },
  );
});

test('a new file at a path in use is refused beside the path', async () => {
  const params = {repoFullName: NAME, branch: 'main', directory: ''};
  await fillForm('NewFile', params, 'File path', 'README.md');
  await pressControl('Review and commit');
  await pressControl('Commit');
  await waitForSheetToClose();
  expect(
    await screen.findByText('README.md already exists on main'),
  ).toBeOnTheScreen();
});
