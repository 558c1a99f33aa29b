import {useRef} from 'react';
import {splitFilePath} from '../../utils/diff/changed_files';
import {formatCount} from '../../utils/numbers';
import PickerSheet from '../sheets/picker_sheet';

const STATUS_ICONS = {
  added: {icon: 'diff-added', iconColor: 'success'},
  removed: {icon: 'diff-removed', iconColor: 'danger'},
  renamed: {icon: 'diff-renamed'},
};
const MODIFIED_ICON = {icon: 'diff-modified', iconColor: 'accentText'};

function createOption(file, fileIndex, annotations) {
  const conversationCount = annotations.filter(
    ({path}) => path === file.filename,
  ).length;
  const {directory, name} = splitFilePath(file.filename);
  const changes = `+${file.additions} −${file.deletions}`;
  return {
    ...(STATUS_ICONS[file.status] ?? MODIFIED_ICON),
    value: fileIndex,
    label: name,
    subtitle: [
      directory,
      changes,
      conversationCount > 0 && formatCount(conversationCount, 'conversation'),
    ]
      .filter(Boolean)
      .join(' · '),
    'aria-label': `${file.filename}, ${file.status}`,
  };
}

/**
 * Lists the files of a diff, with a check on the viewed ones. `onSelect` gets a file
 * once the sheet has gone, because closing returns focus to the button that opened it.
 */
export default function FileJumpSheet({
  isOpen,
  onClose,
  files,
  annotations,
  viewedPaths,
  onSelect,
}) {
  const selectedFile = useRef(null);
  // Built only while the sheet is open, and kept while it slides away.
  const options = useRef([]);
  if (isOpen) {
    options.current = files.map((file, index) =>
      createOption(file, index, annotations),
    );
  }

  function selectFile(fileIndex) {
    selectedFile.current = files[fileIndex];
    onClose();
  }

  function finishClosing() {
    onClose();
    if (selectedFile.current) {
      onSelect(selectedFile.current);
      selectedFile.current = null;
    }
  }

  return (
    <PickerSheet
      isOpen={isOpen}
      onClose={finishClosing}
      onSelect={selectFile}
      title="Jump to file"
      searchPlaceholder="Search file names"
      emptyText=""
      options={options.current}
      selectedValues={options.current
        .map(option => option.value)
        .filter(fileIndex => viewedPaths?.has(files[fileIndex]?.filename))}
    />
  );
}
