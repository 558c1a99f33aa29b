import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {View} from 'react-native';
import {deleteComment} from '../../api/github/issue_comments';
import {useStore} from '../../hooks/use_store';
import {GUTTER, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {readReactionCounts, readReactionGroups} from '../../utils/reactions';
import CommentCard from './comment_card';
import ReactionBar from './reaction_bar';
import {useCommentComposer} from './use_comment_composer';
import {useCommentMenu} from './use_comment_menu';

const ASSOCIATION_BADGES = {
  OWNER: 'Owner',
  MEMBER: 'Member',
  COLLABORATOR: 'Collaborator',
};

function getBadge(comment, issue) {
  const isByAuthor =
    comment !== issue && comment.user && comment.user.id === issue.user?.id;
  return isByAuthor ? 'Author' : ASSOCIATION_BADGES[comment.author_association];
}

function useCommentActions(conversation, comment) {
  const navigation = useNavigation();
  const {api} = useStore();
  const composer = useCommentComposer(conversation);
  const {repoFullName, number, issue, login, permissions, timeline} =
    conversation;
  const isDescription = comment === issue;
  const canDelete =
    !isDescription && permissions.canComment && comment.user?.login === login;
  const canEdit = isDescription ? permissions.canEdit : canDelete;
  const getActions = useCommentMenu({
    repoFullName,
    onEdit: isDescription
      ? () => navigation.push('EditIssue', {repoFullName, number})
      : composer.openEditor,
    onDelete: async ({id: commentId}) => {
      await deleteComment(api, {repoFullName, commentId});
      timeline.updateBodies(events =>
        events.filter(
          ({event, id}) => event !== 'commented' || id !== commentId,
        ),
      );
    },
  });
  return [
    comment.body &&
      permissions.canComment && {
        title: 'Quote reply',
        onPress: () => composer.openQuoteReply(comment.body),
      },
    ...getActions(comment, {canEdit, canDelete}),
  ];
}

/** A comment of `conversation` with its menu and reactions. `comment` may be the issue itself. */
function ConversationComment({conversation, comment, isHighlighted}) {
  const styles = useStyles();
  const actions = useCommentActions(conversation, comment);
  const {repoFullName, issue, permissions, reactions} = conversation;
  const url = comment.html_url;
  const context = useMemo(() => ({repoFullName, url}), [repoFullName, url]);
  const isDescription = comment === issue;
  const subjectId = comment.node_id;
  const groups = reactions.items.find(
    ({id}) => id === subjectId,
  )?.reactionGroups;

  function showReactions(reactionGroups) {
    reactions.updateBodies(page => ({
      ...page,
      subjects: page.subjects.map(subject =>
        subject.id === subjectId ? {...subject, reactionGroups} : subject,
      ),
    }));
  }

  return (
    <View
      style={[
        isDescription ? styles.description : styles.card,
        isHighlighted && styles.highlighted,
      ]}>
      <CommentCard
        comment={comment}
        context={context}
        badge={getBadge(comment, issue)}
        actions={actions}
        menuLabel={isDescription ? 'Actions for the description' : undefined}>
        <ReactionBar
          key={subjectId}
          subjectId={subjectId}
          reactions={
            groups
              ? readReactionGroups(groups)
              : readReactionCounts(comment.reactions)
          }
          canReact={permissions.canReact}
          onChange={showReactions}
        />
      </CommentCard>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  description: {paddingBottom: 4, paddingHorizontal: GUTTER},
  card: {
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    marginHorizontal: 12,
    marginVertical: 6,
    paddingHorizontal: 12,
    paddingVertical: 2,
  },
  highlighted: {borderColor: colors.accent},
}));

export default observer(ConversationComment);
