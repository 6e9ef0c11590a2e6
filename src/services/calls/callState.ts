/** The initial state of a call, and the transitions that have no side effect. */
import type { Call, CallEnding, CallState, MediaState } from './types';

const ENDINGS: Record<
  NonNullable<Call['endReason']>,
  { caller: CallEnding; callee: CallEnding }
> = {
  hung_up: { caller: 'completed', callee: 'completed' },
  connection_lost: { caller: 'connectionLost', callee: 'connectionLost' },
  declined: { caller: 'declined', callee: 'cancelled' },
  cancelled: { caller: 'cancelled', callee: 'missed' },
  timeout: { caller: 'unanswered', callee: 'missed' },
  busy: { caller: 'busy', callee: 'missed' },
};

export function getEnding(
  reason: NonNullable<Call['endReason']>,
  isCaller: boolean,
): CallEnding {
  return ENDINGS[reason][isCaller ? 'caller' : 'callee'];
}

export function createCallState(isCaller: boolean): CallState {
  return {
    phase: isCaller ? 'outgoing' : 'incoming',
    ending: null,
    errorCode: null,
    answeredAt: null,
    endedAt: null,
    localStream: null,
    remoteStream: null,
    isMicrophoneOn: true,
    isCameraOn: true,
    cameraFacing: 'user',
    isInBackground: false,
    quality: 'good',
    peerMedia: {
      isMicrophoneOn: true,
      isVideoOn: true,
      isConnectionPoor: false,
    },
  };
}

/** Returns null if `data` is not the JSON of an object. */
export function parseMediaState(data: string): MediaState | null {
  try {
    const { isMicrophoneOn, isVideoOn, isConnectionPoor } = JSON.parse(data);
    return {
      isMicrophoneOn: isMicrophoneOn === true,
      isVideoOn: isVideoOn === true,
      isConnectionPoor: isConnectionPoor === true,
    };
  } catch {
    return null;
  }
}
