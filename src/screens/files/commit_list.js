import {observer} from 'mobx-react-lite';
import {createCommitsRequest} from '../../api/github/commits';
import CommitRow from '../../components/cells/commit_row';
import ResourceList from '../../components/states/resource_list';
import {useResource} from '../../hooks/use_resource';

/** The commits that changed `location`, newest first. */
function CommitList({location, header, empty}) {
  const {repoFullName} = location;
  const resource = useResource(createCommitsRequest(repoFullName, location));
  return (
    <ResourceList
      resource={resource}
      header={header}
      empty={empty}
      keyExtractor={commit => commit.sha}
      renderItem={({item}) => (
        <CommitRow repoFullName={repoFullName} commit={item} />
      )}
    />
  );
}

export default observer(CommitList);
