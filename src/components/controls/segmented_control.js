import {View} from 'react-native';
import {TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import Text from '../text';
import Touchable from './touchable';

/** @param {{options: {value: *, label: string}[]}} props */
export default function SegmentedControl({options, value, onChange, style}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            dimsOnPress
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="meta"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.4}
                numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: {flexDirection: 'row', paddingHorizontal: 3},
  // The track is drawn shorter than the 44 pt targets.
  track: {
    backgroundColor: colors.fill,
    borderRadius: 10,
    bottom: 4,
    left: 0,
    position: 'absolute',
    right: 0,
    top: 4,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET_SIZE,
    paddingVertical: 7,
  },
  segment: {
    alignItems: 'center',
    borderRadius: 8,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  selected: {
    backgroundColor: colors.raised,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)',
  },
}));
