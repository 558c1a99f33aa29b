import {diff3Merge} from 'node-diff3';

const CONTEXT_LINE_COUNT = 2;

/**
 * Merges two edits of `base` by line. All three texts have LF line endings.
 *
 * @returns {({lines: string[]} | {mine: string[], theirs: string[]})[]} Merged regions and conflicts, in order.
 */
export function mergeTexts({base, mine, theirs}) {
  const [mineLines, baseLines, theirLines] = [mine, base, theirs].map(text =>
    text.split('\n'),
  );
  return diff3Merge(mineLines, baseLines, theirLines).map(({ok, conflict}) =>
    ok ? {lines: ok} : {mine: conflict.a, theirs: conflict.b},
  );
}

/** Returns each conflict with its `index` among `regions` and the lines that precede it. */
export function listConflicts(regions) {
  return regions.flatMap((region, index) => {
    const precedingLines =
      regions[index - 1]?.lines?.slice(-CONTEXT_LINE_COUNT);
    return region.lines ? [] : [{...region, index, precedingLines}];
  });
}

/** @param {Object<number, 'mine' | 'theirs' | 'both'>} choices By the index of each conflict. */
export function joinRegions(regions, choices = {}) {
  return regions
    .flatMap(({lines, mine, theirs}, index) => {
      const choice = choices[index];
      return lines ?? {mine, theirs, both: [...mine, ...theirs]}[choice];
    })
    .join('\n');
}
