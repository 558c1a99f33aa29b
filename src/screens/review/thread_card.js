import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/controls/button';
import DiffExcerpt from '../../components/diff/diff_excerpt';
import {
  createExcerpt,
  describePosition,
  findRangeLines,
  getNewLines,
} from '../../utils/review/anchors';
import {
  getApplyRefusal,
  splitSuggestions,
} from '../../utils/review/suggestions';
import AnnotationCard from './annotation_card';
import ApplySuggestionButton from './apply_suggestion_button';
import CommentBody from './comment_body';
import ReviewComment from './review_comment';
import ThreadHeading from './thread_heading';
import {useThreadActions} from './use_thread_actions';

const MINIMUM_EXCERPT_LINE_COUNT = 4;

/** Derives what a thread shows from its comments and from `lines`, its position in the diff. */
function getThreadContent(thread, lines) {
  const {originalLines, originalPosition, comments} = thread;
  const ownLines =
    lines ?? findRangeLines(originalLines, originalPosition) ?? [];
  return {
    oldLines: getNewLines(ownLines),
    excerpt: createExcerpt(
      originalLines,
      Math.max(ownLines.length, MINIMUM_EXCERPT_LINE_COUNT),
    ),
    suggestions: comments.flatMap(comment =>
      splitSuggestions(comment.body)
        .filter(part => part.suggestedLines)
        .map(({suggestedLines}) => ({comment, suggestedLines})),
    ),
  };
}

/** A review thread. Without `annotation.lines` it shows the hunk that it was written on. */
function ThreadCard({review, annotation: {thread, lines, path}}) {
  const firstCommentId = String(thread.comments[0].id);
  const state = review.statesResource.items.find(
    each => each.firstCommentId === firstCommentId,
  );
  const isResolved = Boolean(state?.isResolved);
  const actions = useThreadActions(review, thread, state);
  const [fold, setFold] = useState(null);
  const isExpanded =
    fold?.isResolved === isResolved ? fold.isExpanded : !isResolved;
  const {oldLines, excerpt, suggestions} = useMemo(
    () => getThreadContent(thread, lines),
    [thread, lines],
  );
  const canApply = Boolean(lines && state) && getApplyRefusal(state) === null;
  const canChangeResolution = isResolved
    ? state.viewerCanUnresolve
    : Boolean(state?.viewerCanResolve);
  const hasOneSuggestion = canApply && suggestions.length === 1;
  const position = describePosition(
    lines ? thread.position : thread.originalPosition,
  );

  function renderApplyButton({comment, suggestedLines}) {
    return (
      <ApplySuggestionButton
        review={review}
        threadId={state.id}
        author={comment.user}
        oldLines={oldLines}
        suggestedLines={suggestedLines}
        style={styles.apply}
      />
    );
  }

  function renderComment(comment, index) {
    const isOnRange = index === 0 && lines?.length > 1;
    return (
      <ReviewComment
        key={comment.id}
        review={review}
        comment={comment}
        ownReactions={state?.ownReactions[comment.id]}
        badge={isOnRange ? position : undefined}
        actions={actions.getCommentActions(comment)}
        body={
          <CommentBody
            body={comment.body}
            repoFullName={review.repoFullName}
            path={thread.path}
            oldLines={oldLines}
            renderSuggestionAction={suggestedLines =>
              canApply &&
              !hasOneSuggestion &&
              renderApplyButton({comment, suggestedLines})
            }
          />
        }
      />
    );
  }

  return (
    <AnnotationCard>
      {(isResolved || !lines) && (
        <ThreadHeading
          thread={thread}
          state={state}
          isExpanded={isExpanded}
          onToggle={() => setFold({isResolved, isExpanded: !isExpanded})}
        />
      )}
      {isExpanded && (
        <View style={styles.content}>
          {!lines && (!thread.isFileLevel || !path) && (
            <DiffExcerpt
              title={`${path ? '' : `${thread.path} · `}${position} when written`}
              path={thread.path}
              lines={excerpt}
            />
          )}
          {thread.comments.map(renderComment)}
          {(review.canComment || canChangeResolution || canApply) && (
            <View style={styles.actions}>
              {hasOneSuggestion && renderApplyButton(suggestions[0])}
              <View style={styles.replyActions}>
                {review.canComment && (
                  <Button
                    label={actions.hasReplyDraft ? 'Continue reply' : 'Reply'}
                    onPress={actions.openReply}
                    style={styles.action}
                  />
                )}
                {canChangeResolution && (
                  <Button
                    label={isResolved ? 'Unresolve' : 'Resolve'}
                    isPending={actions.resolution.isPending}
                    isDisabled={actions.resolution.isDisabled}
                    onPress={() => actions.resolution.run(!isResolved)}
                    style={styles.action}
                  />
                )}
              </View>
            </View>
          )}
        </View>
      )}
    </AnnotationCard>
  );
}

const styles = StyleSheet.create({
  content: {gap: 2, paddingBottom: 12},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 8},
  apply: {flexGrow: 4},
  replyActions: {
    flexDirection: 'row',
    flexGrow: 2,
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: 8,
  },
  action: {flexGrow: 1},
});

export default observer(ThreadCard);
