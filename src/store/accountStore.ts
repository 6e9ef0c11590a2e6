import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from '../services/storage';

const stores: { restore(): Promise<void> | void; reset(): void }[] = [];

/** Creates a persisted store that is restored before the first frame and reset on sign-out. */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => accountStorage),
      skipHydration: true,
    }),
  );
  stores.push({
    restore: () => store.persist.rehydrate(),
    reset: () => store.setState(initialState, true),
  });
  return store;
}

export async function restoreAccountStores(): Promise<void> {
  await Promise.all(stores.map(store => store.restore()));
}

export function resetAccountStores(): void {
  stores.forEach(store => store.reset());
}
