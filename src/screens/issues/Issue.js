import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {ActionBar} from '../../components/controls/form';
import CommentButton from '../../components/conversation/comment_button';
import Conversation from '../../components/conversation/conversation';
import ConversationHeader from '../../components/conversation/conversation_header';
import IssueMetadata from '../../components/conversation/issue_metadata';
import {LATEST_ITEM} from '../../components/conversation/use_timeline_scroll';
import ScreenHeader from '../../components/header/screen_header';
import PendingView from '../../components/states/pending_view';
import {useConversation} from '../../hooks/use_conversation';
import {getIssueRoute} from '../../utils/issue_states';
import {normalizeRepoFullName} from '../../utils/repository_names';
import IssueHeading from './issue_heading';
import IssueStateButton from './issue_state_button';

/** Returns the route to move on to when the number is a pull request, or the issue has moved. */
function getRedirect({issue, repoFullName, number}) {
  const {name, params} = getIssueRoute(issue);
  const isShownHere =
    name === 'Issue' &&
    params.number === number &&
    normalizeRepoFullName(params.repoFullName) ===
      normalizeRepoFullName(repoFullName);
  return isShownHere ? null : {name, params};
}

function Issue({navigation, route}) {
  const {repoFullName, commentId} = route.params;
  const number = Number(route.params.number);
  const conversation = useConversation(repoFullName, number);
  const {issue, issueResource} = conversation;
  const redirect = issue && getRedirect(conversation);

  useEffect(() => {
    if (redirect) {
      navigation.replace(redirect.name, {...redirect.params, commentId});
    }
  }, [navigation, redirect, commentId]);

  if (!issue || redirect) {
    return (
      <>
        <ScreenHeader title={`#${number}`} />
        <PendingView resource={issueResource} />
      </>
    );
  }
  return (
    <>
      <ConversationHeader
        conversation={conversation}
        actions={[
          issue.comments > 0 && {
            title: 'Jump to latest',
            onPress: () => navigation.setParams({commentId: LATEST_ITEM}),
          },
        ]}
      />
      <Conversation
        conversation={conversation}
        header={<IssueHeading repoFullName={repoFullName} issue={issue} />}
        summary={[<IssueMetadata key="metadata" conversation={conversation} />]}
      />
      <ActionBar style={styles.actions}>
        <IssueStateButton conversation={conversation} style={styles.state} />
        <CommentButton conversation={conversation} style={styles.comment} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap'},
  state: {flexGrow: 1},
  comment: {flexGrow: 4},
});

export default observer(Issue);
