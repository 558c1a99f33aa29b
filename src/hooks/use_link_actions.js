import {useCopyText} from './use_copy_text';
import {useOpenInBrowser} from './use_open_url';
import {useStore} from './use_store';

/** Returns the ActionMenu entries that share, copy and open the GitHub page at `url`. */
export function useLinkActions(url) {
  const {services, messages} = useStore();
  const copyText = useCopyText();
  const openInBrowser = useOpenInBrowser();
  return [
    {
      title: 'Share',
      onPress: () => services.share.shareUrl(url).catch(messages.showError),
    },
    {title: 'Copy link', onPress: () => copyText(url)},
    {title: 'Open on GitHub', onPress: () => openInBrowser(url)},
  ];
}
