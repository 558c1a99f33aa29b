import {
  HTMLContentModel,
  HTMLElementModel,
  RenderHTMLConfigProvider,
  TRenderEngineProvider,
} from '@native-html/render';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {createImageProxyRequest} from '../../api/github/images';
import {useOpenUrl} from '../../hooks/use_open_url';
import {useResource} from '../../hooks/use_resource';
import {MONOSPACE_FONT} from '../../theme/tokens';
import {useTheme} from '../../theme/use_theme';
import {listThirdPartyImageUrls} from '../../utils/markdown/document_rows';
import {getSourceUrl} from '../../utils/markdown/links';
import {DocumentContext} from './document_context';
import {INLINE_RENDERERS} from './text_row';
import {createHtmlStyles} from './text_styles';

const SYSTEM_FONTS = [MONOSPACE_FONT];
const TEXT_PROPS = {selectable: true};
const ELEMENT_MODELS = {
  img: HTMLElementModel.fromCustomModel({
    tagName: 'img',
    contentModel: HTMLContentModel.textual,
    isOpaque: true,
  }),
};

/**
 * Gives the rows of one document their HTML engine, links, image proxy and folds.
 *
 * @param {object} props
 * @param {object} props.parsedDocument From `useDocumentRows`.
 * @param {object} props.folds From `useFolds`.
 * @param {(fragment: string) => void} [props.onOpenAnchor]
 */
function DocumentProvider({parsedDocument, folds, onOpenAnchor, children}) {
  const {rows, isComplete, context} = parsedDocument;
  const {colors} = useTheme();
  const htmlStyles = useMemo(() => createHtmlStyles(colors), [colors]);
  const openUrl = useOpenUrl();
  const proxyRequest = useMemo(() => {
    const urls = isComplete ? listThirdPartyImageUrls(rows) : [];
    return urls.length > 0 ? createImageProxyRequest(urls) : null;
  }, [rows, isComplete]);
  const proxyResource = useResource(proxyRequest);
  const value = useMemo(
    () => ({
      ...folds,
      proxyResource,
      sourceUrl: getSourceUrl(context),
      openLink: href =>
        href.startsWith('#') ? onOpenAnchor?.(href) : openUrl(href),
    }),
    [folds, proxyResource, context, onOpenAnchor, openUrl],
  );
  return (
    <DocumentContext value={value}>
      <TRenderEngineProvider
        {...htmlStyles}
        enableUserAgentStyles={false}
        customHTMLElementModels={ELEMENT_MODELS}
        systemFonts={SYSTEM_FONTS}>
        <RenderHTMLConfigProvider
          bypassAnonymousTPhrasingNodes={false}
          renderers={INLINE_RENDERERS}
          defaultTextProps={TEXT_PROPS}>
          {children}
        </RenderHTMLConfigProvider>
      </TRenderEngineProvider>
    </DocumentContext>
  );
}

export default observer(DocumentProvider);
