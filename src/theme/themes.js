import {DarkTheme, DefaultTheme} from '@react-navigation/native';
// Paper's Babel plugin does not know MD3DarkTheme; importing it would bundle every component.
import {DefaultTheme as PaperTheme} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS} from './tokens';

function createPaperTheme(colors, {isDark}) {
  return {
    ...PaperTheme,
    dark: isDark,
    colors: {
      ...PaperTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentText,
      secondary: colors.muted,
      secondaryContainer: colors.fill,
      onSecondaryContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.muted,
      outline: colors.muted,
      outlineVariant: colors.border,
      error: colors.danger,
      inverseSurface: DARK_COLORS.raised,
      inverseOnSurface: DARK_COLORS.text,
      inversePrimary: DARK_COLORS.accentText,
      backdrop: 'rgba(0, 0, 0, 0.45)',
      elevation: {
        level0: 'transparent',
        level1: colors.bar,
        level2: colors.bar,
        level3: colors.bar,
        level4: colors.bar,
        level5: colors.bar,
      },
    },
  };
}

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.bar,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

export const THEMES = {
  light: {
    isDark: false,
    colors: LIGHT_COLORS,
    paper: createPaperTheme(LIGHT_COLORS, {isDark: false}),
    navigation: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
  },
  dark: {
    isDark: true,
    colors: DARK_COLORS,
    paper: createPaperTheme(DARK_COLORS, {isDark: true}),
    navigation: createNavigationTheme(DarkTheme, DARK_COLORS),
  },
};
