const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const BASE_PORTS = {
  dev: { api: 8000, smtp: 8025, preview: 5173 },
  e2e: { api: 18000, smtp: 18200, preview: 18400, productionPreview: 18600 },
};

/**
 * Returns the ports and server environment of the `dev` or `e2e` stack.
 * PORT_OFFSET (0 to 199) selects other ports and data, so that stacks can run side by side.
 */
function getInstance(kind) {
  const offset = Number(process.env.PORT_OFFSET ?? 0);
  const name = `darsxona_${kind}${offset || ''}`;
  const host = process.env.DEV_HOST ?? '127.0.0.1';
  const ports = Object.fromEntries(
    Object.entries(BASE_PORTS[kind]).map(([key, port]) => [key, port + offset]),
  );
  const databaseUrl = new URL(
    process.env.DATABASE_URL ?? `postgresql:///${name}`,
  );
  if (kind === 'e2e') {
    databaseUrl.pathname = `/${name}`;
  }
  const apiUrl = `http://${host}:${ports.api}`;
  const dataDirectory = path.join(ROOT_DIRECTORY, '.dev-data', name);
  return {
    host,
    ports,
    apiUrl,
    previewUrl: `http://127.0.0.1:${ports.preview}`,
    dataDirectory,
    previewDirectory: path.join(dataDirectory, 'preview'),
    serverDirectory: path.join(ROOT_DIRECTORY, 'server'),
    environment: {
      DATABASE_URL: databaseUrl.href,
      REDIS_KEY_PREFIX: name,
      PUBLIC_URL: apiUrl,
      MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
      MAIL_PORT: String(ports.smtp),
      VITE_API_URL: apiUrl,
    },
  };
}

module.exports = { getInstance };
