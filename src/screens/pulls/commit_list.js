import CommitRow from '../../components/cells/commit_row';
import Banner from '../../components/states/banner';
import ResourceList from '../../components/states/resource_list';
import {formatNumber} from '../../utils/numbers';

const MAX_LISTED_COUNT = 250;

const EMPTY_STATE = {
  icon: 'git-commit',
  title: 'No commits',
  message: 'The base branch already has everything in this branch.',
};

/** The commits of a pull request or comparison, of which there are `totalCount`. Other props go to the ResourceList. */
export default function CommitList({repoFullName, totalCount, ...listProps}) {
  return (
    <ResourceList
      {...listProps}
      empty={EMPTY_STATE}
      footer={
        totalCount > MAX_LISTED_COUNT && (
          <Banner
            text={`GitHub lists ${MAX_LISTED_COUNT} of the ${formatNumber(totalCount)} commits`}
          />
        )
      }
      keyExtractor={commit => commit.sha}
      renderItem={({item}) => (
        <CommitRow repoFullName={repoFullName} commit={item} />
      )}
    />
  );
}
