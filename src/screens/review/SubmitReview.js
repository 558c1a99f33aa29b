import {observer} from 'mobx-react-lite';
import {createPullRequestRequest} from '../../api/github/pulls';
import {requireSignIn} from '../../components/states/require_sign_in';
import ResourceView from '../../components/states/resource_view';
import {useResource} from '../../hooks/use_resource';
import ReviewForm from './review_form';

function SubmitReview({route}) {
  const {repoFullName, number, headSha} = route.params;
  const resource = useResource(createPullRequestRequest(repoFullName, number));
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

export default requireSignIn(observer(SubmitReview), {
  icon: 'code-review',
  title: 'Sign in to review',
});
