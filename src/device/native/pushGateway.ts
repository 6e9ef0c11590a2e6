import { subscribeToServerEvent } from '../../services/socket';
import type { PushGateway } from '../push';

/** Delivers the `push` event of the session's socket, so messages arrive only while the app runs. */
export function createSocketPushGateway(): PushGateway {
  let isRegistered = false;
  return {
    register(token) {
      isRegistered = token !== null;
    },
    onMessage: handler =>
      subscribeToServerEvent('push', message => {
        if (isRegistered) {
          handler(message);
        }
      }),
  };
}
