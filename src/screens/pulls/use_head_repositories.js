import {createForkCandidateRequest} from '../../api/github/pulls';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';

export const PULL_REQUESTS_DISABLED = {
  icon: 'circle-slash',
  title: 'Pull requests are turned off',
  message: 'The README may say how to contribute.',
};

const ARCHIVED = {
  icon: 'archive',
  title: 'This repository is archived',
  message: 'It is read-only and takes no new pull requests.',
};

const COLLABORATORS_ONLY = {
  icon: 'lock',
  title: 'You cannot open pull requests here',
  message: 'This repository takes them only from collaborators.',
};

function getRestriction(repository) {
  if (repository.archived) {
    return ARCHIVED;
  }
  if (repository.has_pull_requests === false) {
    return PULL_REQUESTS_DISABLED;
  }
  const isLimited =
    repository.pull_request_creation_policy === 'collaborators_only';
  return isLimited && !repository.permissions?.push ? COLLABORATORS_ONLY : null;
}

/**
 * Returns `headRepositories`, whose branches the user may propose to the REST `repository`:
 * itself with push access, and the user's fork of the same name. `restriction` holds the
 * EmptyState props that say why it takes none. The calling component must be an `observer`.
 */
export function useHeadRepositories(repository) {
  const login = useStore().session.account?.login;
  const restriction = getRestriction(repository);
  const mayHaveFork = !restriction && login && login !== repository.owner.login;
  const forkResource = useResource(
    mayHaveFork ? createForkCandidateRequest(login, repository.name) : null,
  );
  const fork = forkResource.data;
  const isFork = fork?.source?.id === (repository.source ?? repository).id;
  const headRepositories = restriction
    ? []
    : [repository.permissions?.push && repository, isFork && fork].filter(
        Boolean,
      );
  return {headRepositories, restriction, forkResource};
}
