/** Returns a sorted copy of `items`. Equal keys keep their order. */
function sortBy(items, getKey, direction = 'asc') {
  const sign = direction === 'asc' ? 1 : -1;
  return Array.from(items).sort((first, second) => {
    const [firstKey, secondKey] = [getKey(first), getKey(second)];
    return firstKey === secondKey ? 0 : firstKey < secondKey ? -sign : sign;
  });
}

function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

function createRange(length) {
  return Array.from({length}, (_, index) => index);
}

module.exports = {createRange, sortBy, sumBy};
