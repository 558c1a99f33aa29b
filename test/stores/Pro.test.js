import {createTestStore} from '../support/create_test_store';
import {setUpTestServers} from '../support/test_servers';
import {createTestServices} from '../support/test_services';

const servers = setUpTestServers();
const DAY_MS = 24 * 60 * 60 * 1000;
const MONTHLY_ID = 'starwake.pro.monthly';

function flushPromises() {
  return new Promise(setImmediate);
}

async function launchApp(services) {
  const store = await createTestStore(servers, {services});
  await flushPromises();
  return store;
}

async function launchSubscriber() {
  const services = createTestServices();
  const store = await launchApp(services);
  await store.pro.purchase(MONTHLY_ID);
  return {store, services, billing: services.billing};
}

function advanceClock(durationMs) {
  jest.useFakeTimers({advanceTimers: true, now: Date.now() + durationMs});
}

afterEach(() => jest.useRealTimers());

test('a launch does not wait for the store', async () => {
  const {services, billing} = await launchSubscriber();
  billing.entitlement = () => new Promise(() => {});

  const store = await launchApp(services);

  expect(store.pro.isPro).toBe(true);
});

test('an expiry is found at launch', async () => {
  const {services, billing} = await launchSubscriber();

  billing.expire();

  expect((await launchApp(services)).pro.isPro).toBe(false);
});

test('an expiry is found on return to the app', async () => {
  const {store, billing} = await launchSubscriber();

  billing.expire();
  store.connection.recordResume();
  await flushPromises();

  expect(store.pro.isPro).toBe(false);
});

test('an expired subscription does not return when the store is unreachable', async () => {
  const {services, billing} = await launchSubscriber();
  billing.expire();
  await launchApp(services);

  billing.isReachable = false;

  expect((await launchApp(services)).pro.isPro).toBe(false);
});

test.each([
  ['the last minute of day 7', 7 * DAY_MS - 60000, true],
  ['the first minute of day 8', 7 * DAY_MS + 60000, false],
  ['a clock corrected by a minute', -60000, true],
  ['a clock set back by two days', -2 * DAY_MS, false],
])(
  'with the store unreachable, applies the seven-day limit to %s',
  async (_, durationMs, expected) => {
    const {services, billing} = await launchSubscriber();
    billing.isReachable = false;

    advanceClock(durationMs);

    expect((await launchApp(services)).pro.isPro).toBe(expected);
  },
);

test('a failed check does not extend the seven days', async () => {
  const {services, billing} = await launchSubscriber();
  billing.isReachable = false;
  advanceClock(5 * DAY_MS);
  await launchApp(services);

  advanceClock(3 * DAY_MS);

  expect((await launchApp(services)).pro.isPro).toBe(false);
});

test('setting the clock back does not reopen an ended grace period', async () => {
  const {services, billing} = await launchSubscriber();
  billing.isReachable = false;
  advanceClock(8 * DAY_MS);
  await launchApp(services);

  advanceClock(-5 * DAY_MS);

  expect((await launchApp(services)).pro.isPro).toBe(false);
});

test('the seven days also end if the store never answers', async () => {
  const {store, billing} = await launchSubscriber();
  billing.entitlement = () => new Promise(() => {});

  advanceClock(8 * DAY_MS);
  store.connection.recordResume();

  expect(store.pro.isPro).toBe(false);
});

test('Pro returns when the store is reachable again', async () => {
  const {services, billing} = await launchSubscriber();
  billing.isReachable = false;
  advanceClock(8 * DAY_MS);
  const store = await launchApp(services);

  billing.isReachable = true;
  store.connection.recordResume();
  await flushPromises();

  expect(store.pro.isPro).toBe(true);
});

test('a check that started before a purchase does not undo it', async () => {
  const services = createTestServices();
  let answerCheck;
  services.billing.entitlement = () =>
    new Promise(resolve => {
      answerCheck = resolve;
    });
  const store = await launchApp(services);
  await store.pro.purchase(MONTHLY_ID);

  answerCheck({pro: false, productId: null, expiresAt: null});
  await flushPromises();

  expect(store.pro.isPro).toBe(true);
});

test('a purchase unlocks Pro even if the device cannot save it', async () => {
  const services = createTestServices();
  const store = await launchApp(services);
  services.storage.isFull = true;

  await store.pro.purchase(MONTHLY_ID);

  expect(store.pro.isPro).toBe(true);
  expect(store.messages.toast.text).toMatch(/^Could not save/);
});

test('a restore that finds a pending purchase reports it', async () => {
  const {pro, services} = await launchApp(createTestServices());
  services.billing.restore = async () => ({pro: false, isPending: true});

  expect(await pro.restore()).toBe('pending');
});
