import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStagedItems} from '../../hooks/use_staged_items';
import {getLanguageForPath} from '../../utils/code/languages';
import {
  createCodeRows,
  getColumnCount,
  splitLines,
} from '../../utils/code/lines';
import CodeLine, {LINE_PADDING} from './code_line';
import {useColumnWidth} from './code_text';
import {useLineTokens} from './use_line_tokens';

const STAGES = {stepSize: 16, stepCount: 4};
// FlashList otherwise draws two rows at a time, with a layout pass after each pair.
const LIST_OVERRIDES = {initialDrawBatchSize: STAGES.stepSize};
// Where in the view's width a match ends, once it needs a horizontal scroll.
const MATCH_END_RATIO = 0.75;
const JUMP_OPTIONS = {viewPosition: 0.3, animated: false};

function getRowKey({lineIndex, start}) {
  return `${lineIndex}:${start}`;
}

function groupMatchesByLine(matches = []) {
  const matchesByLine = [];
  matches.forEach(match => (matchesByLine[match.lineIndex] ??= []).push(match));
  return matchesByLine;
}

function findRowIndex(rows, {lineIndex, start = -1}) {
  return rows.findIndex(row => row.lineIndex === lineIndex && row.end > start);
}

function getMaxColumnCount(rows, lines) {
  return rows.reduce(
    (count, {lineIndex, start, end}) =>
      Math.max(count, getColumnCount(lines[lineIndex].slice(start, end))),
    0,
  );
}

/**
 * A virtualized, highlighted file with line numbers. Other props go to the FlashList.
 *
 * @param {object} props
 * @param {boolean} [props.wraps] When false, the code scrolls horizontally.
 * @param {object} [props.find] From `useCodeFind`. The current match is scrolled into view.
 * @param {number} [props.line] A 1-based line number to scroll to and tint.
 * @param {(lineNumber: number) => import('react').ReactNode} [props.renderBeforeLine]
 *   Returns content to insert above a line, or null.
 */
export default function CodeView({
  text,
  path,
  wraps = true,
  find,
  line,
  renderBeforeLine,
  header,
  footer,
  ...listProps
}) {
  const listRef = useRef(null);
  const scrollRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const lines = useMemo(() => splitLines(text), [text]);
  const rows = useMemo(() => createCodeRows(lines), [lines]);
  const stagedRows = useStagedItems(rows, STAGES);
  const canScroll = isLoaded && stagedRows === rows;
  const lineTokens = useLineTokens(lines, getLanguageForPath(path));
  const matches = find?.matches;
  const matchesByLine = useMemo(() => groupMatchesByLine(matches), [matches]);
  const currentMatch = matches?.[find.matchIndex];

  const insets = useSafeAreaInsets();
  const viewWidth = useWindowDimensions().width - insets.left - insets.right;
  const columnWidth = useColumnWidth();
  const numberWidth = String(lines.length).length * columnWidth + LINE_PADDING;
  const maxColumnCount = useMemo(
    () => (wraps ? 0 : getMaxColumnCount(rows, lines)),
    [wraps, rows, lines],
  );
  const contentWidth = Math.max(
    viewWidth,
    numberWidth + maxColumnCount * columnWidth + 2 * LINE_PADDING,
  );

  useEffect(() => {
    const index = line ? findRowIndex(rows, {lineIndex: line - 1}) : -1;
    if (canScroll && index >= 0) {
      listRef.current.scrollToIndex({index, ...JUMP_OPTIONS});
    }
  }, [canScroll, rows, line]);

  useEffect(() => {
    const index = currentMatch ? findRowIndex(rows, currentMatch) : -1;
    if (canScroll && index >= 0) {
      listRef.current.scrollToIndex({index, ...JUMP_OPTIONS});
      const {lineIndex, start} = rows[index];
      const prefix = lines[lineIndex].slice(start, currentMatch.end);
      const endX = numberWidth + getColumnCount(prefix) * columnWidth;
      const isOnFirstScreen = endX + 2 * LINE_PADDING <= viewWidth;
      scrollRef.current.scrollTo({
        x: isOnFirstScreen ? 0 : endX - viewWidth * MATCH_END_RATIO,
      });
    }
  }, [
    canScroll,
    rows,
    lines,
    currentMatch,
    columnWidth,
    numberWidth,
    viewWidth,
  ]);

  function renderAtViewWidth(content) {
    return content ? <View style={{width: viewWidth}}>{content}</View> : null;
  }

  function renderRow({item: row}) {
    const {lineIndex, start} = row;
    return (
      <>
        {start === 0 && renderAtViewWidth(renderBeforeLine?.(lineIndex + 1))}
        <CodeLine
          row={row}
          line={lines[lineIndex]}
          tokens={lineTokens[lineIndex]}
          matches={matchesByLine[lineIndex]}
          currentMatch={currentMatch?.lineIndex === lineIndex && currentMatch}
          numberWidth={numberWidth}
          isTarget={lineIndex + 1 === line}
        />
      </>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      bounces={false}
      scrollEnabled={!wraps}
      keyboardShouldPersistTaps="handled"
      style={styles.view}>
      <View style={{width: contentWidth}}>
        <FlashList
          ref={listRef}
          data={stagedRows}
          renderItem={renderRow}
          ListHeaderComponent={renderAtViewWidth(header)}
          ListFooterComponent={renderAtViewWidth(footer)}
          keyExtractor={getRowKey}
          overrideProps={LIST_OVERRIDES}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          onLoad={() => setIsLoaded(true)}
          {...listProps}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  view: {flex: 1},
  content: {paddingBottom: 24},
});
