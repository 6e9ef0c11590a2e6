import { useEffect, useEffectEvent } from 'react';
import { subscribeToServerEvent, type ServerEvents } from '../services/socket';

export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => subscribeToServerEvent(name, payload => handleEvent(payload)),
    [name],
  );
}
