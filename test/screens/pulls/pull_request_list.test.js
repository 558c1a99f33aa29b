import {fireEvent, screen} from '@testing-library/react-native';
import {createRepositoryRequest} from '../../../src/api/github/repositories';
import {TEST_TOKENS} from '../../../dev/test_logins';
import PullRequestList from '../../../src/screens/pulls/pull_request_list';
import {createTestStore} from '../../support/create_test_store';
import {PAGEFOLD} from '../../support/pull_helpers';
import {renderComponent} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

async function renderList(token = TEST_TOKENS.main) {
  const {api} = await createTestStore(servers, {token});
  const repository = await api.fetchBody(createRepositoryRequest(PAGEFOLD));
  await renderComponent(servers, <PullRequestList repository={repository} />, {
    token,
  });
}

test('the Closed filter replaces the open pull requests', async () => {
  await renderList();
  await screen.findByText('Retry failed uploads');

  fireEvent.press(screen.getByRole('tab', {name: 'Closed'}));

  expect(
    await screen.findByLabelText(/^Switch to tabs, Closed/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Retry failed uploads')).toBeNull();
});

test.each([
  ['main', 1],
  ['second', 0],
])('the %s login sees %i New buttons', async (name, expectedCount) => {
  await renderList(TEST_TOKENS[name]);
  await screen.findByText('Retry failed uploads');

  expect(screen.queryAllByLabelText('New pull request')).toHaveLength(
    expectedCount,
  );
});

test('a repository without pull requests says that they are off', async () => {
  servers.github.getRepository(PAGEFOLD).hasPullRequests = false;

  await renderList();

  expect(screen.getByText('Pull requests are turned off')).toBeOnTheScreen();
});
