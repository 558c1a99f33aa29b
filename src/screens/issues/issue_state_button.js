import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {updateIssue} from '../../api/github/issues';
import Button from '../../components/controls/button';
import PickerSheet from '../../components/sheets/picker_sheet';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';

const CLOSE_REASONS = [
  {
    value: 'completed',
    label: 'Completed',
    subtitle: 'Done, fixed or resolved',
    icon: 'issue-closed',
    iconColor: 'merged',
  },
  {
    value: 'not_planned',
    label: 'Not planned',
    subtitle: 'Won’t be fixed, can’t be reproduced or stale',
    icon: 'skip',
  },
  {
    value: 'duplicate',
    label: 'Duplicate',
    subtitle: 'Another issue covers it',
    icon: 'duplicate',
  },
];

/** Closes the issue with a reason, or reopens it, where the user may. */
function IssueStateButton({conversation, style}) {
  const {api, messages} = useStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {repoFullName, number, issue, issueResource, permissions} =
    conversation;
  const write = useWrite(async (state, reason) => {
    const storedIssue = await updateIssue(api, {
      repoFullName,
      number,
      changes: {state, state_reason: reason},
    });
    issueResource.updateBodies(() => storedIssue);
    if (storedIssue.state !== state) {
      messages.showToast({text: `GitHub kept this issue ${storedIssue.state}`});
    }
  });
  const isOpen = issue.state === 'open';
  if (!(isOpen ? permissions.canClose : permissions.canReopen)) {
    return null;
  }
  return (
    <>
      <Button
        icon={isOpen ? 'issue-closed' : 'issue-reopened'}
        label={isOpen ? 'Close' : 'Reopen'}
        accessibilityLabel={isOpen ? 'Close issue' : 'Reopen issue'}
        isPending={write.isPending}
        isDisabled={write.isDisabled}
        onPress={() =>
          isOpen ? setIsSheetOpen(true) : write.run('open', 'reopened')
        }
        style={style}
      />
      <PickerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Close as"
        options={CLOSE_REASONS}
        selectedValues={[]}
        onSelect={reason => {
          setIsSheetOpen(false);
          write.run('closed', reason);
        }}
      />
    </>
  );
}

export default observer(IssueStateButton);
