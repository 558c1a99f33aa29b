import {utf8ToBytes} from '@noble/hashes/utils.js';
import {useState} from 'react';
import {Keyboard, Platform, TextInput, View} from 'react-native';
import {MAX_EDITABLE_BYTES} from '../../api/github/editable_files';
import Chip from '../../components/controls/chip';
import {VERBATIM_INPUT_PROPS} from '../../components/controls/text_field';
import {useStore} from '../../hooks/use_store';
import {GUTTER, MONOSPACE_FONT} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../../theme/use_theme';
import {normalizeLineEndings} from '../../utils/text_files';
import {SIZE_LIMIT_TEXT} from './file_refusals';

/**
 * A plain-text editor that fills its parent. It refuses input that grows the text past the size limit.
 * Where the keyboard leaves too little room, `header` moves up out of view.
 */
export default function CodeEditor({header, value, onChangeText}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {messages} = useStore();
  const [isFocused, setIsFocused] = useState(false);
  const [allowsAllKeyboards, setAllowsAllKeyboards] = useState(false);

  function handleChange(text) {
    if (
      text.length > value.length &&
      utf8ToBytes(text).length > MAX_EDITABLE_BYTES
    ) {
      messages.showToast({text: `That does not fit. ${SIZE_LIMIT_TEXT}`});
    } else {
      onChangeText(normalizeLineEndings(text));
    }
  }

  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame]}>
      {header}
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        // TextInput has no prop for iOS's smart quotes and dashes; this keyboard type has neither.
        keyboardType={allowsAllKeyboards ? 'default' : 'ascii-capable'}
        multiline
        disableFullscreenUI
        aria-label="File contents"
        placeholder="Write the file’s contents"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        value={value}
        onChangeText={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {Platform.OS === 'ios' && isFocused && (
        <View style={styles.keyboardBar}>
          <Chip
            icon="globe"
            label="All languages"
            isSelected={allowsAllKeyboards}
            onPress={() => setAllowsAllKeyboards(!allowsAllKeyboards)}
          />
          <Chip
            icon="chevron-down"
            label="Hide keyboard"
            onPress={Keyboard.dismiss}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {flex: 1, overflow: 'hidden'},
  focusedFrame: {justifyContent: 'flex-end'},
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: MONOSPACE_FONT,
    fontSize: 13,
    lineHeight: 20,
    minHeight: 124,
    paddingBottom: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    textAlignVertical: 'top',
  },
  keyboardBar: {
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
  },
}));
