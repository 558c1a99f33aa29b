import {act, fireEvent, screen} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {createTestStore} from '../../support/create_test_store';
import {buildSummary} from '../../support/feed_fixtures';
import {renderApp} from '../../support/render_app';
import {starWithReason} from '../../support/star_helpers';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const NAME = 'fabrikam/tracepoint';
const REASON = 'for auth ideas';
let store;

async function openStars() {
  const {services} = store;
  ({store} = await renderApp(servers, {services, route: 'StarsTab'}));
}

async function chooseAction(title) {
  fireEvent.press(await screen.findByLabelText(`Actions for ${NAME}`));
  fireEvent.press(screen.getByRole('menuitem', {name: title}));
}

beforeEach(async () => {
  servers.github.clearStars();
  store = await createTestStore(servers, {token: TEST_TOKENS.main});
  await starWithReason(servers.github, store, NAME, {reason: REASON});
});

test('a row shows the feed’s summary, matched by id', async () => {
  const repoId = servers.github.getRepository(NAME).id;
  servers.feed.setFixture('/summaries', {
    items: [buildSummary({repoId, summary: 'Finds slow queries.'})],
  });

  await openStars();

  expect(await screen.findByText('Finds slow queries.')).toBeOnTheScreen();
});

test('the first page shows while a later page is pending', async () => {
  servers.github.addStars(150);
  servers.github.injectFault({path: /[?&]page=2/, fault: 'timeout'});

  await openStars();

  expect(await screen.findByText('100')).toBeOnTheScreen();
});

test('a failed page orphans no note', async () => {
  servers.github.removeStar(NAME);
  servers.github.addStars(150);
  servers.github.injectFault({path: /[?&]page=2/, fault: 'server_error'});

  await openStars();

  await screen.findByText(/GitHub is unavailable/);
  expect(store.stars.notes.items).toMatchObject([{isOrphaned: false}]);
});

test('a failed listing shows its error above the notes', async () => {
  servers.github.injectFault({path: '/user/starred', fault: 'server_error'});

  await openStars();

  expect(await screen.findByText('GitHub is unavailable')).toBeOnTheScreen();
  expect(screen.getByText(REASON)).toBeOnTheScreen();
});

test('an orphaned note stays until it is deleted', async () => {
  servers.github.removeStar(NAME);
  await openStars();
  await screen.findByText('No longer starred');

  await chooseAction('Delete note');

  expect(await screen.findByText('No stars yet')).toBeOnTheScreen();
});

test('a reason can be edited offline', async () => {
  await openStars();
  act(() => store.services.network.setOnline(false));
  await chooseAction('Edit reason');

  fireEvent.changeText(await screen.findByLabelText('Reason'), 'edited');
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByLabelText(/reason: edited/)).toBeOnTheScreen();
});

test('a long press moves a star to a group', async () => {
  await store.stars.groups.createGroup('Security');
  await openStars();

  fireEvent(await screen.findByText(REASON), 'longPress');
  fireEvent.press(screen.getByRole('menuitem', {name: 'Move to group'}));
  fireEvent.press(await screen.findByText('Security'));

  expect(
    await screen.findByRole('heading', {name: /^Security/}),
  ).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openStars();

  fireEvent.changeText(
    screen.getByLabelText('Search names and reasons'),
    'zebra ',
  );

  expect(await screen.findByText('No star matches “zebra”')).toBeOnTheScreen();
});
