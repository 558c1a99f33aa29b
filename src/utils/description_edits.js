import {joinRegions, listConflicts, mergeTexts} from './text_merge';

function normalizeLineEndings(text) {
  return text.replace(/\r\n/g, '\n');
}

/** Returns `editedBody`, an edit of `baseBody`, with the changes in `currentBody`; or null if they conflict. */
export function rebaseDescription({baseBody, editedBody, currentBody}) {
  const [base, mine, theirs] = [baseBody, editedBody, currentBody].map(
    normalizeLineEndings,
  );
  if (base === theirs) {
    return editedBody;
  }
  const regions = mergeTexts({base, mine, theirs});
  return listConflicts(regions).length > 0 ? null : joinRegions(regions);
}
