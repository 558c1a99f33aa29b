import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  createUserRepositoriesRequest,
  createUserRequest,
} from '../../api/github/users';
import RepositoryRow from '../../components/cells/repository_row';
import {TitleSkeleton} from '../../components/repository_title';
import ResourceList from '../../components/states/resource_list';
import ResourceView from '../../components/states/resource_view';
import {SkeletonBlock, SkeletonFrame} from '../../components/states/skeleton';
import {useResource} from '../../hooks/use_resource';
import {useIsViewer} from './use_is_viewer';
import UserHeader from './user_header';

function UserSkeleton() {
  return (
    <SkeletonFrame>
      <TitleSkeleton avatarSize={64} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={36} />
      <SkeletonBlock height={36} />
      <SkeletonBlock height={36} />
    </SkeletonFrame>
  );
}

function renderRepository({item}) {
  return <RepositoryRow repository={item} />;
}

/** A person or an organization, above their repositories. */
function UserPage({login}) {
  const navigation = useNavigation();
  const isViewer = useIsViewer(login);
  const user = useResource(createUserRequest(login, {isViewer}));
  const repositories = useResource(
    user.hasData ? createUserRepositoriesRequest(user.data, {isViewer}) : null,
  );
  if (!user.hasData) {
    return <ResourceView resource={user} skeleton={<UserSkeleton />} />;
  }
  return (
    <ResourceList
      resource={repositories}
      relatedResources={[user]}
      header={<UserHeader user={user.data} isViewer={isViewer} />}
      empty={{
        isCompact: true,
        title: isViewer ? 'No repositories yet' : 'No public repositories',
        action: isViewer && {
          label: 'Create a repository',
          onPress: () => navigation.push('NewRepository'),
        },
      }}
      keyExtractor={repository => String(repository.id)}
      renderItem={renderRepository}
    />
  );
}

export default observer(UserPage);
