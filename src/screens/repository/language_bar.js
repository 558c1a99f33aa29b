import {StyleSheet, View} from 'react-native';
import {LanguageDot} from '../../components/language_label';
import Text from '../../components/text';
import {getLanguageColor} from '../../theme/languages';
import {listLanguageShares} from '../../utils/language_shares';

function formatPercent(percent) {
  return `${Number(percent.toFixed(percent < 10 ? 1 : 0))}%`;
}

export default function LanguageBar({bytesByLanguage}) {
  const shares = listLanguageShares(bytesByLanguage);
  if (shares.length === 0) {
    return null;
  }
  return (
    <View style={styles.languages}>
      <View aria-hidden style={styles.bar}>
        {shares.map(({name, percent}) => (
          <View
            key={name}
            style={{flex: percent, backgroundColor: getLanguageColor(name)}}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({name, percent}) => (
          <View key={name} style={styles.share}>
            <LanguageDot language={name} />
            <Text variant="meta" color="muted">
              {name} {formatPercent(percent)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  languages: {gap: 8},
  bar: {
    borderRadius: 3,
    flexDirection: 'row',
    gap: 2,
    height: 6,
    overflow: 'hidden',
  },
  legend: {columnGap: 12, flexDirection: 'row', flexWrap: 'wrap', rowGap: 2},
  share: {alignItems: 'center', flexDirection: 'row', gap: 6},
});
