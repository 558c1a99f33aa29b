import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildDeepDive} from '../../support/feed_fixtures';
import {renderApp} from '../../support/render_app';
import {pressControl} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';
import {createTestServices} from '../../support/test_services';

const DAY_MS = 24 * 60 * 60 * 1000;
const servers = setUpTestServers();

function renderPaywall({billingState, params, isPro} = {}) {
  const services = createTestServices({isPro});
  Object.assign(services.billing, billingState);
  return renderApp(servers, {route: 'Paywall', params, services});
}

test('buys the plan that is selected, at the price of the store', async () => {
  const {store} = await renderPaywall();

  fireEvent.press(await screen.findByRole('radio', {name: /Monthly/}));
  await pressControl('Subscribe for $2.99 a month');

  await screen.findByText('Starwake Pro is active');
  expect(store.pro.entitlement.productId).toBe('starwake.pro.monthly');
});

test('a purchase opens the screen that the user was opening', async () => {
  servers.feed.setFixture('/deepdive/acme/pagefold', buildDeepDive());
  const next = {name: 'DeepDive', params: {repoFullName: 'acme/pagefold'}};
  await renderPaywall({params: {next}});

  await pressControl(/^Subscribe for/);

  expect(await screen.findByText('Core features')).toBeOnTheScreen();
});

test('says why it opened instead of a deep dive', async () => {
  await renderPaywall({params: {next: {name: 'DeepDive'}}});

  expect(screen.getByText(/free deep dives are used/)).toBeOnTheScreen();
});

test.each([
  ['cancelled', /You were not charged/],
  ['pending', /waiting for approval or payment/],
  ['failed', /The purchase did not complete/],
])('a %s purchase is explained and unlocks nothing', async (outcome, text) => {
  const {store} = await renderPaywall({
    billingState: {purchaseOutcome: outcome},
  });

  await pressControl(/^Subscribe for/);

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(store.pro.isPro).toBe(false);
});

test('the approval of a pending purchase closes the Paywall', async () => {
  const {services, navigation} = await renderPaywall({
    billingState: {purchaseOutcome: 'pending'},
  });
  await pressControl(/^Subscribe for/);
  await screen.findByText(/waiting for approval/);

  await act(async () => services.billing.completePurchase());

  await waitFor(() =>
    expect(navigation.getCurrentRoute().name).toBe('Trending'),
  );
});

test('says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressControl('Restore purchases');

  expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('a failed restore does not claim that there is nothing to restore', async () => {
  await renderPaywall({billingState: {isReachable: false}});

  await pressControl('Restore purchases');

  expect(await screen.findByText(/^Could not reach/)).toBeOnTheScreen();
});

test('Retry loads the prices once the store is reachable', async () => {
  const {services} = await renderPaywall({billingState: {isReachable: false}});
  await screen.findByText('Prices are not available');

  services.billing.isReachable = true;
  await pressControl('Retry');

  expect(await screen.findByText('Save 44%')).toBeOnTheScreen();
});

async function renderPausedPaywall() {
  const {services, store, navigation} = await renderApp(servers, {
    services: createTestServices({isPro: true}),
  });
  await waitFor(() => expect(store.pro.isPro).toBe(true));
  services.billing.isReachable = false;
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + 8 * DAY_MS);
  await act(() => store.pro.verifyEntitlement());
  clock.mockRestore();
  await act(async () => navigation.navigate('Paywall'));
  return services;
}

test('a subscriber whose Pro is paused is told not to subscribe again', async () => {
  await renderPausedPaywall();

  expect(await screen.findByText(/^Your Pro is paused/)).toBeOnTheScreen();
});

test('Retry resumes a paused Pro once the store is reachable', async () => {
  const {billing} = await renderPausedPaywall();
  await screen.findByText('Prices are not available');

  billing.isReachable = true;
  await pressControl('Retry');

  expect(await screen.findByText('Starwake Pro is active')).toBeOnTheScreen();
});

test('a subscriber is offered management instead of a second purchase', async () => {
  const {services} = await renderPaywall({isPro: true});

  await pressControl('Manage subscription');

  expect(services.billing.manageCount).toBe(1);
  expect(screen.queryByText(/^Subscribe/)).toBeNull();
});

test.each([
  ['Terms', 'termsUrl'],
  ['Privacy', 'privacyUrl'],
])('%s opens config.%s', async (name, key) => {
  const url = `https://starwake.example/${key}`;
  const {services} = await renderApp(
    {config: {...servers.config, [key]: url}},
    {route: 'Paywall'},
  );

  fireEvent.press(await screen.findByRole('link', {name}));

  expect(services.browser.openUrl).toHaveBeenCalledWith(url);
});
