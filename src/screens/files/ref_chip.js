import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import Chip from '../../components/controls/chip';
import RefPickerSheet from '../../components/sheets/ref_picker_sheet';
import {useRepository} from '../../hooks/use_repository';
import {formatRef, isCommitSha} from '../../utils/refs';

/** Shows the ref of `location`, and opens the picker for another. */
function RefChip({location: {repoFullName, ref}, onSelect, style}) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const repository = useRepository(ref ? null : repoFullName);
  const selectedRef = ref ?? repository.data?.default_branch ?? 'HEAD';
  const label = formatRef(selectedRef);
  return (
    <>
      <Chip
        opensPicker
        icon={isCommitSha(selectedRef) ? 'git-commit' : 'git-branch'}
        label={label}
        accessibilityLabel={`Branch or tag: ${label}`}
        onPress={() => setIsPickerOpen(true)}
        style={style}
      />
      <RefPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        repoFullName={repoFullName}
        selectedRef={selectedRef}
        onSelect={onSelect}
      />
    </>
  );
}

export default observer(RefChip);
