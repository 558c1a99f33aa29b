import {CommonActions} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {submitTemplate} from '../../api/github/issue_templates';
import {createRepositoryRequest} from '../../api/github/repositories';
import SubmitButton from '../../components/controls/submit_button';
import FieldError from '../../components/controls/field_error';
import Form from '../../components/controls/form';
import DiscardDraftButton from '../../components/header/discard_draft_button';
import {requireSignIn} from '../../components/states/require_sign_in';
import Text from '../../components/text';
import {useDraft} from '../../hooks/use_draft';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import {
  buildFormBody,
  buildFormUrl,
  getAnswer,
  getFieldErrors,
} from '../../utils/issue_forms';
import {getBodyError, getTitleError} from '../../utils/issue_text';
import FormField from './form_field';
import {getIssueDraftKey} from './issue_creation';

const CREATION_ROUTE_NAMES = ['NewIssue', 'IssueForm'];

const TITLE_FIELD = {
  type: 'title',
  key: 'title',
  label: 'Title',
  placeholder: 'Sum it up in one line',
  isRequired: true,
};

const BODY_FIELD = {
  type: 'textarea',
  key: 'body',
  label: 'Description',
  placeholder: 'Describe it. Markdown works.',
  size: 'tall',
};

/** Opens the issue in place of the form and its chooser, so that Back skips both. */
function showCreatedIssue(navigation, params) {
  navigation.dispatch(state => {
    const keptRoutes = [...state.routes];
    while (CREATION_ROUTE_NAMES.includes(keptRoutes.at(-1).name)) {
      keptRoutes.pop();
    }
    return CommonActions.reset({
      ...state,
      routes: [...keptRoutes, {name: 'Issue', params}],
      index: keptRoutes.length,
    });
  });
}

/** The draft maps the key of each changed field to its answer. */
function IssueForm({navigation, route}) {
  const {api, config, session} = useStore();
  const openInBrowser = useOpenInBrowser();
  const {repoFullName, template} = route.params;
  const {fields = []} = template;
  const context = useMemo(() => ({repoFullName}), [repoFullName]);
  const draft = useDraft(getIssueDraftKey(repoFullName, template), {});
  const [showsErrors, setShowsErrors] = useState(false);
  const scrollRef = useRef(null);
  const fieldOffsets = useRef({});

  const answers = draft.value;
  const titleField = {...TITLE_FIELD, initialAnswer: template.title};
  const bodyField = {...BODY_FIELD, initialAnswer: template.body};
  const shownFields = [titleField, ...(template.fields ?? [bodyField])];
  const title = getAnswer(titleField, answers);
  const body = template.fields
    ? buildFormBody(fields, answers)
    : getAnswer(bodyField, answers);
  const errors = {
    title: getTitleError(title),
    ...getFieldErrors(fields, answers),
    body: getBodyError(body),
  };
  const shownErrors = showsErrors ? errors : {body: errors.body};

  const write = useDraftSubmission(draft, {
    onSubmit: async () =>
      submitTemplate(api, {
        repository: await api.fetchBody(createRepositoryRequest(repoFullName)),
        template,
        login: session.account.login,
        title: title.trim(),
        body,
      }),
    onDone: number => showCreatedIssue(navigation, {repoFullName, number}),
  });

  function setAnswer(key, answer) {
    draft.setValue({...answers, [key]: answer});
  }

  function validateAndSubmit() {
    const invalidKey = Object.keys(errors).find(key => errors[key]);
    if (invalidKey) {
      setShowsErrors(true);
      scrollRef.current.scrollTo({y: fieldOffsets.current[invalidKey] ?? 0});
    } else {
      write.run();
    }
  }

  function openFormInBrowser() {
    const webUrl = config.githubWebUrl;
    openInBrowser(
      buildFormUrl({webUrl, repoFullName, template, title, answers}),
    );
  }

  function renderField(field) {
    return (
      <View
        key={field.key}
        onLayout={({nativeEvent}) => {
          fieldOffsets.current[field.key] = nativeEvent.layout.y - 12;
        }}>
        <FormField
          field={field}
          answer={getAnswer(field, answers)}
          error={shownErrors[field.key]}
          context={context}
          onChange={answer => setAnswer(field.key, answer)}
          onOpenInBrowser={openFormInBrowser}
        />
      </View>
    );
  }

  return (
    <Form
      scrollRef={scrollRef}
      footer={
        <>
          {template.fields && errors.body && (
            <FieldError error={`The answers are ${errors.body}`} />
          )}
          <SubmitButton
            write={write}
            label="Create issue"
            onPress={validateAndSubmit}
          />
        </>
      }>
      <DiscardDraftButton draft={draft} />
      <View>
        <Text variant="title" role="heading">
          {template.name}
        </Text>
        <Text variant="meta" color="muted">
          {repoFullName}
        </Text>
      </View>
      {shownFields.map(renderField)}
    </Form>
  );
}

export default requireSignIn(observer(IssueForm), {
  icon: 'issue-opened',
  title: 'Sign in to open an issue',
});
