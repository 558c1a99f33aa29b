import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import Avatar from '../../components/avatar';
import ListRow from '../../components/cells/list_row';
import Divider from '../../components/divider';
import {useStore} from '../../hooks/use_store';

const SIGN_OUT_TEXT =
  'Your notes, groups and watchlist stay on this device. Cached GitHub data is deleted.';
const OFFLINE_TEXT =
  'You are offline. This sign-in is revoked on GitHub if you reconnect before closing Starwake. Otherwise, revoke it under Applications in GitHub’s settings.';

function AccountSettings() {
  const navigation = useNavigation();
  const {session, messages, connection} = useStore();
  const {account} = session;

  async function signOut() {
    const defersRevocation =
      account.authMethod === 'oauth' && !connection.isOnline;
    const isConfirmed = await messages.confirm({
      title: `Sign out of ${account.login}?`,
      message: defersRevocation
        ? `${SIGN_OUT_TEXT}\n\n${OFFLINE_TEXT}`
        : SIGN_OUT_TEXT,
      confirmLabel: 'Sign out now',
      isDestructive: true,
    });
    if (isConfirmed) {
      await session.signOut();
    }
  }

  if (!account) {
    return (
      <ListRow
        icon="sign-in"
        title="Sign in"
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <>
      <ListRow
        leading={
          <Avatar login={account.login} url={account.avatarUrl} size={18} />
        }
        title={account.login}
        subtitle={`Signed in with ${account.authMethod === 'oauth' ? 'OAuth' : 'an access token'}`}
      />
      <Divider />
      <ListRow
        icon="sign-out"
        iconColor="danger"
        title="Sign out"
        titleColor="danger"
        trailing={null}
        onPress={signOut}
      />
    </>
  );
}

export default observer(AccountSettings);
