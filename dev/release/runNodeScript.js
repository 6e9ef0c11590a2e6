const { execFileSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs a package's script in the project root, and returns its standard output. */
function runNodeScript(moduleName, scriptArguments) {
  return execFileSync(
    process.execPath,
    [require.resolve(moduleName), ...scriptArguments],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}

module.exports = { ROOT_DIRECTORY, runNodeScript };
