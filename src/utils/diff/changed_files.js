const LOCK_FILE =
  /(^|\/)(package-lock\.json|npm-shrinkwrap\.json|pnpm-lock\.yaml|go\.sum|Package\.resolved|packages\.lock\.json|[^/]+\.lock|[^/]+\.lockfile)$/;
const GENERATED_FILE =
  /(\.min\.(js|css)|\.(js|css)\.map|\.pb\.(go|cc|h)|_pb2(_grpc)?\.pyi?|\.(g|freezed)\.dart|\.designer\.cs|\.pbxproj)$/;
const GENERATED_DIRECTORY = /(^|\/)(node_modules|__generated__|Pods)\//;
const GENERATED_MARKER = /^.\W*(@generated\b|Code generated .*DO NOT EDIT)/m;
const MARKER_SEARCH_LENGTH = 400;
const EMPTY_BLOB_SHA = 'e69de29bb2d1d6434b8b29ae775ad8c2e48c5391';

/** True for a REST file that a tool writes, judging by its path or its first lines. */
export function isGeneratedFile({filename, patch = ''}) {
  const startsAtFirstLine = /^@@ -\d+(,\d+)? \+1\b/.test(patch);
  return (
    [LOCK_FILE, GENERATED_FILE, GENERATED_DIRECTORY].some(pattern =>
      pattern.test(filename),
    ) ||
    (startsAtFirstLine &&
      GENERATED_MARKER.test(patch.slice(0, MARKER_SEARCH_LENGTH)))
  );
}

function describeMissingPatch({status, sha, additions, deletions}) {
  if (additions + deletions > 0) {
    return {icon: 'alert', text: 'This diff is too large for GitHub to show'};
  }
  if (sha === EMPTY_BLOB_SHA) {
    return {icon: 'file', text: 'Empty file'};
  }
  if (status === 'changed') {
    return {icon: 'file', text: 'File mode or type changed'};
  }
  // GitHub reports a binary file, a mode change and a withheld diff alike.
  return status === 'renamed' || status === 'copied'
    ? null
    : {icon: 'file-binary', text: 'Binary file, or no text changes to show'};
}

/** Returns the `{icon, text}` notices that say what the patch of a REST file does not. */
export function describeFileChange(file) {
  const {status, patch, previous_filename: previousPath} = file;
  const verb = status === 'copied' ? 'Copied' : 'Renamed';
  const missingPatchNotice = !patch && describeMissingPatch(file);
  const suffix = patch || missingPatchNotice ? '' : ', with no line changes';
  return [
    previousPath && {
      icon: 'file-moved',
      text: `${verb} from ${previousPath}${suffix}`,
    },
    status === 'removed' && {icon: 'file-removed', text: 'File deleted'},
    status === 'added' && !patch && {icon: 'file-added', text: 'File added'},
    missingPatchNotice,
  ].filter(Boolean);
}

/** "src/api/client.js" → `{directory: 'src/api/', name: 'client.js'}` */
export function splitFilePath(path) {
  const nameStart = path.lastIndexOf('/') + 1;
  return {directory: path.slice(0, nameStart), name: path.slice(nameStart)};
}
