/** @jest-environment node */
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {writeSampleHistory} = require('../../../dev/sample_data/history');
const {setUpClient} = require('./client');

const client = setUpClient();
let rows;

beforeAll(() => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sample-history-'));
  const filePath = path.join(directory, 'history.jsonl');
  writeSampleHistory(filePath);
  rows = fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  fs.rmSync(directory, {recursive: true});
});

test.each([
  ['', 'daily', null],
  ['/c', 'weekly', 'C'],
  ['/c%23', 'daily', 'C#'],
  ['/c++', 'monthly', 'C++'],
])(
  '/trending%s (%s) shows the last day of the history',
  async (slug, period, language) => {
    const {body} = await client.send(
      `GET ${client.github.webUrl}/trending${slug}?since=${period}`,
    );
    const shownNames = Array.from(
      body.matchAll(/href="\/([^"]+)\/stargazers"/g),
      match => match[1],
    );
    const lastRows = rows.filter(
      row =>
        row.date === rows.at(-1).date &&
        row.period === period &&
        row.list_language === language,
    );
    expect(shownNames.length).toBeGreaterThan(1);
    expect(shownNames).toEqual(lastRows.map(row => row.full_name));
  },
);

test('a language without projects shows the empty marker', async () => {
  expect(
    (await client.send(`GET ${client.github.webUrl}/trending/fortran`)).body,
  ).toContain('class="blankslate"');
});

test("today's debut is on no earlier list", () => {
  expect(rows.find(row => row.full_name === 'northwind/quill').date).toBe(
    rows.at(-1).date,
  );
});

test("the star history agrees with today's list", async () => {
  const {body} = await client.send(
    'GET /repos/acme/pagefold/stargazers/history?per_page=6',
  );
  expect(body[0].days[new Date().getUTCDay()]).toBe(2841);
});
