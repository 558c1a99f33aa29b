import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const TITLE = 'Retry failed uploads';

function renderInbox(token = TEST_TOKENS.main) {
  return renderApp(servers, {token, route: 'InboxTab'});
}

function findNotification(title) {
  return servers.github.listNotifications().find(each => each.title === title);
}

test('the rows need no request of their own', async () => {
  await renderInbox();

  await screen.findByText(TITLE);
  expect(servers.github.requests.map(({path}) => path)).toEqual([
    '/user',
    '/notifications',
  ]);
});

test('Mark as done removes the thread on GitHub', async () => {
  await renderInbox();
  fireEvent.press(await screen.findByLabelText(`Actions for ${TITLE}`));

  fireEvent.press(screen.getByRole('menuitem', {name: 'Mark as done'}));

  await waitFor(() => expect(findNotification(TITLE).isDone).toBe(true));
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('a subject without a screen opens in the browser and is marked read', async () => {
  servers.github.clearNotifications();
  servers.github.addNotification({
    fullName: 'acme/pagefold',
    reason: 'ci_activity',
    type: 'CheckSuite',
    title: 'CI failed',
  });
  const {services} = await renderInbox();

  fireEvent.press(await screen.findByText('CI failed'));

  expect(services.browser.openUrl).toHaveBeenCalledWith(
    `${servers.github.webUrl}/acme/pagefold/actions`,
  );
  await waitFor(() =>
    expect(findNotification('CI failed').isUnread).toBe(false),
  );
});

test('a fine-grained token gets an explanation', async () => {
  await renderInbox(TEST_TOKENS.fineGrained);

  expect(
    screen.getByText('This token cannot read notifications'),
  ).toBeOnTheScreen();
});

test('a failed load does not read as an empty inbox', async () => {
  servers.github.injectFault({
    path: '/notifications',
    fault: 'server_error',
    times: Infinity,
  });

  await renderInbox();

  expect(await screen.findByText('GitHub is unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('All caught up')).toBeNull();
});
