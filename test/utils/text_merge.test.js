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

describe('with any edits of separate sections', () => {
  const section = fc.string({
    unit: fc.constantFrom('a', 'b', '\n'),
    maxLength: 4,
  });
  const edits = fc.array(
    fc.record({
      original: section,
      edited: section,
      side: fc.constantFrom('mine', 'theirs'),
    }),
  );

  // The separators outnumber the sections' lines, so every diff keeps them.
  function buildText(sections, editedSides) {
    return sections
      .flatMap(({original, edited, side}, index) => [
        editedSides.includes(side) ? edited : original,
        ...Array.from({length: 12}, (_, offset) => `${index}.${offset}`),
      ])
      .join('\n');
  }

  test('the merge has every edit', () => {
    fc.assert(
      fc.property(edits, sections => {
        const regions = mergeTexts({
          base: buildText(sections, []),
          mine: buildText(sections, ['mine']),
          theirs: buildText(sections, ['theirs']),
        });
        expect(regions).toEqual([
          {lines: buildText(sections, ['mine', 'theirs']).split('\n')},
        ]);
      }),
      {seed: 1},
    );
  });
});

test('keeping both sides of every conflict loses no new line', () => {
  fc.assert(
    fc.property(text, text, text, (base, mine, theirs) => {
      const regions = mergeTexts({base, mine, theirs});
      const merged = joinRegions(
        regions,
        regions.map(() => 'both'),
      );
      const newLines = `${mine}\n${theirs}`
        .split('\n')
        .filter(line => !base.split('\n').includes(line));
      expect(merged.split('\n')).toEqual(expect.arrayContaining(newLines));
    }),
    {seed: 1},
  );
});
