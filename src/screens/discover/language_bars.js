import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/controls/button';
import Touchable from '../../components/controls/touchable';
import RankChange, {describeChange} from '../../components/rank_change';
import EmptyState from '../../components/states/empty_state';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {getLanguageColor} from '../../theme/languages';
import {GUTTER, TARGET_SIZE} from '../../theme/tokens';
import {useTheme} from '../../theme/use_theme';
import {formatCount} from '../../utils/numbers';

const COLLAPSED_ROW_COUNT = 5;

function LanguageBar({
  trend: {language, count, change, hasList},
  maximumCount,
}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {settings, messages} = useStore();
  const comparison =
    change === null ? '' : `, ${describeChange(change)} on the week before`;

  function showTrending() {
    if (hasList) {
      settings.update({trendingPeriod: 'daily', trendingLanguage: language});
      navigation.navigate('TrendingTab', {screen: 'Trending', pop: true});
    } else {
      messages.showToast({text: `Starwake keeps no ${language} list`});
    }
  }

  return (
    <Touchable
      aria-label={`${language}, ${formatCount(count, 'appearance')}${comparison}`}
      onPress={showTrending}
      style={styles.row}>
      <View style={styles.labels}>
        <Text variant="summary" style={styles.name}>
          {language}
        </Text>
        <RankChange change={change} />
        <Text variant="meta" weight="semibold" style={styles.count}>
          {count}
        </Text>
      </View>
      <View style={[styles.track, {backgroundColor: colors.fill}]}>
        <View
          style={[
            styles.bar,
            {
              backgroundColor: getLanguageColor(language),
              borderColor: colors.swatchOutline,
              width: `${(100 * count) / maximumCount}%`,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

export default function LanguageBars({trends}) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (trends.length === 0) {
    return <EmptyState isCompact title="No languages counted yet" />;
  }
  const maximumCount = Math.max(1, ...trends.map(trend => trend.count));
  return (
    <>
      {(isExpanded ? trends : trends.slice(0, COLLAPSED_ROW_COUNT)).map(
        trend => (
          <LanguageBar
            key={trend.language}
            trend={trend}
            maximumCount={maximumCount}
          />
        ),
      )}
      {trends.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="link"
          label={
            isExpanded ? 'Fewer languages' : `All ${trends.length} languages`
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 4,
    minHeight: TARGET_SIZE,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  labels: {alignItems: 'center', flexDirection: 'row', gap: 10},
  name: {flex: 1},
  count: {minWidth: 24, textAlign: 'right'},
  track: {borderRadius: 4},
  bar: {borderRadius: 4, borderWidth: 1, height: 8, minWidth: 8},
});
