import {memo} from 'react';
import {Text as NativeText, useWindowDimensions} from 'react-native';
import {TYPOGRAPHY} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../../theme/use_theme';
import {TAB_SPACES} from '../../utils/code/lines';
import Text from '../text';
import {DARK_SYNTAX_COLORS, LIGHT_SYNTAX_COLORS} from './syntax_colors';

// Menlo and Android's monospace font are 0.6 em wide; the rest allows for rounding.
const COLUMN_WIDTH_EM = 0.62;

/** Returns the width in points of one column of code at the user's text size. */
export function useColumnWidth() {
  const {fontScale} = useWindowDimensions();
  return TYPOGRAPHY.code.fontSize * COLUMN_WIDTH_EM * fontScale;
}

/**
 * Highlighted code. Other props go to the Text.
 *
 * @param {{tokens: {text: string, kind?: string, mark?: 'match' | 'currentMatch' | 'addedWord' | 'removedWord'}[]}} props
 */
function CodeText({tokens, ...textProps}) {
  const styles = useStyles();
  const {isDark} = useTheme();
  const syntaxColors = isDark ? DARK_SYNTAX_COLORS : LIGHT_SYNTAX_COLORS;
  return (
    <Text variant="code" {...textProps}>
      {tokens.map(({text, kind, mark}, index) => {
        const expandedText = text.replace(/\t/g, TAB_SPACES);
        return kind || mark ? (
          <NativeText
            key={index}
            style={[kind && {color: syntaxColors[kind]}, styles[mark]]}>
            {expandedText}
          </NativeText>
        ) : (
          expandedText
        );
      })}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {backgroundColor: `${colors.accent}55`, color: colors.text},
  currentMatch: {backgroundColor: colors.accent, color: colors.onAccent},
  addedWord: {backgroundColor: `${colors.success}38`},
  removedWord: {backgroundColor: `${colors.danger}30`},
}));

export default memo(CodeText);
