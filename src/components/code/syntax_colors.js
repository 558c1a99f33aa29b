export const LIGHT_SYNTAX_COLORS = {
  comment: '#59636E',
  keyword: '#C21F2B',
  string: '#0A3069',
  constant: '#0550AE',
  function: '#6639BA',
  type: '#953800',
  tag: '#116329',
  deleted: '#82071E',
};

export const DARK_SYNTAX_COLORS = {
  comment: '#A3ACB9',
  keyword: '#FF8F87',
  string: '#A5D6FF',
  constant: '#79C0FF',
  function: '#D2A8FF',
  type: '#FFA657',
  tag: '#7EE787',
  deleted: '#FFA198',
};
