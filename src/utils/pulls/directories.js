import {isGeneratedFile} from '../diff/changed_files';

const MINIMUM_DEPTH = 2;

function countSharedSegments([firstPath = [], ...otherPaths]) {
  const index = firstPath.findIndex((segment, depth) =>
    otherPaths.some(path => path[depth] !== segment),
  );
  return index === -1 ? firstPath.length : index;
}

/**
 * Returns `{path, fileCount, additions, deletions, lineCount}` for each directory of the
 * REST `files`, most changed lines first. Generated files are left out. Paths are cut at
 * two levels, or one level below the directory that all files share. The root is ''.
 */
export function rankDirectories(files) {
  const writtenFiles = files.filter(file => !isGeneratedFile(file));
  const paths = writtenFiles.map(file => file.filename.split('/').slice(0, -1));
  const depth = Math.max(MINIMUM_DEPTH, countSharedSegments(paths) + 1);
  const directories = new Map();
  writtenFiles.forEach(({additions, deletions}, index) => {
    const path = paths[index].slice(0, depth).join('/');
    if (!directories.has(path)) {
      directories.set(path, {
        path,
        fileCount: 0,
        additions: 0,
        deletions: 0,
        lineCount: 0,
      });
    }
    const directory = directories.get(path);
    directory.fileCount += 1;
    directory.additions += additions;
    directory.deletions += deletions;
    directory.lineCount += additions + deletions;
  });
  return [...directories.values()].sort(
    (first, second) =>
      second.lineCount - first.lineCount || second.fileCount - first.fileCount,
  );
}
