import {reaction} from 'mobx';
import {addDisposer, flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {createTaskQueue} from '../utils/task_queue';

const FAILURE_TEXT = 'The reminder could not be changed. Try again.';

/** Keeps the scheduled notification in step with `reminderOn` and `reminderTime` of Settings. */
const Reminder = types
  .model('Reminder')
  .volatile(() => ({
    isPermissionDenied: false,
    isRequestingPermission: false,
  }))
  .views(self => ({
    get isOn() {
      return getRoot(self).settings.reminderOn || self.isRequestingPermission;
    },
  }))
  .actions(self => ({
    setStatus(changes) {
      Object.assign(self, changes);
    },
  }))
  .actions(self => {
    const {notifier} = getEnv(self).services;
    const enqueue = createTaskQueue();
    const getSettings = () => getRoot(self).settings;

    /** Runs changes one at a time, so the last one decides what is scheduled. */
    function runChange(change) {
      return enqueue(change).catch(() =>
        getRoot(self).messages.showToast({text: FAILURE_TEXT}),
      );
    }

    async function turnOn() {
      const permission = await notifier.requestPermission();
      self.setStatus({isPermissionDenied: permission === 'denied'});
      if (permission === 'granted') {
        await notifier.scheduleDaily(getSettings().reminderTime);
        const isSaved = await getSettings().update({reminderOn: true});
        // After a restart the toggle would be off, with the notification still scheduled.
        if (!isSaved) {
          await turnOff();
        }
      }
    }

    async function turnOff() {
      await notifier.cancel();
      await getSettings().update({reminderOn: false});
    }

    async function changeTime(reminderTime) {
      if (getSettings().reminderOn) {
        await notifier.scheduleDaily(reminderTime);
      }
      await getSettings().update({reminderTime});
    }

    /** The permission can change in the system settings, and a restored backup brings no schedule. */
    async function synchronizeSchedule() {
      const {reminderOn, reminderTime} = getSettings();
      if (!reminderOn && !self.isPermissionDenied) {
        return;
      }
      const isPermissionDenied = (await notifier.getPermission()) === 'denied';
      self.setStatus({isPermissionDenied});
      if (reminderOn) {
        await (isPermissionDenied
          ? turnOff()
          : notifier.scheduleDaily(reminderTime));
      }
    }

    return {
      afterAttach() {
        const {connection} = getRoot(self);
        addDisposer(
          self,
          reaction(() => connection.resumeCount, self.synchronize),
        );
      },

      hydrate() {
        self.synchronize();
      },

      synchronize: () => runChange(synchronizeSchedule),

      setOn: flow(function* (isOn) {
        self.isRequestingPermission = isOn;
        yield runChange(isOn ? turnOn : turnOff);
        self.isRequestingPermission = false;
      }),

      /** @param {string} time Local time as HH:mm. */
      setTime: time => runChange(() => changeTime(time)),
    };
  });

export default Reminder;
