import fc from 'fast-check';
import {
  joinRegions,
  listConflicts,
  mergeTexts,
} from '../../src/utils/text_merge';

const text = fc.string({unit: fc.constantFrom('a', 'b', '\n', '🚀')});
const CONFLICTING = {
  base: 'a\nb\nc\n',
  mine: 'a\nmine\nc\n',
  theirs: 'a\ntheirs\nc\n',
};

test('edits to different lines are both kept', () => {
  const regions = mergeTexts({
    base: 'a\nb\nc\n',
    mine: 'A\nb\nc\n',
    theirs: 'a\nb\nC',
  });
  expect(joinRegions(regions)).toBe('A\nb\nC');
});

test('an edit merges unchanged with no edit or with the same edit', () => {
  fc.assert(
    fc.property(text, text, (base, edited) => {
      for (const [mine, theirs] of [
        [edited, base],
        [base, edited],
        [edited, edited],
      ]) {
        expect(joinRegions(mergeTexts({base, mine, theirs}))).toBe(edited);
      }
    }),
    {seed: 1},
  );
});

test('edits to the same line conflict', () => {
  expect(listConflicts(mergeTexts(CONFLICTING))).toEqual([
    {index: 1, precedingLines: ['a'], mine: ['mine'], theirs: ['theirs']},
  ]);
});

test.each([
  ['mine', CONFLICTING.mine],
  ['theirs', CONFLICTING.theirs],
  ['both', 'a\nmine\ntheirs\nc\n'],
])('choosing %s resolves a conflict', (choice, expected) => {
  expect(joinRegions(mergeTexts(CONFLICTING), {1: choice})).toBe(expected);
});
