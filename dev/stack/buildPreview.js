/** Bundles the preview. As a script, it replaces the bundle that a running `e2e` stack serves. */
const { execFileSync } = require('node:child_process');
const { getInstance } = require('./instance');

/** `mode` is 'development', which keeps React's warnings, or 'production'. */
function buildPreview({ mode, apiUrl, outputDirectory }) {
  execFileSync(
    'vite',
    ['build', '--mode', mode, '--outDir', outputDirectory, '--logLevel=warn'],
    {
      env: { ...process.env, NODE_ENV: mode, VITE_API_URL: apiUrl },
      stdio: 'inherit',
    },
  );
}

if (require.main === module) {
  const { apiUrl, previewDirectory } = getInstance('e2e');
  buildPreview({
    mode: 'development',
    apiUrl,
    outputDirectory: previewDirectory,
  });
}

module.exports = { buildPreview };
