import {observer} from 'mobx-react-lite';
import {ApiError} from '../../api/api_error';
import {createIssueRequest, updateIssue} from '../../api/github/issues';
import SubmitButton from '../../components/controls/submit_button';
import Form from '../../components/controls/form';
import MarkdownField from '../../components/conversation/markdown_field';
import TitleField from '../../components/conversation/title_field';
import DiscardDraftButton from '../../components/header/discard_draft_button';
import {requireSignIn} from '../../components/states/require_sign_in';
import ResourceView from '../../components/states/resource_view';
import {useDraft} from '../../hooks/use_draft';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {rebaseDescription} from '../../utils/description_edits';
import {getBodyError, getTitleError} from '../../utils/issue_text';
import {normalizeRepoFullName} from '../../utils/repository_names';

const CONFLICT_MESSAGE =
  'Someone changed the same lines on GitHub since you started. Save again to replace their description with yours.';

/**
 * Edits an issue or pull request. The draft holds only the changed fields, and only they
 * are sent. Its `baseBody` is the description that the edit started from.
 */
function EditIssue({navigation, route}) {
  const {api} = useStore();
  const {repoFullName, number} = route.params;
  const resource = useResource(createIssueRequest(repoFullName, number));
  const draft = useDraft(
    `issue/${normalizeRepoFullName(repoFullName)}/${number}`,
    {},
  );

  async function fetchRebasedBody() {
    const {baseBody, body: editedBody} = draft.value;
    const currentBody = (await api.fetchBody(resource.request)).body ?? '';
    const body = rebaseDescription({baseBody, editedBody, currentBody});
    if (body === null) {
      draft.setValue({...draft.value, baseBody: currentBody});
      throw new ApiError('conflict', {message: CONFLICT_MESSAGE});
    }
    return body;
  }

  const write = useDraftSubmission(draft, {
    onSubmit: async () => {
      const {title} = draft.value;
      const body = 'body' in draft.value ? await fetchRebasedBody() : undefined;
      const storedIssue = await updateIssue(api, {
        repoFullName,
        number,
        changes: {title: title?.trim(), body},
      });
      resource.updateBodies(() => storedIssue);
    },
    onDone: () => navigation.goBack(),
  });

  function renderForm(issue) {
    const {title = issue.title, body = issue.body ?? ''} = draft.value;
    const titleError = getTitleError(title);
    const bodyError = getBodyError(body);
    return (
      <Form
        footer={
          <SubmitButton
            write={write}
            label="Save changes"
            isDisabled={!draft.hasDraft || Boolean(titleError || bodyError)}
          />
        }>
        <TitleField
          label="Title"
          value={title}
          onChangeText={text => draft.setValue({...draft.value, title: text})}
          editable={!write.isPending}
          error={titleError}
        />
        <MarkdownField
          size="tall"
          label="Description"
          value={body}
          onChangeText={text =>
            draft.setValue({baseBody: body, ...draft.value, body: text})
          }
          editable={!write.isPending}
          error={bodyError}
          context={{repoFullName}}
        />
      </Form>
    );
  }

  return (
    <>
      <DiscardDraftButton draft={draft} />
      <ResourceView resource={resource} layout="fill">
        {renderForm}
      </ResourceView>
    </>
  );
}

export default requireSignIn(observer(EditIssue), {
  icon: 'pencil',
  title: 'Sign in to edit',
});
