const path = require('node:path');
const reactNativeMetro = require('@react-native/metro-config');
const expoMetro = require('expo/metro-config');

const IGNORED_DIRECTORIES = ['.dev-data', 'build', 'server', 'test-results'];

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}([\\\\/]|$)`);
}

// React Native's CLI serves debug bundles, and Expo's CLI builds release bundles.
const config = reactNativeMetro.mergeConfig(
  reactNativeMetro.getDefaultConfig(__dirname),
  expoMetro.getDefaultConfig(__dirname),
);
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
];

module.exports = config;
