import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  addCall,
  getOpenCall,
  publishCall,
  publishSignal,
} from '../../../test/api/handlers/calls';
import { addConversation } from '../../../test/api/handlers/chat';
import { createFakeDevice } from '../../../test/device';
import { openScreen, renderApp } from '../../../test/renderApp';
import { socketServer } from '../../../test/socketServer';
import { navigationRef } from '../../navigation/navigationRef';
import { endSession } from '../../services/session';
import { useSocketState } from '../../services/socket';
import { requestConfirmation } from '../../store/confirmation';

const findButton = (name: string) => screen.findByRole('button', { name });
const getRouteName = () => navigationRef.getCurrentRoute()?.name;

async function launchApp(device = createFakeDevice()) {
  const conversationId = addConversation().id;
  const { user } = await renderApp({ device });
  await waitFor(() => expect(useSocketState.getState().isConnected).toBe(true));
  return {
    device,
    user,
    conversationId,
    receiveCall() {
      const data = { callId: addCall({ conversationId }).id, conversationId };
      device.pushGateway.deliver({
        type: 'call',
        title: 'Madina Yusupova',
        body: '',
        data,
      });
    },
  };
}

async function startCall() {
  const app = await launchApp();
  await openScreen('Call', { conversationId: app.conversationId });
  await waitFor(() => expect(getOpenCall()).not.toBeNull());
  return app;
}

async function connectCall() {
  const app = await startCall();
  publishCall({ status: 'active' });
  app.device.callMedia.getLastConnection().establish();
  await screen.findByLabelText('Oʻquvchining videosi');
  return app;
}

function changeAppState(state: string) {
  return act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener(state)),
  );
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('shows who is calling', async () => {
  (await launchApp()).receiveCall();
  expect(
    await screen.findByRole('heading', { name: 'Madina Yusupova' }),
  ).toBeVisible();
});

it('shows a call that started ringing while the socket was closed', async () => {
  const { conversationId } = await launchApp();
  socketServer.setReachable(false);
  addCall({ conversationId });
  socketServer.setReachable(true);
  expect(await findButton('Javob berish')).toBeVisible();
});

it('shows a call that started ringing while the app was in the background', async () => {
  const { conversationId } = await launchApp();
  await changeAppState('background');
  addCall({ conversationId });
  await changeAppState('active');
  expect(await findButton('Javob berish')).toBeVisible();
});

it('hides an open dialog until the incoming call is over', async () => {
  const { user, receiveCall } = await launchApp();
  void requestConfirmation({ title: 'Savol', confirmLabel: 'Ha' });
  await findButton('Ha');

  receiveCall();
  await waitFor(() => expect(screen.queryByText('Savol')).toBeNull());
  await user.press(await findButton('Rad etish'));

  expect(await findButton('Ha')).toBeOnTheScreen();
});

it('explains a denied microphone and rings nobody', async () => {
  const { device, conversationId } = await launchApp();
  device.permissions.deny('microphone');
  await openScreen('Call', { conversationId });
  expect(await screen.findByText('Mikrofonga ruxsat kerak')).toBeVisible();
  expect(getOpenCall()).toBeNull();
});

it('can answer after the camera is allowed in Settings', async () => {
  const { device, user, receiveCall } = await launchApp();
  device.permissions.deny('camera');
  receiveCall();
  await user.press(await findButton('Javob berish'));
  await screen.findByText('Kameraga ruxsat kerak');

  device.permissions.grant('camera');
  await user.press(await findButton('Javob berish'));

  await waitFor(() => expect(getOpenCall()?.status).toBe('active'));
});

it('calls again after the student was busy', async () => {
  const { user } = await startCall();
  publishCall({ status: 'missed', endReason: 'busy' });
  await screen.findByText('Oʻquvchi boshqa qoʻngʻiroqda');
  await user.press(await findButton('Qoʻngʻiroq qilish'));
  await waitFor(() => expect(getOpenCall()?.status).toBe('ringing'));
});

it('mutes the microphone', async () => {
  const { device, user } = await connectCall();
  await user.press(screen.getByRole('switch', { name: 'Mikrofon' }));
  expect(device.callMedia.getLastStream().audioTrack.enabled).toBe(false);
});

it('hides the self view while the camera is off', async () => {
  const { user } = await connectCall();
  await user.press(screen.getByRole('switch', { name: 'Kamera' }));
  await waitFor(() =>
    expect(screen.queryByLabelText('Sizning videongiz')).toBeNull(),
  );
});

it('does not mirror the rear camera', async () => {
  const { user } = await connectCall();
  await user.press(await findButton('Aylantirish'));
  await waitFor(() =>
    expect(screen.getByLabelText('Sizning videongiz')).toHaveProp(
      'isMirrored',
      false,
    ),
  );
});

it('reports a camera that cannot be switched', async () => {
  const { device, user } = await connectCall();
  device.callMedia.setCameraFacing.mockRejectedValueOnce(
    new Error('OverconstrainedError'),
  );
  await user.press(await findButton('Aylantirish'));
  expect(
    await screen.findByText('Kamerani almashtirib boʻlmadi'),
  ).toBeOnTheScreen();
});

it("shows that the student's microphone is off", async () => {
  await connectCall();
  publishSignal('media', { isMicrophoneOn: false, isVideoOn: true });
  expect(
    await screen.findByText('Oʻquvchining mikrofoni oʻchiq'),
  ).toBeVisible();
});

it('resumes the camera after a return from the background', async () => {
  const { videoTrack } = (await connectCall()).device.callMedia.getLastStream();
  await changeAppState('background');
  const wasEnabled = videoTrack.enabled;
  await changeAppState('active');
  expect([wasEnabled, videoTrack.enabled]).toEqual([false, true]);
});

it('keeps the call if the back button is not confirmed', async () => {
  const { user } = await connectCall();
  await act(async () => navigationRef.goBack());
  await user.press(await findButton('Davom etish'));
  expect([getRouteName(), getOpenCall()?.status]).toEqual(['Call', 'active']);
});

it('hangs up when the back button is confirmed', async () => {
  const { user } = await connectCall();
  await act(async () => navigationRef.goBack());
  await user.press(await findButton('Qoʻngʻiroqni tugatish'));
  expect(getOpenCall()).toBeNull();
});

it('closes after the student hangs up', async () => {
  await connectCall();
  publishCall({ status: 'ended', endReason: 'hung_up' });
  await waitFor(() => expect(getRouteName()).toBe('Courses'));
});

it('releases the camera and microphone when the session ends', async () => {
  const { device } = await connectCall();
  await act(() => endSession(device));
  expect(device.callMedia.countOpenStreams()).toBe(0);
});
