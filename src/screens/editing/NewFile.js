import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Divider from '../../components/divider';
import DiscardDraftButton from '../../components/header/discard_draft_button';
import {GUTTER} from '../../theme/tokens';
import CodeEditor from './code_editor';
import CommitBar from './commit_bar';
import LocationBar from './location_bar';
import PathField, {usePathValidation} from './path_field';
import {useFileDraft} from './use_file_draft';
import WriteGate from './write_gate';

function NewFile({navigation, route}) {
  const {repoFullName, branch, directory} = route.params;
  const draft = useFileDraft(route, {
    path: directory ? `${directory}/` : '',
    text: '',
  });
  const {path, error, setError, validate} = usePathValidation(draft.value.path);
  const {text} = draft.value;
  const header = (
    <>
      <LocationBar repoFullName={repoFullName} branch={branch} />
      <PathField
        label="File path"
        placeholder="docs/guide.md"
        value={draft.value.path}
        onChangeText={typedPath => draft.setValue({path: typedPath, text})}
        error={error}
        style={styles.path}
      />
      <Divider isFullWidth />
    </>
  );
  return (
    <WriteGate repoFullName={repoFullName}>
      <DiscardDraftButton draft={draft} />
      <CodeEditor
        header={header}
        value={text}
        onChangeText={newText =>
          draft.setValue({...draft.value, text: newText})
        }
      />
      <CommitBar
        draft={draft}
        createChange={() => (validate() ? {path, sha: null, text} : null)}
        onPathError={setError}
        onCommitted={change =>
          navigation.replace('Path', {
            repoFullName,
            ref: branch,
            path: change.path,
          })
        }
      />
    </WriteGate>
  );
}

const styles = StyleSheet.create({
  path: {paddingHorizontal: GUTTER, paddingVertical: 12},
});

export default observer(NewFile);
