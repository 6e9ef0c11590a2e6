import { buildStatistics } from '../../../test/device/callMedia';
import { QualityMonitor } from './QualityMonitor';

/** Each sample covers 100 packets, so a value is a loss percentage. */
function judgeLoss(...lostCounts: number[]) {
  const monitor = new QualityMonitor();
  const totals = { packetsLost: 0, packetsReceived: 0 };
  for (const lostCount of lostCounts) {
    totals.packetsLost += lostCount;
    totals.packetsReceived += 100 - lostCount;
    monitor.addSample(buildStatistics(totals));
  }
  return monitor.isPoor;
}

it('is poor after three samples with 10% loss', () => {
  expect(judgeLoss(10, 10, 10)).toBe(true);
});

it('tolerates short bursts of loss', () => {
  expect(judgeLoss(40, 40, 0, 40, 40)).toBe(false);
});

it('recovers after five clean samples', () => {
  expect(judgeLoss(50, 50, 50, 0, 0, 0, 0, 0)).toBe(false);
});

it('stays poor while the loss is between the thresholds', () => {
  expect(judgeLoss(50, 50, 50, 5, 5, 5, 5, 5)).toBe(true);
});

it.each([
  ['P', true],
  ['unused', false],
])('with a slow candidate pair %s, isPoor is %s', (id, expected) => {
  const monitor = new QualityMonitor();
  const slowPair = { id, type: 'candidate-pair', currentRoundTripTime: 1.2 };
  for (let index = 0; index < 3; index++) {
    monitor.addSample([slowPair, ...buildStatistics()]);
  }
  expect(monitor.isPoor).toBe(expected);
});
