import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useStore} from './use_store';
import {useWrite} from './use_write';

/**
 * Returns the write of a form. `draft` is cleared only when `onSubmit` succeeds,
 * and not if it was edited meanwhile, as in a form that was left and reopened.
 * `onDone` navigates, so it gets the result only if the user is still on the form;
 * otherwise a toast reports the outcome.
 */
export function useDraftSubmission(draft, {onSubmit, onDone}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {messages} = useStore();
  return useWrite(
    async () => {
      const result = await onSubmit();
      draft.clearIfUnchanged();
      if (navigation.isFocused()) {
        onDone(result);
      } else {
        messages.showToast({text: 'Saved on GitHub'});
      }
    },
    {showsErrorInline: isFocused},
  );
}
