import {useTheme} from '../../src/theme/use_theme';

export default function TimePicker({label, value, onChange}) {
  const {colors, isDark} = useTheme();
  const style = {
    background: colors.fill,
    border: 0,
    borderRadius: 8,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: '15px Inter, system-ui',
    padding: 8,
  };
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      style={style}
      onChange={event => event.target.value && onChange(event.target.value)}
    />
  );
}
