import {
  buildStarSections,
  filterStarSections,
} from '../../src/utils/star_sections';

const SECTIONS = buildStarSections({
  stars: [
    {repoId: 1, repoFullName: 'acme/Pagefold', starredAt: '2026-03-01'},
    {repoId: 2, repoFullName: 'acme/renamed', starredAt: '2026-02-01'},
    {repoId: 3, repoFullName: 'contoso/c++', starredAt: '2026-04-01'},
  ],
  notes: [
    {repoId: 1, reason: 'Café invoices', groupId: 'deleted'},
    {repoId: 2, repoFullName: 'acme/old', reason: 'Auth ideas', groupId: 'b'},
    {
      repoId: 4,
      repoFullName: 'acme/gone',
      reason: 'Kept',
      groupId: 'b',
      isOrphaned: true,
    },
  ],
  groups: [
    {id: 'a', name: 'Empty'},
    {id: 'b', name: 'Security'},
  ],
});

function listLabels(query) {
  return filterStarSections(SECTIONS, query).map(
    item => item.repoFullName ?? `${item.title} ${item.count}`,
  );
}

test('groups come first, then orphans, then ungrouped stars with the newest first', () => {
  expect(listLabels('')).toEqual([
    'Security 1',
    'acme/renamed',
    'No longer starred 1',
    'acme/gone',
    'Ungrouped 2',
    'contoso/c++',
    'acme/Pagefold',
  ]);
});

test.each([
  ['PAGEFOLD', ['Ungrouped 1', 'acme/Pagefold']],
  ['  ideas   auth ', ['Security 1', 'acme/renamed']],
  ['acme auth', ['Security 1', 'acme/renamed']],
  ['c++', ['Ungrouped 1', 'contoso/c++']],
  ['cafe\u0301', ['Ungrouped 1', 'acme/Pagefold']],
  ['.*', []],
])('the query %j gives %j', (query, expectedLabels) => {
  expect(listLabels(query)).toEqual(expectedLabels);
});
