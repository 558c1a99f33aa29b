import {StyleSheet, View} from 'react-native';
import CodeText from '../../components/code/code_text';
import SegmentedControl from '../../components/controls/segmented_control';
import Text from '../../components/text';
import {GUTTER, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

const CHOICES = [
  {value: 'mine', label: 'Keep yours'},
  {value: 'theirs', label: 'Keep theirs'},
  {value: 'both', label: 'Keep both'},
];

function ConflictSide({title, lines, isKept}) {
  const styles = useStyles();
  const status = {true: ' · kept', false: ' · dropped'}[isKept] ?? '';
  return (
    <View
      style={[
        styles.section,
        isKept && styles.kept,
        isKept === false && styles.dropped,
      ]}>
      <Text variant="meta" weight="semibold">
        {title + status}
      </Text>
      {lines.length > 0 ? (
        <CodeText selectable tokens={[{text: lines.join('\n')}]} />
      ) : (
        <Text variant="meta" color="muted">
          Removes these lines
        </Text>
      )}
    </View>
  );
}

export default function ConflictCard({title, conflict, choice, onChoose}) {
  const styles = useStyles();
  const precedingText = conflict.precedingLines?.filter(Boolean).join('\n');
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text variant="meta" weight="semibold" role="heading">
          {title}
        </Text>
        {Boolean(precedingText) && (
          <CodeText
            color="muted"
            numberOfLines={4}
            tokens={[{text: precedingText}]}
          />
        )}
      </View>
      <ConflictSide
        title="Yours"
        lines={conflict.mine}
        isKept={choice && choice !== 'theirs'}
      />
      <ConflictSide
        title="Theirs, on GitHub"
        lines={conflict.theirs}
        isKept={choice && choice !== 'mine'}
      />
      <View style={styles.section}>
        <SegmentedControl
          options={CHOICES}
          value={choice}
          onChange={onChoose}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    marginHorizontal: GUTTER,
    marginTop: 16,
    overflow: 'hidden',
  },
  heading: {backgroundColor: colors.fill, gap: 4, padding: 12},
  section: {
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  kept: {backgroundColor: colors.addedLine},
  dropped: {backgroundColor: colors.removedLine},
}));
