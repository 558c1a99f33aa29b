import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Conversation from '../../components/conversation/conversation';
import IssueMetadata from '../../components/conversation/issue_metadata';
import {GUTTER} from '../../theme/tokens';
import BranchRoute from './branch_route';
import CheckSection from './check_section';
import DirectorySection from './directory_section';
import MergeStatusCard from './merge_status_card';
import ReviewerSection from './reviewer_section';

function PullSummary({pull, conversation, filesResource, permissions, header}) {
  const {pullRequest, resources} = pull;
  return (
    <Conversation
      conversation={conversation}
      relatedResources={[...resources, filesResource]}
      header={
        <>
          {header}
          <View style={styles.overview}>
            <BranchRoute pull={pull} />
            <MergeStatusCard pull={pull} />
          </View>
        </>
      }
      summary={[
        <ReviewerSection
          key="reviewers"
          pull={pull}
          canRequest={permissions.canRequestReviewers}
        />,
        <CheckSection
          key="checks"
          resource={pull.checks}
          pullRequestUrl={pullRequest.html_url}
        />,
        <DirectorySection key="directories" resource={filesResource} />,
        <IssueMetadata key="metadata" conversation={conversation} />,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  overview: {gap: 4, paddingBottom: 4, paddingHorizontal: GUTTER},
});

export default observer(PullSummary);
