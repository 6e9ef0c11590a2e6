import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { queryClient } from '../services/queryClient';
import { openSocket, useSocketState } from '../services/socket';
import { useConnection } from '../store/connection';
import { useSession } from '../store/session';

/** Keeps the socket open while the teacher is signed in and the phone has a network. */
export function useSocketConnection(): void {
  const { apiUrl } = useDevice();
  const token = useSession(state => state.token);
  const hasNetwork = useConnection(state => state.hasNetwork);

  useEffect(
    () => (token && hasNetwork ? openSocket(apiUrl, token) : undefined),
    [apiUrl, token, hasNetwork],
  );

  // Any cached response may have missed an event while the socket was closed.
  useEffect(
    () =>
      useSocketState.subscribe(({ isConnected }) => {
        if (isConnected) {
          void queryClient.invalidateQueries(undefined, {
            cancelRefetch: false,
          });
        }
      }),
    [],
  );
}
