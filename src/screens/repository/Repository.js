import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {createReadmeRequest} from '../../api/github/contents';
import {
  createLanguagesRequest,
  createRepositoryRequest,
} from '../../api/github/repositories';
import ActionMenu from '../../components/controls/action_menu';
import ScreenHeader from '../../components/header/screen_header';
import WatchButton from '../../components/header/watch_button';
import PendingView from '../../components/states/pending_view';
import {useDeferredHasData} from '../../hooks/use_deferred_has_data';
import {useLinkActions} from '../../hooks/use_link_actions';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {splitRepoFullName} from '../../utils/repository_names';
import CommitList from '../files/commit_list';
import IssueList from '../issues/issue_list';
import PullRequestList from '../pulls/pull_request_list';
import CodeTab from './code_tab';
import ReadmeTab from './readme_tab';
import RefBar from './ref_bar';
import ReleaseList from './release_list';
import RepositoryTabs from './repository_tabs';

const NO_COMMITS = {
  icon: 'git-commit',
  title: 'No commits yet',
  message: 'The history appears here after the first push.',
};

/** Gives the note and the watchlist item of a repository its current name, once GitHub has confirmed it. */
function useRenameTracking(resource) {
  const {stars, watchlist, messages} = useStore();
  const {id: repoId, full_name: repoFullName} =
    (resource.isComplete && resource.data) || {};
  useEffect(() => {
    if (!repoId) {
      return;
    }
    watchlist.followRename({repoId, repoFullName}).catch(messages.showError);
    stars.notes.followRename({repoId, repoFullName}).catch(messages.showError);
  }, [repoId, repoFullName, stars, watchlist, messages]);
}

function Repository({navigation, route: {params}}) {
  const {tab = 'readme'} = params;
  const resource = useResource(createRepositoryRequest(params.repoFullName));
  const hasData = useDeferredHasData(resource);
  const repository = resource.data;
  // The default branch is always asked for without its name, so that it has one cache entry.
  const ref =
    params.ref === repository?.default_branch ? undefined : params.ref;
  // The About tab's requests do not wait for the repository.
  const isReadmeTab = tab === 'readme';
  const readme = useResource(
    isReadmeTab &&
      createReadmeRequest({repoFullName: params.repoFullName, ref}),
  );
  const languages = useResource(
    isReadmeTab && createLanguagesRequest(params.repoFullName),
  );
  const linkActions = useLinkActions(repository?.html_url);
  useRenameTracking(resource);

  if (!hasData) {
    return (
      <>
        <ScreenHeader title={splitRepoFullName(params.repoFullName).name} />
        <PendingView resource={resource} />
      </>
    );
  }
  const repoFullName = repository.full_name;
  const location = {repoFullName, ref, path: ''};

  function renderTab() {
    switch (tab) {
      case 'code':
        return <CodeTab location={location} />;
      case 'issues':
        return <IssueList repository={repository} />;
      case 'pulls':
        return <PullRequestList repository={repository} />;
      case 'commits':
        return (
          <CommitList
            location={location}
            header={<RefBar location={location} />}
            empty={NO_COMMITS}
          />
        );
      case 'releases':
        return <ReleaseList repoFullName={repoFullName} />;
      default:
        return (
          <ReadmeTab
            location={location}
            repository={resource}
            readme={readme}
            languages={languages}
            anchor={params.anchor}
          />
        );
    }
  }

  return (
    <>
      <ScreenHeader title={repository.name}>
        <WatchButton repoFullName={repoFullName} repoId={repository.id} />
        <ActionMenu
          label="Repository actions"
          color="text"
          actions={linkActions}
        />
      </ScreenHeader>
      <RepositoryTabs
        value={tab}
        onChange={value =>
          navigation.setParams({tab: value, anchor: undefined})
        }
      />
      {renderTab()}
    </>
  );
}

export default observer(Repository);
