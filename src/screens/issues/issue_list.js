import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {createIssuesRequest} from '../../api/github/issues';
import IssueRow from '../../components/cells/issue_row';
import {getEmptyTitle} from '../../components/conversation/state_filter';
import EmptyState from '../../components/states/empty_state';
import ResourceList from '../../components/states/resource_list';
import {useResource} from '../../hooks/use_resource';
import IssueFilters from './issue_filters';
import {ISSUES_DISABLED, useCreationRestriction} from './issue_creation';

const DEFAULT_FILTERS = {state: 'open', labels: [], assignee: null};

function getEmptyState({filters, setFilters, newIssueAction}) {
  if (filters.labels.length > 0 || filters.assignee !== null) {
    return {
      icon: 'filter',
      title: 'No issues match',
      message: 'Try fewer labels, or another assignee or state.',
      action: {
        label: 'Clear filters',
        onPress: () => setFilters({...DEFAULT_FILTERS, state: filters.state}),
      },
    };
  }
  return {
    icon: 'issue-opened',
    title: getEmptyTitle(filters.state, 'issues'),
    message: 'Bug reports, questions and ideas appear here.',
    action: newIssueAction,
  };
}

const EnabledIssueList = observer(function EnabledIssueList({repository}) {
  const navigation = useNavigation();
  const repoFullName = repository.full_name;
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const resource = useResource(createIssuesRequest(repoFullName, filters));
  const restriction = useCreationRestriction(repository);
  const newIssueAction = !restriction && {
    label: 'New issue',
    icon: 'plus',
    onPress: () => navigation.push('NewIssue', {repoFullName}),
  };
  return (
    <ResourceList
      resource={resource}
      header={
        <IssueFilters
          repoFullName={repoFullName}
          filters={filters}
          onChange={setFilters}
          newAction={newIssueAction}
        />
      }
      empty={getEmptyState({filters, setFilters, newIssueAction})}
      keyExtractor={issue => String(issue.id)}
      renderItem={({item}) => (
        <IssueRow repoFullName={repoFullName} issue={item} />
      )}
    />
  );
});

/** The filtered issues of the REST `repository`. */
export default function IssueList({repository}) {
  if (!repository.has_issues) {
    return <EmptyState {...ISSUES_DISABLED} />;
  }
  return <EnabledIssueList repository={repository} />;
}
