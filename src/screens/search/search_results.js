import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {MAX_RESULT_COUNT, createSearchRequest} from '../../api/github/search';
import GroupHeader from '../../components/cells/group_header';
import IssueRow from '../../components/cells/issue_row';
import RepositoryRow from '../../components/cells/repository_row';
import Banner from '../../components/states/banner';
import ResourceList from '../../components/states/resource_list';
import SignInPrompt from '../../components/states/sign_in_prompt';
import Text from '../../components/text';
import {useResource} from '../../hooks/use_resource';
import {GUTTER} from '../../theme/tokens';
import {formatCount, formatNumber} from '../../utils/numbers';
import CodeResultRow from './code_result_row';
import {SCOPES} from './scopes';

const renderIssue = ({item}) => <IssueRow showsRepository issue={item} />;
const ROW_RENDERERS = {
  repositories: ({item}) => <RepositoryRow repository={item} />,
  code: ({item}) => <CodeResultRow result={item} />,
  issues: renderIssue,
  pulls: renderIssue,
};

function SearchResults({scope, query}) {
  const resource = useResource(createSearchRequest(scope, query));
  const {icon, singular, plural, limits = ''} = SCOPES[scope];
  const totalCount = resource.data?.total_count ?? 0;
  const isIncomplete = resource.pages.some(
    ({entry}) => entry.body.incomplete_results,
  );

  if (resource.error?.kind === 'signedOut') {
    return <SignInPrompt icon="code" title="Sign in to search code" />;
  }
  return (
    <>
      {isIncomplete && (
        <Banner
          icon="stopwatch"
          text="GitHub ran out of time, so some results may be missing"
          action={{label: 'Retry', onPress: resource.refresh}}
        />
      )}
      <ResourceList
        resource={resource}
        renderItem={ROW_RENDERERS[scope]}
        keyExtractor={resource.request.getItemKey}
        keyboardDismissMode="on-drag"
        header={
          totalCount > 0 && (
            <GroupHeader title={formatCount(totalCount, singular, plural)} />
          )
        }
        footer={
          totalCount > MAX_RESULT_COUNT &&
          !resource.hasMore && (
            <Text variant="meta" color="muted" style={styles.limit}>
              GitHub returns only the first {formatNumber(MAX_RESULT_COUNT)}{' '}
              results. Narrow the search to see others.
            </Text>
          )
        }
        empty={{
          icon,
          title: `No ${plural} found`,
          message: `Check the spelling, or use fewer words. ${limits}`.trim(),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  limit: {padding: GUTTER, textAlign: 'center'},
});

export default observer(SearchResults);
