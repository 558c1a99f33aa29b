import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_PULL_FILE_COUNT} from '../../api/github/pull_files';
import DiffList from '../../components/diff/diff_list';
import {FileNotice} from '../../components/diff/diff_notices';
import Banner from '../../components/states/banner';
import EmptyState from '../../components/states/empty_state';
import ResourceBanner from '../../components/states/resource_banner';
import ResourceFallback from '../../components/states/resource_fallback';
import {LinesSkeleton} from '../../components/states/skeleton';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import {useStore} from '../../hooks/use_store';
import {getViewedPaths} from '../../stores/ViewedFiles';
import {formatNumber} from '../../utils/numbers';
import {createFileAnchor, createLineAnchor} from '../../utils/review/anchors';
import {getSelectedLines, selectLine} from '../../utils/review/line_selection';
import SelectionBar from './selection_bar';
import ThreadCard from './thread_card';
import UnsentCommentCard from './unsent_comment_card';
import {useAnnotations} from './use_annotations';
import {useReviewDrafts} from './use_review_drafts';

const ReviewBanner = observer(function ReviewBanner({review}) {
  const {connection} = useStore();
  const {filesResource, commentsResource, statesResource, resources} = review;
  const failedResource = [commentsResource, statesResource].find(
    resource => resource.error,
  );
  const areFilesCurrent =
    connection.isOnline && filesResource.hasData && !filesResource.error;
  if (!failedResource || !areFilesCurrent) {
    return (
      <ResourceBanner resource={filesResource} relatedResources={resources} />
    );
  }
  return (
    <Banner
      icon="alert"
      text={`Conversations may be missing or out of date. ${failedResource.error.message}`}
      action={{label: 'Retry', onPress: failedResource.load}}
    />
  );
});

const FilesFooter = observer(function FilesFooter({resource, fileCount}) {
  const isTruncated = resource.hasData && fileCount > MAX_PULL_FILE_COUNT;
  if (resource.hasMore) {
    return (
      <ResourceFallback
        isCompact
        resource={resource}
        skeleton={<LinesSkeleton lineCount={4} />}
      />
    );
  }
  return (
    <View style={styles.footer}>
      {isTruncated && (
        <FileNotice
          icon="info"
          text={`GitHub lists only the first ${formatNumber(MAX_PULL_FILE_COUNT)} of ${formatNumber(fileCount)} files`}
        />
      )}
    </View>
  );
});

/**
 * The Files tab of a pull request: its diff, with threads and line comments.
 *
 * @param {object} props
 * @param {object} props.review From `useReview`.
 * @param {object} props.pullRequest The REST object.
 * @param {*} [props.actionBar] Drawn below the diff while no line is selected.
 */
function PullRequestFiles({review, pullRequest, header, actionBar}) {
  const navigation = useNavigation();
  const {viewedFiles} = useStore();
  const {repoFullName, number, login, canComment, filesResource} = review;
  const files = filesResource.items;
  const headSha = pullRequest.head.sha;
  const unsent = useReviewDrafts(repoFullName, number);
  const annotations = useAnnotations({review, unsent, headSha});
  const refreshControl = useRefreshControl(...review.resources);
  const viewedRecord = viewedFiles.getRecord(pullRequest.id);
  const viewedPaths = useMemo(
    () => (login ? getViewedPaths(viewedRecord, files) : undefined),
    [login, viewedRecord, files],
  );
  const [lastSelection, setSelection] = useState(null);
  // A reload that changed the file replaces its object, and the selected indices with it.
  const selection = files.includes(lastSelection?.file) ? lastSelection : null;
  const pressLine = useCallback(
    (file, line) => setSelection(current => selectLine(current, file, line)),
    [],
  );

  function commentOnSelection() {
    const lines = getSelectedLines(selection);
    unsent.openNewComment(createLineAnchor(selection.file, lines, headSha));
    setSelection(null);
  }

  function getFileActions(file) {
    const ref = file.commitSha ?? headSha;
    return [
      canComment && {
        title: 'Comment on this file',
        onPress: () => unsent.openNewComment(createFileAnchor(file, headSha)),
      },
      file.status !== 'removed' && {
        title: 'View file',
        onPress: () =>
          navigation.push('Path', {repoFullName, ref, path: file.filename}),
      },
    ];
  }

  function renderAnnotation(annotation) {
    const {key, thread, draft, lines, path} = annotation;
    if (thread) {
      return <ThreadCard key={key} review={review} annotation={annotation} />;
    }
    const hasLostPosition = !path || (!lines && Boolean(draft.anchor.line));
    return (
      <UnsentCommentCard
        key={key}
        comment={draft}
        repoFullName={repoFullName}
        unsent={unsent}
        excerptTitle={
          hasLostPosition && `${draft.anchor.path} has changed since`
        }
      />
    );
  }

  return (
    <>
      <ReviewBanner review={review} />
      <DiffList
        files={files}
        header={header}
        footer={
          <FilesFooter
            resource={filesResource}
            fileCount={pullRequest.changed_files}
          />
        }
        empty={
          filesResource.hasData ? (
            <EmptyState
              icon="file-diff"
              title="No changed files"
              message="The two branches have the same content."
            />
          ) : (
            <ResourceFallback
              resource={filesResource}
              skeleton={<LinesSkeleton />}
            />
          )
        }
        refreshControl={refreshControl}
        getFileActions={getFileActions}
        viewedPaths={viewedPaths}
        onToggleViewed={
          viewedPaths &&
          (file => viewedFiles.toggleViewed(pullRequest.id, file))
        }
        annotations={annotations}
        renderAnnotation={renderAnnotation}
        onPressLine={canComment ? pressLine : undefined}
        selection={selection}
      />
      {selection ? (
        <SelectionBar
          selection={selection}
          onSelectLine={pressLine}
          onClear={() => setSelection(null)}
          onComment={commentOnSelection}
        />
      ) : (
        actionBar
      )}
    </>
  );
}

const styles = StyleSheet.create({footer: {paddingBottom: 24}});

export default observer(PullRequestFiles);
