import {useNavigation} from '@react-navigation/native';
import {getErrorAction} from '../utils/error_descriptions';
import {useOpenInBrowser} from './use_open_url';

/** Returns the `{label, onPress}` that resolves `error`, or undefined. */
export function useErrorAction(error) {
  const navigation = useNavigation();
  const openInBrowser = useOpenInBrowser();
  const openSignIn = () => navigation.navigate('SignIn');
  return error ? getErrorAction(error, {openSignIn, openInBrowser}) : undefined;
}
