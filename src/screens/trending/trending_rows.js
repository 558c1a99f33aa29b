import {useIsFocused, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Fragment, useCallback, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import TrendingRow from '../../components/cells/trending_row';
import Divider from '../../components/divider';
import Text from '../../components/text';
import {useStagedItems} from '../../hooks/use_staged_items';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {formatTimeAgo} from '../../utils/dates';
import {getGainLabel} from './periods';

const ROWS_PER_SCREEN = 6;

function ListStatus({list, unseenCount}) {
  const parts = [
    `Updated ${formatTimeAgo(list.updatedAt)}`,
    unseenCount > 0 && `${unseenCount} new since your last visit`,
    list.rankingSource === 'computed' && 'Ranked by Starwake from stars gained',
  ];
  return (
    <Text variant="meta" color="muted" style={styles.status}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

/**
 * A list has at most 25 rows, so it is mounted a screen at a time. FlashList would
 * take three layout passes for the app's first screen.
 */
function TrendingRows({list}) {
  const {trendingVisits} = useStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const items = useStagedItems(list.items, {stepSize: ROWS_PER_SCREEN});
  const unseenItems = trendingVisits.getUnseenItems(list);

  useEffect(() => {
    if (isFocused && list.items.length > 0) {
      trendingVisits.recordView(list);
    }
  }, [trendingVisits, list, isFocused]);

  const openInsight = useCallback(
    item => navigation.push('Insight', {repoFullName: item.repoFullName, item}),
    [navigation],
  );

  return (
    <>
      {Boolean(list.updatedAt) && (
        <ListStatus list={list} unseenCount={unseenItems.length} />
      )}
      {items.map((item, index) => (
        <Fragment key={item.repoFullName}>
          {index > 0 && <Divider />}
          <TrendingRow
            item={item}
            gainLabel={getGainLabel(list.period)}
            isUnseen={unseenItems.includes(item)}
            onPress={openInsight}
          />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  status: {paddingHorizontal: GUTTER, paddingTop: 6},
});

export default observer(TrendingRows);
