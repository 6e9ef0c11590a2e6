import type { Schemas } from '../services/api/types';

export type PushMessage = Schemas['PushMessage'];

export interface PushGateway {
  /** Starts delivery for the session `token`, or stops it if `token` is null. */
  register(token: string | null): void;
  /** Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
