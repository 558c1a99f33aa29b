import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {TIMELINE_DAY_COUNT} from '../../api/feed';
import MeasuredView from '../../components/charts/measured_view';
import RankTimeline from '../../components/charts/rank_timeline';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import SectionTitle from '../../components/section_title';
import EmptyState from '../../components/states/empty_state';
import ResourceView from '../../components/states/resource_view';
import {SkeletonBlock, SkeletonFrame} from '../../components/states/skeleton';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {GUTTER, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {describeRankHistory} from '../../utils/rank_timeline';

function LockedTimeline() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      dimsOnPress
      onPress={() => navigation.push('Paywall')}
      style={styles.lockedCard}>
      <Icon name="lock" size={24} color="accentText" />
      <View style={styles.lockedText}>
        <Text weight="semibold">Unlock the 180-day timeline</Text>
        <Text variant="meta" color="muted">
          See whether it is a one-day spike or keeps coming back, with Starwake
          Pro.
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function renderTimeline({items}) {
  if (items.every(({rank}) => rank === null)) {
    return <EmptyState isCompact title={describeRankHistory(items)} />;
  }
  return (
    <MeasuredView margin={GUTTER}>
      {width => (
        <>
          <RankTimeline items={items} width={width} />
          <Text aria-hidden variant="meta" color="muted">
            {describeRankHistory(items)}
          </Text>
        </>
      )}
    </MeasuredView>
  );
}

/** @param {{resource: object}} props The resource of `createRanksRequest`; idle without Pro. */
function RankHistory({resource}) {
  const {pro} = useStore();
  const listLanguage = resource.data?.rankListLanguage;
  const listName = listLanguage ? `${listLanguage} list` : 'All languages';
  return (
    <>
      <SectionTitle
        title="Rank history"
        detail={`${resource.hasData ? `${listName} · ` : ''}${TIMELINE_DAY_COUNT} days`}
      />
      {pro.isPro ? (
        <ResourceView
          resource={resource}
          layout="section"
          skeleton={
            <SkeletonFrame>
              <SkeletonBlock height={100} />
            </SkeletonFrame>
          }>
          {renderTimeline}
        </ResourceView>
      ) : (
        <LockedTimeline />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  lockedCard: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: 14,
    marginHorizontal: GUTTER,
    padding: 16,
  },
  lockedText: {flex: 1, gap: 2},
}));

export default observer(RankHistory);
