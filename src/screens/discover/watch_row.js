import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {View} from 'react-native';
import ActionMenu from '../../components/controls/action_menu';
import Touchable from '../../components/controls/touchable';
import RankChange from '../../components/rank_change';
import RepositoryName from '../../components/repository_name';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatTotalScore} from '../../utils/scores';

function describeRank({summary, hasEnteredList, hasLeftList}) {
  if (summary.currentRank === null) {
    return hasLeftList ? 'Left the list' : 'Not trending today';
  }
  const list = summary.rankListLanguage
    ? ` in ${summary.rankListLanguage}`
    : '';
  return `${hasEnteredList ? 'Now ' : ''}#${summary.currentRank}${list}`;
}

function Standing({entry}) {
  const styles = useStyles();
  const {summary, rankChange, scoreChange} = entry;
  const isRanked = summary.currentRank !== null;
  return (
    <View style={styles.standing}>
      <Text
        variant="meta"
        weight={isRanked ? 'semibold' : 'regular'}
        color={isRanked ? 'text' : 'muted'}>
        {describeRank(entry)}
      </Text>
      <RankChange change={rankChange} />
      <Text variant="meta" color="muted">
        · Score {formatTotalScore(summary.totalScore)}
      </Text>
      <RankChange change={scoreChange} />
    </View>
  );
}

/** @param {{entry: object, hasSummaries: boolean}} props `entry` comes from `getWatchEntries`. */
export default function WatchRow({entry, hasSummaries}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {watchlist, messages} = useStore();
  const {item, summary, hasChanged} = entry;
  const {repoFullName} = summary ?? item;

  // The highlight lasts while the user looks, and ends when they leave.
  useFocusEffect(
    useCallback(
      () => () => {
        if (summary && !navigation.isFocused()) {
          watchlist.markSeen(summary).catch(messages.showError);
        }
      },
      [navigation, watchlist, messages, summary],
    ),
  );

  async function unwatch() {
    await watchlist.unwatch(item);
    const undo = () => watchlist.importItems([item]).catch(messages.showError);
    messages.showToast({
      text: 'Removed from your watchlist',
      action: {label: 'Undo', onPress: undo},
    });
  }

  return (
    <View style={styles.row}>
      {hasChanged && <View style={styles.changeMark} />}
      <Touchable
        onPress={() =>
          navigation.push(summary ? 'Insight' : 'Repository', {repoFullName})
        }
        style={styles.content}>
        <RepositoryName repoFullName={repoFullName} />
        {summary && <Standing entry={entry} />}
        {!summary && hasSummaries && (
          <Text variant="meta" color="muted" style={styles.standing}>
            Has not trended in 180 days
          </Text>
        )}
      </Touchable>
      <ActionMenu
        label={`Actions for ${repoFullName}`}
        actions={[
          {
            title: 'Unwatch',
            isDestructive: true,
            onPress: () => unwatch().catch(messages.showError),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {alignItems: 'center', flexDirection: 'row', paddingRight: 6},
  changeMark: {
    backgroundColor: colors.accent,
    borderRadius: 4,
    height: 7,
    left: 7,
    position: 'absolute',
    top: 18,
    width: 7,
  },
  content: {flex: 1, gap: 2, paddingLeft: GUTTER, paddingVertical: 10},
  standing: {
    alignItems: 'center',
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: 28,
  },
}));
