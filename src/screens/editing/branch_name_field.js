import TextField, {
  VERBATIM_INPUT_PROPS,
} from '../../components/controls/text_field';
import {getCleanNameHint} from '../../utils/git_names';

export default function BranchNameField(props) {
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      label="Branch name"
      placeholder="fix-typo"
      hint={getCleanNameHint(props.value)}
      {...props}
    />
  );
}
