import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/controls/button';
import Form from '../../components/controls/form';
import Banner from '../../components/states/banner';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {getErrorText} from '../../utils/error_descriptions';
import Introduction from './introduction';
import TokenForm from './token_form';

function SignIn({navigation}) {
  const {session, messages} = useStore();
  const [previousLogin] = useState(session.account?.login);
  const [usesToken, setUsesToken] = useState(false);

  function leaveScreen() {
    messages.showToast({text: `Signed in as ${session.account.login}`});
    if (!navigation.isFocused()) {
      return;
    }
    const {routes, index} = navigation.getState();
    const tabNavigation = navigation.getParent();
    navigation.goBack();
    if (routes[index - 1].name === 'Profile' && !previousLogin) {
      tabNavigation.navigate('TrendingTab');
    }
  }

  const signInWithOAuth = useWrite(
    async () => {
      await session.signInWithOAuth();
      leaveScreen();
    },
    {showsErrorInline: true},
  );

  const oauthActions = (
    <>
      {signInWithOAuth.error && (
        <Text role="alert" color="danger" style={styles.error}>
          {getErrorText(signInWithOAuth.error)}
        </Text>
      )}
      <Button
        icon="mark-github"
        label="Continue with OAuth"
        variant="primary"
        isPending={signInWithOAuth.isPending}
        onPress={signInWithOAuth.run}
      />
      <Button
        icon="key"
        label="Use access token"
        isDisabled={signInWithOAuth.isPending}
        onPress={() => {
          signInWithOAuth.clearError();
          setUsesToken(true);
        }}
      />
    </>
  );

  return (
    <>
      {previousLogin && (
        <Banner
          icon="person"
          text={`You stay signed in as ${previousLogin} until a new sign-in succeeds`}
        />
      )}
      {usesToken ? (
        <TokenForm
          onSignedIn={leaveScreen}
          onUseOAuth={() => setUsesToken(false)}
        />
      ) : (
        <Form footer={oauthActions}>
          <Introduction />
        </Form>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: {paddingVertical: 4, textAlign: 'center'},
});

export default observer(SignIn);
