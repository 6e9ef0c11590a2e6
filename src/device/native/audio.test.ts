import Sound from 'react-native-nitro-sound';
import { contentsByPath } from '../../../test/device/blobUtilMock';
import { audio } from './audio';

jest.mock('react-native-blob-util', () =>
  require('../../../test/device/blobUtilMock'),
);
jest.mock('expo-modules-core', () => ({ uuid: { v4: () => 'id' } }));
jest.mock('react-native-nitro-sound', () => ({
  addRecordBackListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopPlayer: jest.fn(),
  stopRecorder: jest.fn(),
}));

beforeEach(() => {
  contentsByPath.clear();
  Sound.startRecorder.mockImplementation(async path =>
    contentsByPath.set(path, 'AAC'),
  );
});

it('returns the recording as an MP4 audio file', async () => {
  await audio.startRecording(jest.fn());
  expect(await audio.stopRecording()).toEqual({
    uri: 'file:///app/Caches/id.m4a',
    name: 'voice.m4a',
    contentType: 'audio/mp4',
    sizeBytes: 3,
  });
});

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %d dB as level %d', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await audio.startRecording(onProgress);
  Sound.addRecordBackListener.mock.lastCall[0]({
    currentPosition: 100,
    currentMetering,
  });
  expect(onProgress).toHaveBeenCalledWith({ durationMs: 100, level });
});

it('deletes a cancelled recording even if the recorder fails to stop', async () => {
  await audio.startRecording(jest.fn());
  Sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
  await audio.cancelRecording();
  expect(contentsByPath.size).toBe(0);
});
