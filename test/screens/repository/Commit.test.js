import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const repoFullName = 'sample-dev/dotfiles';

function openCommit(files) {
  const sha = servers.github.commitFiles(repoFullName, {
    message: 'Add notes\n\nThey were on paper.',
    files,
  });
  return renderApp(servers, {route: 'Commit', params: {repoFullName, sha}});
}

function createFiles(count) {
  return Object.fromEntries(
    Array.from({length: count}, (_, index) => [`${index}.txt`, 'a\n']),
  );
}

test('a commit shows its message above its diff', async () => {
  await openCommit({'notes.txt': 'milk\n'});

  expect(await screen.findByText('They were on paper.')).toBeOnTheScreen();
  expect(await screen.findByText('milk')).toBeOnTheScreen();
});

test('files beyond the first page load', async () => {
  await openCommit(createFiles(310));

  expect(await screen.findByText(/^310 files/)).toBeOnTheScreen();
});

test('a failed page of files can be loaded again', async () => {
  servers.github.injectFault({path: /page=2/, fault: 'server_error'});
  await openCommit(createFiles(310));

  fireEvent.press(await screen.findByLabelText('Load more'));

  expect(await screen.findByText(/^310 files/)).toBeOnTheScreen();
});
