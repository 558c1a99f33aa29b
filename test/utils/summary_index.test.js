import {createSummaryIndex} from '../../src/utils/summary_index';

const ENRICHED = {repoId: 1, repoFullName: 'acme/pagefold'};
const IMPORTED = {repoId: null, repoFullName: 'Northwind/Quill'};
const findSummary = createSummaryIndex([ENRICHED, IMPORTED]);

test.each([
  ['a renamed repository', {repoId: 1, repoFullName: 'acme/fold'}, ENRICHED],
  [
    'a name in another case',
    {repoId: 5, repoFullName: 'northwind/quill'},
    IMPORTED,
  ],
  [
    'a name without an id',
    {repoId: null, repoFullName: 'acme/pagefold'},
    ENRICHED,
  ],
  ['a reused name', {repoId: 2, repoFullName: 'acme/pagefold'}, undefined],
])('%s resolves to the right summary', (_, repository, expected) => {
  expect(findSummary(repository)).toBe(expected);
});
