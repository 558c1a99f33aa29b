import {FlashList} from '@shopify/flash-list';
import {useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStagedItems} from '../../hooks/use_staged_items';
import {GUTTER} from '../../theme/tokens';
import {LinesSkeleton} from '../states/skeleton';
import {getVisibleRows, WidthContext} from './document_context';
import DocumentProvider from './document_provider';
import {DocumentRow} from './document_row';
import {useAnchorScroll} from './use_anchor_scroll';
import {useDocumentRows, useFolds} from './use_document_rows';

const STAGES = {stepSize: 5, stepCount: 4};

function getRowKey(row) {
  return String(row.id);
}

function getRowType(row) {
  return row.type;
}

function renderRow({item, index}) {
  return (
    <View
      testID="markdown-row"
      style={[styles.row, index === 0 && styles.firstRow]}>
      <DocumentRow row={item} isFirst={index === 0} />
    </View>
  );
}

/**
 * A virtualized README, Markdown file or release note. Other props go to the FlashList.
 *
 * @param {object} props
 * @param {string} [props.source] Markdown.
 * @param {string} [props.html] GitHub's HTML, for a file in another format.
 * @param {{repoFullName: string, ref?: string, path?: string}} props.context
 * @param {boolean} [props.isComment] Applies a comment's line breaks and references.
 * @param {string} [props.anchor] The fragment to scroll to.
 */
export default function MarkdownDocument({
  source,
  html,
  context,
  isComment,
  header,
  footer,
  anchor,
  ...listProps
}) {
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const parsedDocument = useDocumentRows({source, html, context, isComment});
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

  const scrollToAnchor = useAnchorScroll({
    listRef,
    anchor,
    canScroll,
    parsedDocument,
    visibleRows,
    folds,
  });

  return (
    <DocumentProvider
      parsedDocument={parsedDocument}
      folds={folds}
      onOpenAnchor={scrollToAnchor}>
      <WidthContext value={width}>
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
      </WidthContext>
    </DocumentProvider>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: 24},
  row: {paddingHorizontal: GUTTER},
  firstRow: {paddingTop: 16},
});
