/** Reduces or stretches `levels` to `count` values, each the peak of its interval. */
export function resampleLevels(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.floor(((index + 1) * levels.length) / count);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}

const WAVEFORM_LENGTH = 48;

/** Converts recorded levels to a message's `waveform`, in which the loudest value is 100. */
export function buildWaveform(levels: number[]): number[] {
  const peaks = resampleLevels(levels, WAVEFORM_LENGTH);
  const maximum = Math.max(...peaks) || 1;
  return peaks.map(peak => Math.round((100 * peak) / maximum));
}
