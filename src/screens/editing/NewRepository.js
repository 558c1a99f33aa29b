import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {createRepository} from '../../api/github/repository_writes';
import SwitchRow from '../../components/cells/switch_row';
import Form from '../../components/controls/form';
import SubmitButton from '../../components/controls/submit_button';
import TextField, {
  VERBATIM_INPUT_PROPS,
} from '../../components/controls/text_field';
import Divider from '../../components/divider';
import DiscardDraftButton from '../../components/header/discard_draft_button';
import {useDraft} from '../../hooks/use_draft';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {
  cleanName,
  getCleanNameHint,
  getRepositoryNameError,
} from '../../utils/git_names';
import {getFieldError, omitFieldError, requireValidInput} from './field_errors';
import OwnerField from './owner_field';
import WriteGate from './write_gate';

const MAX_DESCRIPTION_LENGTH = 350;
const INITIAL_FIELDS = {
  organization: null,
  name: '',
  description: '',
  isPrivate: true,
  hasReadme: true,
};

function getDescriptionError(description) {
  return [...description].length > MAX_DESCRIPTION_LENGTH
    ? `A description can be ${MAX_DESCRIPTION_LENGTH} characters long at most`
    : undefined;
}

function NewRepository({navigation}) {
  const {api, session} = useStore();
  const draft = useDraft('new-repository', INITIAL_FIELDS);
  const fields = draft.value;
  const login = session.account?.login;
  const write = useDraftSubmission(draft, {
    onSubmit: async () => {
      const name = cleanName(fields.name);
      const description = fields.description.trim().replace(/\s+/g, ' ');
      requireValidInput('name', getRepositoryNameError(name));
      requireValidInput('description', getDescriptionError(description));
      return createRepository(api, {...fields, login, name, description});
    },
    onDone: repository =>
      navigation.replace('Repository', {repoFullName: repository.full_name}),
  });

  const createSetter = field => value => {
    draft.setValue({...fields, [field]: value});
    write.clearError();
  };

  return (
    <WriteGate>
      <DiscardDraftButton draft={draft} />
      <Form
        footer={
          <SubmitButton
            label="Create repository"
            write={omitFieldError(write)}
          />
        }>
        <OwnerField
          login={login}
          organization={fields.organization}
          onChange={createSetter('organization')}
        />
        <TextField
          {...VERBATIM_INPUT_PROPS}
          keyboardType="ascii-capable"
          label="Repository name"
          placeholder="my-project"
          value={fields.name}
          onChangeText={createSetter('name')}
          hint={getCleanNameHint(fields.name)}
          error={getFieldError(write, 'name')}
        />
        <TextField
          label="Description"
          placeholder="Optional"
          value={fields.description}
          onChangeText={createSetter('description')}
          error={getFieldError(write, 'description')}
        />
        <View style={styles.switches}>
          <SwitchRow
            icon={fields.isPrivate ? 'lock' : 'globe'}
            title="Private"
            subtitle={
              fields.isPrivate
                ? 'You choose who can see it'
                : 'Anyone on the internet can see it'
            }
            value={fields.isPrivate}
            onChange={createSetter('isPrivate')}
          />
          <Divider />
          <SwitchRow
            icon="book"
            title="Add a README"
            subtitle="Starts the repository with a first commit"
            value={fields.hasReadme}
            onChange={createSetter('hasReadme')}
          />
        </View>
      </Form>
    </WriteGate>
  );
}

const styles = StyleSheet.create({switches: {marginHorizontal: -GUTTER}});

export default observer(NewRepository);
