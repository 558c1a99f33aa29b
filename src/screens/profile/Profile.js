import {observer} from 'mobx-react-lite';
import {ScrollView} from 'react-native';
import IconButton from '../../components/controls/icon_button';
import ScreenHeader from '../../components/header/screen_header';
import SignInPrompt from '../../components/states/sign_in_prompt';
import {useStore} from '../../hooks/use_store';
import UserPage from './user_page';

function Profile({navigation}) {
  const {account} = useStore().session;
  return (
    <>
      <ScreenHeader>
        {account && (
          <IconButton
            icon="plus"
            label="New repository"
            onPress={() => navigation.push('NewRepository')}
          />
        )}
        <IconButton
          icon="gear"
          label="Settings"
          onPress={() => navigation.push('Settings')}
        />
      </ScreenHeader>
      {account ? (
        <UserPage login={account.login} />
      ) : (
        <ScrollView>
          <SignInPrompt
            icon="person"
            title="Your GitHub, on your phone"
            message="Sign in to reach your repositories, organizations and followers, review pull requests and commit small fixes."
          />
        </ScrollView>
      )}
    </>
  );
}

export default observer(Profile);
