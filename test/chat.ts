/** Steps that the chat screens' tests share. */
import { act, screen, userEvent } from '@testing-library/react-native';
import type { Conversation } from '../src/hooks/queries/chat';
import type { Schemas } from '../src/services/api/types';
import { pressButton } from './actions';
import { addMessage } from './api/handlers/chat';
import { buildMedia } from './api/handlers/materials';
import { apiServer } from './api/server';
import { i18n, openScreen, renderApp } from './renderApp';
import { socketServer } from './socketServer';

export async function openConversation(conversation: Conversation) {
  await openScreen('Conversation', { conversationId: conversation.id });
  await screen.findByRole('heading', { name: conversation.peer.fullName });
}

export async function renderConversation(conversation: Conversation) {
  const app = await renderApp();
  await openConversation(conversation);
  return app;
}

export async function typeText(text: string) {
  await userEvent.paste(
    screen.getByLabelText(i18n.t('chat.composer.label')),
    text,
  );
}

export async function sendText(text: string) {
  await typeText(text);
  await pressButton(i18n.t('chat.composer.send'));
}

export function findStatus(status: 'sending' | 'sent' | 'read' | 'failed') {
  return screen.findByRole('img', { name: i18n.t(`chat.status.${status}`) });
}

export function getSentMessages() {
  return socketServer.getReceivedPayloads(
    'message:send',
  ) as Schemas['MessageSendRequest'][];
}

export async function publishText(conversation: Conversation, text: string) {
  await act(async () =>
    socketServer.publish('message:new', addMessage(conversation, { text })),
  );
}

export function buildVoiceMedia(
  values: Partial<Schemas['MediaResponse']> = {},
) {
  return buildMedia({
    kind: 'audio',
    fileName: 'voice.m4a',
    contentType: 'audio/mp4',
    ...values,
  });
}

/** Reports every upload as already complete. */
export function completeUploads() {
  apiServer.handle('post', '/uploads', ({ body }) => {
    const media = buildVoiceMedia({ id: body.id });
    return { id: media.id, receivedBytes: body.sizeBytes, media };
  });
}
