import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {AppRegistry, Linking, Platform} from 'react-native';
import {
  CHANNEL,
  realignAfterDelivery,
  realignReminder,
  scheduleReminder,
} from './reminder_schedule';

// Started by TimeZoneChangeReceiver.kt.
const TIME_ZONE_TASK = 'TimeZoneChanged';

async function toPermission({authorizationStatus}) {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL.id))
    ? 'granted'
    : 'denied';
}

/** Call it while the entry loads: it registers the handlers that run when the app is closed. */
export function createNotifier() {
  let tapListener = null;
  let hasUnreportedTap = false;
  let lastTappedId = null;

  // Android reports the tap that launched the app twice: as an event and as the initial notification.
  // On iOS the notifications of successive days share an id.
  function reportTap(notification) {
    if (Platform.OS === 'android' && notification.id === lastTappedId) {
      return;
    }
    lastTappedId = notification.id;
    hasUnreportedTap = tapListener === null;
    tapListener?.();
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    } else if (type === EventType.DELIVERED) {
      await realignAfterDelivery();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  AppRegistry.registerHeadlessTask(
    TIME_ZONE_TASK,
    () => () => realignReminder(),
  );

  return {
    getPermission: () => notifee.getNotificationSettings().then(toPermission),
    requestPermission: () =>
      notifee
        .requestPermission({
          alert: true,
          sound: true,
          badge: false,
          carPlay: false,
        })
        .then(toPermission),
    scheduleDaily: time => scheduleReminder(time),
    cancel: () => notifee.cancelAllNotifications(),
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    subscribeToTaps(listener) {
      tapListener = listener;
      if (hasUnreportedTap) {
        hasUnreportedTap = false;
        listener();
      }
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(initial => initial && reportTap(initial.notification));
      }
      return () => {
        tapListener = null;
      };
    },
  };
}
