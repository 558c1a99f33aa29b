import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import CommentCard from '../../components/conversation/comment_card';
import ReactionBar from '../../components/conversation/reaction_bar';
import {useStore} from '../../hooks/use_store';
import {readReactionCounts} from '../../utils/reactions';

/**
 * One comment of a thread. To keep the diff compact, it has no row of reactions until
 * there is one or its menu asks for them. Other props go to the CommentCard.
 */
function ReviewComment({review, comment, ownReactions, actions, ...cardProps}) {
  const {connection} = useStore();
  const [isReacting, setIsReacting] = useState(false);
  const showsReactions = isReacting || comment.reactions?.total_count > 0;
  const reactAction = review.canReact &&
    !showsReactions && {
      title: 'Add a reaction',
      isDisabled: !connection.isOnline,
      onPress: () => setIsReacting(true),
    };
  return (
    <CommentCard
      {...cardProps}
      comment={comment}
      actions={[reactAction, ...actions]}>
      {showsReactions && (
        <ReactionBar
          subjectId={comment.node_id}
          reactions={readReactionCounts(comment.reactions, ownReactions)}
          canReact={review.canReact}
          startsExpanded={isReacting}
          onChange={() =>
            Promise.all([
              review.commentsResource.load(),
              review.statesResource.load(),
            ])
          }
        />
      )}
    </CommentCard>
  );
}

export default observer(ReviewComment);
