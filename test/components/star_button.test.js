import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../dev/test_logins';
import StarButton from '../../src/components/star_button';
import {renderComponent} from '../support/render_app';
import {pressControl} from '../support/screen_actions';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();
const NAME = 'fabrikam/tracepoint';
const REASON = 'for auth ideas';

function renderButton(options) {
  return renderComponent(servers, <StarButton repoFullName={NAME} />, {
    token: TEST_TOKENS.main,
    ...options,
  });
}

async function typeReason(reason = REASON) {
  await pressControl('Star with reason');
  fireEvent.changeText(await screen.findByLabelText('Reason'), reason);
}

test('Star stars the repository on GitHub', async () => {
  await renderButton();

  await pressControl('Star');

  await screen.findByText('Starred');
  expect(servers.github.isStarred(NAME)).toBe(true);
});

test('an existing star is shown and can be removed', async () => {
  servers.github.addStar(NAME);
  await renderButton();

  await pressControl('Unstar');

  await screen.findByText('Star');
  expect(servers.github.isStarred(NAME)).toBe(false);
});

test('starring is disabled offline', async () => {
  const {services} = await renderButton();
  await screen.findByLabelText('Star with reason');

  act(() => services.network.setOnline(false));

  expect(screen.getByRole('button', {name: 'Star'})).toBeDisabled();
});

test('a refused star saves no note and keeps the typed reason', async () => {
  const {store} = await renderButton({token: TEST_TOKENS.noScopes});
  await typeReason();

  await pressControl('Star and save');

  await screen.findByText('Your sign-in lacks permission');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(REASON);
  expect(store.stars.notes.items).toEqual([]);
});

test('a reason that could not be stored is saved by the next attempt', async () => {
  const {store, services} = await renderButton();
  await typeReason();
  services.storage.isFull = true;
  await pressControl('Star and save');
  await screen.findByText(/Could not save on this device/);
  services.storage.isFull = false;

  await pressControl('Save');

  await waitFor(() =>
    expect(store.stars.notes.items).toMatchObject([{reason: REASON}]),
  );
});

test('an unsaved reason survives a restart', async () => {
  const {services} = await renderButton();
  await typeReason();
  await act(async () => screen.unmount());

  await renderButton({services});
  await pressControl('Star with reason');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(REASON);
});

test('a reason over the limit is kept whole and cannot be saved', async () => {
  await renderButton();

  await typeReason('x'.repeat(281));

  expect(screen.getByText(/this one has 281/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Star and save'})).toBeDisabled();
});

test('an emoji counts as one character', async () => {
  await renderButton();

  await typeReason('🚀'.repeat(280));

  expect(screen.getByRole('button', {name: 'Star and save'})).toBeEnabled();
});
