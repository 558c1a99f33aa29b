const {expect, test} = require('./support/fixtures');

test('a sheet stays at the bottom edge when the window’s height changes', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 390, height: 480});
  await app.open();
  await app.navigate('Settings');
  await page.getByRole('button', {name: /^Cache limit/}).click();
  await expect(
    page.getByRole('heading', {name: 'Cache limit'}),
  ).toBeInViewport();

  await page.setViewportSize({width: 390, height: 844});

  await expect
    .poll(async () => {
      const {y, height} = await page
        .getByRole('dialog', {name: 'Cache limit'})
        .boundingBox();
      return Math.round(y + height);
    })
    .toBe(844);
});

test('a long picker scrolls to its last option', async ({app, page}) => {
  await app.open();
  await page.getByRole('button', {name: /^Language:/}).click();
  await page.getByRole('button', {name: 'C#', exact: true}).hover();

  await page.mouse.wheel(0, 5000);

  await expect(
    page.getByRole('button', {name: 'TypeScript', exact: true}),
  ).toBeInViewport();
});
