import Button from '../../components/controls/button';
import {ActionBar} from '../../components/controls/form';
import IconButton from '../../components/controls/icon_button';
import {RADIUS, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {describePosition, getRangePosition} from '../../utils/review/anchors';
import {
  getAdjacentLines,
  getSelectedLines,
} from '../../utils/review/line_selection';

/**
 * Extends the selected lines of a diff, and starts a comment on them. It is as tall as
 * the action bar that it replaces, so it never covers the line that was tapped.
 */
export default function SelectionBar({
  selection,
  onSelectLine,
  onClear,
  onComment,
}) {
  const styles = useStyles();
  const {above, below} = getAdjacentLines(selection);
  const position = describePosition(
    getRangePosition(getSelectedLines(selection)),
  );
  return (
    <ActionBar style={styles.bar}>
      <IconButton
        icon="x"
        label="Clear selection"
        onPress={onClear}
        style={styles.tool}
      />
      <IconButton
        icon="fold-up"
        label="Add the line above"
        isDisabled={!above}
        onPress={() => onSelectLine(selection.file, above)}
        style={styles.tool}
      />
      <IconButton
        icon="fold-down"
        label="Add the line below"
        isDisabled={!below}
        onPress={() => onSelectLine(selection.file, below)}
        style={styles.tool}
      />
      <Button
        variant="primary"
        label="Comment"
        accessibilityLabel={`Comment on ${position.toLowerCase()}`}
        onPress={onComment}
        style={styles.comment}
      />
    </ActionBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', flexWrap: 'wrap'},
  tool: {
    backgroundColor: colors.fill,
    borderRadius: RADIUS.control,
    height: 'auto',
    minHeight: TARGET_SIZE,
  },
  comment: {flexGrow: 1},
}));
