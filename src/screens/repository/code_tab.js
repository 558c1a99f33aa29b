import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {createRootRequest} from '../../api/github/contents';
import ActionMenu from '../../components/controls/action_menu';
import Icon from '../../components/icon';
import {useResource} from '../../hooks/use_resource';
import {TARGET_SIZE} from '../../theme/tokens';
import DirectoryList from '../files/directory_list';
import {useCreationActions} from '../files/use_creation_actions';
import {useEmptyRepositoryState} from '../files/use_empty_repository_state';
import RefBar from './ref_bar';

function CodeTab({location}) {
  const root = useResource(createRootRequest(location));
  const creationActions = useCreationActions(location);
  const empty = useEmptyRepositoryState(location);
  const header = root.data !== null && (
    <RefBar location={location}>
      {creationActions.length > 0 && (
        <ActionMenu label="New file or branch" actions={creationActions}>
          <View style={styles.trigger}>
            <Icon name="plus" size={20} color="text" />
          </View>
        </ActionMenu>
      )}
    </RefBar>
  );
  return (
    <DirectoryList
      location={location}
      resource={root}
      header={header}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    alignItems: 'center',
    height: TARGET_SIZE,
    justifyContent: 'center',
    width: TARGET_SIZE,
  },
});

export default observer(CodeTab);
