import { jest } from '@jest/globals';
import type {
  CallMedia,
  CallStream,
  PeerConnection,
  StatisticsEntry,
} from '../../src/device/callMedia';

export function createFakeStream() {
  const audioTrack = { kind: 'audio', enabled: true };
  const videoTrack = { kind: 'video', enabled: true };
  return { audioTrack, videoTrack, getTracks: () => [audioTrack, videoTrack] };
}

export function buildStatistics({
  roundTripSec = 0.05,
  packetsLost = 0,
  packetsReceived = 0,
} = {}): StatisticsEntry[] {
  return [
    { id: 'T', type: 'transport', selectedCandidatePairId: 'P' },
    { id: 'P', type: 'candidate-pair', currentRoundTripTime: roundTripSec },
    {
      id: 'A',
      type: 'inbound-rtp',
      kind: 'audio',
      packetsLost,
      packetsReceived,
    },
  ];
}

class FakePeerConnection implements PeerConnection {
  connectionState = 'new';
  statistics = buildStatistics();
  private readonly listeners = new Map<string, (event: never) => void>();

  addTrack = jest.fn();
  createOffer = jest.fn<PeerConnection['createOffer']>(async () => ({
    sdp: 'offer-sdp',
  }));
  createAnswer = jest.fn(async () => ({ sdp: 'answer-sdp' }));
  setLocalDescription = jest.fn<PeerConnection['setLocalDescription']>(
    async () => {},
  );
  setRemoteDescription = jest.fn<PeerConnection['setRemoteDescription']>(
    async () => {},
  );
  addIceCandidate = jest.fn<PeerConnection['addIceCandidate']>(async () => {});
  getStats = async () => this.statistics;
  close = jest.fn(() => this.setState('closed'));

  addEventListener(type: string, listener: (event: never) => void) {
    this.listeners.set(type, listener);
  }

  dispatch(type: string, event = {}) {
    this.listeners.get(type)?.(event as never);
  }

  setState(state: string) {
    this.connectionState = state;
    this.dispatch('connectionstatechange');
  }

  /** Delivers the peer's stream and reports the connection as established. */
  establish() {
    this.dispatch('track', { streams: [createFakeStream()] });
    this.setState('connected');
  }
}

export function createFakeCallMedia() {
  const streams: ReturnType<typeof createFakeStream>[] = [];
  const releasedStreams = new Set<CallStream>();
  const connections: FakePeerConnection[] = [];
  return {
    openStream: jest.fn<CallMedia['openStream']>(async () => {
      const stream = createFakeStream();
      streams.push(stream);
      return stream;
    }),
    releaseStream: jest.fn((stream: CallStream) => {
      releasedStreams.add(stream);
    }),
    setCameraFacing: jest.fn<CallMedia['setCameraFacing']>(async () => {}),
    createPeerConnection: jest.fn<CallMedia['createPeerConnection']>(() => {
      const connection = new FakePeerConnection();
      connections.push(connection);
      return connection;
    }),
    setAudioMode: jest.fn<CallMedia['setAudioMode']>(),
    getLastStream: () => streams.at(-1)!,
    getLastConnection: () => connections.at(-1)!,
    countOpenStreams: () =>
      streams.filter(stream => !releasedStreams.has(stream)).length,
  };
}
