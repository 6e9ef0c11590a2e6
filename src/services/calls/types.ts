import type {
  CallMedia,
  CallStream,
  CameraFacing,
} from '../../device/callMedia';
import type { Schemas } from '../api/types';
import type { emitClientEvent, subscribeToServerEvent } from '../socket';

export type Call = Schemas['CallResponse'];

/** One account's connection to the server. */
export interface CallTransport {
  emit: typeof emitClientEvent;
  subscribe: typeof subscribeToServerEvent;
  fetchCurrentCall(): Promise<Schemas['CurrentCallResponse']>;
  fetchIceServers(): Promise<Schemas['IceServersResponse']>;
}

export interface CallDependencies {
  accountId: string;
  media: CallMedia;
  transport: CallTransport;
  generateId(): string;
}

export type CallPhase =
  'outgoing' | 'incoming' | 'connecting' | 'active' | 'reconnecting' | 'ended';

export type CallEnding =
  | 'completed'
  | 'cancelled'
  | 'declined'
  | 'busy'
  | 'unanswered'
  | 'missed'
  | 'answeredElsewhere'
  | 'connectionLost'
  | 'failed';

/** The payload of a `media` signal. */
export interface MediaState {
  isMicrophoneOn: boolean;
  isVideoOn: boolean;
  isConnectionPoor: boolean;
}

export interface CallState {
  phase: CallPhase;
  ending: CallEnding | null;
  /** The cause of the `failed` ending. */
  errorCode: string | null;
  /** Epoch milliseconds on this device's clock. */
  answeredAt: number | null;
  endedAt: number | null;
  localStream: CallStream | null;
  remoteStream: CallStream | null;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  cameraFacing: CameraFacing;
  /** The camera is paused while the app is in the background. */
  isInBackground: boolean;
  /** `recovered` lasts while the camera that a poor connection turned off is still off. */
  quality: 'good' | 'poor' | 'recovered';
  peerMedia: MediaState;
}
