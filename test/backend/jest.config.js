module.exports = {
  displayName: 'backend',
  rootDir: '../..',
  roots: ['<rootDir>/test/backend'],
  testEnvironment: 'node',
};
