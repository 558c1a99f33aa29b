import {useNavigation} from '@react-navigation/native';
import {useCopyText} from '../../hooks/use_copy_text';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import ActionMenu from '../controls/action_menu';

/** The navigation bar's menu of an issue or pull request. `actions` follow Edit. */
export default function ConversationMenu({conversation, actions = []}) {
  const navigation = useNavigation();
  const {services, messages} = useStore();
  const copyText = useCopyText();
  const openInBrowser = useOpenInBrowser();
  const {repoFullName, number, issue, permissions} = conversation;
  const url = issue.html_url;
  return (
    <ActionMenu
      label="More actions"
      color="text"
      actions={[
        permissions.canEdit && {
          title: 'Edit title and description',
          onPress: () => navigation.push('EditIssue', {repoFullName, number}),
        },
        ...actions,
        {
          title: 'Share',
          onPress: () => services.share.shareUrl(url).catch(messages.showError),
        },
        {title: 'Copy link', onPress: () => copyText(url)},
        {title: 'Open in browser', onPress: () => openInBrowser(url)},
      ]}
    />
  );
}
