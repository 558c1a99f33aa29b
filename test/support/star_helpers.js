import {createStarsRequest} from '../../src/api/github/stars';
import {createResource} from '../../src/stores/models/Resource';

/** Stars `repoFullName` through `store` and saves its note. Resolves with the repository. */
export async function starWithReason(github, store, repoFullName, note) {
  const repository = {
    repoId: github.getRepository(repoFullName).id,
    repoFullName,
  };
  await store.stars.addStar(repository);
  await store.stars.saveNote(repository, {groupId: null, ...note});
  return repository;
}

/** Loads every page of stars and, if that succeeds, reconciles the notes as the Stars screen does. */
export async function loadStarListing(store) {
  const listing = createResource(store.api, createStarsRequest());
  await listing.load();
  if (listing.isComplete) {
    await store.stars.reconcileListing(listing);
  }
  return listing;
}
