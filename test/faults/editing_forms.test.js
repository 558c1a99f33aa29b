import {act, screen} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../dev/test_logins';
import {renderApp} from '../support/render_app';
import {expectText, pressControl, typeInto} from '../support/screen_actions';
import {setUpTestServers} from '../support/test_servers';
import {defineFormFaultTests} from '../support/write_faults';

const servers = setUpTestServers();
const repoFullName = 'acme/pagefold';
const FILE = {repoFullName, branch: 'main', path: 'scripts/build.bat'};
const TEXT = 'echo done';

function countCommits(message, branch) {
  return servers.github
    .listCommits(repoFullName, branch)
    .filter(commit => commit.message === message).length;
}

async function reviewText() {
  await typeInto('File contents', TEXT);
  await pressControl('Review and commit');
}

describe('New repository', () => {
  defineFormFaultTests(servers, {
    route: 'NewRepository',
    fillForm: () => typeInto('Repository name', 'field-notes'),
    input: 'field-notes',
    submitLabel: 'Create repository',
    request: {method: 'POST', path: '/user/repos'},
    countResults: github =>
      github.getRepository('sample-dev/field-notes') ? 1 : 0,
  });
});

describe('New branch', () => {
  defineFormFaultTests(servers, {
    route: 'NewBranch',
    params: {repoFullName},
    fillForm: () => typeInto('Branch name', 'docs-fix'),
    input: 'docs-fix',
    submitLabel: 'Create branch',
    request: {method: 'POST', path: /git\/refs$/},
    countResults: github =>
      github.listBranches(repoFullName).filter(name => name === 'docs-fix')
        .length,
  });
});

describe('Edit file', () => {
  defineFormFaultTests(servers, {
    route: 'EditFile',
    params: FILE,
    fillForm: reviewText,
    input: TEXT,
    submitLabel: 'Commit',
    request: {method: 'PUT', path: /contents/},
    countResults: () => countCommits('Update build.bat'),
  });
});

describe('Commit to a new branch', () => {
  defineFormFaultTests(servers, {
    route: 'EditFile',
    params: FILE,
    async fillForm() {
      await reviewText();
      await pressControl('New branch', 'tab');
      await typeInto('Branch name', 'docs-fix');
    },
    input: TEXT,
    submitLabel: 'Commit',
    request: {method: 'POST', path: /git\/refs$/},
    countResults: () => countCommits('Update build.bat', 'docs-fix'),
  });
});

describe('New file', () => {
  defineFormFaultTests(servers, {
    route: 'NewFile',
    params: {repoFullName, branch: 'main', directory: ''},
    async fillForm() {
      await typeInto('File path', 'done.sh');
      await reviewText();
    },
    input: TEXT,
    submitLabel: 'Commit',
    request: {method: 'PUT', path: /contents/},
    countResults: () => countCommits('Create done.sh'),
  });
});

describe('Rename file', () => {
  defineFormFaultTests(servers, {
    route: 'RenameFile',
    params: FILE,
    async fillForm() {
      await typeInto('New path', 'make.bat');
      await pressControl('Review and commit');
    },
    input: 'make.bat',
    submitLabel: 'Commit',
    request: {method: 'PATCH', path: /git\/refs/},
    countResults: () => countCommits('Rename scripts/build.bat to make.bat'),
  });
});

describe('Delete file', () => {
  defineFormFaultTests(servers, {
    route: 'DeleteFile',
    params: FILE,
    openForm: () => pressControl('Review and delete'),
    fillForm: () => typeInto('Commit message', 'Drop the batch file'),
    input: 'Drop the batch file',
    submitLabel: 'Commit',
    request: {method: 'DELETE', path: /contents/},
    countResults: () => countCommits('Drop the batch file'),
  });
});

describe('An edit under full storage', () => {
  async function editWithFullStorage() {
    const app = await renderApp(servers, {
      token: TEST_TOKENS.main,
      route: 'EditFile',
      params: FILE,
    });
    app.services.storage.isFull = true;
    await typeInto('File contents', TEXT);
    await expectText('Could not save on this device');
    return app;
  }

  test('survives Back', async () => {
    const {navigation, navigate} = await editWithFullStorage();

    await act(async () => navigation.goBack());
    await navigate('EditFile', FILE);

    expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
  });

  test('can be committed', async () => {
    await editWithFullStorage();

    await pressControl('Review and commit');
    await pressControl('Commit');

    await expectText('Committed to main');
    expect(String(servers.github.readFile(repoFullName, FILE.path))).toBe(TEXT);
  });

  test('survives a restart once storage was freed', async () => {
    const {services, navigation} = await editWithFullStorage();
    services.storage.isFull = false;
    await act(async () => navigation.goBack());
    screen.unmount();

    await renderApp(servers, {services, route: 'EditFile', params: FILE});

    expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
  });
});
