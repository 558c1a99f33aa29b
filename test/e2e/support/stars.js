/** Stars `repoFullName` on the fake GitHub and saves its note in the app. */
async function addStarWithNote({page, github}, repoFullName, note) {
  github.addStar(repoFullName);
  const {id: repoId, isPrivate} = github.getRepository(repoFullName);
  await page.evaluate(
    args => window.starwakeDev.store.stars.saveNote(...args),
    [
      {repoId, repoFullName, isPrivate},
      {groupId: null, ...note},
    ],
  );
}

/** Chooses `title` in the menu of the star or group `name`. */
async function chooseRowAction(page, name, title) {
  await page.getByRole('button', {name: `Actions for ${name}`}).click();
  await page.getByRole('menuitem', {name: title}).click();
}

module.exports = {addStarWithNote, chooseRowAction};
