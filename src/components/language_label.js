import {StyleSheet, View} from 'react-native';
import {getLanguageColor} from '../theme/languages';
import {useTheme} from '../theme/use_theme';
import Text from './text';

export function LanguageDot({language}) {
  const {colors} = useTheme();
  const swatch = {
    backgroundColor: getLanguageColor(language),
    borderColor: colors.swatchOutline,
  };
  return <View style={[styles.dot, swatch]} />;
}

/** Draws nothing when `language` is null. */
export default function LanguageLabel({language}) {
  if (!language) {
    return null;
  }
  return (
    <View style={styles.row}>
      <LanguageDot language={language} />
      <Text variant="meta" color="muted">
        {language}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 6},
  dot: {borderRadius: 5, borderWidth: 1, height: 10, width: 10},
});
