import type { PeerConnection } from '../../device/callMedia';
import type { Schemas } from '../api/types';

type SignalType = Schemas['CallSignal']['type'];

/** The payload of an `offer` signal, and of the `answer` to it. */
interface DescriptionSignal {
  revision: number;
  sdp: string;
}

const OFFER_RETRY_INTERVAL_MS = 8000;

/**
 * Exchanges descriptions and candidates. Only the caller offers, so offers never collide.
 * A lost signal or a network change is repaired by the caller's next offer, which restarts ICE.
 */
export class Negotiator {
  private revision = 0;
  private offeredAt = -Infinity;
  private operations: Promise<void> = Promise.resolve();

  constructor(
    private readonly connection: PeerConnection,
    private readonly sendSignal: (type: SignalType, payload: object) => void,
  ) {
    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) {
        sendSignal('candidate', candidate);
      }
    });
  }

  /** Does nothing while the previous offer may still succeed. */
  sendOffer(): void {
    if (Date.now() - this.offeredAt < OFFER_RETRY_INTERVAL_MS) {
      return;
    }
    this.offeredAt = Date.now();
    this.enqueue(async () => {
      const iceRestart = this.revision > 0;
      const offer = await this.connection.createOffer({ iceRestart });
      await this.publishDescription('offer', ++this.revision, offer);
    });
  }

  handleSignal(type: Exclude<SignalType, 'media'>, data: string): void {
    this.enqueue(async () => {
      if (type === 'candidate') {
        await this.connection.addIceCandidate(JSON.parse(data));
        return;
      }
      const { revision, sdp }: DescriptionSignal = JSON.parse(data);
      if (type === 'offer') {
        await this.connection.setRemoteDescription({ type, sdp });
        const answer = await this.connection.createAnswer();
        await this.publishDescription('answer', revision, answer);
      } else if (revision === this.revision) {
        await this.connection.setRemoteDescription({ type, sdp });
      }
    });
  }

  /** Sends before `setLocalDescription` starts gathering, so the description precedes its candidates. */
  private publishDescription(
    type: 'offer' | 'answer',
    revision: number,
    { sdp = '' }: { sdp?: string },
  ): Promise<void> {
    this.sendSignal(type, { revision, sdp } satisfies DescriptionSignal);
    return this.connection.setLocalDescription({ type, sdp });
  }

  /** A stale or malformed signal fails alone. If no offer succeeds, the session's timeout ends the call. */
  private enqueue(operation: () => Promise<void>): void {
    this.operations = this.operations.then(operation).catch(() => {});
  }
}
