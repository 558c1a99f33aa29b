import {memo} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/use_theme';
import {markTokens} from '../../utils/code/lines';
import Text from '../text';
import CodeText from './code_text';

export const LINE_PADDING = 12;

/** One row of a CodeView: a line, or one part of a very long line. `tokens` is undefined until highlighted. */
function CodeLine({
  row: {lineIndex, start, end},
  line,
  tokens,
  matches,
  currentMatch,
  numberWidth,
  isTarget,
}) {
  const styles = useStyles();
  const isWholeLine = end - start === line.length;
  const rowTokens = (isWholeLine && tokens) || [{text: line.slice(start, end)}];
  const ranges = matches?.map(match => ({
    ...match,
    mark: match === currentMatch ? 'currentMatch' : 'match',
  }));
  return (
    <View testID="code-line" style={[styles.row, isTarget && styles.target]}>
      <Text
        variant="code"
        color="muted"
        style={[styles.number, {width: numberWidth}]}>
        {start === 0 ? lineIndex + 1 : ' '}
      </Text>
      <CodeText
        selectable
        tokens={ranges ? markTokens(rowTokens, ranges, start) : rowTokens}
        style={styles.code}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row'},
  target: {backgroundColor: colors.note},
  number: {flexShrink: 0, textAlign: 'right'},
  // iOS allocates a bitmap of a Text's whole frame, so it must not grow to the longest line.
  code: {flexShrink: 1, paddingHorizontal: LINE_PADDING},
}));

export default memo(CodeLine);
