import {StyleSheet, View} from 'react-native';
import CodeText from '../../components/code/code_text';
import SegmentedControl from '../../components/controls/segmented_control';
import Text from '../../components/text';
import {GUTTER, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

const CHOICES = [
  {value: 'mine', label: 'Yours'},
  {value: 'theirs', label: 'Theirs'},
  {value: 'both', label: 'Both'},
];
// iOS draws a Text into one bitmap, which stays blank when it is too tall.
const LINES_PER_TEXT = 30;

function ConflictLines({lines}) {
  const texts = [];
  for (let start = 0; start < lines.length; start += LINES_PER_TEXT) {
    texts.push(lines.slice(start, start + LINES_PER_TEXT).join('\n'));
  }
  return (
    <View>
      {texts.map((text, index) => (
        <CodeText key={index} selectable tokens={[{text}]} />
      ))}
    </View>
  );
}

/** `status` is `kept` or `dropped`, or undefined before a choice. */
function ConflictSide({title, lines, status}) {
  const styles = useStyles();
  return (
    <View style={[styles.section, styles[status]]}>
      <Text variant="meta" weight="semibold">
        {status ? `${title} · ${status}` : title}
      </Text>
      {lines.length > 0 ? (
        <ConflictLines lines={lines} />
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
  const getStatus = side =>
    choice && ([side, 'both'].includes(choice) ? 'kept' : 'dropped');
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
        status={getStatus('mine')}
      />
      <ConflictSide
        title="Theirs, on GitHub"
        lines={conflict.theirs}
        status={getStatus('theirs')}
      />
      <View style={[styles.section, styles.choice]}>
        <Text variant="meta" weight="semibold">
          Keep
        </Text>
        <SegmentedControl
          options={CHOICES}
          value={choice}
          onChange={onChoose}
          style={styles.options}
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
  choice: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  options: {flexBasis: 190, flexGrow: 1},
  kept: {backgroundColor: colors.addedLine},
  dropped: {backgroundColor: colors.removedLine},
}));
