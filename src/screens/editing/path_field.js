import {useState} from 'react';
import TextField, {
  VERBATIM_INPUT_PROPS,
} from '../../components/controls/text_field';
import {cleanFilePath, getFilePathError} from '../../utils/git_names';

/** Returns the cleaned `typedPath`, a function that validates it, and the error to show for it. */
export function usePathValidation(typedPath) {
  const path = cleanFilePath(typedPath);
  const [refusal, setRefusal] = useState(null);
  const setError = message => setRefusal({path, message});
  return {
    path,
    error: refusal?.path === path ? refusal.message : undefined,
    setError,
    validate() {
      const message = getFilePathError(path);
      setError(message);
      return !message;
    },
  };
}

export default function PathField(props) {
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      hint="A slash puts the file in a folder."
      {...props}
    />
  );
}
