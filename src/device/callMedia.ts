/** The subset of the W3C WebRTC API that calls use. react-native-webrtc and browsers implement it. */
import type { Schemas } from '../services/api/types';

export type CameraFacing = 'user' | 'environment';

/** The sound that plays. `ringback` and `conversation` also keep the screen on. */
export type CallAudioMode = 'off' | 'ringtone' | 'ringback' | 'conversation';

export interface CallTrack {
  kind: string;
  enabled: boolean;
}

export interface CallStream {
  getTracks(): CallTrack[];
}

export interface SessionDescription {
  type: 'offer' | 'answer' | 'pranswer' | 'rollback';
  sdp: string;
}

export interface StatisticsEntry {
  id: string;
  type: string;
  kind?: string;
  selectedCandidatePairId?: string;
  currentRoundTripTime?: number;
  packetsLost?: number;
  packetsReceived?: number;
}

export interface PeerConnection {
  readonly connectionState: string;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: object | null }) => void,
  ): void;
  addEventListener(
    type: 'track',
    listener: (event: { streams: readonly CallStream[] }) => void,
  ): void;
  addTrack(track: CallTrack, stream: CallStream): unknown;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: object): Promise<void>;
  getStats(): Promise<{ values(): Iterable<StatisticsEntry> }>;
  close(): void;
}

export interface CallMedia {
  /** Opens the microphone and the front camera. The caller requests both permissions first. */
  openStream(): Promise<CallStream>;
  releaseStream(stream: CallStream): void;
  setCameraFacing(stream: CallStream, facing: CameraFacing): Promise<void>;
  /** The connection plays the peer's audio without a view. */
  createPeerConnection(iceServers: Schemas['IceServer'][]): PeerConnection;
  setAudioMode(mode: CallAudioMode): void;
}
