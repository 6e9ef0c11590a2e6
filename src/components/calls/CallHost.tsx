import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { navigationRef } from '../../navigation/navigationRef';
import { api } from '../../services/api/client';
import { CallClient } from '../../services/calls/CallClient';
import type { CallSession } from '../../services/calls/CallSession';
import type { CallTransport } from '../../services/calls/types';
import {
  emitClientEvent,
  subscribeToServerEvent,
  useSocketState,
} from '../../services/socket';
import { useCall } from '../../store/call';
import { useSession } from '../../store/session';

const transport: CallTransport = {
  emit: emitClientEvent,
  subscribe: subscribeToServerEvent,
  fetchCurrentCall: () => api.get('/calls/current'),
  fetchIceServers: () => api.get('/calls/ice-servers'),
};

function showIncomingCall({ conversationId, store }: CallSession): void {
  if (store.getState().phase === 'incoming') {
    Keyboard.dismiss();
    navigationRef.navigate(
      'Call',
      { conversationId, isIncoming: true },
      { pop: true },
    );
  }
}

/** Owns the teacher's `CallClient`, and opens the call screen when a call comes in. */
export function CallHost(): null {
  const { callMedia: media, generateId, pushGateway } = useDevice();
  const accountId = useSession(state => state.accountId);

  useEffect(() => {
    if (!accountId) {
      return undefined;
    }
    const client = new CallClient({ accountId, media, transport, generateId });
    // iOS reports `inactive` under a system prompt, when the camera still runs.
    const appStateSubscription = AppState.addEventListener('change', state => {
      client.openSession?.setInBackground(state === 'background');
      if (state === 'active') {
        void client.synchronize();
      }
    });
    const cleanups = [
      client.listen(),
      client.store.subscribe(
        ({ session }) => session && showIncomingCall(session),
      ),
      pushGateway.onMessage(
        ({ type }) => type === 'call' && client.synchronize(),
      ),
      useSocketState.subscribe(
        ({ isConnected }) => isConnected && client.synchronize(),
      ),
      () => appStateSubscription.remove(),
      () => useCall.setState({ client: null }),
    ];
    useCall.setState({ client });
    return () => cleanups.forEach(cleanup => cleanup());
  }, [accountId, generateId, media, pushGateway]);

  return null;
}
