import {memo} from 'react';
import {View} from 'react-native';
import {useStagedItems} from '../../hooks/use_staged_items';
import MeasuredView from '../charts/measured_view';
import {WidthContext} from './document_context';
import DocumentProvider from './document_provider';
import {DocumentRows} from './document_row';
import {useDocumentRows, useFolds} from './use_document_rows';

const STAGES = {stepSize: 20};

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
  const rows = useStagedItems(parsedDocument.rows, STAGES);
  const folds = useFolds();
  return (
    <View style={style}>
      <DocumentProvider parsedDocument={parsedDocument} folds={folds}>
        <MeasuredView>
          {width => (
            <WidthContext value={width}>
              <DocumentRows rows={rows} />
            </WidthContext>
          )}
        </MeasuredView>
      </DocumentProvider>
    </View>
  );
}

export default memo(Markdown);
