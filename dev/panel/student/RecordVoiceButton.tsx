import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import type { RecordingProgress } from '../../../src/device/audio';
import { buildWaveform } from '../../../src/services/chat/waveform';
import { audio } from '../../device/audio';
import { getBlob } from '../../device/blobs';

export interface RecordVoiceButtonProps {
  onRecorded(note: {
    file: File;
    durationSec: number;
    waveform: number[];
  }): void;
}

/** Records from the computer's microphone. */
export function RecordVoiceButton({
  onRecorded,
}: RecordVoiceButtonProps): ReactElement {
  const [samples, setSamples] = useState<RecordingProgress[] | null>(null);
  const durationSec = Math.ceil((samples?.at(-1)?.durationMs ?? 1) / 1000);
  const toggle = useMutation({
    async mutationFn() {
      if (!samples) {
        await audio.startRecording(sample =>
          setSamples(current => current && [...current, sample]),
        );
        setSamples([]);
        return;
      }
      setSamples(null);
      const { uri, name, contentType } = await audio.stopRecording();
      const file = new File([getBlob(uri)], name, { type: contentType });
      onRecorded({
        file,
        durationSec,
        waveform: buildWaveform(samples.map(sample => sample.level)),
      });
    },
  });
  useEffect(
    () => () => {
      void audio.cancelRecording();
    },
    [],
  );

  return (
    <>
      <button
        className="grow"
        disabled={toggle.isPending}
        onClick={() => toggle.mutate()}
      >
        {samples ? `Send voice note (${durationSec} s)` : 'Record voice note'}
      </button>
      {toggle.error && (
        <span className="error" role="alert">
          {toggle.error.message}
        </span>
      )}
    </>
  );
}
