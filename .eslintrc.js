// The React Native config declares these, but Hermes lacks them or they only
// make sense in a browser or in Node.
const NON_HERMES_GLOBALS = [
  '__dirname',
  'alert',
  'document',
  'escape',
  'exports',
  'module',
  'navigator',
  'process',
  'window',
];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev', '**/dev/**', '**/test', '**/test/**'],
  message: 'The release must not contain code from dev/ or test/.',
};

const NATIVE_ADAPTER_IMPORTS = {
  group: ['./**/native', './**/native/**', '../**/native', '../**/native/**'],
  message: 'Only index.js imports src/native/. Use the injected services.',
};

/** Rejects `require` and `import()` of the directories that `pattern` matches. */
function restrictDynamicImports(pattern, {message}) {
  const source = `/^\\.(.*\\W)?(${pattern})(\\u002F|$)/`;
  return [
    `CallExpression[callee.name='require'][arguments.0.value=${source}]`,
    `ImportExpression[source.value=${source}]`,
  ].map(selector => ({selector, message}));
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: [
    '!.*.js',
    '*.d.ts',
    '/android',
    '/build',
    '/coverage',
    '/ios',
    '/server/.venv',
    // ESLint 8 cannot parse the Flow interface of a codegen spec.
    '/src/native/specs',
    '/test-results',
    '/vendor',
  ],
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', ...NON_HERMES_GLOBALS],
        'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_IMPORTS]}],
        'no-restricted-properties': [
          'error',
          {object: 'Intl', property: 'RelativeTimeFormat'},
          {object: 'Intl', property: 'Segmenter'},
        ],
        'no-restricted-syntax': [
          'error',
          ...restrictDynamicImports('dev|test', DEVELOPMENT_IMPORTS),
        ],
      },
    },
    {
      // Babel replaces `process.env` with the build variables.
      files: ['./index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NON_HERMES_GLOBALS.filter(name => name !== 'process'),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [DEVELOPMENT_IMPORTS, NATIVE_ADAPTER_IMPORTS]},
        ],
        'no-restricted-syntax': [
          'error',
          ...restrictDynamicImports('dev|test', DEVELOPMENT_IMPORTS),
          ...restrictDynamicImports('native', NATIVE_ADAPTER_IMPORTS),
        ],
      },
    },
    {
      files: ['./*.config.js', 'dev/**', 'server/**', 'test/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['test/**'],
      env: {jest: true},
    },
    {
      // Playwright's `expect` takes a message, and its fixtures call `use`.
      files: ['test/{benchmarks,e2e,screenshots}/**'],
      rules: {
        'jest/valid-expect': ['error', {maxArgs: 2}],
        'react-hooks/rules-of-hooks': 'off',
      },
    },
  ],
};
