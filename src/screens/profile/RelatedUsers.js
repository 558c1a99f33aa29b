import {observer} from 'mobx-react-lite';
import {createRelatedUsersRequest} from '../../api/github/users';
import Avatar from '../../components/avatar';
import ListRow from '../../components/cells/list_row';
import ScreenHeader from '../../components/header/screen_header';
import ResourceList from '../../components/states/resource_list';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {RELATIONS} from './relations';
import {useIsViewer} from './use_is_viewer';

function RelatedUsers({navigation, route}) {
  const {login, relation} = route.params;
  const {title, icon, emptyTitle} = RELATIONS[relation];
  const {session} = useStore();
  const isViewer = useIsViewer(login);
  // GitHub answers `/user/orgs` with an empty list for a fine-grained token.
  const resource = useResource(
    createRelatedUsersRequest(login, relation, {
      isViewer: isViewer && session.scopes !== null,
    }),
  );
  return (
    <>
      <ScreenHeader title={title} />
      <ResourceList
        resource={resource}
        empty={{
          icon,
          title: emptyTitle,
          action: {label: `Back to ${login}`, onPress: navigation.goBack},
        }}
        keyExtractor={user => user.login}
        renderItem={({item}) => (
          <ListRow
            leading={
              <Avatar login={item.login} url={item.avatar_url} size={36} />
            }
            title={item.login}
            subtitle={item.description}
            onPress={() => navigation.push('User', {login: item.login})}
          />
        )}
      />
    </>
  );
}

export default observer(RelatedUsers);
