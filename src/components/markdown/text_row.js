import {RenderHTMLSource} from '@native-html/render';
import {createContext, useContext, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {renderPieces} from '../../utils/markdown/html_text';
import {useDocument} from './document_context';
import MarkdownImage from './markdown_image';

const PiecesContext = createContext(null);

function LinkRenderer({TDefaultRenderer, ...props}) {
  const {openLink} = useDocument();
  return (
    <TDefaultRenderer
      {...props}
      onPress={() => openLink(props.tnode.attributes.href)}
    />
  );
}

function ImageRenderer({tnode}) {
  const {image} = useContext(PiecesContext)[tnode.attributes['data-index']];
  return <MarkdownImage image={image} isInline />;
}

export const INLINE_RENDERERS = {a: LinkRenderer, img: ImageRenderer};

// The engine has no size relative to the parent's, so code in a heading is `samp`, which sets none.
function markAsHeadingCode(piece) {
  return {
    ...piece,
    marks: piece.marks.map(mark => (mark === 'code' ? 'samp' : mark)),
  };
}

/** A paragraph or heading. */
export default function TextRow({row, isInCell}) {
  const {width} = useWindowDimensions();
  const source = useMemo(() => {
    const {tag, align, frames, pieces} = row;
    const classNames = [
      align,
      isInCell && tag === 'p' && 'cell',
      frames.some(({kind, alert}) => kind === 'quote' && !alert) && 'quoted',
    ].filter(Boolean);
    const content = renderPieces(
      tag === 'p' ? pieces : pieces.map(markAsHeadingCode),
      {showsImages: true},
    );
    return {
      html: `<${tag} class="${classNames.join(' ')}">${content}</${tag}>`,
    };
  }, [row, isInCell]);
  return (
    <PiecesContext value={row.pieces}>
      <RenderHTMLSource source={source} contentWidth={width} />
    </PiecesContext>
  );
}
