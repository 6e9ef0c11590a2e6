import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { getInstance } from '../../dev/stack/instance';

export const instance = getInstance('e2e');

function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
    )
    .find(existsSync);
}

export const browserOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--disable-quic',
  ],
};

/** Runs a server module against the end-to-end stack, and returns its output. */
export function runPythonModule(...args: string[]): string {
  return execFileSync('.venv/bin/python', ['-m', ...args], {
    cwd: instance.serverDirectory,
    env: { ...process.env, ...instance.environment },
    encoding: 'utf8',
  });
}

/** Runs an operator's command, and returns its output. */
export function runFlaskCommand(...args: string[]): string {
  return runPythonModule('flask', '--app', 'dev.wsgi', ...args);
}
