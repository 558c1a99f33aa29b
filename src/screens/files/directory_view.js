import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import ActionMenu from '../../components/controls/action_menu';
import ScreenHeader from '../../components/header/screen_header';
import {useLinkActions} from '../../hooks/use_link_actions';
import {getBaseName} from '../../utils/file_paths';
import DirectoryList from './directory_list';
import {useCreationActions} from './use_creation_actions';
import {useEmptyRepositoryState} from './use_empty_repository_state';
import {useWebUrl} from './use_web_url';

function DirectoryView({location, resource}) {
  const navigation = useNavigation();
  const creationActions = useCreationActions(location);
  const linkActions = useLinkActions(useWebUrl(location, 'tree'));
  const empty = useEmptyRepositoryState(location);
  return (
    <>
      <ScreenHeader title={getBaseName(location.path || location.repoFullName)}>
        <ActionMenu
          label="Folder actions"
          color="text"
          actions={[
            {
              title: 'History',
              onPress: () => navigation.push('FileHistory', location),
            },
            ...creationActions,
            ...linkActions,
          ]}
        />
      </ScreenHeader>
      <DirectoryList location={location} resource={resource} empty={empty} />
    </>
  );
}

export default observer(DirectoryView);
