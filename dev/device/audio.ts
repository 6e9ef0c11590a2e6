import type { Audio } from '../../src/device/audio';
import { createLocalFile } from './blobs';

const PROGRESS_INTERVAL_MS = 100;

const player = document.createElement('audio');
let finishRecording: (() => Promise<Blob>) | null = null;

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(1, Math.max(...samples.map(Math.abs)));
}

export const audio: Audio = {
  async startRecording(onProgress) {
    await audio.stopPlayback();
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
    const startTime = performance.now();
    const timer = setInterval(
      () =>
        onProgress({
          durationMs: Math.round(performance.now() - startTime),
          level: measureLevel(analyser),
        }),
      PROGRESS_INTERVAL_MS,
    );
    recorder.start();
    finishRecording = () =>
      new Promise(resolve => {
        finishRecording = null;
        clearInterval(timer);
        recorder.ondataavailable = event => resolve(event.data);
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        void context.close();
      });
  },
  async stopRecording() {
    if (!finishRecording) {
      throw new Error('stopRecording requires an active recording.');
    }
    return createLocalFile(
      new File([await finishRecording()], 'voice.webm', { type: 'audio/webm' }),
    );
  },
  async cancelRecording() {
    await finishRecording?.();
  },
  async startPlayback(uri, listener) {
    player.src = uri;
    player.ontimeupdate = () => listener.onProgress(player.currentTime * 1000);
    player.onended = () => listener.onEnd();
    await player.play();
  },
  pausePlayback: async () => player.pause(),
  resumePlayback: () => player.play(),
  async seekPlayback(positionMs) {
    player.currentTime = positionMs / 1000;
  },
  async stopPlayback() {
    player.ontimeupdate = player.onended = null;
    player.pause();
  },
};
