import {observer} from 'mobx-react-lite';
import {createPullRequestRequest} from '../../api/github/pulls';
import ResourceView from '../../components/states/resource_view';
import SignInPrompt from '../../components/states/sign_in_prompt';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import ReviewForm from './review_form';

function SubmitReview({route}) {
  const {repoFullName, number, headSha} = route.params;
  const {session} = useStore();
  const resource = useResource(createPullRequestRequest(repoFullName, number));
  if (!session.account) {
    return (
      <SignInPrompt
        icon="code-review"
        title="Sign in to review"
        message="A review is posted under your GitHub account."
      />
    );
  }
  return (
    <ResourceView resource={resource} layout="fill">
      {pullRequest => (
        <ReviewForm
          repoFullName={repoFullName}
          pullRequest={pullRequest}
          commitSha={headSha}
        />
      )}
    </ResourceView>
  );
}

export default observer(SubmitReview);
