import {observer} from 'mobx-react-lite';
import ListRow from '../../components/cells/list_row';
import SwitchRow from '../../components/cells/switch_row';
import Divider from '../../components/divider';
import Banner from '../../components/states/banner';
import {useStore} from '../../hooks/use_store';

/** The daily reminder's rows of Settings. */
function ReminderSettings() {
  const {messages, reminder, services, settings} = useStore();
  const {TimePicker, notifier} = services;

  function openSystemSettings() {
    notifier
      .openSettings()
      .catch(() => messages.showToast({text: 'Could not open the settings'}));
  }

  return (
    <>
      <SwitchRow
        icon="bell"
        title="Daily reminder"
        subtitle="Opens the daily brief"
        value={reminder.isOn}
        onChange={reminder.setOn}
      />
      {reminder.isPermissionDenied && (
        <Banner
          icon="bell-slash"
          text="Notifications are off. Allow them to get the reminder."
          action={{label: 'Open settings', onPress: openSystemSettings}}
        />
      )}
      <Divider />
      <ListRow
        icon="clock"
        title="Time"
        trailing={
          <TimePicker
            label="Reminder time"
            value={settings.reminderTime}
            onChange={reminder.setTime}
          />
        }
      />
    </>
  );
}

export default observer(ReminderSettings);
