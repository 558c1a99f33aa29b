import EMOJI_BY_NAME from 'markdown-it-emoji/lib/data/full.mjs';

// The plugin's own pattern has an alternative for each name, which Hermes tries at every character.
const EMOJI_CODE = /:([\w+-]+):/g;

/** Replaces each known code, such as `:rocket:`, with its emoji. */
export function replaceEmojiCodes(text) {
  return text.replace(EMOJI_CODE, (code, name) =>
    Object.hasOwn(EMOJI_BY_NAME, name) ? EMOJI_BY_NAME[name] : code,
  );
}
