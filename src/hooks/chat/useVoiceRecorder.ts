import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { buildWaveform } from '../../services/chat/waveform';
import { showToast } from '../../store/toast';
import { stopVoiceNote } from '../../store/voicePlayer';
import type { PermissionState } from '../usePermission';
import { useIsScreenVisible } from './useIsScreenVisible';

const MAX_DURATION_MS = 5 * 60 * 1000;
const MIN_DURATION_MS = 500;

export interface VoiceNote {
  file: LocalFile;
  durationSec: number;
  waveform: number[];
}

export interface Recording {
  durationMs: number;
  levels: number[];
  /** The microphone is off, and the note waits to be sent or deleted. */
  isStopped: boolean;
}

export interface VoiceRecorder {
  recording: Recording | null;
  startRecording(): void;
  sendRecording(): Promise<void>;
  cancelRecording(): Promise<void>;
}

interface RecorderSession {
  /** Resolves to whether the recorder started. Every later step waits for it. */
  startup: Promise<boolean>;
  result: Promise<LocalFile | null> | null;
  durationMs: number;
  levels: number[];
}

export function useVoiceRecorder(
  permission: PermissionState,
  onSend: (note: VoiceNote) => Promise<void>,
): VoiceRecorder {
  const { t } = useTranslation();
  const { audio } = useDevice();
  const [recording, setRecording] = useState<Recording | null>(null);
  const activeSession = useRef<RecorderSession | null>(null);

  function renderSession(session: RecorderSession): void {
    if (activeSession.current === session) {
      const { durationMs, levels, result } = session;
      setRecording({ durationMs, levels, isStopped: result !== null });
    }
  }

  function takeSession(): RecorderSession | null {
    const session = activeSession.current;
    activeSession.current = null;
    setRecording(null);
    return session;
  }

  function reportFailure(): null {
    takeSession();
    showToast(t('chat.voice.recordingFailed'), 'error');
    return null;
  }

  function stopRecorder(session: RecorderSession): Promise<LocalFile | null> {
    session.result ??= audio.stopRecording().catch(reportFailure);
    renderSession(session);
    return session.result;
  }

  async function startRecorder(session: RecorderSession): Promise<boolean> {
    if (!(await permission.requestPermissions('microphone'))) {
      takeSession();
      return false;
    }
    await stopVoiceNote(audio);
    await audio.startRecording(({ durationMs, level }) => {
      session.durationMs = Math.min(durationMs, MAX_DURATION_MS);
      session.levels.push(level);
      renderSession(session);
      if (durationMs >= MAX_DURATION_MS) {
        void stopRecorder(session);
      }
    });
    renderSession(session);
    return true;
  }

  function startRecording(): void {
    if (!activeSession.current) {
      const session: RecorderSession = {
        startup: Promise.resolve(false),
        result: null,
        durationMs: 0,
        levels: [],
      };
      activeSession.current = session;
      session.startup = startRecorder(session).catch(() =>
        Boolean(reportFailure()),
      );
    }
  }

  async function cancelRecording(): Promise<void> {
    if (await takeSession()?.startup) {
      await audio.cancelRecording();
    }
  }

  async function sendRecording(): Promise<void> {
    const session = takeSession();
    if (!session || !(await session.startup)) {
      return;
    }
    if (session.durationMs < MIN_DURATION_MS) {
      showToast(t('chat.voice.tooShort'), 'error');
      await audio.cancelRecording();
      return;
    }
    const file = await stopRecorder(session);
    if (file) {
      const durationSec = Math.round(session.durationMs / 1000);
      await onSend({
        file,
        durationSec,
        waveform: buildWaveform(session.levels),
      });
    }
  }

  // A call or a switch to another app releases the microphone and keeps what was recorded.
  const isVisible = useIsScreenVisible();
  const interruptRecording = useEffectEvent(() => {
    if (activeSession.current && recording) {
      void stopRecorder(activeSession.current);
    }
  });
  useEffect(() => {
    if (!isVisible) {
      interruptRecording();
    }
  }, [isVisible]);

  const releaseRecorder = useEffectEvent(cancelRecording);
  useEffect(
    () => () => {
      void releaseRecorder();
    },
    [],
  );

  return { recording, startRecording, sendRecording, cancelRecording };
}
