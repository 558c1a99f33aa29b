import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import ActionMenu from '../../components/controls/action_menu';
import IconButton from '../../components/controls/icon_button';
import ScreenHeader from '../../components/header/screen_header';
import {useCopyText} from '../../hooks/use_copy_text';
import {useLinkActions} from '../../hooks/use_link_actions';
import {getBaseName} from '../../utils/file_paths';
import {useWebUrl} from './use_web_url';
import {useWritableBranch} from './use_writable_branch';

/** A file's navigation bar. `actions` start its menu. */
function FileHeader({location, file, actions = []}) {
  const navigation = useNavigation();
  const copyText = useCopyText();
  const linkActions = useLinkActions(useWebUrl(location, 'blob'));
  const branch = useWritableBranch(location);
  const {repoFullName, path} = location;
  const isRegularFile =
    file.path === path && !['symlink', 'submodule'].includes(file.kind);
  const isText = isRegularFile && file.kind === 'text';
  const canWrite = isRegularFile && branch !== null;
  const openForm = name => navigation.push(name, {repoFullName, branch, path});
  return (
    <ScreenHeader title={getBaseName(path)}>
      {canWrite && isText && file.isUtf8 && (
        <IconButton
          icon="pencil"
          label="Edit"
          size={18}
          onPress={() => openForm('EditFile')}
        />
      )}
      <ActionMenu
        label="File actions"
        color="text"
        actions={[
          ...actions,
          {
            title: 'History',
            onPress: () => navigation.push('FileHistory', location),
          },
          isText &&
            file.size > 0 && {
              title: 'Blame',
              onPress: () => navigation.push('Blame', location),
            },
          {title: 'Copy path', onPress: () => copyText(path)},
          ...linkActions,
          canWrite && {title: 'Rename', onPress: () => openForm('RenameFile')},
          canWrite && {
            title: 'Delete',
            isDestructive: true,
            onPress: () => openForm('DeleteFile'),
          },
        ]}
      />
    </ScreenHeader>
  );
}

export default observer(FileHeader);
