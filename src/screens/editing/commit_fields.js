import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import SegmentedControl from '../../components/controls/segmented_control';
import TextField from '../../components/controls/text_field';
import Text from '../../components/text';
import {GUTTER, TARGET_SIZE} from '../../theme/tokens';
import BranchNameField from './branch_name_field';

const TARGET_OPTIONS = [
  {value: false, label: 'This branch'},
  {value: true, label: 'New branch'},
];

/** Focusing an invalid field scrolls it back into view from anywhere in the diff. */
function useFocusOnError(error) {
  const inputRef = useRef(null);
  useEffect(() => {
    if (error) {
      inputRef.current?.focus();
    }
  }, [error]);
  return inputRef;
}

function describeTarget(branch, {isProtected, usesNewBranch}) {
  if (usesNewBranch) {
    return isProtected
      ? `${branch} is protected. Commit to a new branch, then open a pull request.`
      : `Starts from ${branch}. A pull request form opens next.`;
  }
  return isProtected
    ? `${branch} is protected, so GitHub may refuse a direct commit.`
    : `Commits directly to ${branch}.`;
}

/** The message and the target branch of a commit. `onChange` receives the changed `values`. */
export default function CommitFields({
  branch,
  canBranch,
  isProtected,
  values,
  errors,
  onChange,
}) {
  const {message, usesNewBranch, branchName} = values;
  const messageRef = useFocusOnError(errors.message);
  const branchNameRef = useFocusOnError(errors.branchName);
  return (
    <View style={styles.fields}>
      <TextField
        ref={messageRef}
        multiline
        label="Commit message"
        value={message}
        onChangeText={text => onChange({message: text})}
        error={errors.message}
        inputStyle={styles.message}
      />
      <View>
        {canBranch && (
          <SegmentedControl
            options={TARGET_OPTIONS}
            value={usesNewBranch}
            onChange={value => onChange({usesNewBranch: value})}
          />
        )}
        <Text variant="meta" color="muted">
          {describeTarget(branch, {isProtected, usesNewBranch})}
        </Text>
      </View>
      {usesNewBranch && (
        <BranchNameField
          ref={branchNameRef}
          value={branchName}
          onChangeText={text => onChange({branchName: text})}
          error={errors.branchName}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 12, paddingBottom: 16, paddingHorizontal: GUTTER},
  message: {maxHeight: 120, minHeight: TARGET_SIZE},
});
