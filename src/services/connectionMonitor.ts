import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Connectivity } from '../device/system';
import { isOnline, useConnection } from '../store/connection';
import { api } from './api/client';

const PROBE_INTERVAL_MS = 4000;

/** Sends a request only for its effect on `isServerReachable`. */
export function checkServer(): void {
  api.get('/health').catch(() => undefined);
}

/** Tracks the network, the server and the foreground state. Returns the function that stops it. */
export function monitorConnection(connectivity: Connectivity): () => void {
  const unsubscribeFromState = useConnection.subscribe(state =>
    onlineManager.setOnline(isOnline(state)),
  );
  const unsubscribeFromNetwork = connectivity.subscribe(hasNetwork => {
    if (hasNetwork !== useConnection.getState().hasNetwork) {
      useConnection.setState({ hasNetwork, isServerReachable: true });
    }
  });
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  const probeTimer = setInterval(() => {
    const { hasNetwork, isServerReachable } = useConnection.getState();
    if (hasNetwork && !isServerReachable && focusManager.isFocused()) {
      checkServer();
    }
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromState();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
