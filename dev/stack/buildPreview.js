/** Bundles the `e2e` stack's preview. As a script, it replaces the bundle of a running stack. */
const { execFileSync } = require('node:child_process');
const { getInstance } = require('./instance');

/** Development mode keeps React's warnings, which fail a test. */
function buildPreview() {
  const { apiUrl, previewDirectory } = getInstance('e2e');
  execFileSync(
    'vite',
    [
      'build',
      '--mode=development',
      `--outDir=${previewDirectory}`,
      '--logLevel=warn',
    ],
    {
      env: { ...process.env, NODE_ENV: 'development', VITE_API_URL: apiUrl },
      stdio: 'inherit',
    },
  );
}

if (require.main === module) {
  buildPreview();
}

module.exports = { buildPreview };
