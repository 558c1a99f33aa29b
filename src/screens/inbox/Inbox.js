import {observer} from 'mobx-react-lite';
import {ScrollView} from 'react-native';
import ScreenHeader from '../../components/header/screen_header';
import EmptyState from '../../components/states/empty_state';
import SignInPrompt from '../../components/states/sign_in_prompt';
import {useStore} from '../../hooks/use_store';
import ThreadList from './thread_list';

const FINE_GRAINED_TOKEN_STATE = {
  title: 'This token cannot read notifications',
  message:
    'GitHub does not offer them to fine-grained tokens. Sign in with OAuth or a classic token to use the inbox.',
};

const MISSING_SCOPE_STATE = {
  title: 'Your sign-in lacks permission',
  message: 'The inbox needs the “repo” or “notifications” scope.',
};

function Inbox({navigation}) {
  const {inbox, session} = useStore();
  if (inbox.isAvailable && inbox.unread) {
    return <ThreadList key={session.accountId} />;
  }
  return (
    <ScrollView>
      <ScreenHeader />
      {session.isSignedIn ? (
        <EmptyState
          icon="lock"
          {...(session.scopes ? MISSING_SCOPE_STATE : FINE_GRAINED_TOKEN_STATE)}
          action={{
            label: 'Sign in again',
            variant: 'primary',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      ) : (
        <SignInPrompt
          icon="inbox"
          title="See what needs you"
          message="Sign in to triage review requests, mentions and assignments, sorted by why they reached you."
        />
      )}
    </ScrollView>
  );
}

export default observer(Inbox);
