import { useEffect, useMemo } from 'react';
import { CallClient } from '../../../src/services/calls/CallClient';
import type { CallTransport } from '../../../src/services/calls/types';
import { createCallMedia } from '../../device/callMedia';
import { useStudent } from './StudentContext';
import { emitStudentEvent, useStudentSocket } from './studentSocket';

/** Runs the app's call logic as the selected student. */
export function useStudentCalls(): CallClient {
  const { accountId, api } = useStudent();
  const socket = useStudentSocket();

  const client = useMemo(() => {
    const transport: CallTransport = {
      emit: (name, payload) => emitStudentEvent(socket, name, payload),
      subscribe(name: string, handler) {
        socket.on(name, handler);
        return () => socket.off(name, handler);
      },
      fetchCurrentCall: async () => (await api.get('/calls/current')).data,
      fetchIceServers: async () => (await api.get('/calls/ice-servers')).data,
    };
    return new CallClient({
      accountId,
      transport,
      media: createCallMedia(),
      generateId: () => crypto.randomUUID(),
    });
  }, [accountId, api, socket]);

  useEffect(() => {
    const synchronize = (): Promise<void> => client.synchronize();
    const stopListening = client.listen();
    socket.on('connect', synchronize).on('push', synchronize);
    return () => {
      socket.off('connect', synchronize).off('push', synchronize);
      stopListening();
    };
  }, [client, socket]);

  return client;
}
