import {memo} from 'react';
import {View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatNumber} from '../../utils/numbers';
import {formatTotalScore} from '../../utils/scores';
import MiniRadar from '../charts/mini_radar';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import LanguageLabel from '../language_label';
import RankChange, {describeChange} from '../rank_change';
import RepositoryName from '../repository_name';
import Text from '../text';

function describeItem(item, gainLabel, isUnseen) {
  return [
    `Rank ${item.rank}`,
    item.repoFullName,
    item.isFirstAppearance && 'first time trending',
    item.rankChange && describeChange(item.rankChange),
    isUnseen && 'new since your last visit',
    item.summary,
    `${item.isProvisional ? 'provisional score' : 'score'} ${formatTotalScore(item.totalScore)}`,
    item.language,
    `${formatNumber(item.starsToday)} stars ${gainLabel}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** @param {{item: import('../../api/feed_types').TrendingItem}} props */
function TrendingRow({item, gainLabel, isUnseen, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={describeItem(item, gainLabel, isUnseen)}
      onPress={() => onPress(item)}
      style={styles.row}>
      {isUnseen && <View style={styles.unseenMark} />}
      <View style={styles.rank}>
        <Text variant="section">{item.rank}</Text>
        {item.isFirstAppearance ? (
          <Text variant="caption" weight="semibold" color="accentText">
            New
          </Text>
        ) : (
          <RankChange change={item.rankChange} />
        )}
      </View>
      <View style={styles.body}>
        <RepositoryName repoFullName={item.repoFullName} />
        <Text variant="summary">{item.summary}</Text>
        <View style={styles.facts}>
          <LanguageLabel language={item.language} />
          <View style={styles.stars}>
            <Icon name="star-fill" size={13} color="accent" />
            <Text variant="meta" color="muted">
              <Text variant="inherit" weight="semibold">
                {formatNumber(item.starsToday)}
              </Text>{' '}
              {gainLabel}
            </Text>
          </View>
        </View>
      </View>
      <View style={styles.score}>
        <MiniRadar scores={item.scores} />
        <Text weight="bold" color={item.isProvisional ? 'muted' : 'text'}>
          {item.isProvisional && '~'}
          {formatTotalScore(item.totalScore)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingLeft: GUTTER - 4,
    paddingRight: GUTTER,
    paddingVertical: 12,
  },
  unseenMark: {
    backgroundColor: colors.accent,
    borderRadius: 4,
    height: 7,
    left: 8,
    position: 'absolute',
    top: 20,
    width: 7,
  },
  rank: {alignItems: 'center', gap: 3, minWidth: 30},
  body: {flex: 1, gap: 3},
  facts: {
    columnGap: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 2,
  },
  stars: {alignItems: 'center', flexDirection: 'row', gap: 5},
  score: {alignItems: 'center'},
}));

export default memo(TrendingRow);
