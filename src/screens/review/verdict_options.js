import {View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

export const VERDICTS = [
  {
    event: 'COMMENT',
    icon: 'comment',
    iconColor: 'muted',
    title: 'Comment',
    description: 'Give feedback without a verdict',
    confirmation: 'Review submitted',
  },
  {
    event: 'APPROVE',
    icon: 'check-circle',
    iconColor: 'success',
    title: 'Approve',
    description: 'These changes can be merged',
    confirmation: 'Approved',
  },
  {
    event: 'REQUEST_CHANGES',
    icon: 'file-diff',
    iconColor: 'danger',
    title: 'Request changes',
    description: 'Must be addressed before merging',
    confirmation: 'Changes requested',
  },
];

export default function VerdictOptions({selectedEvent, onSelect}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Verdict" style={styles.options}>
      {VERDICTS.map(({event, icon, iconColor, title, description}) => {
        const isSelected = event === selectedEvent;
        return (
          <Touchable
            key={event}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            onPress={() => onSelect(event)}
            style={[styles.option, isSelected && styles.selected]}>
            <Icon name={icon} size={18} color={iconColor} />
            <View style={styles.text}>
              <Text weight="semibold">{title}</Text>
              <Text variant="meta" color="muted">
                {description}
              </Text>
            </View>
            {isSelected && <Icon name="check" color="accentText" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: {gap: 8},
  option: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  selected: {backgroundColor: colors.accentTint, borderColor: colors.accent},
  text: {flex: 1},
}));
