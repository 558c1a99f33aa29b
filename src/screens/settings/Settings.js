import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet} from 'react-native';
import GroupHeader from '../../components/cells/group_header';
import SegmentedControl from '../../components/controls/segmented_control';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import ProSettings from '../pro/pro_settings';
import AboutSettings from './about_settings';
import AccountSettings from './account_settings';
import BackupSettings from './backup_settings';
import CacheSettings from './cache_settings';
import ReminderSettings from './reminder_settings';

const THEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

function Settings() {
  const {settings} = useStore();
  return (
    <ScrollView>
      <GroupHeader title="Theme" />
      <SegmentedControl
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={theme => settings.update({theme})}
        style={styles.theme}
      />
      <GroupHeader title="Subscription" />
      <ProSettings />
      <GroupHeader title="Notifications" />
      <ReminderSettings />
      <GroupHeader title="Your data" />
      <BackupSettings />
      <GroupHeader title="Storage" />
      <CacheSettings />
      <GroupHeader title="Account" />
      <AccountSettings />
      <GroupHeader title="About" />
      <AboutSettings />
      <Text variant="meta" color="muted" style={styles.about}>
        Starwake uses GitHub’s official API and is independent of GitHub. It
        collects no data about you.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  theme: {marginHorizontal: GUTTER, marginVertical: 10},
  about: {padding: 28, textAlign: 'center'},
});

export default observer(Settings);
