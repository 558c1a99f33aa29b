import {useNavigation} from '@react-navigation/native';
import {useLinkActions} from '../../hooks/use_link_actions';
import ActionMenu from '../controls/action_menu';

/** The navigation bar's menu of an issue or pull request. `actions` follow Edit. */
export default function ConversationMenu({conversation, actions = []}) {
  const navigation = useNavigation();
  const {repoFullName, number, issue, permissions} = conversation;
  const linkActions = useLinkActions(issue.html_url);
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
        ...linkActions,
      ]}
    />
  );
}
