import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import IconButton from '../../components/controls/icon_button';
import ScreenHeader from '../../components/header/screen_header';
import {useDocumentRows} from '../../components/markdown/use_document_rows';
import {LinesSkeleton} from '../../components/states/skeleton';
import {useCopyText} from '../../hooks/use_copy_text';
import {useOpenUrl} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import {TYPOGRAPHY} from '../../theme/tokens';
import {useTheme} from '../../theme/use_theme';
import {
  createSelectionPage,
  renderSelectionRow,
} from '../../utils/markdown/selection_page';

/** Shows `{source | html, context, isComment?}` in the web view, where a selection can span paragraphs. */
export default function SelectText({route: {params}}) {
  const {WebView} = useStore().services;
  const {colors} = useTheme();
  const fontSize = TYPOGRAPHY.body.fontSize * useWindowDimensions().fontScale;
  const copyText = useCopyText();
  const openUrl = useOpenUrl();
  const {rows, isComplete} = useDocumentRows(params);
  const page = useMemo(
    () =>
      isComplete &&
      createSelectionPage(rows.map(renderSelectionRow).join(''), {
        colors,
        fontSize,
      }),
    [rows, isComplete, colors, fontSize],
  );
  return (
    <>
      <ScreenHeader>
        {params.source ? (
          <IconButton
            icon="copy"
            label="Copy Markdown"
            onPress={() => copyText(params.source)}
          />
        ) : null}
      </ScreenHeader>
      {page ? (
        <WebView label="Selectable text" html={page} onOpenUrl={openUrl} />
      ) : (
        <LinesSkeleton />
      )}
    </>
  );
}
