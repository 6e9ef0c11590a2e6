import { AppRegistry, NativeModules, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingback: jest.fn(),
  stopRingback: jest.fn(),
  stopRingtone: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: async () => mockStream },
}));

const mockTrack = { applyConstraints: jest.fn() };
const mockStream = { release: jest.fn(), getVideoTracks: () => [mockTrack] };
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { callMedia } = require('./callMedia');
const runServiceTask = registerTask.mock.calls[0][1]();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.CallService = { start: jest.fn() };
  callMedia.setAudioMode('off');
  jest.clearAllMocks();
});

it('requests Bluetooth access on Android', async () => {
  await callMedia.openStream();
  expect(request).toHaveBeenCalledWith(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
});

it('opens the stream although Bluetooth access is denied', async () => {
  request.mockResolvedValueOnce('blocked');
  expect(await callMedia.openStream()).toBe(mockStream);
});

it('disposes of the native capturer on release', () => {
  callMedia.releaseStream(mockStream);
  expect(mockStream.release).toHaveBeenCalled();
});

it('keeps the video format when the camera is switched', async () => {
  await callMedia.setCameraFacing(mockStream, 'environment');
  expect(mockTrack.applyConstraints).toHaveBeenCalledWith({
    facingMode: 'environment',
    width: 960,
    height: 540,
    frameRate: 24,
  });
});

it('stops the ringtone and the audio session when the call ends', () => {
  callMedia.setAudioMode('off');
  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  expect(InCallManager.stop).toHaveBeenCalled();
});

it('starts the foreground service once per call', () => {
  callMedia.setAudioMode('ringback');
  callMedia.setAudioMode('conversation');
  expect(NativeModules.CallService.start).toHaveBeenCalledTimes(1);
});

it('runs the service task until the call ends', async () => {
  const events = [];
  callMedia.setAudioMode('conversation');
  const task = runServiceTask().then(() => events.push('task resolved'));
  await Promise.resolve();

  events.push('call ended');
  callMedia.setAudioMode('off');
  await task;

  expect(events).toEqual(['call ended', 'task resolved']);
});

it('starts no service on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  callMedia.setAudioMode('conversation');
  expect(NativeModules.CallService.start).not.toHaveBeenCalled();
});
