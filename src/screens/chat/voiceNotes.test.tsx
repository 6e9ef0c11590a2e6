import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addConversation, addMessage } from '../../../test/api/handlers/chat';
import {
  buildVoiceMedia,
  completeUploads,
  findStatus,
  getSentMessages,
  renderConversation,
} from '../../../test/chat';
import type { FakeDevice } from '../../../test/device';
import { i18n } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const getRecordButton = () =>
  screen.getByRole('button', { name: i18n.t('chat.voice.record') });

function fireTouch(eventName: string, pageX: number, timestamp: number) {
  return act(async () =>
    fireEvent(getRecordButton(), eventName, {
      nativeEvent: { pageX, timestamp },
    }),
  );
}

function activateRecordButton() {
  return act(async () =>
    fireEvent(getRecordButton(), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    }),
  );
}

function advanceRecording(device: FakeDevice, durationMs: number) {
  return act(async () =>
    device.audio.emitRecordingProgress({ durationMs, level: 0.5 }),
  );
}

describe('recording', () => {
  beforeEach(completeUploads);

  it('sends the note when the held button is released', async () => {
    const { device } = await renderConversation(addConversation());
    await fireTouch('responderGrant', 350, 0);
    await advanceRecording(device, 3200);

    await fireTouch('responderRelease', 350, 3300);

    await findStatus('sent');
    expect(getSentMessages()).toMatchObject([
      { kind: 'voice', durationSec: 3 },
    ]);
  });

  it('discards the note when the finger slides left', async () => {
    const { device } = await renderConversation(addConversation());
    await fireTouch('responderGrant', 350, 0);
    await advanceRecording(device, 3200);

    await fireTouch('responderMove', 200, 3250);
    await fireTouch('responderRelease', 200, 3300);

    expect(device.audio.cancelRecording).toHaveBeenCalledTimes(1);
    expect(device.audio.stopRecording).not.toHaveBeenCalled();
  });

  it('records without holding for a screen reader', async () => {
    const { device } = await renderConversation(addConversation());
    await activateRecordButton();
    await advanceRecording(device, 2000);

    await pressButton(i18n.t('chat.composer.send'));

    expect(await findStatus('sent')).toBeVisible();
  });

  it('turns the microphone off at five minutes', async () => {
    const { device } = await renderConversation(addConversation());
    await activateRecordButton();

    await advanceRecording(device, 300_000);

    expect(device.audio.stopRecording).toHaveBeenCalledTimes(1);
  });

  it('sends a note that reached the limit with a duration of 300 seconds', async () => {
    const { device } = await renderConversation(addConversation());
    await activateRecordButton();
    await advanceRecording(device, 300_900);

    await pressButton(i18n.t('chat.composer.send'));

    await waitFor(() =>
      expect(getSentMessages()).toMatchObject([{ durationSec: 300 }]),
    );
  });

  it('explains that a note is too short', async () => {
    await renderConversation(addConversation());
    await fireTouch('responderGrant', 350, 0);

    await fireTouch('responderRelease', 350, 400);

    expect(
      await screen.findByText(i18n.t('chat.voice.tooShort')),
    ).toBeVisible();
  });

  it('releases the microphone when the screen closes', async () => {
    const { device } = await renderConversation(addConversation());
    await activateRecordButton();

    await act(async () => navigationRef.goBack());

    await waitFor(() =>
      expect(device.audio.cancelRecording).toHaveBeenCalled(),
    );
  });

  it('links to Settings when the microphone is denied', async () => {
    const { device } = await renderConversation(addConversation());
    device.permissions.deny('microphone');
    await activateRecordButton();

    await pressButton(i18n.t('common.permissions.openSettings'));

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('playback', () => {
  async function renderNotes(count: number) {
    const conversation = addConversation();
    for (let index = 0; index < count; index++) {
      addMessage(conversation, {
        kind: 'voice',
        media: buildVoiceMedia(),
        durationSec: 40,
      });
    }
    const app = await renderConversation(conversation);
    const playButtons = await screen.findAllByRole('button', {
      name: i18n.t('chat.voice.play'),
    });
    return { ...app, playButtons };
  }

  it('shows the position while playing', async () => {
    const { device } = await renderNotes(1);
    await pressButton(i18n.t('chat.voice.play'));

    await act(async () => device.audio.emitPlaybackProgress(12_000));

    expect(screen.getByText('0:12')).toBeVisible();
  });

  it('seeks to the touched position', async () => {
    const { device } = await renderNotes(1);

    fireEvent(screen.getByRole('slider'), 'responderRelease', {
      nativeEvent: { locationX: 90 },
    });

    await waitFor(() =>
      expect(device.audio.seekPlayback).toHaveBeenCalledWith(30_000),
    );
  });

  it('plays one note at a time', async () => {
    const { playButtons } = await renderNotes(2);

    for (const button of playButtons) {
      await userEvent.press(button);
    }

    expect(
      screen.getAllByRole('button', { name: i18n.t('chat.voice.pause') }),
    ).toHaveLength(1);
  });

  it('reports a note that cannot be played', async () => {
    const { device } = await renderNotes(1);
    device.audio.startPlayback.mockRejectedValue(
      new Error('Unsupported format.'),
    );

    await pressButton(i18n.t('chat.voice.play'));

    expect(
      await screen.findByText(i18n.t('chat.voice.playbackFailed')),
    ).toBeVisible();
  });
});
