import {listLanguageShares} from '../../src/utils/language_shares';

test.each([
  [{}, []],
  [{Go: 0}, []],
  [{C: 1, Go: 3}, ['Go 75', 'C 25']],
  [{Go: 995, C: 5}, ['Go 99.5']],
  [
    {Go: 40, C: 30, Lua: 20, R: 6, D: 4},
    ['Go 40', 'C 30', 'Lua 20', 'Other 10'],
  ],
])('the byte counts %j give %j', (bytesByLanguage, expected) => {
  const shares = listLanguageShares(bytesByLanguage);

  expect(shares.map(({name, percent}) => `${name} ${percent}`)).toEqual(
    expected,
  );
});
