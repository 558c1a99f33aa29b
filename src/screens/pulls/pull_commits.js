import {observer} from 'mobx-react-lite';
import {createPullCommitsRequest} from '../../api/github/pulls';
import {useResource} from '../../hooks/use_resource';
import CommitList from './commit_list';
import {useHeadRevalidation} from './use_head_revalidation';

function PullCommits({pull, header}) {
  const {repoFullName, number, pullRequest, resources} = pull;
  const resource = useResource(createPullCommitsRequest(repoFullName, number));
  useHeadRevalidation(resource, pullRequest.head.sha);
  return (
    <CommitList
      repoFullName={repoFullName}
      totalCount={pullRequest.commits}
      resource={resource}
      relatedResources={resources}
      header={header}
    />
  );
}

export default observer(PullCommits);
