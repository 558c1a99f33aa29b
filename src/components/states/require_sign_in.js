import {observer} from 'mobx-react-lite';
import {ScrollView} from 'react-native';
import {useStore} from '../../hooks/use_store';
import ScreenHeader from '../header/screen_header';
import SignInPrompt from './sign_in_prompt';

/** Returns a screen that is `Screen` while the user is signed in, and otherwise a prompt with `icon` and `title`. */
export function requireSignIn(Screen, {icon, title}) {
  return observer(function SignInGate(props) {
    if (useStore().session.isSignedIn) {
      return <Screen {...props} />;
    }
    return (
      <ScrollView>
        <ScreenHeader />
        <SignInPrompt
          icon={icon}
          title={title}
          message="This needs your GitHub account. Any draft of yours is kept."
        />
      </ScrollView>
    );
  });
}
