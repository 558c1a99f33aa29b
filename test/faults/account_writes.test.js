import {act, screen} from '@testing-library/react-native';
import {MAIN_LOGIN, TEST_TOKENS} from '../../dev/test_logins';
import {createTestStore} from '../support/create_test_store';
import {buildInsight} from '../support/feed_fixtures';
import {renderApp} from '../support/render_app';
import {shortenRequestTimeout} from '../support/request_timeout';
import {expectText, pressControl, typeInto} from '../support/screen_actions';
import {starWithReason} from '../support/star_helpers';
import {setUpTestServers} from '../support/test_servers';
import {
  defineFormFaultTests,
  FAULT_MESSAGES,
  UNCONFIRMED_MESSAGE,
} from '../support/write_faults';

const servers = setUpTestServers();
const NAME = 'acme/pagefold';
const REASON = 'for auth ideas';
const THREAD_MENU = 'Actions for Retry failed uploads';

describe('Star sheet', () => {
  beforeEach(() => servers.feed.setFixture(`/insight/${NAME}`, buildInsight()));

  defineFormFaultTests(servers, {
    route: 'Insight',
    params: {repoFullName: NAME},
    openForm: () => pressControl('Star with reason'),
    fillForm: () => typeInto('Reason', REASON),
    input: REASON,
    submitLabel: 'Star and save',
    request: {method: 'PUT', path: `/user/starred/${NAME}`},
    countResults: github => Number(github.isStarred(NAME)),
  });
});

// `keptText` is on screen until the write has been applied.
describe.each([
  {
    label: 'Unstar',
    menuLabel: `Actions for ${NAME}`,
    route: 'StarsTab',
    prepare: store =>
      starWithReason(servers.github, store, NAME, {reason: REASON}),
    method: 'DELETE',
    keptText: REASON,
    lostReplyMessage: `Unstarred ${NAME}`,
  },
  {
    label: 'Follow stranger',
    route: 'User',
    params: {login: 'stranger'},
    prepare: () => servers.github.addAccount({login: 'stranger'}),
    method: 'PUT',
    keptText: 'Follow',
  },
  {
    label: 'Mark as read',
    menuLabel: THREAD_MENU,
    route: 'InboxTab',
    method: 'PATCH',
    keptText: 'Unread 7',
  },
  {
    label: 'Mark as done',
    menuLabel: THREAD_MENU,
    route: 'InboxTab',
    method: 'DELETE',
    keptText: 'Unread 7',
  },
])(
  '$label',
  ({
    label,
    menuLabel,
    route,
    params,
    prepare,
    method,
    keptText,
    lostReplyMessage = UNCONFIRMED_MESSAGE,
  }) => {
    const role = menuLabel ? 'menuitem' : 'button';
    let app;

    function pressUnderFault(fault) {
      servers.github.injectFault({method, fault});
      return pressControl(label, role);
    }

    beforeEach(async () => {
      servers.github.clearStars();
      const store = await createTestStore(servers, {token: TEST_TOKENS.main});
      await prepare?.(store);
      app = await renderApp(servers, {services: store.services, route, params});
      await screen.findByText(keptText);
      if (menuLabel) {
        await pressControl(menuLabel);
      }
    });

    test.each([...FAULT_MESSAGES, ['timeout', UNCONFIRMED_MESSAGE]])(
      'under %s it changes nothing and says "%s"',
      async (fault, message) => {
        if (fault === 'timeout') {
          shortenRequestTimeout({method});
        }

        await pressUnderFault(fault);

        await expectText(message);
        expect(screen.getByText(keptText)).toBeOnTheScreen();
      },
    );

    test('offline, it is disabled', async () => {
      await act(async () => app.services.network.setOnline(false));

      expect(screen.getByRole(role, {name: label})).toBeDisabled();
    });

    test('after a 401 and a new sign-in nothing has changed', async () => {
      await pressUnderFault('unauthorized');
      await expectText('GitHub ended your sign-in');

      await act(() => app.store.session.signInWithToken(TEST_TOKENS.main));

      expect(await screen.findByText(keptText)).toBeOnTheScreen();
    });

    test(`a write whose reply is lost says "${lostReplyMessage}"`, async () => {
      await pressUnderFault('apply_then_drop');

      await expectText(lostReplyMessage);
    });
  },
);

describe('Token sign-in', () => {
  function submitUnderFault(fault) {
    servers.github.injectFault({path: '/user', fault});
    return pressControl('Sign in with token');
  }

  beforeEach(async () => {
    await renderApp(servers, {route: 'SignIn'});
    await pressControl('Use access token');
    await typeInto('Access token', TEST_TOKENS.main);
  });

  test.each([
    ['drop_connection', 'Offline'],
    ['timeout', 'took too long to answer'],
    ['server_error', 'GitHub is unavailable'],
    ['unauthorized', 'Token rejected'],
    ['rate_limit', 'Rate limit reached'],
    ['secondary_rate_limit', 'Rate limit reached'],
    ['malformed_json', 'The reply could not be read'],
  ])('under %s it keeps the token and says "%s"', async (fault, message) => {
    if (fault === 'timeout') {
      shortenRequestTimeout();
    }

    await submitUnderFault(fault);

    await expectText(message);
    expect(screen.getByDisplayValue(TEST_TOKENS.main)).toBeOnTheScreen();
  });

  test('a second attempt signs in', async () => {
    await submitUnderFault('server_error');
    await expectText('GitHub is unavailable');

    await pressControl('Sign in with token');

    await expectText(`Signed in as ${MAIN_LOGIN}`);
  });
});
