import { create } from 'zustand';
import type { CallClient } from '../services/calls/CallClient';

export const useCall = create(() => ({
  /** Null while no teacher is signed in. */
  client: null as CallClient | null,
  isScreenFocused: false,
}));
