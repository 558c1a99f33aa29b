const COMPACT_UNITS = [
  {size: 1e6, suffix: 'M'},
  {size: 1e3, suffix: 'k'},
];

/** 2841 → "2,841" */
export function formatNumber(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 18240 → "18.2k" */
export function formatCompactNumber(value) {
  if (value < 1000) {
    return String(value);
  }
  // The threshold is where the smaller unit would round to 1000.
  const {size, suffix} = COMPACT_UNITS.find(
    unit => value >= unit.size * 0.9995,
  );
  const scaled = value / size;
  return `${Number(scaled.toFixed(scaled < 100 ? 1 : 0))}${suffix}`;
}

/** (1, "file") → "1 file"; (2, "file") → "2 files" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** 1536 → "1.5 KB" */
export function formatBytes(byteCount) {
  const units = ['B', 'KB', 'MB', 'GB'];
  let unitIndex = 0;
  let scaled = byteCount;
  while (scaled >= 1024 && unitIndex < units.length - 1) {
    scaled /= 1024;
    unitIndex += 1;
  }
  return `${Number(scaled.toFixed(scaled < 10 ? 1 : 0))} ${units[unitIndex]}`;
}
