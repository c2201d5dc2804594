const { readdirSync } = require('node:fs');

const forbid = (target, from, except) => ({ target, from, except });

// Data goes one way: domain <- store <- shared <- features <- navigation.
const zones = [
  forbid(['src', 'backend', 'App.tsx', 'index.js'], ['dev', 'test']),
  forbid('src', 'backend'),
  forbid('src/domain', 'src', ['./domain']),
  forbid('src/store', 'src', [
    './domain',
    './store',
    './shared/services',
    './shared/utils/queue.ts',
  ]),
  forbid(['src/shared', 'src/i18n'], ['src/features', 'src/navigation']),
  forbid(['src/shared/services', 'src/shared/documents'], 'src/store'),
  forbid('src/features', ['src/navigation', 'src/store/storage']),
  forbid(
    ['App.tsx', 'src/!(shared)/**', 'src/shared/!(services)/**'],
    'src/shared/services/device',
  ),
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
      excludedFiles: ['src/shared/services/device/**'],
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
