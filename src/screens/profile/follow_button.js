import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {createFollowStatusRequest, setFollowing} from '../../api/github/users';
import Button from '../../components/controls/button';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';

function FollowButton({login}) {
  const navigation = useNavigation();
  const {api, session} = useStore();
  const status = useResource(createFollowStatusRequest(login));
  const isFollowing = status.data === true;
  const toggle = useWrite(async () => {
    await setFollowing(api, login, !isFollowing);
    status.updateBodies(() => (isFollowing ? null : true));
  });
  return (
    <Button
      icon={isFollowing ? 'check' : 'person-add'}
      label={isFollowing ? 'Following' : 'Follow'}
      accessibilityLabel={`${isFollowing ? 'Unfollow' : 'Follow'} ${login}`}
      variant={isFollowing ? 'secondary' : 'primary'}
      isPending={toggle.isPending}
      isDisabled={toggle.isDisabled}
      onPress={
        session.isSignedIn ? toggle.run : () => navigation.navigate('SignIn')
      }
    />
  );
}

export default observer(FollowButton);
