import {MONOSPACE_FONT, TYPOGRAPHY} from '../../theme/tokens';

export const BODY_STYLE = {...TYPOGRAPHY.body, lineHeight: 23};

/** Returns the style props of the HTML engine. */
export function createHtmlStyles(colors) {
  const minorHeading = {...BODY_STYLE, fontWeight: '700'};
  const code = {backgroundColor: colors.fill, fontFamily: MONOSPACE_FONT};
  return {
    baseStyle: {...BODY_STYLE, color: colors.text},
    tagsStyles: {
      h1: {fontSize: 24, lineHeight: 31, fontWeight: '700'},
      h2: {fontSize: 20, lineHeight: 27, fontWeight: '700'},
      h3: {...TYPOGRAPHY.section, lineHeight: 24},
      h4: minorHeading,
      h5: minorHeading,
      h6: {...minorHeading, color: colors.muted},
      a: {color: colors.accentText, textDecorationLine: 'underline'},
      strong: {fontWeight: '700'},
      em: {fontStyle: 'italic'},
      del: {textDecorationLine: 'line-through'},
      u: {textDecorationLine: 'underline'},
      small: {fontSize: 12},
      sup: {fontSize: 12},
      mark: {backgroundColor: colors.note},
      code: {...code, fontSize: 13},
      samp: code,
    },
    classesStyles: {
      center: {textAlign: 'center'},
      right: {textAlign: 'right'},
      quoted: {color: colors.muted},
      cell: TYPOGRAPHY.summary,
    },
  };
}
