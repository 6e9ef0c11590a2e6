import { getRefetchDelay } from './testPhase';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') }));

afterEach(() => jest.useRealTimers());

it('refetches when the first test opens or closes', () => {
  const tests = [
    { phase: 'scheduled', opensAt: '2027-01-11T09:30:00Z' },
    { phase: 'open', closesAt: '2027-01-11T09:01:00Z' },
  ];

  expect(getRefetchDelay(tests)).toBe(60_000);
});

it('keeps refetching a test that is still open after closesAt', () => {
  expect(
    getRefetchDelay([{ phase: 'open', closesAt: '2027-01-11T08:59:00Z' }]),
  ).toBe(5000);
});

it('does not refetch a closed test', () => {
  expect(
    getRefetchDelay([{ phase: 'closed', closesAt: '2027-01-11T08:00:00Z' }]),
  ).toBe(false);
});
