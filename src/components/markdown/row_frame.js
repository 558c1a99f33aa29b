import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles, useTheme} from '../../theme/use_theme';
import {DARK_SYNTAX_COLORS, LIGHT_SYNTAX_COLORS} from '../code/syntax_colors';
import Icon from '../icon';
import Text from '../text';
import {BODY_STYLE} from './text_styles';

const QUOTE_INDENT = 15;
const MARKER_WIDTH = 24;
const DIGIT_WIDTH = 9;
const CHECKBOX_SIZE = 16;
const ALERTS = {
  note: {title: 'Note', icon: 'info'},
  tip: {title: 'Tip', icon: 'light-bulb', color: 'success'},
  important: {title: 'Important', icon: 'report', color: 'merged'},
  warning: {title: 'Warning', icon: 'alert', color: 'accentText'},
  caution: {title: 'Caution', icon: 'stop', color: 'danger'},
};

function useAlertStyle(alert) {
  const {colors, isDark} = useTheme();
  const {title, icon, color} = Object.hasOwn(ALERTS, alert)
    ? ALERTS[alert]
    : ALERTS.note;
  const blue = (isDark ? DARK_SYNTAX_COLORS : LIGHT_SYNTAX_COLORS).constant;
  return {title, icon, color: colors[color] ?? blue};
}

export function getFrameIndent({kind, marker}, fontScale) {
  return kind === 'quote'
    ? QUOTE_INDENT
    : Math.max(MARKER_WIDTH, marker.length * DIGIT_WIDTH + 2) * fontScale;
}

export function AlertTitle({row}) {
  const styles = useStyles();
  const {title, icon, color} = useAlertStyle(row.alert);
  return (
    <View style={styles.alertTitle}>
      <Icon name={icon} color={color} />
      <Text weight="semibold" style={{color}}>
        {title}
      </Text>
    </View>
  );
}

function Marker({frame: {marker, task}, fontScale}) {
  const styles = useStyles();
  if (!task) {
    return <Text style={styles.marker}>{marker}</Text>;
  }
  const isChecked = task === 'x';
  const marginTop = (BODY_STYLE.lineHeight * fontScale - CHECKBOX_SIZE) / 2;
  return (
    <View
      accessible
      role="checkbox"
      aria-label={isChecked ? 'Done' : 'Not done'}
      aria-checked={isChecked}
      aria-disabled
      style={[styles.checkbox, isChecked && styles.checked, {marginTop}]}>
      {isChecked && <Icon name="check" size={12} color="onAccent" />}
    </View>
  );
}

/** One row's part of a quote's bar or of a list item's indent. */
export default function RowFrame({frame, isFirstRow, children}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {color} = useAlertStyle(frame.alert);
  if (frame.kind === 'quote') {
    return (
      <View style={[styles.quote, frame.alert && {borderColor: color}]}>
        {children}
      </View>
    );
  }
  return (
    <View style={styles.item}>
      <View style={{width: getFrameIndent(frame, fontScale)}}>
        {isFirstRow && <Marker frame={frame} fontScale={fontScale} />}
      </View>
      <View style={styles.itemContent}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    borderColor: colors.border,
    borderLeftWidth: 3,
    paddingLeft: QUOTE_INDENT - 3,
  },
  alertTitle: {alignItems: 'center', flexDirection: 'row', gap: 8},
  item: {flexDirection: 'row'},
  itemContent: {flex: 1},
  marker: {...BODY_STYLE, color: colors.muted},
  checkbox: {
    alignItems: 'center',
    borderColor: colors.muted,
    borderRadius: 4,
    borderWidth: 1,
    height: CHECKBOX_SIZE,
    justifyContent: 'center',
    width: CHECKBOX_SIZE,
  },
  checked: {backgroundColor: colors.accent, borderColor: colors.accent},
}));
