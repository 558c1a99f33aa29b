import {useStore} from '../../hooks/use_store';
import IconButton from '../controls/icon_button';
import ScreenHeader from './screen_header';

/** Puts a button in the navigation bar that discards `draft`, from `useDraft`, while there is one. */
export default function DiscardDraftButton({draft}) {
  const {messages} = useStore();

  async function confirmDiscard() {
    const isConfirmed = await messages.confirm({
      title: 'Discard this draft?',
      message: 'What you typed here will be deleted.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      draft.clear();
    }
  }

  return (
    <ScreenHeader>
      {draft.hasDraft && (
        <IconButton
          icon="trash"
          label="Discard draft"
          color="muted"
          onPress={confirmDiscard}
        />
      )}
    </ScreenHeader>
  );
}
