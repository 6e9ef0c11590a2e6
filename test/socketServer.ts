/** A fake Socket.IO server. `socketClientModule` replaces socket.io-client in tests. */
import { EventEmitter } from 'node:events';
import type { Schemas } from '../src/services/api/types';
import type { ClientEvents, ServerEvents } from '../src/services/socket';

type Acknowledgement<Result> =
  { data: Result } | { error: Partial<Schemas['ErrorResponse']> };

const ANY_EVENT = Symbol('any event');
const handlers = new Map<string, (payload: never) => unknown>();
const received: { name: string; payload: unknown }[] = [];
let sockets: FakeSocket[] = [];
let isReachable = true;

class FakeSocket extends EventEmitter {
  active = true;
  connected = false;

  setConnected(connected: boolean) {
    if (connected !== this.connected) {
      this.connected = connected;
      this.emit(connected ? 'connect' : 'disconnect');
    }
  }

  connect() {
    this.active = true;
    void Promise.resolve().then(() =>
      this.setConnected(this.active && isReachable),
    );
    return this;
  }

  disconnect() {
    this.active = false;
    this.setConnected(false);
  }

  onAny(listener: (name: string, payload: unknown) => void) {
    this.on(ANY_EVENT, listener);
  }

  timeout() {
    return this;
  }

  async emitWithAck(name: string, payload: never) {
    received.push({ name, payload });
    const handler = handlers.get(name);
    if (!handler) {
      throw new Error(`The fake socket server has no handler for ${name}.`);
    }
    return handler(payload);
  }
}

export const socketClientModule = {
  io() {
    const socket = new FakeSocket().connect();
    sockets.push(socket);
    return socket;
  },
};

export const socketServer = {
  reset() {
    handlers.clear();
    received.length = 0;
    sockets = [];
    isReachable = true;
  },

  /** Acknowledges a client event. A handler that throws simulates a lost acknowledgement. */
  handle<Name extends keyof ClientEvents>(
    name: Name,
    handler: (
      payload: ClientEvents[Name]['payload'],
    ) =>
      | Acknowledgement<ClientEvents[Name]['result']>
      | Promise<Acknowledgement<ClientEvents[Name]['result']>>,
  ) {
    handlers.set(name, handler);
  },

  publish<Name extends keyof ServerEvents>(
    name: Name,
    payload: ServerEvents[Name],
  ) {
    sockets
      .filter(socket => socket.connected)
      .forEach(socket => socket.emit(ANY_EVENT, name, payload));
  },

  setReachable(reachable: boolean) {
    isReachable = reachable;
    sockets
      .filter(socket => socket.active)
      .forEach(socket => socket.setConnected(reachable));
  },

  getReceivedPayloads(name: keyof ClientEvents) {
    return received
      .filter(event => event.name === name)
      .map(event => event.payload);
  },
};
