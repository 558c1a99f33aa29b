/** @jest-environment node */
const {
  findReleaseViolations,
} = require('../../dev/scripts/support/release_checks');

/** Checks a one-line bundle whose only module is `source`. */
function checkBundle({source, code = 'run();'}) {
  return findReleaseViolations({
    code,
    sourceMap: {version: 3, sources: [source], names: [], mappings: 'AAAA'},
    testTokens: ['ghp_sample'],
  });
}

test.each(['dev/index.js', 'test/fakes/billing.js'])(
  'a bundle with the module %s is rejected',
  source => {
    expect(checkBundle({source})).toEqual([`the module ${source}`]);
  },
);

test("a dependency's own test directory is accepted", () => {
  expect(checkBundle({source: 'node_modules/a/test/b.js'})).toEqual([]);
});

test('a bundle with a test login is rejected', () => {
  const violations = checkBundle({source: 'index.js', code: '"ghp_sample"'});

  expect(violations).toEqual(['the test login ghp_sample']);
});

test.each(['localhost:8000', '127.0.0.1', '10.0.2.2:8000', '[::1]:80'])(
  "the address %s in the app's code is rejected",
  address => {
    const code = `get("http://${address}/trending");`;

    expect(checkBundle({source: 'src/App.js', code})).toEqual([
      `the loopback address ${address} in src/App.js`,
    ]);
  },
);

test('a loopback address in a dependency is accepted', () => {
  const code = 'get("http://localhost:8081/");';

  expect(checkBundle({source: 'node_modules/a/b.js', code})).toEqual([]);
});
