/** Calls on the browser's WebRTC. There is no ringtone. */
import type { CallMedia } from '../../src/device/callMedia';
import { getSetting, subscribeToSetting } from '../settings';

const POOR_ROUND_TRIP_SEC = 2;

/** Reports the dev panel's network settings. The packets themselves are not affected. */
class PreviewPeerConnection extends RTCPeerConnection {
  private readonly unsubscribe = subscribeToSetting('airplaneMode', () =>
    this.dispatchEvent(new Event('connectionstatechange')),
  );

  get connectionState(): RTCPeerConnectionState {
    return getSetting('airplaneMode') ? 'disconnected' : super.connectionState;
  }

  async getStats(): Promise<RTCStatsReport> {
    const report = await super.getStats();
    if (!getSetting('poorConnection')) {
      return report;
    }
    return new Map(
      [...report].map(([id, entry]) => [
        id,
        { ...entry, currentRoundTripTime: POOR_ROUND_TRIP_SEC },
      ]),
    );
  }

  close(): void {
    this.unsubscribe();
    super.close();
  }
}

export function createCallMedia(Connection = RTCPeerConnection): CallMedia {
  return {
    openStream: () =>
      navigator.mediaDevices.getUserMedia({ audio: true, video: true }),
    releaseStream: (stream: MediaStream) =>
      stream.getTracks().forEach(track => track.stop()),
    setCameraFacing: (stream: MediaStream, facingMode) =>
      stream.getVideoTracks()[0]!.applyConstraints({ facingMode }),
    createPeerConnection(iceServers) {
      const connection = new Connection({ iceServers });
      const speaker = Object.assign(new Audio(), { autoplay: true });
      connection.addEventListener('track', ({ track }) => {
        if (track.kind === 'audio') {
          speaker.srcObject = new MediaStream([track]);
        }
      });
      return connection;
    },
    setAudioMode() {},
  };
}

export const callMedia = createCallMedia(PreviewPeerConnection);
