import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/controls/icon_button';
import DiffExcerpt from '../../components/diff/diff_excerpt';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {describePosition, getAnchorOldLines} from '../../utils/review/anchors';
import AnnotationCard from './annotation_card';
import CommentBody from './comment_body';

/**
 * A pending or draft line comment.
 *
 * @param {object} props
 * @param {object} props.unsent From `useReviewDrafts`.
 * @param {string} [props.excerptTitle] Shows the comment's own lines under this title.
 */
export default function UnsentCommentCard({
  comment,
  repoFullName,
  unsent,
  excerptTitle,
  style,
}) {
  const {messages} = useStore();
  const {anchor, body, isPending} = comment;
  const status = isPending ? 'Pending' : 'Draft';
  const position = describePosition(anchor);
  const name = `${status.toLowerCase()} comment, ${position}`;

  function deleteComment() {
    unsent.removeComments([comment]);
    messages.showToast({
      text: 'Comment deleted',
      action: {label: 'Undo', onPress: () => unsent.saveComment(comment)},
    });
  }

  return (
    <AnnotationCard isUnsent style={style}>
      <View style={styles.header}>
        <Text weight="semibold" style={styles.title}>
          {status}
          <Text variant="meta" weight="regular" color="muted">
            {`  ${position}`}
          </Text>
        </Text>
        <IconButton
          icon="pencil"
          size={16}
          color="muted"
          label={`Edit ${name}`}
          onPress={() => unsent.openComposer(comment)}
        />
        <IconButton
          icon="trash"
          size={16}
          color="muted"
          label={`Delete ${name}`}
          onPress={deleteComment}
        />
      </View>
      <View style={styles.content}>
        {excerptTitle && (
          <DiffExcerpt
            title={excerptTitle}
            path={anchor.path}
            lines={anchor.excerpt}
          />
        )}
        <CommentBody
          body={body}
          repoFullName={repoFullName}
          path={anchor.path}
          oldLines={getAnchorOldLines(anchor)}
        />
      </View>
    </AnnotationCard>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', flexDirection: 'row', marginRight: -12},
  title: {flex: 1},
  content: {gap: 8},
});
