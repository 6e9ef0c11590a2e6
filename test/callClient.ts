/** A `CallClient` on the fake socket server, without the app. Tests that use it run on fake timers. */
import { CallClient } from '../src/services/calls/CallClient';
import {
  emitClientEvent,
  openSocket,
  subscribeToServerEvent,
} from '../src/services/socket';
import { addCall, getOpenCall, publishCall } from './api/handlers/calls';
import { TEACHER_ID } from './api/handlers/profile';
import { createFakeCallMedia } from './device/callMedia';
import { socketServer } from './socketServer';

export function advanceSeconds(seconds = 0) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

export function getSentSignals(type: string) {
  const signals = socketServer.getReceivedPayloads('call:signal') as {
    type: string;
    data: string;
  }[];
  return signals
    .filter(signal => signal.type === type)
    .map(signal => JSON.parse(signal.data));
}

async function createCallClient() {
  const media = createFakeCallMedia();
  const client = new CallClient({
    accountId: TEACHER_ID,
    media,
    generateId: () => 'own-call',
    transport: {
      emit: emitClientEvent,
      subscribe: subscribeToServerEvent,
      fetchCurrentCall: async () => ({ call: getOpenCall() }),
      fetchIceServers: async () => ({ iceServers: [] }),
    },
  });
  const closeSocket = openSocket('http://api.test', 'test-token');
  const stopListening = client.listen();
  await advanceSeconds();

  const getSession = () => client.store.getState().session!;

  async function startCall() {
    client.startCall('conversation');
    await advanceSeconds();
  }

  return {
    client,
    media,
    getSession,
    getState: () => getSession().store.getState(),
    startCall,
    async receiveCall() {
      addCall();
      await client.synchronize();
      await advanceSeconds();
    },
    async connectCall() {
      await startCall();
      publishCall({ status: 'active' });
      await advanceSeconds();
      media.getLastConnection().establish();
    },
    dispose() {
      stopListening();
      closeSocket();
    },
  };
}

/** Returns an object that holds a new client in each test of the file. */
export function setUpCallClient() {
  const fixture = {} as Awaited<ReturnType<typeof createCallClient>>;
  beforeEach(async () => {
    jest.useFakeTimers();
    Object.assign(fixture, await createCallClient());
  });
  afterEach(() => {
    fixture.dispose();
    jest.useRealTimers();
  });
  return fixture;
}
