import {useNavigation} from '@react-navigation/native';
import EmptyState from './empty_state';

export default function SignInPrompt({
  icon = 'mark-github',
  title = 'Sign in to continue',
  message = 'GitHub shows this only to signed-in users.',
  isCompact,
}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      isCompact={isCompact}
      action={{
        label: 'Sign in',
        variant: 'primary',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
