/** Starts the `dev` stack, or with the argument `e2e` a freshly seeded one with a bundled preview and no Metro. */
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');
const { buildPreview } = require('./buildPreview');
const { getInstance } = require('./instance');

const kind = process.argv[2] ?? 'dev';
const {
  host,
  ports,
  apiUrl,
  previewUrl,
  dataDirectory,
  previewDirectory,
  serverDirectory,
  environment,
} = getInstance(kind);
const python = path.join(serverDirectory, '.venv/bin/python');

if (!fs.existsSync(python)) {
  console.error(
    'The server packages are missing: run `poetry -C server install`.',
  );
  process.exit(1);
}
Object.assign(process.env, environment);
fs.mkdirSync(dataDirectory, { recursive: true });

const preparation = spawnSync(
  python,
  ['-m', 'dev.prepare', ...(kind === 'e2e' ? ['--reset'] : [])],
  { cwd: serverDirectory, stdio: 'inherit' },
);
if (preparation.status !== 0) {
  process.exit(1);
}

// A bundle loads in a few requests, and the dev server's modules in hundreds for every test.
if (kind === 'e2e') {
  buildPreview();
}
const viteCommand =
  kind === 'e2e' ? `vite preview --outDir "${previewDirectory}"` : 'vite';

const serverCommands = {
  api: `gunicorn dev.wsgi:app --worker-class gevent --bind ${host}:${ports.api} --reload --graceful-timeout 1 --no-control-socket`,
  worker:
    'celery --quiet --app dev.wsgi:celery worker --pool threads --concurrency 4 --without-mingle --without-gossip',
  beat: `celery --quiet --app dev.wsgi:celery beat --schedule "${path.join(dataDirectory, 'beat-schedule')}"`,
  smtp: 'dev.smtp_sink',
};
const commands = [
  ...Object.entries(serverCommands).map(([name, command]) => ({
    name,
    command: `exec .venv/bin/python -m ${command}`,
    cwd: serverDirectory,
  })),
  {
    name: 'preview',
    command: `${viteCommand} --host 127.0.0.1 --port ${ports.preview} --strictPort`,
  },
];
if (kind === 'dev') {
  commands.push({
    name: 'metro',
    command: `react-native start --host ${host} --no-interactive`,
  });
}

console.log(`Preview: ${previewUrl}\nAPI: ${apiUrl}`);
concurrently(commands, {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
}).result.catch(() => {
  process.exitCode = 1;
});
