import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {createPullRequestsRequest} from '../../api/github/pulls';
import IssueRow from '../../components/cells/issue_row';
import Chip from '../../components/controls/chip';
import SegmentedControl from '../../components/controls/segmented_control';
import EmptyState from '../../components/states/empty_state';
import ResourceList from '../../components/states/resource_list';
import {useResource} from '../../hooks/use_resource';
import {GUTTER} from '../../theme/tokens';
import {
  PULL_REQUESTS_DISABLED,
  useHeadRepositories,
} from './use_head_repositories';

const STATES = [
  {value: 'open', label: 'Open', emptyTitle: 'No open pull requests'},
  {value: 'closed', label: 'Closed', emptyTitle: 'No closed pull requests'},
  {value: 'all', label: 'All', emptyTitle: 'No pull requests yet'},
];

const EnabledList = observer(function EnabledList({repository, header}) {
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
        <>
          {header}
          <View style={styles.filters}>
            <SegmentedControl
              options={STATES}
              value={state}
              onChange={setState}
              style={styles.states}
            />
            {newAction && (
              <Chip
                {...newAction}
                label="New"
                accessibilityLabel={newAction.label}
              />
            )}
          </View>
        </>
      }
      empty={{
        icon: 'git-pull-request',
        title: STATES.find(({value}) => value === state).emptyTitle,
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

/** The pull requests of the REST `repository`, below `header`. */
export default function PullRequestList({repository, header}) {
  return repository.has_pull_requests === false ? (
    <ScrollView>
      {header}
      <EmptyState {...PULL_REQUESTS_DISABLED} />
    </ScrollView>
  ) : (
    <EnabledList repository={repository} header={header} />
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
  },
  states: {flex: 1},
});
