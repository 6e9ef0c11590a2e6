import type { Page } from '@playwright/test';
import type { Account } from './accounts';
import { launchApp } from './app';
import { instance } from './environment';

// The reminder sweep runs every 30 seconds.
export const REMINDER_TIMEOUT_MS = 50_000;

// The Socket.IO packet with which the server accepts a connection.
const CONNECT_PACKET = '40';

/** Launches the app and waits for its socket, because an earlier push is never delivered. */
export async function launchConnectedApp(
  page: Page,
  teacher: Account,
): Promise<void> {
  const connection = new Promise<void>(resolve =>
    page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => {
        if (
          socket.url().includes(`:${instance.ports.api}/`) &&
          String(payload).startsWith(CONNECT_PACKET)
        ) {
          resolve();
        }
      }),
    ),
  );
  await launchApp(page, teacher);
  await connection;
}
