import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../device/DeviceContext';
import type { PushMessage } from '../device/push';

export function usePushMessage(handler: (message: PushMessage) => void): void {
  const { pushGateway } = useDevice();
  const handleMessage = useEffectEvent(handler);
  useEffect(
    () => pushGateway.onMessage(message => handleMessage(message)),
    [pushGateway],
  );
}
