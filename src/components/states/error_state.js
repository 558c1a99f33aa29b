import {useErrorAction} from '../../hooks/use_error_action';
import {describeError} from '../../utils/error_descriptions';
import EmptyState from './empty_state';
import SignInPrompt from './sign_in_prompt';

export default function ErrorState({error, source, onRetry, isCompact}) {
  const action = useErrorAction(error);
  if (error.kind === 'signedOut') {
    return <SignInPrompt isCompact={isCompact} />;
  }
  return (
    <EmptyState
      {...describeError(error, source)}
      isCompact={isCompact}
      action={action ?? {label: 'Retry', onPress: onRetry}}
    />
  );
}
