import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {createPullFilesRequest} from '../../api/github/pull_files';
import Conversation from '../../components/conversation/conversation';
import IssueMetadata from '../../components/conversation/issue_metadata';
import {useResource} from '../../hooks/use_resource';
import {GUTTER} from '../../theme/tokens';
import BranchRoute from './branch_route';
import CheckSection from './check_section';
import DirectorySection from './directory_section';
import MergeStatusCard from './merge_status_card';
import ReviewerSection from './reviewer_section';
import {useHeadRevalidation} from './use_head_revalidation';

function PullSummary({pull, conversation, permissions, header}) {
  const {repoFullName, number, pullRequest, resources} = pull;
  const files = useResource(createPullFilesRequest(repoFullName, number));
  useHeadRevalidation(files, pullRequest.head.sha);
  return (
    <Conversation
      conversation={conversation}
      relatedResources={[...resources, files]}
      header={
        <>
          {header}
          <View style={styles.overview}>
            <BranchRoute pull={pull} />
            <MergeStatusCard pull={pull} />
          </View>
        </>
      }
      summary={
        <>
          <ReviewerSection
            pull={pull}
            canRequest={permissions.canRequestReviewers}
          />
          <CheckSection
            resource={pull.checks}
            pullRequestUrl={pullRequest.html_url}
          />
          <DirectorySection resource={files} />
          <IssueMetadata conversation={conversation} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  overview: {gap: 4, paddingBottom: 4, paddingHorizontal: GUTTER},
});

export default observer(PullSummary);
