import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {getNewTokenUrl} from '../../api/oauth';
import Button from '../../components/controls/button';
import Form from '../../components/controls/form';
import TextField, {
  VERBATIM_INPUT_PROPS,
} from '../../components/controls/text_field';
import Text from '../../components/text';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {getErrorText} from '../../utils/error_descriptions';

function TokenForm({onSignedIn, onUseOAuth}) {
  const {session, config} = useStore();
  const openInBrowser = useOpenInBrowser();
  const [token, setToken] = useState('');
  const signIn = useWrite(
    async () => {
      await session.signInWithToken(token);
      onSignedIn();
    },
    {showsErrorInline: true},
  );
  const hasToken = token.trim() !== '';

  return (
    <Form
      footer={
        <Button
          label="Sign in with token"
          variant="primary"
          isPending={signIn.isPending}
          isDisabled={!hasToken}
          onPress={signIn.run}
        />
      }>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        autoFocus
        secureTextEntry
        label="Access token"
        placeholder="ghp_… or github_pat_…"
        returnKeyType="go"
        value={token}
        error={signIn.error && getErrorText(signIn.error)}
        onChangeText={text => {
          setToken(text);
          signIn.clearError();
        }}
        onSubmitEditing={() => hasToken && signIn.run()}
      />
      <Text variant="summary" color="muted">
        A classic token with the repo, read:org, workflow and user:follow scopes
        opens everything. A fine-grained token works too, but GitHub gives it no
        inbox.
      </Text>
      <Button
        icon="link-external"
        label="Create a token on GitHub"
        onPress={() => openInBrowser(getNewTokenUrl(config.githubWebUrl))}
      />
      <Button
        label="Use OAuth instead"
        variant="link"
        isDisabled={signIn.isPending}
        onPress={onUseOAuth}
      />
    </Form>
  );
}

export default observer(TokenForm);
