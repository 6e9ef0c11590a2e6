import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** False from a request that got no response until the next response. */
  isServerReachable: boolean;
}

export const useConnection = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function isOnline(state = useConnection.getState()): boolean {
  return state.hasNetwork && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnection(isOnline);
}
