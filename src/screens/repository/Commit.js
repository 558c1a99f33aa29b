import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {createCommitRequest} from '../../api/github/commits';
import ActionMenu from '../../components/controls/action_menu';
import DiffList from '../../components/diff/diff_list';
import ScreenHeader from '../../components/header/screen_header';
import Banner from '../../components/states/banner';
import EmptyState from '../../components/states/empty_state';
import ResourceView from '../../components/states/resource_view';
import {LinesSkeleton} from '../../components/states/skeleton';
import {useLinkActions} from '../../hooks/use_link_actions';
import {useRefreshControl} from '../../hooks/use_refresh_control';
import {useResource} from '../../hooks/use_resource';
import {formatNumber} from '../../utils/numbers';
import {abbreviateSha} from '../../utils/refs';
import CommitHeading from './commit_heading';

const MAX_FILE_COUNT = 3000;

const FilesFooter = observer(function FilesFooter({resource}) {
  const text = `Showing the first ${formatNumber(resource.items.length)} files`;
  if (resource.hasMore) {
    return resource.isFetching ? (
      <LinesSkeleton lineCount={3} />
    ) : (
      <Banner
        text={text}
        action={{label: 'Load more', onPress: resource.load}}
      />
    );
  }
  return (
    resource.items.length >= MAX_FILE_COUNT && (
      <Banner text={`${text}, the most that GitHub lists`} />
    )
  );
});

const CommitDiff = observer(function CommitDiff({repoFullName, resource}) {
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(resource);
  const commit = resource.data;
  const linkActions = useLinkActions(commit.html_url);
  const ref = commit.sha;

  function getFileActions({filename: path, status}) {
    const fileRef = status === 'removed' ? commit.parents[0].sha : ref;
    return [
      {
        title: 'View file',
        onPress: () =>
          navigation.push('Path', {repoFullName, ref: fileRef, path}),
      },
      {
        title: 'History',
        onPress: () =>
          navigation.push('FileHistory', {repoFullName, ref, path}),
      },
    ];
  }

  return (
    <>
      <ScreenHeader title={abbreviateSha(ref)}>
        <ActionMenu
          label="Commit actions"
          color="text"
          actions={[
            {
              title: 'Browse files',
              onPress: () =>
                navigation.push('Repository', {repoFullName, ref, tab: 'code'}),
            },
            ...linkActions,
          ]}
        />
      </ScreenHeader>
      <DiffList
        files={resource.items}
        header={<CommitHeading repoFullName={repoFullName} commit={commit} />}
        footer={<FilesFooter resource={resource} />}
        empty={<EmptyState isCompact title="This commit changes no files" />}
        getFileActions={getFileActions}
        refreshControl={refreshControl}
      />
    </>
  );
});

function Commit({route: {params}}) {
  const {repoFullName, sha} = params;
  const resource = useResource(createCommitRequest(repoFullName, sha));
  return (
    <ResourceView resource={resource} layout="fill">
      {() => <CommitDiff repoFullName={repoFullName} resource={resource} />}
    </ResourceView>
  );
}

export default observer(Commit);
