const {SECOND_LOGIN, TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');
const {getStoredCredentials, signInWithOAuth} = require('./support/sign_in');
const {addStarWithNote} = require('./support/stars');

const PRIVATE_NAME = 'sample-dev/private-notes';
const REASON = 'confidential reason';
const TOKEN_PATTERN = /gh[opr]_\w+/;

/** Returns the text of everything in the key-value storage and in the cache. */
function readDeviceData(page) {
  return page.evaluate(async () => {
    const {storage, cacheFiles} = window.starwakeDev.services;
    const files = await cacheFiles.list();
    const texts = await Promise.all(
      files.map(({name}) => cacheFiles.read(name)),
    );
    return {
      storage: JSON.stringify(
        await storage.getMany(await storage.getAllKeys()),
      ),
      cache: texts.join('\n'),
    };
  });
}

async function showPrivateStar({app, page, github}) {
  await addStarWithNote({page, github}, PRIVATE_NAME, {
    reason: REASON,
    newGroupName: 'Confidential group',
  });
  await app.navigate('StarsTab');
  await expect(page.getByRole('heading', {name: 'Ungrouped 11'})).toBeVisible();
}

test.describe('after signing in, refreshing the token and browsing a private star', () => {
  let logLines;

  test.beforeEach(async ({app, page, github}) => {
    logLines = [];
    page.on('console', message => logLines.push(message.text()));
    await app.open();
    await app.navigate('SignIn');
    await signInWithOAuth(page);
    github.expireToken((await getStoredCredentials(page)).accessToken);
    await showPrivateStar({app, page, github});
    await page.getByText(REASON).click();
    await expect
      .poll(() => github.requests.map(({path}) => path))
      .toContain(`/repos/${PRIVATE_NAME}/readme`);
  });

  test('a token has reached only the refresh route and GitHub’s API', ({
    feed,
    github,
  }) => {
    const listPathsWithToken = requests =>
      requests
        .filter(request => TOKEN_PATTERN.test(JSON.stringify(request)))
        .map(request => request.path);

    expect(listPathsWithToken(feed.requests)).toEqual(['/oauth/refresh']);
    expect(
      listPathsWithToken(github.requests.filter(({host}) => host === 'web')),
    ).toEqual(['/login/oauth/access_token']);
  });

  test('no token is in the log, the storage or the cache', async ({page}) => {
    const {storage, cache} = await readDeviceData(page);

    expect(storage).toContain(REASON);
    expect(cache).toContain(PRIVATE_NAME);
    expect([storage, cache, ...logLines].join()).not.toMatch(TOKEN_PATTERN);
  });

  test('the feed has received no starred or private name', ({feed, github}) => {
    const traffic = decodeURIComponent(JSON.stringify(feed.requests));

    expect(traffic).toContain('/summaries');
    expect(github.listStars().filter(name => traffic.includes(name))).toEqual(
      [],
    );
  });

  test('the reason has not left the device', ({feed, github}) => {
    expect(JSON.stringify([feed.requests, github.requests])).not.toMatch(
      /confidential/i,
    );
  });
});

test('a second account sees nothing of the first', async ({
  app,
  page,
  github,
}) => {
  await app.open({token: TEST_TOKENS.main});
  await showPrivateStar({app, page, github});
  github.clearStars(SECOND_LOGIN);

  await page.evaluate(
    token => window.starwakeDev.signIn(token),
    TEST_TOKENS.second,
  );

  await expect(page.getByText('No stars yet')).toBeVisible();
  await expect(page.getByText(/confidential|private-notes/i)).toHaveCount(0);
  expect((await readDeviceData(page)).cache).not.toContain(PRIVATE_NAME);
});
