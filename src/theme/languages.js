import colorsByLanguage from './language_colors.json';
import {DARK_COLORS} from './tokens';

/** Returns GitHub's colour for `language`, or grey if it has none. */
export function getLanguageColor(language) {
  return colorsByLanguage[language] ?? DARK_COLORS.muted;
}
