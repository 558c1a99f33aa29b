import {memo, useEffect, useState} from 'react';
import {View} from 'react-native';
import MeasuredView from '../charts/measured_view';
import DocumentProvider from './document_provider';
import {DocumentRows} from './document_row';
import {
  FIRST_SCREEN_ROW_COUNT,
  useDocumentRows,
  useFolds,
} from './use_document_rows';

/** Returns a growing part of `rows`, so that a long comment mounts in several frames. */
function useMountedRows(rows, source) {
  const [progress, setProgress] = useState({});
  const rowCount =
    progress.source === source && progress.rowCount
      ? progress.rowCount
      : FIRST_SCREEN_ROW_COUNT;
  const hasMore = rowCount < rows.length;
  useEffect(() => {
    if (!hasMore) {
      return undefined;
    }
    const timer = setTimeout(() =>
      setProgress({source, rowCount: rowCount + FIRST_SCREEN_ROW_COUNT}),
    );
    return () => clearTimeout(timer);
  }, [hasMore, source, rowCount]);
  return rows.slice(0, rowCount);
}

/**
 * A comment, description or release note, as tall as its content.
 *
 * @param {object} props
 * @param {string | null} props.source
 * @param {{repoFullName?: string, ref?: string, path?: string, url?: string}} [props.context]
 *   `url` is the text's page on GitHub, which a diagram or formula links to.
 */
function Markdown({source, context, style}) {
  const parsedDocument = useDocumentRows({source, context, isComment: true});
  const rows = useMountedRows(parsedDocument.rows, source);
  const folds = useFolds();
  return (
    <View style={style}>
      <DocumentProvider parsedDocument={parsedDocument} folds={folds}>
        <MeasuredView>
          {width => <DocumentRows rows={rows} width={width} />}
        </MeasuredView>
      </DocumentProvider>
    </View>
  );
}

export default memo(Markdown);
