import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const repoFullName = 'sample-dev/dotfiles';
const path = 'list.txt';
let sha;

function openBlame(params) {
  return renderApp(servers, {
    token: TEST_TOKENS.main,
    route: 'Blame',
    params: {repoFullName, path, ...params},
  });
}

beforeEach(() => {
  const commitText = (message, text) =>
    servers.github.commitFiles(repoFullName, {message, files: {[path]: text}});
  commitText('Add tea', 'tea\n');
  sha = commitText('Add milk', 'tea\nmilk\n');
});

test('each range of lines follows its commit', async () => {
  await openBlame();
  await screen.findByText('milk');

  const texts = screen.getAllByText(/^(Add )?(tea|milk)$/);

  ['Add tea', 'tea', 'Add milk', 'milk'].forEach((text, index) =>
    expect(texts[index]).toHaveTextContent(text),
  );
});

test('a range opens its commit', async () => {
  const {navigation} = await openBlame();

  fireEvent.press(await screen.findByText('Add milk'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Commit',
    params: {sha},
  });
});

test('the text is read at the blamed commit', async () => {
  await openBlame();
  await screen.findByText('milk');

  const read = servers.github.requests.find(
    request => request.method === 'GET' && request.path.endsWith(path),
  );

  expect(read.query).toEqual({ref: sha});
});

test('an unknown ref has no blame', async () => {
  await openBlame({ref: 'deleted-branch'});

  expect(await screen.findByText('No blame here')).toBeOnTheScreen();
});

test('signed out, blame asks for a sign-in', async () => {
  await renderApp(servers, {route: 'Blame', params: {repoFullName, path}});

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
});
