import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const repoFullName = 'sample-dev/dotfiles';
const TAG = 'shell/1.0';

function openRelease(params) {
  return renderApp(servers, {
    route: 'Release',
    params: {repoFullName, ...params},
  });
}

beforeEach(() => {
  servers.github.addRelease(repoFullName, {
    tag: TAG,
    body: 'A new prompt.',
    assets: [{name: 'shell.zip', size: 2048, downloadCount: 3}],
  });
});

test('a release opens by a tag with a slash', async () => {
  await openRelease({tag: TAG});

  expect(await screen.findByText('2 KB · 3 downloads')).toBeOnTheScreen();
});

test('without a tag, the latest release opens', async () => {
  await openRelease();

  expect(await screen.findByText('shell.zip')).toBeOnTheScreen();
});

test('an asset downloads in the browser', async () => {
  const {services} = await openRelease({tag: TAG});

  fireEvent.press(await screen.findByText('shell.zip'));

  expect(services.browser.openUrl).toHaveBeenCalledWith(
    `${servers.github.webUrl}/${repoFullName}/releases/download/${TAG}/shell.zip`,
  );
});

test('a draft opens from the list', async () => {
  servers.github.addRelease(repoFullName, {tag: 'v2', isDraft: true, body: ''});
  await renderApp(servers, {
    token: TEST_TOKENS.main,
    route: 'Repository',
    params: {repoFullName, tab: 'releases'},
  });

  fireEvent.press(await screen.findByText('Draft'));

  expect(
    await screen.findByText('This release has no notes.'),
  ).toBeOnTheScreen();
});

test('a listed release opens without a reply', async () => {
  servers.github.injectFault({path: /releases\/\d+/, fault: 'timeout'});
  await renderApp(servers, {
    route: 'Repository',
    params: {repoFullName, tab: 'releases'},
  });

  fireEvent.press(await screen.findByText('Latest'));

  expect(await screen.findByText('A new prompt.')).toBeOnTheScreen();
});
