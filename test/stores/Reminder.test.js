import {createTestStore} from '../support/create_test_store';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();

async function createStoreWithReminder() {
  const store = await createTestStore(servers);
  await store.reminder.setOn(true);
  return {store, notifier: store.services.notifier};
}

test('turning it on asks for permission, then schedules', async () => {
  const {notifier} = await createStoreWithReminder();

  expect(notifier.calls).toEqual([
    ['requestPermission'],
    ['scheduleDaily', '09:00'],
  ]);
});

test('a new time is scheduled', async () => {
  const {store, notifier} = await createStoreWithReminder();

  await store.reminder.setTime('21:30');

  expect(notifier.calls.at(-1)).toEqual(['scheduleDaily', '21:30']);
});

test('a new time schedules nothing while it is off', async () => {
  const store = await createTestStore(servers);

  await store.reminder.setTime('21:30');

  expect(store.services.notifier.calls).toEqual([]);
});

test('on and off in quick succession ends cancelled', async () => {
  const {reminder, services} = await createTestStore(servers);

  await Promise.all([reminder.setOn(true), reminder.setOn(false)]);

  expect(services.notifier.calls.at(-1)).toEqual(['cancel']);
  expect(reminder.isOn).toBe(false);
});

test('a launch schedules it again without asking for permission', async () => {
  const {store, notifier} = await createStoreWithReminder();
  notifier.calls = [];

  await createTestStore(servers, {services: store.services});
  await new Promise(setImmediate);

  expect(notifier.calls).toEqual([['scheduleDaily', '09:00']]);
});

test('a permission revoked in the system settings turns it off', async () => {
  const {store, notifier} = await createStoreWithReminder();

  notifier.permission = 'denied';
  store.connection.recordResume();
  await new Promise(setImmediate);

  expect(store.reminder.isOn).toBe(false);
  expect(store.reminder.isPermissionDenied).toBe(true);
});

test('a permission granted in the system settings clears the explanation', async () => {
  const {connection, reminder, services} = await createTestStore(servers);
  services.notifier.permission = 'denied';
  await reminder.setOn(true);

  services.notifier.permission = 'granted';
  connection.recordResume();
  await new Promise(setImmediate);

  expect(reminder.isPermissionDenied).toBe(false);
});

test('a failure to schedule leaves it off and is shown', async () => {
  const {messages, reminder, services} = await createTestStore(servers);
  services.notifier.scheduleDaily = () => Promise.reject(new Error('refused'));

  await reminder.setOn(true);

  expect(reminder.isOn).toBe(false);
  expect(messages.toast.text).toMatch(/could not be changed/);
});
