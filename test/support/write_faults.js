import {act, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../dev/test_logins';
import {renderApp} from './render_app';
import {shortenRequestTimeout} from './request_timeout';
import {expectText, pressControl} from './screen_actions';

export const UNCONFIRMED_MESSAGE = 'GitHub did not confirm this';
export const FAULT_MESSAGES = [
  ['drop_connection', UNCONFIRMED_MESSAGE],
  ['server_error', UNCONFIRMED_MESSAGE],
  ['malformed_json', UNCONFIRMED_MESSAGE],
  ['rate_limit', 'Rate limit reached'],
  ['secondary_rate_limit', 'Rate limit reached'],
];

/**
 * Defines the fault tests of one form that writes to GitHub.
 *
 * @param {object} form
 * @param {string} form.route
 * @param {object} [form.params]
 * @param {() => Promise} [form.openForm] Opens the form from the route's screen.
 * @param {() => Promise} form.fillForm Types `input`, and whatever else is required.
 * @param {string} form.input
 * @param {string} form.submitLabel
 * @param {{method: string, path: string | RegExp}} form.request The write's HTTP request.
 * @param {boolean} [form.isIdempotent] After a lost reply the user submits again, as no result is looked for.
 * @param {(github: object) => number} form.countResults Counts what `input` has created on GitHub.
 */
export function defineFormFaultTests(
  servers,
  {
    route,
    params,
    openForm,
    fillForm,
    input,
    submitLabel,
    request,
    isIdempotent,
    countResults,
  },
) {
  async function renderFilledForm() {
    const app = await renderApp(servers, {
      token: TEST_TOKENS.main,
      route,
      params,
    });
    await openForm?.();
    await fillForm();
    return app;
  }

  function submitUnderFault(fault) {
    servers.github.injectFault({...request, fault});
    return pressControl(submitLabel);
  }

  async function expectFailureWithInput(message) {
    await expectText(message);
    expect(screen.getByDisplayValue(input)).toBeOnTheScreen();
  }

  test.each(FAULT_MESSAGES)(
    'under %s it stays filled in and says "%s"',
    async (fault, message) => {
      await renderFilledForm();

      await submitUnderFault(fault);

      await expectFailureWithInput(message);
    },
  );

  test('under a timeout it stays filled in and says so', async () => {
    await renderFilledForm();
    shortenRequestTimeout(request);

    await submitUnderFault('timeout');

    await expectFailureWithInput(UNCONFIRMED_MESSAGE);
  });

  test('offline, it cannot be submitted', async () => {
    const {services} = await renderFilledForm();

    await act(async () => services.network.setOnline(false));

    expect(screen.getByRole('button', {name: submitLabel})).toBeDisabled();
  });

  test('after a 401 and a new sign-in it is still filled in', async () => {
    const {store} = await renderFilledForm();
    await submitUnderFault('unauthorized');
    await expectText('GitHub ended your sign-in');

    await act(() => store.session.signInWithToken(TEST_TOKENS.main));
    await openForm?.();

    expect(await screen.findByDisplayValue(input)).toBeOnTheScreen();
  });

  test('a write whose reply is lost completes, and is applied once', async () => {
    await renderFilledForm();

    await submitUnderFault('apply_then_drop');
    if (isIdempotent) {
      await expectText(UNCONFIRMED_MESSAGE);
      await pressControl(submitLabel);
    }

    await waitFor(() =>
      expect(screen.queryByDisplayValue(input)).not.toBeOnTheScreen(),
    );
    expect(countResults(servers.github)).toBe(1);
  });
}
