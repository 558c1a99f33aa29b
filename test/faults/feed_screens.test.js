import {screen} from '@testing-library/react-native';
import {FEED_SCREENS} from '../support/remote_screens';
import {renderApp} from '../support/render_app';
import {shortenRequestTimeout} from '../support/request_timeout';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();

const FEED_PATHS = [
  '/trending',
  '/insight/acme/pagefold',
  '/deepdive/acme/pagefold',
  '/brief',
  '/languages',
  '/picks',
];

const FAULTS = [
  ['a dropped connection', request => request.socket.destroy()],
  ['a timeout', () => {}],
  ['a 503', (_, response) => response.sendStatus(503)],
  ['a 429', (_, response) => response.sendStatus(429)],
  ['malformed JSON', (_, response) => response.type('json').end('{"items": [')],
];

beforeEach(() => shortenRequestTimeout());

describe.each([{title: 'Trending'}, ...FEED_SCREENS])(
  '$title',
  ({route, params}) => {
    test.each(FAULTS)(
      'under %s it shows the empty state',
      async (_, handler) => {
        FEED_PATHS.forEach(path => servers.feed.setHandler(path, handler));

        await renderApp(servers, {route, params});

        expect(
          await screen.findAllByText('No data yet; connect to load trends'),
        ).not.toHaveLength(0);
      },
    );
  },
);
