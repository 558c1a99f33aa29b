import {View} from 'react-native';
import Button from '../../components/controls/button';
import {ActionBar} from '../../components/controls/form';
import IconButton from '../../components/controls/icon_button';
import Text from '../../components/text';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {describePosition, getRangePosition} from '../../utils/review/anchors';
import {
  getAdjacentLines,
  getSelectedLines,
} from '../../utils/review/line_selection';

/** Names the selected lines of a diff, extends them, and starts a comment on them. */
export default function SelectionBar({
  selection,
  onSelectLine,
  onClear,
  onComment,
}) {
  const styles = useStyles();
  const {above, below} = getAdjacentLines(selection);
  return (
    <ActionBar style={styles.bar}>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.text}>
          <Text weight="semibold">
            {describePosition(getRangePosition(getSelectedLines(selection)))}
          </Text>
          <Text variant="meta" color="muted">
            Tap another line to select a range
          </Text>
        </View>
        <IconButton
          icon="x"
          label="Clear selection"
          color="muted"
          onPress={onClear}
          style={styles.clear}
        />
      </View>
      <View style={styles.row}>
        <IconButton
          icon="fold-up"
          label="Add the line above"
          isDisabled={!above}
          onPress={() => onSelectLine(selection.file, above)}
          style={styles.extend}
        />
        <IconButton
          icon="fold-down"
          label="Add the line below"
          isDisabled={!below}
          onPress={() => onSelectLine(selection.file, below)}
          style={styles.extend}
        />
        <Button
          variant="primary"
          icon="comment"
          label="Comment"
          onPress={onComment}
          style={styles.text}
        />
      </View>
    </ActionBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {backgroundColor: colors.bar, gap: 6, paddingTop: 6},
  row: {alignItems: 'center', flexDirection: 'row', gap: 8},
  text: {flex: 1},
  clear: {marginRight: -12},
  extend: {backgroundColor: colors.fill, borderRadius: RADIUS.control},
}));
