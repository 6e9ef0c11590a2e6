const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const IGNORED_DIRECTORIES = ['.dev-data', 'build', 'server', 'test-results'];

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}([\\\\/]|$)`);
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
];

module.exports = config;
