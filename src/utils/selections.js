export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(each => each !== value)
    : [...values, value];
}

export function haveSameValues(values, otherValues) {
  return (
    values.length === otherValues.length &&
    values.every(value => otherValues.includes(value))
  );
}

/** Applies the additions and removals from `before` to `after` to the newer `current`. */
export function rebaseSelection({before, after, current}) {
  const keptValues = current.filter(
    value => after.includes(value) || !before.includes(value),
  );
  const addedValues = after.filter(value => !before.includes(value));
  return [...new Set([...keptValues, ...addedValues])];
}
