import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { ApiError } from './api/ApiError';
import { expireToken } from './api/client';
import type { Schemas } from './api/types';
import { checkServer } from './connectionMonitor';

export type ServerEvents = Schemas['ServerEvents'];
export type ClientEvents = Schemas['ClientEvents'];

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 3000;

export const useSocketState = create(() => ({ isConnected: false }));

const handlers = new Map<string, Set<(payload: never) => void>>();
let socket: Socket | null = null;

/** Subscriptions outlive reconnections and sessions. Returns the unsubscribe function. */
export function subscribeToServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): () => void {
  const eventHandlers = handlers.get(name) ?? new Set();
  handlers.set(name, eventHandlers.add(handler));
  return () => {
    eventHandlers.delete(handler);
  };
}

/** Resolves to the server's acknowledgement. Nothing is buffered while disconnected. */
export async function emitClientEvent<Name extends keyof ClientEvents & string>(
  name: Name,
  payload: ClientEvents[Name]['payload'],
): Promise<ClientEvents[Name]['result']> {
  if (!socket?.connected) {
    throw new ApiError({
      code: 'offline',
      message: `${name} needs a connected socket.`,
    });
  }
  const acknowledgement:
    | { data: ClientEvents[Name]['result'] }
    | { error: Schemas['ErrorResponse'] } = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => ({
      error: { code: 'timeout', message: `${name} was not acknowledged.` },
    }));
  if ('error' in acknowledgement) {
    throw new ApiError(acknowledgement.error);
  }
  return acknowledgement.data;
}

/** Opens the session's only socket. Returns the function that closes it. */
export function openSocket(apiUrl: string, token: string): () => void {
  const openedSocket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout>;

  // socket.io reconnects by itself, except after the server refused or closed the socket.
  function reconnectIfInactive(): void {
    if (!openedSocket.active) {
      reconnectTimer = setTimeout(
        () => openedSocket.connect(),
        RECONNECT_DELAY_MS,
      );
    }
  }

  openedSocket.on('connect', () =>
    useSocketState.setState({ isConnected: true }),
  );
  openedSocket.on('disconnect', () => {
    useSocketState.setState({ isConnected: false });
    reconnectIfInactive();
  });
  openedSocket.on('connect_error', error => {
    if (error.message === 'unauthorized') {
      expireToken(token);
    } else {
      checkServer();
      reconnectIfInactive();
    }
  });
  openedSocket.onAny((name: string, payload: unknown) =>
    handlers.get(name)?.forEach(handler => handler(payload as never)),
  );
  socket = openedSocket;

  return () => {
    openedSocket.disconnect();
    clearTimeout(reconnectTimer);
    socket = null;
  };
}
