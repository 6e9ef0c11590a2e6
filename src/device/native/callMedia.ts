import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';
import {
  mediaDevices,
  RTCPeerConnection,
  type MediaStream,
} from 'react-native-webrtc';
import type { CallAudioMode, CallMedia } from '../callMedia';

const VIDEO_FORMAT = { width: 960, height: 540, frameRate: 24 };
const VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];
const UNLIMITED_DURATION = -1;

function setAudioMode(mode: CallAudioMode): void {
  InCallManager.stopRingtone();
  InCallManager.stopRingback();
  if (mode === 'off') {
    InCallManager.stop();
  } else if (mode === 'ringtone') {
    InCallManager.startRingtone(
      '_DEFAULT_',
      VIBRATION_PATTERN_MS,
      'default',
      UNLIMITED_DURATION,
    );
  } else {
    InCallManager.start({ media: 'video' });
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
