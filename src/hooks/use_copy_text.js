import {useStore} from './use_store';

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText() {
  const {services, messages} = useStore();
  return text => {
    services.clipboard.setText(text);
    messages.showToast({text: 'Copied'});
  };
}
