import type { StatisticsEntry } from '../../device/callMedia';

const POOR = { lossFraction: 0.1, roundTripSec: 1, sampleCount: 3 };
const RECOVERED = { lossFraction: 0.03, roundTripSec: 0.5, sampleCount: 5 };

/**
 * Judges a connection by its round-trip time and the loss of incoming audio, which still flows
 * after video has stopped. Separate thresholds in each direction prevent oscillation.
 */
export class QualityMonitor {
  isPoor = false;
  private consecutiveCount = 0;
  private totals = { packetsLost: 0, packetsReceived: 0 };

  addSample(entries: StatisticsEntry[]): void {
    const { packetsLost = 0, packetsReceived = 0 } =
      entries.find(
        ({ type, kind }) => type === 'inbound-rtp' && kind === 'audio',
      ) ?? {};
    const lostCount = Math.max(0, packetsLost - this.totals.packetsLost);
    const receivedCount = packetsReceived - this.totals.packetsReceived;
    const lossFraction = lostCount / Math.max(1, lostCount + receivedCount);
    this.totals = { packetsLost, packetsReceived };

    const transport = entries.find(({ type }) => type === 'transport');
    const roundTripSec =
      entries.find(({ id }) => id === transport?.selectedCandidatePairId)
        ?.currentRoundTripTime ?? 0;

    const limits = this.isPoor ? RECOVERED : POOR;
    const isSamplePoor =
      lossFraction >= limits.lossFraction ||
      roundTripSec >= limits.roundTripSec;
    this.consecutiveCount =
      isSamplePoor === this.isPoor ? 0 : this.consecutiveCount + 1;
    if (this.consecutiveCount >= limits.sampleCount) {
      this.isPoor = isSamplePoor;
      this.consecutiveCount = 0;
    }
  }
}
