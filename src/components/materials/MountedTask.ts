import { useEffect, useEffectEvent } from 'react';

export interface MountedTaskProps {
  run(signal: AbortSignal): Promise<void>;
}

/** Calls `run` once on mount, and aborts it on unmount. Give each task a `key`. */
export function MountedTask({ run }: MountedTaskProps): null {
  const start = useEffectEvent(run);
  useEffect(() => {
    const controller = new AbortController();
    void start(controller.signal);
    return () => controller.abort();
  }, []);
  return null;
}
