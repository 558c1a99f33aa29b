import {nativeModules} from './support/native_modules';
import notifee, {
  AlarmType,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import {AppRegistry, Linking, Platform} from 'react-native';
import {createNotifier} from '../../src/native/notifier';

const {NotifeeApiModule} = nativeModules;
const {DateTimeFormat} = Intl;
const NOTIFICATION = {id: 'daily-brief-1'};
let notifier;
let emitBackgroundEvent;
let runTimeZoneTask;

function setClock(isoTime, deviceTimeZone) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(isoTime));
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, {...options, timeZone: deviceTimeZone}),
    );
}

function getTriggers() {
  return [...NotifeeApiModule.triggers.values()].map(({trigger}) => trigger);
}

function getTriggerTimes() {
  return getTriggers().map(({timestamp}) => new Date(timestamp).toISOString());
}

beforeEach(() => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});
  notifier = createNotifier();
  emitBackgroundEvent = type =>
    onBackgroundEvent.mock.lastCall[0]({
      type,
      detail: {notification: NOTIFICATION},
    });
  runTimeZoneTask = registerTask.mock.lastCall[1]();
  setClock('2027-03-26T12:00:00Z', 'Europe/Berlin');
});

test('schedules a daily, inexact trigger at the next local time', async () => {
  await notifier.scheduleDaily('09:00');

  expect(getTriggers()).toMatchObject([
    {
      timestamp: Date.parse('2027-03-27T08:00:00Z'),
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  ]);
});

test('a new time replaces the trigger', async () => {
  await notifier.scheduleDaily('09:00');

  await notifier.scheduleDaily('18:30');

  expect(getTriggerTimes()).toEqual(['2027-03-26T17:30:00.000Z']);
});

test('cancel removes the trigger', async () => {
  await notifier.scheduleDaily('09:00');

  await notifier.cancel();

  expect(getTriggers()).toEqual([]);
});

test('a time zone change moves the trigger to the new local time', async () => {
  await notifier.scheduleDaily('09:00');

  setClock('2027-03-26T12:00:00Z', 'America/New_York');
  await runTimeZoneTask();

  expect(getTriggerTimes()).toEqual(['2027-03-26T13:00:00.000Z']);
});

test('a time zone change schedules nothing while the reminder is off', async () => {
  await runTimeZoneTask();

  expect(getTriggers()).toEqual([]);
});

test.each([
  [-1, 'denied'],
  [0, 'denied'],
  [1, 'granted'],
])('authorization status %i is %s', async (authorizationStatus, expected) => {
  NotifeeApiModule.requestPermission.mockResolvedValue({authorizationStatus});

  expect(await notifier.requestPermission()).toBe(expected);
});

test('a tap that precedes the first screen is reported once', async () => {
  const listener = jest.fn();
  NotifeeApiModule.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  await emitBackgroundEvent(EventType.PRESS);

  notifier.subscribeToTaps(listener);
  await new Promise(setImmediate);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('opens the system settings', async () => {
  await notifier.openSettings();

  expect(
    Platform.select({
      android: NotifeeApiModule.openNotificationSettings,
      ios: Linking.openSettings,
    }),
  ).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('each tap on the repeating notification is reported', async () => {
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);

    await emitBackgroundEvent(EventType.PRESS);
    await emitBackgroundEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('the repeating trigger keeps a time that daylight saving skips once', async () => {
    setClock('2027-03-27T12:00:00Z', 'Europe/Berlin');

    await notifier.scheduleDaily('02:30');

    expect(getTriggerTimes()).toEqual(['2027-03-29T00:30:00.000Z']);
  });
}

if (Platform.OS === 'android') {
  test.each([
    ['starts', '09:00', '2027-03-27T08:00:00Z', '2027-03-28T07:00:00.000Z'],
    ['ends', '09:00', '2027-10-30T07:00:00Z', '2027-10-31T08:00:00.000Z'],
    [
      'skips the time',
      '02:30',
      '2027-03-27T01:30:00Z',
      '2027-03-28T01:00:00.000Z',
    ],
    [
      'has skipped the time',
      '02:30',
      '2027-03-28T01:00:00Z',
      '2027-03-29T00:30:00.000Z',
    ],
    [
      'repeats the hour',
      '02:30',
      '2027-10-31T00:30:00Z',
      '2027-11-01T01:30:00.000Z',
    ],
  ])(
    'each delivery keeps the local time when daylight saving %s',
    async (_, time, deliveredAt, expected) => {
      await notifier.scheduleDaily(time);

      setClock(deliveredAt, 'Europe/Berlin');
      await emitBackgroundEvent(EventType.DELIVERED);

      expect(getTriggerTimes()).toEqual([expected]);
    },
  );

  test('a blocked channel counts as denied', async () => {
    NotifeeApiModule.isChannelBlocked.mockResolvedValue(true);

    expect(await notifier.getPermission()).toBe('denied');
  });

  test('the notification that launched the app is a tap', async () => {
    const listener = jest.fn();
    NotifeeApiModule.getInitialNotification.mockResolvedValue({
      notification: NOTIFICATION,
    });

    notifier.subscribeToTaps(listener);
    await new Promise(setImmediate);

    expect(listener).toHaveBeenCalledTimes(1);
  });
}
