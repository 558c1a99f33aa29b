import {act, screen} from '@testing-library/react-native';
import {TEST_TOKENS} from '../dev/test_logins';
import {createTestStore} from './support/create_test_store';
import {buildTrending} from './support/feed_fixtures';
import {launchApp, renderApp} from './support/render_app';
import {pressControl} from './support/screen_actions';
import {setUpTestServers} from './support/test_servers';

const servers = setUpTestServers();

const REASON = 'for auth ideas';
const FAILURE_TITLE = 'Your saved data could not be opened';

let services;

/** Makes the next read of the star notes wait for `getPromise()`. */
function interceptNextNoteRead(getPromise) {
  const {getMany} = services.storage;
  services.storage.getMany = async keys => {
    if (keys[0].startsWith('starNotes/')) {
      services.storage.getMany = getMany;
      await getPromise();
    }
    return getMany(keys);
  };
}

beforeEach(async () => {
  servers.feed.setFixture('/trending', buildTrending());
  const store = await createTestStore(servers, {token: TEST_TOKENS.main});
  await store.stars.saveNote(
    {repoId: 1, repoFullName: 'acme/pagefold'},
    {reason: REASON, groupId: null},
  );
  services = store.services;
});

test('a cached Trending list waits for neither the feed nor a listing of the cache', async () => {
  const {store} = await renderApp(servers, {services});
  await screen.findByLabelText(/^Rank 1,/);
  await store.api.cache.trim();
  screen.unmount();
  servers.feed.setHandler('/trending', () => {});
  services.cacheFiles.list = () => new Promise(() => {});

  launchApp(servers, {services});

  expect(await screen.findByLabelText(/^Rank 1,/)).toBeOnTheScreen();
});

describe('while the notes are being read', () => {
  let finishRead;

  beforeEach(() => {
    const read = new Promise(resolve => {
      finishRead = resolve;
    });
    interceptNextNoteRead(() => read);
    launchApp(servers, {services});
  });

  test('Trending is already shown', async () => {
    expect(await screen.findByLabelText(/^Rank 1,/)).toBeOnTheScreen();
  });

  test('another screen is withheld', async () => {
    await pressControl(/^Stars/);

    expect(screen.queryByLabelText('Search names and reasons')).toBeNull();
  });

  test('a withheld screen appears with the notes', async () => {
    await pressControl(/^Stars/);

    await act(async () => finishRead());

    expect(await screen.findByText(REASON)).toBeOnTheScreen();
  });
});

describe('when the notes cannot be read', () => {
  beforeEach(() => {
    interceptNextNoteRead(() => Promise.reject(new Error('disk I/O error')));
    launchApp(servers, {services});
  });

  test('the app offers no screen that could overwrite them', async () => {
    await screen.findByText(FAILURE_TITLE);

    expect(screen.queryByRole('button', {name: /^Stars/})).toBeNull();
  });

  test('"Try again" opens the app with them', async () => {
    await pressControl('Try again');
    await pressControl(/^Stars/);

    expect(await screen.findByText(REASON)).toBeOnTheScreen();
  });
});

test('the reminder tap that launched the app outlasts a failed read', async () => {
  const pendingTaps = ['tap'];
  services.notifier.subscribeToTaps = listener => {
    pendingTaps.splice(0).forEach(listener);
    return () => {};
  };
  interceptNextNoteRead(() => Promise.reject(new Error('disk I/O error')));
  launchApp(servers, {services});

  await pressControl('Try again');

  expect(await screen.findByLabelText('Previous day')).toBeOnTheScreen();
});
