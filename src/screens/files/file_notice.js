import {useNavigation} from '@react-navigation/native';
import {ScrollView} from 'react-native';
import EmptyState from '../../components/states/empty_state';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {getSubmoduleRepository} from '../../utils/contents';
import {resolveRelativePath} from '../../utils/file_paths';
import {formatBytes} from '../../utils/numbers';
import {abbreviateSha} from '../../utils/refs';
import {useWebUrl} from './use_web_url';

export const MAX_VIEWABLE_BYTES = 5 * 1024 * 1024;

function describeSymlink(location, {target}, navigation) {
  const path = resolveRelativePath(location.path, target);
  return {
    icon: 'file-symlink-file',
    title: 'Symbolic link',
    message: `It points to ${target}${path === null ? ', outside this repository' : ''}.`,
    action: path !== null && {
      label: 'Follow link',
      onPress: () => navigation.push('Path', {...location, path}),
    },
  };
}

function describeSubmodule(location, {target, sha}, navigation) {
  const repoFullName = getSubmoduleRepository(target, location.repoFullName);
  return {
    icon: 'file-submodule',
    title: 'Submodule',
    message: `${repoFullName ?? target ?? 'Another repository'} at commit ${abbreviateSha(sha)}.`,
    action: repoFullName && {
      label: 'Open submodule',
      onPress: () =>
        navigation.push('Repository', {repoFullName, ref: sha, tab: 'code'}),
    },
  };
}

/** Explains a Content that the viewer does not draw. `onLoad` asks for the text of a large file. */
export default function FileNotice({location, file, onLoad}) {
  const navigation = useNavigation();
  const openInBrowser = useOpenInBrowser();
  const url = useWebUrl(location, 'blob');
  const size = formatBytes(file.size);
  const action = {label: 'Open on GitHub', onPress: () => openInBrowser(url)};

  function describeFile() {
    switch (file.kind) {
      case 'symlink':
        return describeSymlink(location, file, navigation);
      case 'submodule':
        return describeSubmodule(location, file, navigation);
      case 'text':
        return {icon: 'file', title: 'This file is empty'};
      case 'lfs':
        return {
          icon: 'database',
          title: 'Stored with Git LFS',
          message: `The repository holds only a pointer to this ${size} file.`,
          action,
        };
      case 'binary':
        return {
          icon: 'file-binary',
          title: 'Binary file',
          message: `This ${size} file has no preview.`,
          action,
        };
      default:
        return file.size > MAX_VIEWABLE_BYTES
          ? {
              icon: 'file',
              title: 'Too large to show',
              message: `This file is ${size}. Starwake shows files up to ${formatBytes(MAX_VIEWABLE_BYTES)}.`,
              action,
            }
          : {
              icon: 'file',
              title: 'Large file',
              message: `Showing it downloads ${size}.`,
              action: {label: 'Show file', onPress: onLoad},
            };
    }
  }

  return (
    <ScrollView>
      <EmptyState {...describeFile()} />
    </ScrollView>
  );
}
