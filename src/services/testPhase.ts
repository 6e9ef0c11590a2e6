/** A test opens and closes by the clock, and no event reports it. */
import type { Schemas } from './api/types';

type TestSummary = Schemas['CourseTestSummary'];

const MIN_REFETCH_DELAY_MS = 5_000;
const MAX_REFETCH_DELAY_MS = 3_600_000;

export function getPhaseChangeTime(test: TestSummary): string | null {
  const times = {
    draft: null,
    scheduled: test.opensAt,
    open: test.closesAt,
    closed: null,
  };
  return times[test.phase];
}

/** Returns the delay until one of `tests` opens or closes, or false if none will. */
export function getRefetchDelay(tests: TestSummary[] = []): number | false {
  const delays = tests
    .flatMap(test => getPhaseChangeTime(test) ?? [])
    .map(time => Date.parse(time) - Date.now());
  return (
    delays.length > 0 &&
    Math.max(MIN_REFETCH_DELAY_MS, Math.min(MAX_REFETCH_DELAY_MS, ...delays))
  );
}
