import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';
import {
  mediaDevices,
  RTCPeerConnection,
  type MediaStream,
} from 'react-native-webrtc';
import type { CallAudioMode, CallMedia } from '../callMedia';
import { startCallService, stopCallService } from './callService';

const VIDEO_FORMAT = { width: 960, height: 540, frameRate: 24 };
const VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];
/** Android pauses JavaScript timers in the background, so the native side also limits the ringtone. */
const RINGTONE_DURATION_SEC = 45;

function setAudioMode(mode: CallAudioMode): void {
  InCallManager.stopRingtone();
  InCallManager.stopRingback();
  if (mode === 'off') {
    InCallManager.stop();
    stopCallService();
  } else if (mode === 'ringtone') {
    InCallManager.startRingtone(
      '_DEFAULT_',
      VIBRATION_PATTERN_MS,
      'default',
      RINGTONE_DURATION_SEC,
    );
  } else {
    InCallManager.start({ media: 'video' });
    startCallService();
    if (mode === 'ringback') {
      InCallManager.startRingback('_DTMF_');
    }
  }
}

export const callMedia: CallMedia = {
  async openStream() {
    // Android 12 and later route audio to a Bluetooth headset only with this permission.
    // After a denial the call uses the speaker or a wired headset.
    if (Platform.OS === 'android') {
      await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
    }
    return mediaDevices.getUserMedia({
      audio: true,
      video: { ...VIDEO_FORMAT, facingMode: 'user' },
    });
  },
  // `track.stop()` only disables a track in this library. `release()` disposes of the capturer.
  releaseStream: (stream: MediaStream) => stream.release(),
  async setCameraFacing(stream: MediaStream, facingMode) {
    await stream
      .getVideoTracks()[0]
      ?.applyConstraints({ ...VIDEO_FORMAT, facingMode });
  },
  createPeerConnection: iceServers => new RTCPeerConnection({ iceServers }),
  setAudioMode,
};
