import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';
import Chip from '../components/controls/chip';
import {useTheme} from '../theme/use_theme';

// The picker works in UTC, so that no daylight saving or time zone change can shift the time.
const TIME_ZONE = 'UTC';

/** @param {{value: string, onChange: (time: string) => void}} props Times are HH:mm. */
export default function TimePicker({label, value, onChange}) {
  const {colors, isDark} = useTheme();
  const date = new Date(`2000-01-02T${value}:00Z`);
  const pickerProps = {
    mode: 'time',
    value: date,
    timeZoneName: TIME_ZONE,
    onValueChange: (_, pickedDate) =>
      onChange(pickedDate.toISOString().slice(11, 16)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        accentColor={colors.accentText}
        display="compact"
        themeVariant={isDark ? 'dark' : 'light'}
      />
    );
  }
  const timeText = date.toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: TIME_ZONE,
  });
  return (
    <Chip
      opensPicker
      label={timeText}
      accessibilityLabel={`${label}: ${timeText}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
