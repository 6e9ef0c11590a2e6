import { jest } from '@jest/globals';
import type {
  Audio,
  PlaybackListener,
  RecordingProgress,
} from '../../src/device/audio';
import { createLocalFile } from './files';

export function createFakeAudio() {
  let recordingListener: ((progress: RecordingProgress) => void) | undefined;
  let playbackListener: PlaybackListener | undefined;
  return {
    startRecording: jest.fn<Audio['startRecording']>(async listener => {
      recordingListener = listener;
    }),
    stopRecording: jest.fn(async () =>
      createLocalFile({ name: 'voice.m4a', contentType: 'audio/mp4' }),
    ),
    cancelRecording: jest.fn(async () => {}),
    startPlayback: jest.fn<Audio['startPlayback']>(async (_uri, listener) => {
      playbackListener = listener;
    }),
    pausePlayback: jest.fn(async () => {}),
    resumePlayback: jest.fn(async () => {}),
    seekPlayback: jest.fn<Audio['seekPlayback']>(async () => {}),
    stopPlayback: jest.fn(async () => {
      playbackListener = undefined;
    }),
    emitRecordingProgress: (progress: RecordingProgress) =>
      recordingListener?.(progress),
    emitPlaybackProgress: (positionMs: number) =>
      playbackListener?.onProgress(positionMs),
    emitPlaybackEnd: () => playbackListener?.onEnd(),
  };
}
