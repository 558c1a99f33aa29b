const {getButton} = require('./sign_in');

function getEditor(page) {
  return page.getByRole('textbox', {name: 'File contents'});
}

async function replaceInEditor(page, oldText, newText) {
  const text = await getEditor(page).inputValue();
  await getEditor(page).fill(text.replace(oldText, newText));
}

/** Opens the commit sheet and commits, to the new branch `newBranch` if it is given. */
async function commitChange(page, {newBranch} = {}) {
  await page.getByRole('button', {name: /^Review and/}).click();
  if (newBranch) {
    await page.getByRole('tab', {name: 'New branch'}).click();
    await page.getByLabel('Branch name').fill(newBranch);
  }
  await getButton(page, 'Commit').click();
}

async function submitSearch(page, query) {
  const field = page.getByRole('textbox', {name: 'Search or paste a link'});
  await field.fill(query);
  await field.press('Enter');
}

module.exports = {commitChange, getEditor, replaceInEditor, submitSearch};
