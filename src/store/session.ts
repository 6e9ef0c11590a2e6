import { create } from 'zustand';

interface SessionState {
  /** Null when nobody is signed in. */
  token: string | null;
  /** The owner of the data in `accountStorage`. It outlives an expired token. */
  accountId: string | null;
  isNewUser: boolean;
}

export const useSession = create<SessionState>(() => ({
  token: null,
  accountId: null,
  isNewUser: false,
}));
