export const PERIODS = [
  {value: 'daily', label: 'Today', gainLabel: 'today'},
  {value: 'weekly', label: 'Week', gainLabel: 'this week'},
  {value: 'monthly', label: 'Month', gainLabel: 'this month'},
];

export function getGainLabel(period) {
  return PERIODS.find(({value}) => value === period).gainLabel;
}
