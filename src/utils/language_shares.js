const MAX_LANGUAGE_COUNT = 3;
const MINIMUM_PERCENT = 1;

/** Returns `{name, percent}` for the main languages, largest first, then one for the rest named "Other". */
export function listLanguageShares(bytesByLanguage) {
  const totalBytes = Object.values(bytesByLanguage).reduce(
    (sum, byteCount) => sum + byteCount,
    0,
  );
  const shares = Object.entries(bytesByLanguage)
    .map(([name, byteCount]) => ({
      name,
      percent: (100 * byteCount) / totalBytes,
    }))
    .filter(share => share.percent >= MINIMUM_PERCENT)
    .sort((first, second) => second.percent - first.percent)
    .slice(0, MAX_LANGUAGE_COUNT);
  const otherPercent = shares.reduce((rest, {percent}) => rest - percent, 100);
  return totalBytes > 0 && otherPercent >= MINIMUM_PERCENT
    ? [...shares, {name: 'Other', percent: otherPercent}]
    : shares;
}
