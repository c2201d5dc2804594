module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
};
