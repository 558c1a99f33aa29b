import {StyleSheet, Text} from 'react-native';
import {MONOSPACE_FONT} from '../theme/tokens';

/** Draws one line of `text` inside a Text, with its `backtick` spans in monospace. */
export default function CodeSpans({text}) {
  // The capture group puts each span at an odd index.
  return text.split(/`([^`]+)`/).map((part, index) =>
    index % 2 === 1 ? (
      <Text key={index} style={styles.code}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({code: {fontFamily: MONOSPACE_FONT}});
