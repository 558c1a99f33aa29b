import {MAX_EDITABLE_BYTES} from '../../api/github/editable_files';
import {formatBytes} from '../../utils/numbers';

export const SIZE_LIMIT_TEXT = `The editor holds files of up to ${formatBytes(MAX_EDITABLE_BYTES)}.`;

/** The empty state for each `refusal` of an editable file request. */
export const REFUSALS = {
  missing: {
    icon: 'file-removed',
    title: 'This file is not on this branch',
    message: 'It may have been moved or deleted.',
  },
  notFile: {
    icon: 'file-submodule',
    title: 'This is a folder or a submodule',
    message: 'Only files can be changed here.',
  },
  symlink: {
    icon: 'file-symlink-file',
    title: 'This is a symbolic link',
    message: 'Edit the file that it points to instead.',
  },
  tooLarge: {
    icon: 'file',
    title: 'This file is too large to edit here',
    message: SIZE_LIMIT_TEXT,
  },
  notText: {
    icon: 'file-binary',
    title: 'This file is not UTF-8 text',
    message: 'Editing it here would damage it.',
  },
  lfs: {
    icon: 'file-binary',
    title: 'This file is stored with Git LFS',
    message: 'Change it from a clone of the repository.',
  },
};

/** Renaming and deleting need no text, so only these refusals prevent them. */
export function isFileAbsent({refusal}) {
  return refusal === 'missing' || refusal === 'notFile';
}
