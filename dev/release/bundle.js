/** Builds each platform's release bundle as Gradle and Xcode do, into build/<platform>/. */
const assert = require('node:assert');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY, runNodeScript } = require('./runNodeScript');

const MAX_BYTECODE_MEGABYTES = 7.5;
const DEVELOPMENT_SOURCE = /^(dev|test|e2e)\/|^src\/.*\.test\./;
const HERMES_COMPILER = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);

function listSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source =>
    source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''),
  );
}

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const scriptPath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  runNodeScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const sources = listSources(sourceMapPath);
  assert(sources.includes('src/App.tsx'), `${sourceMapPath} lacks the app.`);
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE.test(source),
  );
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle contains development code: ${developmentSources.join(', ')}.`,
  );

  execFileSync(
    HERMES_COMPILER,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      scriptPath,
    ],
    { stdio: 'inherit' },
  );
  const megabytes = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  assert(
    megabytes <= MAX_BYTECODE_MEGABYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_MEGABYTES} MB.`,
  );
}

buildBundle('android');
buildBundle('ios');
