import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ListRow from '../../components/cells/list_row';
import SegmentedControl from '../../components/controls/segmented_control';
import Divider from '../../components/divider';
import RefPickerSheet from '../../components/sheets/ref_picker_sheet';
import {GUTTER} from '../../theme/tokens';

/**
 * Chooses the two branches of a new pull request.
 *
 * @param {{branches: {base: string, headOwner: string, headBranch: string | null}}} props
 *   `onChange` receives the changed fields.
 */
export default function BranchPickers({
  repository,
  headRepositories,
  branches,
  onChange,
}) {
  const [openPicker, setOpenPicker] = useState(null);
  const {base, headOwner, headBranch} = branches;
  const headFullName = `${headOwner}/${repository.name}`;
  const sourceOptions = headRepositories.map(({owner}) => ({
    value: owner.login,
    label:
      owner.login === repository.owner.login ? 'This repository' : 'Your fork',
  }));
  const closePicker = () => setOpenPicker(null);
  return (
    <>
      {sourceOptions.length > 1 && (
        <SegmentedControl
          options={sourceOptions}
          value={headOwner}
          onChange={owner =>
            owner !== headOwner &&
            onChange({headOwner: owner, headBranch: null})
          }
          style={styles.sources}
        />
      )}
      <ListRow
        icon="git-branch"
        title={headBranch ?? 'Choose a branch'}
        titleColor={headBranch ? 'text' : 'accentText'}
        subtitle={`From ${headFullName}`}
        aria-label={`From branch: ${headBranch ?? 'none'}`}
        onPress={() => setOpenPicker('head')}
      />
      <Divider />
      <ListRow
        icon="git-merge"
        title={base}
        subtitle={`Into ${repository.full_name}`}
        aria-label={`Into branch: ${base}`}
        onPress={() => setOpenPicker('base')}
      />
      <Divider isFullWidth />
      <RefPickerSheet
        branchesOnly
        title="Branch with your changes"
        isOpen={openPicker === 'head'}
        onClose={closePicker}
        repoFullName={headFullName}
        selectedRef={headBranch}
        onSelect={name => onChange({headOwner, headBranch: name})}
      />
      <RefPickerSheet
        branchesOnly
        title="Branch to merge into"
        isOpen={openPicker === 'base'}
        onClose={closePicker}
        repoFullName={repository.full_name}
        selectedRef={base}
        onSelect={name => onChange({base: name})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sources: {marginHorizontal: GUTTER, marginTop: 8},
});
