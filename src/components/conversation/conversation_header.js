import {useNavigation} from '@react-navigation/native';
import {useLinkActions} from '../../hooks/use_link_actions';
import ActionMenu from '../controls/action_menu';
import ScreenHeader from '../header/screen_header';

/** The navigation bar of an issue or pull request. `actions` follow Edit in its menu. */
export default function ConversationHeader({conversation, actions}) {
  const navigation = useNavigation();
  const {repoFullName, number, issue, permissions} = conversation;
  const linkActions = useLinkActions(issue.html_url);
  return (
    <ScreenHeader title={`#${number}`}>
      <ActionMenu
        label="More actions"
        color="text"
        actions={[
          permissions.canEdit && {
            title: 'Edit title and description',
            onPress: () => navigation.push('EditIssue', {repoFullName, number}),
          },
          ...actions,
          ...linkActions,
        ]}
      />
    </ScreenHeader>
  );
}
