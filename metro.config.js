const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The default cache is shared by a machine's users, and the first locks the rest out.
  cacheStores: ({ FileStore }) => [
    new FileStore({ root: `${__dirname}/node_modules/.cache/metro` }),
  ],
});
