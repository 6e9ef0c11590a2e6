import { useEffect, useRef } from 'react';
import { invalidateSubmissionViews } from '../../hooks/queries/reviews';
import { useServerEvent } from '../../hooks/useServerEvent';

// A class submits together when its time runs out.
const REFRESH_DELAY_MS = 500;

/** Refreshes results and ratings once per burst of submissions or enrollment changes. */
export function GradingSync(): null {
  const refreshTimer = useRef<ReturnType<typeof setTimeout> | undefined>(
    undefined,
  );

  function scheduleRefresh(): void {
    refreshTimer.current ??= setTimeout(() => {
      refreshTimer.current = undefined;
      void invalidateSubmissionViews();
    }, REFRESH_DELAY_MS);
  }

  useServerEvent('submission:new', scheduleRefresh);
  useServerEvent('enrollment:changed', scheduleRefresh);
  useEffect(() => () => clearTimeout(refreshTimer.current), []);
  return null;
}
