import Sound, { type AudioSet } from 'react-native-nitro-sound';
import type { Audio } from '../audio';
import {
  createTemporaryPath,
  getFileSize,
  removeIfPresent,
} from './fileSystem';
import { convertPathToUri } from './uris';

/** Mono AAC for speech. The library's default is 192 kbps stereo. */
const RECORDING_OPTIONS: AudioSet = {
  AudioChannels: 1,
  AudioEncodingBitRate: 48_000,
  AudioSamplingRate: 44_100,
  AVFormatIDKeyIOS: 'aac',
  AVNumberOfChannelsKeyIOS: 1,
  AVSampleRateKeyIOS: 44_100,
};
const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;

let recordingPath: string | null = null;

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

async function stopRecorder(): Promise<void> {
  recordingPath = null;
  Sound.removeRecordBackListener();
  await Sound.stopRecorder();
}

export const audio: Audio = {
  async startRecording(onProgress) {
    await audio.cancelRecording();
    await audio.stopPlayback();
    const path = createTemporaryPath('.m4a');
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({
        durationMs: Math.round(currentPosition),
        level: convertDecibelsToLevel(currentMetering),
      }),
    );
    await Sound.startRecorder(path, RECORDING_OPTIONS, true);
    recordingPath = path;
  },

  async stopRecording() {
    const path = recordingPath;
    if (!path) {
      throw new Error('stopRecording requires an active recording.');
    }
    await stopRecorder();
    return {
      uri: convertPathToUri(path),
      name: 'voice.m4a',
      contentType: 'audio/mp4',
      sizeBytes: await getFileSize(path),
    };
  },

  async cancelRecording() {
    const path = recordingPath;
    if (path) {
      // Android's recorder rejects if it stops before its first sample, but is released.
      await stopRecorder().catch(() => {});
      await removeIfPresent(path);
    }
  },

  async startPlayback(uri, listener) {
    await audio.stopPlayback();
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addPlayBackListener(({ currentPosition }) =>
      listener.onProgress(currentPosition),
    );
    Sound.addPlaybackEndListener(() => listener.onEnd());
    await Sound.startPlayer(uri);
  },

  async pausePlayback() {
    await Sound.pausePlayer();
  },

  async resumePlayback() {
    await Sound.resumePlayer();
  },

  async seekPlayback(positionMs) {
    await Sound.seekToPlayer(positionMs);
  },

  async stopPlayback() {
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer();
  },
};
