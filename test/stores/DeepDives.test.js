import {createTestStore} from '../support/create_test_store';
import {setUpTestServers} from '../support/test_servers';
import {createTestServices} from '../support/test_services';

const servers = setUpTestServers();

function setLocalTime(day, hour, minute) {
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date(2027, 0, day, hour, minute).getTime());
}

async function openThreeDeepDives(services = createTestServices()) {
  const store = await createTestStore(servers, {services});
  for (const name of ['a/one', 'a/two', 'a/three']) {
    await store.deepDives.recordUse(name);
  }
  return store;
}

beforeEach(() => setLocalTime(10, 23, 59));
afterEach(() => jest.restoreAllMocks());

test('a fourth deep dive is refused, also after a restart', async () => {
  const {services} = await openThreeDeepDives();

  const {deepDives} = await createTestStore(servers, {services});

  expect(deepDives.canOpen('a/four')).toBe(false);
});

test('an opened deep dive reopens in any letter case', async () => {
  const {deepDives} = await openThreeDeepDives();

  expect(deepDives.canOpen('A/One')).toBe(true);
});

test('the allowance renews at local midnight', async () => {
  const {deepDives} = await openThreeDeepDives();

  setLocalTime(11, 0, 0);

  expect(deepDives.getRemainingCount()).toBe(3);
});

test('Pro has no limit', async () => {
  const {deepDives} = await openThreeDeepDives(
    createTestServices({isPro: true}),
  );

  expect(deepDives.canOpen('a/four')).toBe(true);
});
