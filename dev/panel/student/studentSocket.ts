import { useEffect, useState } from 'react';
import { io, type Socket } from 'socket.io-client';
import { ApiError } from '../../../src/services/api/ApiError';
import type { Schemas } from '../../../src/services/api/types';
import { API_URL } from '../../settings';
import { useStudent } from './StudentContext';

type ClientEvents = Schemas['ClientEvents'];

/** Returns a socket of the selected student, which is open while the component is mounted. */
export function useStudentSocket(): Socket {
  const { token } = useStudent();
  const [socket] = useState(() =>
    io(API_URL, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
    }),
  );
  useEffect(() => {
    socket.connect();
    return () => {
      socket.disconnect();
    };
  }, [socket]);
  return socket;
}

export async function emitStudentEvent<Name extends keyof ClientEvents>(
  socket: Socket,
  name: Name,
  payload: ClientEvents[Name]['payload'],
): Promise<ClientEvents[Name]['result']> {
  const { data, error } = await socket
    .timeout(10_000)
    .emitWithAck(name, payload);
  if (error) {
    throw new ApiError(error);
  }
  return data;
}
