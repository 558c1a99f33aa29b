const NAME_WIDTH = 64;
const VALUE_WIDTH = 14;

function formatQuantity(value, unit) {
  const maximumFractionDigits = Math.abs(value) < 10 ? 2 : 0;
  return `${value.toLocaleString('en-US', {maximumFractionDigits})} ${unit}`.trim();
}

function formatTarget({value, unit, target}) {
  if (typeof target !== 'number') {
    return target ? `target: ${target}` : '';
  }
  const outcome = value <= target ? 'met' : 'MISSED';
  return `target: at most ${formatQuantity(target, unit)} (${outcome})`;
}

/**
 * Prints a measured figure beside its target.
 *
 * @param {object} figure
 * @param {string} figure.name
 * @param {number} figure.value
 * @param {string} [figure.unit]
 * @param {number | string} [figure.target] An upper bound, or a description.
 */
function reportFigure({name, value, unit = '', target}) {
  const columns = [
    name.padEnd(NAME_WIDTH),
    formatQuantity(value, unit).padStart(VALUE_WIDTH),
    formatTarget({value, unit, target}),
  ];
  console.log(columns.join('  ').trimEnd());
}

module.exports = {reportFigure};
