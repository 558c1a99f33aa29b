import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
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
const NAME_WIDTH = 88;

function LanguageBar({
  trend: {language, count, change, hasList},
  maximumCount,
}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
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
      <Text
        variant="summary"
        style={[styles.name, {width: NAME_WIDTH * fontScale}]}>
        {language}
      </Text>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {
              backgroundColor: getLanguageColor(language),
              borderColor: colors.swatchOutline,
              width: `${(85 * count) / maximumCount}%`,
            },
          ]}
        />
        <Text variant="meta" color="muted">
          {count}
        </Text>
      </View>
      <View style={styles.change}>
        <RankChange change={change} />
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
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: TARGET_SIZE,
    paddingHorizontal: GUTTER,
  },
  name: {maxWidth: '50%'},
  track: {alignItems: 'center', flex: 1, flexDirection: 'row', gap: 8},
  bar: {
    borderRadius: 5,
    borderWidth: 1,
    flexShrink: 1,
    height: 10,
    minWidth: 4,
  },
  change: {alignItems: 'flex-end', minWidth: 28},
});
