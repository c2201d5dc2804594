// These run on the bundles that dev/release/checkBundles.ts has just built.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
  testEnvironment: 'node',
  testTimeout: 180_000,
};
