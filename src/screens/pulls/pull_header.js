import {observer} from 'mobx-react-lite';
import ConversationHeader from '../../components/conversation/conversation_header';
import {useStore} from '../../hooks/use_store';
import {getPullPermissions} from '../../utils/pulls/permissions';
import {useStateWrites} from './use_state_writes';

/** The navigation bar of a loaded pull request. */
function PullHeader({conversation, pullResource}) {
  const {messages} = useStore();
  const pullRequest = pullResource.data;
  const permissions = getPullPermissions({...conversation, pullRequest});
  const {stateWrite, draftWrite} = useStateWrites({
    ...conversation,
    pullResource,
  });

  async function confirmClose() {
    const isConfirmed = await messages.confirm({
      title: 'Close without merging?',
      message: 'The branch and the conversation are kept.',
      confirmLabel: 'Close pull request',
      isDestructive: true,
    });
    if (isConfirmed) {
      stateWrite.run('closed');
    }
  }

  const actions = [
    permissions.canChangeDraft && {
      title: pullRequest.draft ? 'Mark ready for review' : 'Convert to draft',
      isDisabled: draftWrite.isDisabled,
      onPress: () => draftWrite.run(!pullRequest.draft),
    },
    permissions.canClose && {
      title: 'Close pull request',
      isDestructive: true,
      isDisabled: stateWrite.isDisabled,
      onPress: confirmClose,
    },
  ];
  return <ConversationHeader conversation={conversation} actions={actions} />;
}

export default observer(PullHeader);
