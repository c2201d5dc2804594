const { readdirSync } = require('node:fs');

const forbid = (target, from, except) => ({ target, from, except });

// Each folder imports only from those after it.
const LAYERS = [
  'navigation',
  'features',
  'shared',
  'store',
  'documents',
  'services',
  'i18n',
  'domain',
];

const zones = [
  forbid(['src', 'backend', 'App.tsx', 'index.js'], ['dev', 'test']),
  forbid('src', 'backend'),
  ...LAYERS.map((name, index) =>
    forbid(
      `src/${name}`,
      'src',
      LAYERS.slice(index).map(allowed => `./${allowed}`),
    ),
  ),
  forbid(['src/features', 'src/shared'], 'src/store/storage'),
  forbid(['App.tsx', 'src/!(services)/**'], 'src/services/device'),
  // A feature is reached only through its index.
  ...readdirSync(`${__dirname}/src/features`).map(name =>
    forbid(
      ['App.tsx', 'src/navigation', `src/features/!(${name})/**`],
      `src/features/${name}`,
      ['./index.ts'],
    ),
  ),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-duplicates': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.{ts,tsx,mts}'],
      excludedFiles: ['test/**'],
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/services/device/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
            message: 'Take the time from the clock service.',
          },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', '@react*', 'i18next', 'zustand*'] },
        ],
      },
    },
  ],
};
