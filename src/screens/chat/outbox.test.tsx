import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import {
  addConversation,
  storeSentMessage,
} from '../../../test/api/handlers/chat';
import { apiServer } from '../../../test/api/server';
import {
  completeUploads,
  findStatus,
  getSentMessages,
  renderConversation,
  sendText,
} from '../../../test/chat';
import { createLocalFile } from '../../../test/device';
import { i18n, restartApp } from '../../../test/renderApp';
import { socketServer } from '../../../test/socketServer';

const getSentTexts = () => getSentMessages().map(message => message.text);

function acceptMessages() {
  socketServer.handle('message:send', request => ({
    data: storeSentMessage(request),
  }));
}

function refuseMessages() {
  socketServer.handle('message:send', () => ({
    error: { code: 'conversation_read_only' },
  }));
}

async function renderWithSelectedFile(sizeBytes = 1024) {
  const app = await renderConversation(addConversation());
  app.device.pickers.pickDocuments.mockResolvedValue([
    createLocalFile({
      name: 'dars.pdf',
      contentType: 'application/pdf',
      sizeBytes,
    }),
  ]);
  await pressButton(i18n.t('chat.attachment.attach'));
  await pressButton(i18n.t('chat.attachment.document'));
  return app;
}

async function renderWithStalledUpload() {
  apiServer.handle('post', '/uploads', ({ body }) => ({
    id: String(body.id),
    receivedBytes: 0,
    media: null,
  }));
  const { device } = await renderWithSelectedFile();
  device.files.uploadChunk.mockImplementation(
    ({ onProgress, signal }) =>
      new Promise((_, reject) => {
        onProgress?.(512);
        signal?.addEventListener('abort', () =>
          reject(new Error('The upload was aborted.')),
        );
      }),
  );
  await pressButton(i18n.t('chat.composer.send'));
  return { device };
}

it('shows a text as sending until the server acknowledges it', async () => {
  socketServer.handle('message:send', () => new Promise(() => {}));
  await renderConversation(addConversation());

  await sendText('Salom');

  expect(await findStatus('sending')).toBeVisible();
});

it('shows an acknowledged text once, as sent', async () => {
  await renderConversation(addConversation());

  await sendText(' Salom\n');

  await findStatus('sent');
  expect(screen.getAllByText('Salom')).toHaveLength(1);
});

it('sends the outbox in order after an app kill', async () => {
  const { device } = await renderConversation(addConversation());
  await act(async () => socketServer.setReachable(false));
  for (const text of ['Bir', 'Ikki', 'Uch']) {
    await sendText(text);
  }
  await restartApp(device);

  await act(async () => socketServer.setReachable(true));

  await waitFor(() => expect(getSentTexts()).toEqual(['Bir', 'Ikki', 'Uch']));
});

it('repeats the message ID after a lost acknowledgement', async () => {
  socketServer.handle('message:send', () => {
    socketServer.setReachable(false);
    throw new Error('The acknowledgement was lost.');
  });
  await renderConversation(addConversation());
  await sendText('Salom');
  await screen.findByText(i18n.t('chat.conversation.connecting'));
  acceptMessages();

  await act(async () => socketServer.setReachable(true));

  await findStatus('sent');
  const [first, second] = getSentMessages();
  expect(second).toEqual(first);
});

it('sends a failed message on a tap', async () => {
  refuseMessages();
  await renderConversation(addConversation());
  await sendText('Salom');
  await findStatus('failed');
  acceptMessages();

  await pressButton(i18n.t('chat.message.tapToResend'));

  expect(await findStatus('sent')).toBeVisible();
});

it('deletes a failed message from its menu', async () => {
  refuseMessages();
  await renderConversation(addConversation());
  await sendText('Salom');
  await findStatus('failed');
  await userEvent.longPress(screen.getByText('Salom'));

  await pressButton(i18n.t('common.actions.delete'));

  expect(
    await screen.findByText(i18n.t('chat.conversation.emptyTitle')),
  ).toBeVisible();
});

it('sends a file with the text as its caption', async () => {
  completeUploads();
  await renderWithSelectedFile();
  await screen.findByText('dars.pdf');

  await sendText('Uy vazifasi');

  await findStatus('sent');
  expect(getSentMessages()).toMatchObject([
    { kind: 'file', text: 'Uy vazifasi', mediaId: expect.any(String) },
  ]);
});

it('refuses an oversized file when it is picked', async () => {
  await renderWithSelectedFile(201 * 1024 * 1024);

  expect(await screen.findByText(/200 MB/)).toBeVisible();
});

it('shows the progress of an upload', async () => {
  await renderWithStalledUpload();

  expect(await screen.findByText('50%')).toBeVisible();
});

it('sends a text while an upload is running', async () => {
  await renderWithStalledUpload();
  await screen.findByText('50%');

  await sendText('Salom');

  await waitFor(() => expect(getSentTexts()).toEqual(['Salom']));
});

it('deletes the stored file of a cancelled upload', async () => {
  const { device } = await renderWithStalledUpload();
  await screen.findByText('50%');

  await pressButton(i18n.t('chat.attachment.cancelUpload'));

  expect(await device.files.list()).toEqual([]);
});
