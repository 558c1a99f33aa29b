import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStagedItems} from '../../hooks/use_staged_items';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {normalizeAnchor} from '../../utils/markdown/links';
import {LinesSkeleton} from '../states/skeleton';
import {getVisibleRows} from './document_context';
import DocumentProvider from './document_provider';
import {DocumentRow} from './document_row';
import {useDocumentRows, useFolds} from './use_document_rows';

const STAGES = {stepSize: 5, stepCount: 4};
const TOP_ANCHORS = ['', 'top', 'readme'];

function getRowKey(row) {
  return String(row.id);
}

function getRowType(row) {
  return row.type;
}

/**
 * A virtualized README or Markdown file. Other props go to the FlashList.
 *
 * @param {object} props
 * @param {string} [props.source] Markdown.
 * @param {string} [props.html] GitHub's HTML, for a file in another format.
 * @param {{repoFullName: string, ref?: string, path?: string}} props.context
 * @param {string} [props.anchor] The fragment to scroll to.
 */
export default function MarkdownDocument({
  source,
  html,
  context,
  header,
  footer,
  anchor,
  ...listProps
}) {
  const {messages} = useStore();
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [pendingAnchor, setPendingAnchor] = useState(anchor ?? null);
  const parsedDocument = useDocumentRows({source, html, context});
  const {rows, isComplete} = parsedDocument;
  const folds = useFolds();
  const visibleRows = useMemo(
    () => getVisibleRows(rows, folds.isFoldOpen),
    [rows, folds],
  );
  const stagedRows = useStagedItems(visibleRows, STAGES);
  const canScroll = isLoaded && stagedRows === visibleRows;
  const {left, right} = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right - 2 * GUTTER;

  // The target may not be parsed yet, or may be inside a closed `details`.
  useEffect(() => {
    if (pendingAnchor === null || !canScroll) {
      return;
    }
    const name = normalizeAnchor(pendingAnchor);
    const target = rows.find(row => row.anchors.includes(name));
    if (target && !visibleRows.includes(target)) {
      folds.setFoldsOpen(target.folds, true);
    } else if (target || isComplete) {
      setPendingAnchor(null);
      if (target || TOP_ANCHORS.includes(name)) {
        const index = target ? visibleRows.indexOf(target) : 0;
        listRef.current.scrollToIndex({index});
      } else {
        messages.showToast({text: 'This document has no such section'});
      }
    }
  }, [
    pendingAnchor,
    canScroll,
    rows,
    visibleRows,
    isComplete,
    folds,
    messages,
  ]);

  function renderRow({item, index}) {
    return (
      <View
        testID="markdown-row"
        style={[styles.row, index === 0 && styles.firstRow]}>
        <DocumentRow row={item} width={width} isFirst={index === 0} />
      </View>
    );
  }

  return (
    <DocumentProvider
      parsedDocument={parsedDocument}
      folds={folds}
      onOpenAnchor={setPendingAnchor}>
      <FlashList
        testID="markdown-document"
        ref={listRef}
        data={stagedRows}
        renderItem={renderRow}
        getItemType={getRowType}
        ListHeaderComponent={header}
        ListFooterComponent={
          isComplete && stagedRows === visibleRows ? (
            footer
          ) : (
            <LinesSkeleton lineCount={4} />
          )
        }
        keyExtractor={getRowKey}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
        {...listProps}
      />
    </DocumentProvider>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 24},
  row: {paddingHorizontal: GUTTER},
  firstRow: {paddingTop: 16},
});
