import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState} from 'react';
import {isGeneratedFile} from '../../utils/diff/changed_files';
import {createDiffRows, getDiffRowKey} from '../../utils/diff/diff_rows';
import DiffLine from './diff_line';
import {FileNotice, HunkHeader} from './diff_notices';
import DiffToolbar from './diff_toolbar';
import FileHeader from './file_header';
import FileJumpSheet from './file_jump_sheet';
import {useStagedFiles} from './use_staged_files';

const NO_ANNOTATIONS = [];
const SCROLL_SETTLE_MS = 50;
// By default FlashList measures its first screen two rows at a time.
const FIRST_DRAW = {initialDrawBatchSize: 12};
const KEEP_SCROLL_OFFSET = {disabled: true};

function getRowType(row) {
  return row.type;
}

function isRowSelected({file, line}, selection) {
  return (
    selection?.file === file &&
    line.index >= selection.startIndex &&
    line.index <= selection.endIndex
  );
}

/**
 * One virtualized unified diff. Other props go to the FlashList.
 *
 * @param {object} props
 * @param {object[]} props.files In REST shape. Each object is parsed once, so keep them between renders.
 * @param {*} [props.empty] Drawn while there are no files.
 * @param {(file: object) => object[]} [props.getFileActions] Entries for a file's menu.
 * @param {Set<string>} [props.viewedPaths] Memoized. With `onToggleViewed`, adds viewed marks.
 * @param {import('../../utils/diff/diff_rows').Annotation[]} [props.annotations]
 *   Memoized, and drawn by `renderAnnotation`.
 * @param {(file: object, line: object) => void} [props.onPressLine]
 * @param {{file: object, startIndex: number, endIndex: number}} [props.selection]
 */
export default function DiffList({
  files,
  header,
  footer,
  empty,
  getFileActions,
  viewedPaths,
  onToggleViewed,
  annotations = NO_ANNOTATIONS,
  renderAnnotation,
  onPressLine,
  selection,
  ...listProps
}) {
  const listRef = useRef(null);
  const [collapsedByPath, setCollapsedByPath] = useState(new Map());
  const [isJumpListOpen, setIsJumpListOpen] = useState(false);
  const [targetPath, setTargetPath] = useState(null);
  const [contentWidth, setContentWidth] = useState(0);
  const stagedFiles = useStagedFiles(files);
  const {rows, headerIndices} = useMemo(
    () =>
      createDiffRows(stagedFiles, {
        annotations:
          stagedFiles.length < files.length
            ? annotations.filter(each => each.path)
            : annotations,
        isCollapsed: (file, annotationCount) =>
          collapsedByPath.get(file.filename) ??
          (Boolean(viewedPaths?.has(file.filename)) ||
            (annotationCount === 0 && isGeneratedFile(file))),
      }),
    [stagedFiles, files, annotations, collapsedByPath, viewedPaths],
  );

  // FlashList looks for the stuck header only on a scroll or on new indices, but rows also rewrap.
  const stickyHeaderIndices = useMemo(
    () => (contentWidth > 0 ? [...headerIndices] : headerIndices),
    [headerIndices, contentWidth],
  );

  const targetIndex =
    targetPath === null
      ? undefined
      : headerIndices[files.findIndex(file => file.filename === targetPath)];
  useEffect(() => {
    if (targetIndex === undefined) {
      return undefined;
    }
    // A distant scrollToIndex draws five screens in one task; the estimated offset draws one.
    const list = listRef.current;
    const offset = list.getLayout(targetIndex).y + list.getFirstItemOffset();
    list.scrollToOffset({offset, animated: false});
    const timer = setTimeout(() => {
      list.scrollToIndex({index: targetIndex, animated: false});
      setTargetPath(null);
    }, SCROLL_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [targetIndex]);

  /** An undefined `isCollapsed` restores the default. */
  function setCollapsed(file, isCollapsed, scrollsToFile) {
    setCollapsedByPath(
      new Map(collapsedByPath).set(file.filename, isCollapsed),
    );
    setTargetPath(scrollsToFile ? file.filename : null);
  }

  const openJumpList = () => setIsJumpListOpen(true);

  // Collapsing from the stuck header removes rows above the viewport, so the list returns to that header.
  function renderFileHeader(row, isStuck) {
    const {file, isCollapsed} = row;
    const isViewed = Boolean(viewedPaths?.has(file.filename));
    function toggleViewed() {
      setCollapsed(file, undefined, isStuck);
      onToggleViewed(file);
    }
    return (
      <FileHeader
        row={row}
        isViewed={isViewed}
        actions={[
          files.length > 1 && {title: 'Jump to file', onPress: openJumpList},
          ...(getFileActions?.(file) ?? []),
        ]}
        onToggleCollapsed={() => setCollapsed(file, !isCollapsed, isStuck)}
        onToggleViewed={onToggleViewed && toggleViewed}
      />
    );
  }

  function renderRow({item: row, target}) {
    switch (row.type) {
      case 'file':
        return renderFileHeader(row, target === 'StickyHeader');
      case 'notice':
        return <FileNotice {...row.notice} />;
      case 'hunk':
        return <HunkHeader text={row.line.text} />;
      case 'annotation':
        return renderAnnotation(row.annotation);
      default:
        return (
          <DiffLine
            row={row}
            isSelected={isRowSelected(row, selection)}
            onPress={onPressLine}
          />
        );
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getDiffRowKey}
        getItemType={getRowType}
        stickyHeaderIndices={stickyHeaderIndices}
        onContentSizeChange={width => setContentWidth(width)}
        overrideProps={FIRST_DRAW}
        ListHeaderComponent={
          <>
            {header}
            {files.length > 1 && (
              <DiffToolbar
                fileCount={files.length}
                viewedCount={viewedPaths?.size}
                onJump={openJumpList}
              />
            )}
          </>
        }
        ListEmptyComponent={files.length === 0 ? empty : null}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      <FileJumpSheet
        isOpen={isJumpListOpen}
        onClose={() => setIsJumpListOpen(false)}
        files={files}
        annotations={annotations}
        viewedPaths={viewedPaths}
        onSelect={file => setCollapsed(file, false, true)}
      />
    </>
  );
}
