const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root holds core/ and the hoisted node_modules.
  watchFolders: [path.resolve(__dirname, '..')],
});
