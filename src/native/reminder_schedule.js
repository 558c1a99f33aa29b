import notifee, {
  AlarmType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {LIGHT_COLORS} from '../theme/tokens';
import {getNextOccurrence} from '../utils/reminder_time';

export const CHANNEL = {id: 'daily-brief', name: 'Daily reminder'};
const HOUR_MS = 60 * 60 * 1000;
// Notifee rejects a timestamp that has passed by the time it is validated.
const MINIMUM_DELAY_MS = 1000;
// Steps over the hour that repeats when daylight saving ends.
const DELAY_AFTER_DELIVERY_MS = 2 * HOUR_MS;

/**
 * Replaces the daily trigger. Its id names the first occurrence: after a
 * delivery Android rewrites the delivered trigger, and could otherwise
 * overwrite the replacement.
 */
export async function scheduleReminder(time, delayMs = MINIMUM_DELAY_MS) {
  const timestamp = getNextOccurrence(time, {
    after: Date.now() + delayMs,
    // iOS repeats the timestamp's clock time, which must therefore be exact.
    replacesSkippedTime: Platform.OS === 'android',
  });
  const id = `daily-brief-${timestamp}`;
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: 'Your daily brief is ready',
      body: 'See what is rising on GitHub today.',
      data: {time},
      android: {
        channelId: CHANNEL.id,
        color: LIGHT_COLORS.accent,
        pressAction: {id: 'default'},
        smallIcon: 'ic_notification',
        timeoutAfter: 23 * HOUR_MS,
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      repeatFrequency: RepeatFrequency.DAILY,
      // An inexact alarm needs no permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
  const triggerIds = await notifee.getTriggerNotificationIds();
  await Promise.all(
    triggerIds
      .filter(triggerId => triggerId !== id)
      .map(triggerId => notifee.cancelTriggerNotification(triggerId)),
  );
}

/** Moves the trigger, if there is one, to its time on the device's current clock. */
export async function realignReminder(delayMs) {
  const [scheduled] = await notifee.getTriggerNotifications();
  if (scheduled) {
    await scheduleReminder(scheduled.notification.data.time, delayMs);
  }
}

/** iOS repeats by the local clock. Android repeats every 24 hours, which drifts with daylight saving. */
export async function realignAfterDelivery() {
  if (Platform.OS === 'android') {
    await realignReminder(DELAY_AFTER_DELIVERY_MS);
  }
}
