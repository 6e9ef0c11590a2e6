/** Fails if Gradle or CocoaPods would not link a dependency that has native code. */
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');
const { ROOT_DIRECTORY, runNodeScript } = require('./runNodeScript');

function runAutolinking(command, platform) {
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', [
      command,
      '--json',
      '--platform',
      platform,
    ]),
  );
}

function hasNativeCode(name) {
  return (
    name !== 'react-native' &&
    fs.existsSync(path.join(ROOT_DIRECTORY, 'node_modules', name, 'android'))
  );
}

const nativeNames = Object.keys(dependencies).filter(hasNativeCode);

for (const platform of ['android', 'ios']) {
  const config = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const unlinkedNames = nativeNames.filter(
    name =>
      !config.dependencies[name]?.platforms[platform] &&
      !modules.some(({ packageName }) => packageName === name),
  );
  assert(config.project[platform], `No ${platform} project was found.`);
  assert(
    unlinkedNames.length === 0,
    `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}.`,
  );
  console.log(`${platform}: ${nativeNames.length} native libraries autolink`);
}
