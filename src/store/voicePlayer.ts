/** The one voice note that is playing or paused. */
import { create } from 'zustand';
import type { Audio } from '../device/audio';
import { i18n } from '../i18n';
import { isOnline } from './connection';
import { showToast } from './toast';

interface VoicePlayerState {
  messageId: string | null;
  positionMs: number;
  isPlaying: boolean;
}

export const useVoicePlayer = create<VoicePlayerState>(() => ({
  messageId: null,
  positionMs: 0,
  isPlaying: false,
}));

function resetPlayer(): void {
  useVoicePlayer.setState(useVoicePlayer.getInitialState());
}

function isLoaded(messageId: string): boolean {
  return useVoicePlayer.getState().messageId === messageId;
}

/** Plays from `positionMs`, or from where the note was paused. Any other note stops. */
export async function playVoiceNote(
  audio: Audio,
  messageId: string,
  uri: string,
  positionMs?: number,
): Promise<void> {
  try {
    if (isLoaded(messageId)) {
      if (!useVoicePlayer.getState().isPlaying) {
        useVoicePlayer.setState({ isPlaying: true });
        await audio.resumePlayback();
      }
    } else {
      useVoicePlayer.setState({ messageId, positionMs: 0, isPlaying: true });
      await audio.startPlayback(uri, {
        onProgress: position =>
          isLoaded(messageId) &&
          useVoicePlayer.setState({ positionMs: position }),
        onEnd: () => isLoaded(messageId) && resetPlayer(),
      });
    }
    if (positionMs !== undefined && isLoaded(messageId)) {
      useVoicePlayer.setState({ positionMs });
      await audio.seekPlayback(positionMs);
    }
  } catch {
    // A start also rejects when a pause or another note interrupts it, which is no failure.
    if (isLoaded(messageId) && useVoicePlayer.getState().isPlaying) {
      resetPlayer();
      showToast(
        i18n.t(isOnline() ? 'chat.voice.playbackFailed' : 'common.offline'),
        'error',
      );
    }
  }
}

export async function pauseVoiceNote(audio: Audio): Promise<void> {
  useVoicePlayer.setState({ isPlaying: false });
  await audio.pausePlayback().catch(resetPlayer);
}

export async function stopVoiceNote(audio: Audio): Promise<void> {
  if (useVoicePlayer.getState().messageId) {
    resetPlayer();
    await audio.stopPlayback();
  }
}
