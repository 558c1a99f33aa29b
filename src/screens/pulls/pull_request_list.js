import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {createPullRequestsRequest} from '../../api/github/pulls';
import IssueRow from '../../components/cells/issue_row';
import StateFilter, {
  getEmptyTitle,
} from '../../components/conversation/state_filter';
import EmptyState from '../../components/states/empty_state';
import ResourceList from '../../components/states/resource_list';
import {useResource} from '../../hooks/use_resource';
import {
  PULL_REQUESTS_DISABLED,
  useHeadRepositories,
} from './use_head_repositories';

const EnabledList = observer(function EnabledList({repository}) {
  const navigation = useNavigation();
  const repoFullName = repository.full_name;
  const [state, setState] = useState('open');
  const resource = useResource(
    createPullRequestsRequest(repoFullName, {state}),
  );
  const {headRepositories} = useHeadRepositories(repository);
  const newAction = headRepositories.length > 0 && {
    label: 'New pull request',
    icon: 'plus',
    onPress: () => navigation.push('NewPullRequest', {repoFullName}),
  };
  return (
    <ResourceList
      resource={resource}
      header={
        <StateFilter state={state} onChange={setState} newAction={newAction} />
      }
      empty={{
        icon: 'git-pull-request',
        title: getEmptyTitle(state, 'pull requests'),
        message: 'Changes proposed from a branch or a fork appear here.',
        action: newAction,
      }}
      keyExtractor={pullRequest => String(pullRequest.id)}
      renderItem={({item}) => (
        <IssueRow repoFullName={repoFullName} issue={item} />
      )}
    />
  );
});

/** The pull requests of the REST `repository`. */
export default function PullRequestList({repository}) {
  if (repository.has_pull_requests === false) {
    return <EmptyState {...PULL_REQUESTS_DISABLED} />;
  }
  return <EnabledList repository={repository} />;
}
