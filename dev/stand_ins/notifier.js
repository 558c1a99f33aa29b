import {createEventSource} from '../../test/fakes/event_source';

/** Records its calls. Set `permission` to "denied" to refuse; `tap()` opens the reminder. */
export function createFakeNotifier() {
  const taps = createEventSource();
  const notifier = {
    permission: 'granted',
    calls: [],
    async requestPermission() {
      notifier.calls.push(['requestPermission']);
      return notifier.permission;
    },
    getPermission: async () => notifier.permission,
    async scheduleDaily(time) {
      notifier.calls.push(['scheduleDaily', time]);
    },
    async cancel() {
      notifier.calls.push(['cancel']);
    },
    async openSettings() {
      notifier.calls.push(['openSettings']);
    },
    subscribeToTaps: taps.subscribe,
    tap: taps.emit,
  };
  return notifier;
}
