import {ApiError} from '../api_error';
import {createGitHubRequest} from '../requests';
import {createBranchRequest} from './branches';
import {getRepositoryPath} from './paths';
import {CLOCK_TOLERANCE_MS} from './result_finder';

/** A refusal that is about one input of a form, and belongs beside it. */
export class InputError extends ApiError {
  constructor(field, message) {
    super('invalid', {message});
    this.field = field;
  }
}

export function createBranchExistsError(name) {
  return new InputError('branchName', `A branch named ${name} already exists`);
}

/** GitHub answers 404 to a write by someone who may only read. */
export function explainWriteError(error, repoFullName) {
  return error.kind === 'notFound'
    ? new ApiError('forbidden', {
        message: `You do not have write access to ${repoFullName}`,
      })
    : error;
}

/** Creates the branch `name` at `sourceRef`: a branch, a tag or a commit sha. */
export async function createBranch(api, {repoFullName, name, sourceRef}) {
  api.assertWritable(['public_repo']);
  const commits = await api.fetchBody(
    createGitHubRequest(getRepositoryPath(repoFullName, 'commits'), {
      query: {sha: sourceRef, per_page: 1},
      nullStatuses: [409],
    }),
  );
  if (!commits) {
    const message = 'This repository is empty. Add a file before you branch.';
    throw new ApiError('invalid', {message});
  }
  const [{sha}] = commits;
  async function findResult() {
    const branch = await api.fetchBody(createBranchRequest(repoFullName, name));
    return branch?.commit.sha === sha ? branch : null;
  }
  try {
    await api.write({
      method: 'POST',
      path: getRepositoryPath(repoFullName, 'git/refs'),
      body: {ref: `refs/heads/${name}`, sha},
      findResult,
    });
  } catch (error) {
    throw /already exists/i.test(error.message)
      ? createBranchExistsError(name)
      : explainWriteError(error, repoFullName);
  }
}

/**
 * Resolves with the new repository.
 *
 * @param {{login: string, organization: string | null}} fields The owner is `organization`, or else `login`.
 */
export async function createRepository(api, fields) {
  const {login, organization, name, description, isPrivate, hasReadme} = fields;
  const repoFullName = `${organization ?? login}/${name}`;
  async function findResult(sentAt) {
    const repository = await api.fetchBody(
      createGitHubRequest(getRepositoryPath(repoFullName), {
        nullStatuses: [404],
      }),
    );
    const isNew =
      Date.parse(repository?.created_at) >= sentAt - CLOCK_TOLERANCE_MS;
    return isNew ? repository : null;
  }
  try {
    return await api.write({
      method: 'POST',
      path: organization
        ? `/orgs/${encodeURIComponent(organization)}/repos`
        : '/user/repos',
      body: {name, description, private: isPrivate, auto_init: hasReadme},
      scopes: [isPrivate ? 'repo' : 'public_repo'],
      findResult,
    });
  } catch (error) {
    throw /already exists/i.test(error.message)
      ? new InputError('name', `${repoFullName} already exists`)
      : error;
  }
}
