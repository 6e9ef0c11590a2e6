import { buildWaveform, resampleLevels } from './waveform';

it('keeps the peak of each interval', () => {
  expect(resampleLevels([1, 5, 2, 0], 2)).toEqual([5, 2]);
});

it('stretches a short recording', () => {
  expect(resampleLevels([1, 5], 4)).toEqual([1, 1, 5, 5]);
});

it('scales the loudest level to 100', () => {
  expect(new Set(buildWaveform([0.1, 0.2]))).toEqual(new Set([50, 100]));
});

it('gives silence a flat waveform', () => {
  expect(new Set(buildWaveform([0, 0]))).toEqual(new Set([0]));
});
