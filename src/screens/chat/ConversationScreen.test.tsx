import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addConversation, addMessage } from '../../../test/api/handlers/chat';
import { TEACHER_ID } from '../../../test/api/handlers/profile';
import { apiServer } from '../../../test/api/server';
import {
  findStatus,
  openConversation,
  publishText,
  renderConversation,
  typeText,
} from '../../../test/chat';
import {
  i18n,
  openScreen,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { socketServer } from '../../../test/socketServer';
import { chatKeys } from '../../hooks/queries/chat';
import { queryClient } from '../../services/queryClient';

function addChat(text = 'Salom') {
  const conversation = addConversation();
  addMessage(conversation, { text });
  return conversation;
}

async function renderChat(text = 'Salom') {
  const conversation = addChat(text);
  const app = await renderConversation(conversation);
  return { ...app, conversation, message: await screen.findByText(text) };
}

it('separates messages by day', async () => {
  const conversation = addConversation();
  addMessage(conversation, {
    text: 'Birinchi',
    sentAt: '2020-03-05T12:00:00Z',
  });
  addMessage(conversation, { text: 'Ikkinchi' });

  await renderConversation(conversation);

  expect(await screen.findAllByText(/^(2020-yil 5-mart|Bugun)$/)).toHaveLength(
    2,
  );
});

it('shows a message that arrives', async () => {
  const { conversation } = await renderChat();

  await publishText(conversation, 'Savol bor');

  expect(await screen.findByText('Savol bor')).toBeVisible();
});

it('fetches a message whose event was lost when the next one arrives', async () => {
  const { conversation } = await renderChat();
  addMessage(conversation, { text: 'Ikkinchi' });

  await publishText(conversation, 'Uchinchi');

  expect(await screen.findByText('Ikkinchi')).toBeVisible();
});

it('fetches missed messages after a reconnect', async () => {
  const { conversation } = await renderChat();
  await act(async () => socketServer.setReachable(false));
  addMessage(conversation, { text: 'Savol bor' });

  await act(async () => socketServer.setReachable(true));

  expect(await screen.findByText('Savol bor')).toBeVisible();
});

it('shows the cached history after a restart without the server', async () => {
  const { conversation, device } = await renderChat();
  apiServer.disconnect();
  socketServer.setReachable(false);

  await restartApp(device);
  await openConversation(conversation);

  expect(await screen.findByText('Salom')).toBeVisible();
});

it('shows unread messages offline in a conversation that was never opened', async () => {
  const conversation = addChat();
  await renderApp();
  await waitFor(() =>
    expect(
      queryClient.getQueryData(chatKeys.messages(conversation.id)),
    ).toBeDefined(),
  );
  apiServer.disconnect();

  await openConversation(conversation);

  expect(await screen.findByText('Salom')).toBeVisible();
});

it('reports the displayed messages as read', async () => {
  const { conversation } = await renderChat();

  await waitFor(() => expect(conversation.readSequence).toBe(1));
});

it('reports messages that were read while disconnected after the reconnect', async () => {
  socketServer.setReachable(false);
  const { conversation } = await renderChat();
  await openScreen('Main', { screen: 'Chats' });

  await act(async () => socketServer.setReachable(true));

  await waitFor(() => expect(conversation.readSequence).toBe(1));
});

it('marks a message as read when the student reads it', async () => {
  const conversation = addConversation();
  addMessage(conversation, { text: 'Salom', senderId: TEACHER_ID });
  await renderConversation(conversation);
  await findStatus('sent');
  conversation.peerReadSequence = 1;

  await act(async () =>
    socketServer.publish('conversation:read', {
      conversationId: conversation.id,
      readerId: conversation.peerStudentId,
      sequence: 1,
    }),
  );

  expect(await findStatus('read')).toBeVisible();
});

it('opens a link', async () => {
  const { device } = await renderChat('Qarang: example.com/dars');

  await userEvent.press(screen.getByRole('link', { name: 'example.com/dars' }));

  expect(device.sharing.openUrl).toHaveBeenCalledWith(
    'https://example.com/dars',
  );
});

it('copies a text from the long-press menu', async () => {
  const { device, message } = await renderChat();
  await userEvent.longPress(message);

  await pressButton(i18n.t('chat.message.copy'));

  await waitFor(() =>
    expect(device.sharing.copyText).toHaveBeenCalledWith('Salom'),
  );
});

it.each([
  ['missed', null, /^Javobsiz qoʻngʻiroq · /],
  ['completed', 258, /^Kiruvchi qoʻngʻiroq \(4:18\) · /],
] as const)(
  'shows the log line of a %s call',
  async (callOutcome, durationSec, expected) => {
    const conversation = addConversation();
    addMessage(conversation, { kind: 'call', callOutcome, durationSec });

    await renderConversation(conversation);

    expect(await screen.findByText(expected)).toBeVisible();
  },
);

it('replaces the input with a notice after the student is removed', async () => {
  await renderConversation(addConversation({ isReadOnly: true }));

  expect(
    screen.getByText(i18n.t('chat.errors.conversation_read_only')),
  ).toBeVisible();
  expect(screen.queryByLabelText(i18n.t('chat.composer.label'))).toBeNull();
});

it.each([
  [4000, false],
  [4001, true],
])('with %i characters, Send has disabled=%s', async (length, disabled) => {
  await renderChat();

  await typeText('😀'.repeat(length));

  expect(
    screen.getByRole('button', {
      name: i18n.t('chat.composer.send'),
      disabled,
    }),
  ).toBeVisible();
});

it('restores a draft after a restart', async () => {
  const { device, conversation } = await renderChat();
  await typeText('Ertaga test');
  await waitFor(async () =>
    expect((await device.storage.getAllKeys()).join()).toContain(
      `draft:message:${conversation.id}`,
    ),
  );

  await restartApp(device);
  await openConversation(conversation);

  expect(await screen.findByDisplayValue('Ertaga test')).toBeVisible();
});
