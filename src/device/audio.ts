import type { LocalFile } from './files';

export interface RecordingProgress {
  durationMs: number;
  /** Input level from 0 to 1. */
  level: number;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** One recorder and one player. Starting either stops what was playing. */
export interface Audio {
  /** The caller requests the microphone permission first. */
  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  stopRecording(): Promise<LocalFile>;
  /** Stops the recorder and deletes its file. */
  cancelRecording(): Promise<void>;
  /** `uri` is an http(s) URL or a local file's URI. */
  startPlayback(uri: string, listener: PlaybackListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekPlayback(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
}
