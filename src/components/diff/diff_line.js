import {memo} from 'react';
import {Pressable, View} from 'react-native';
import {createThemedStyles} from '../../theme/use_theme';
import {getLinePosition} from '../../utils/diff/patches';
import CodeText, {useColumnWidth} from '../code/code_text';
import Text from '../text';

const GUTTER_WIDTH = 36;
const GUTTER_PADDING = 6;
const SIGNS = {added: '+', removed: '-', context: ' '};
const LINE_LABELS = {
  added: 'Added line',
  removed: 'Removed line',
  context: 'Line',
};

/** A row from `createLineRows`: a line of a patch, or one part of a very long line. */
function DiffLine({row, isSelected = false, onPress}) {
  const styles = useStyles();
  const {line, start, end, patch} = row;
  const numberWidth = patch.digitCount * useColumnWidth() + GUTTER_PADDING;
  const text = line.text.slice(start, end);
  const tokens = text === line.text ? patch.getTokens(line) : [{text}];
  const lineNumber = getLinePosition(line).line;
  const rowProps = {
    testID: 'diff-line',
    accessible: true,
    'aria-label': `${LINE_LABELS[line.type]} ${lineNumber}: ${text.trim()}`,
  };
  const rowStyle = [styles.row, styles[line.type]];
  const content = (
    <>
      <Text
        variant="code"
        color={isSelected ? 'onAccent' : 'muted'}
        style={[
          styles.number,
          isSelected && styles.selectedNumber,
          {width: Math.max(GUTTER_WIDTH, numberWidth)},
        ]}>
        {start === 0 ? lineNumber : ' '}
      </Text>
      <Text variant="code" color="muted" style={styles.sign}>
        {start === 0 ? SIGNS[line.type] : ' '}
      </Text>
      <View style={styles.code}>
        <CodeText selectable={!onPress} tokens={tokens} />
        {line.lacksNewline && end === line.text.length && (
          <Text variant="caption" color="muted">
            No newline at end of file
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      {...rowProps}
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress(row.file, line)}
      style={({pressed}) => [
        rowStyle,
        (isSelected || pressed) && styles.selected,
      ]}>
      {content}
    </Pressable>
  ) : (
    <View {...rowProps} style={rowStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row'},
  added: {backgroundColor: colors.addedLine},
  removed: {backgroundColor: colors.removedLine},
  selected: {backgroundColor: colors.accentTint},
  number: {paddingRight: 4, paddingVertical: 1, textAlign: 'right'},
  selectedNumber: {backgroundColor: colors.accent},
  sign: {paddingLeft: 2, paddingRight: 4, paddingVertical: 1},
  code: {flex: 1, paddingRight: 8, paddingVertical: 1},
}));

export default memo(DiffLine);
