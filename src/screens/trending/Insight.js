import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {createInsightRequest, createRanksRequest} from '../../api/feed';
import MeasuredView from '../../components/charts/measured_view';
import RadarChart from '../../components/charts/radar_chart';
import Button from '../../components/controls/button';
import IconButton from '../../components/controls/icon_button';
import ScreenHeader from '../../components/header/screen_header';
import WatchButton from '../../components/header/watch_button';
import InsightHeading from '../../components/insight_heading';
import {TitleSkeleton} from '../../components/repository_title';
import EvidenceSheet from '../../components/sheets/evidence_sheet';
import StarReason from '../../components/star_reason';
import ResourceBanner from '../../components/states/resource_banner';
import ResourceView from '../../components/states/resource_view';
import {
  LinesSkeleton,
  SkeletonBlock,
  SkeletonFrame,
} from '../../components/states/skeleton';
import TrendingRecord from '../../components/trending_record';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import InsightActions from './insight_actions';
import RankHistory from './rank_history';

function InsightSkeleton() {
  return (
    <SkeletonFrame>
      <TitleSkeleton />
      <SkeletonBlock />
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={44} />
      <SkeletonBlock width={192} height={192} style={styles.radarSkeleton} />
      <SkeletonBlock height={56} />
    </SkeletonFrame>
  );
}

/** `params.item` is the trending row, which is drawn until the insight has loaded. */
function Insight({navigation, route}) {
  const {repoFullName, item} = route.params;
  const {pro, stars} = useStore();
  const resource = useResource(createInsightRequest(repoFullName));
  const ranks = useResource(
    pro.isPro ? createRanksRequest(repoFullName) : null,
  );
  const refreshControl = useRefreshControl(resource, ranks);
  const [isEvidenceOpen, setIsEvidenceOpen] = useState(false);
  const insight = resource.data ?? item;

  if (!insight) {
    return <ResourceView resource={resource} skeleton={<InsightSkeleton />} />;
  }
  return (
    <>
      <ScreenHeader>
        <WatchButton
          repoFullName={insight.repoFullName}
          repoId={insight.repoId}
          currentRank={insight.currentRank}
          totalScore={insight.totalScore}
        />
        <IconButton
          icon="share"
          label="Share card"
          onPress={() => navigation.push('ShareCard', {repoFullName})}
        />
      </ScreenHeader>
      <ResourceBanner resource={resource} />
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}>
        <View style={styles.top}>
          <InsightHeading insight={insight} />
          <StarReason reason={stars.notes.findNote(insight)?.reason} />
          <InsightActions insight={insight} />
        </View>
        <MeasuredView margin={4}>
          {width => <RadarChart scores={insight.scores} width={width} />}
        </MeasuredView>
        <Button
          variant="link"
          icon="info"
          label="Why these scores"
          onPress={() => setIsEvidenceOpen(true)}
          style={styles.evidenceLink}
        />
        <ResourceView
          resource={resource}
          layout="section"
          skeleton={<LinesSkeleton lineCount={2} />}>
          {fullInsight => (
            <View style={styles.record}>
              <TrendingRecord insight={fullInsight} />
            </View>
          )}
        </ResourceView>
        {(resource.hasData || !resource.error) && (
          <RankHistory resource={ranks} />
        )}
      </ScrollView>
      <EvidenceSheet
        isOpen={isEvidenceOpen}
        onClose={() => setIsEvidenceOpen(false)}
        resource={resource}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: {paddingBottom: 24},
  top: {gap: 12, paddingBottom: 8, paddingHorizontal: GUTTER, paddingTop: 16},
  evidenceLink: {alignSelf: 'center'},
  radarSkeleton: {alignSelf: 'center', borderRadius: 96, marginVertical: 28},
  record: {paddingHorizontal: GUTTER},
});

export default observer(Insight);
