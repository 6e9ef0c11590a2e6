import type { Conversation } from '../../../src/hooks/queries/chat';
import type { Schemas } from '../../../src/services/api/types';
import type { Message } from '../../../src/services/chat/history';
import { socketServer } from '../../socketServer';
import { apiServer, createPage } from '../server';
import { TEACHER_ID } from './profile';

let conversations: Conversation[] = [];
let messages: Message[] = [];

export function buildMessage(values: Partial<Message> = {}): Message {
  return {
    id: crypto.randomUUID(),
    conversationId: '',
    sequence: 1,
    senderId: TEACHER_ID,
    kind: 'text',
    text: null,
    mediaUrl: null,
    media: null,
    durationSec: null,
    waveform: null,
    callOutcome: null,
    sentAt: new Date().toISOString(),
    state: 'sent',
    ...values,
  };
}

export function addConversation(
  values: Partial<Conversation> = {},
  fullName = 'Madina Yusupova',
): Conversation {
  const { peerStudentId = crypto.randomUUID() } = values;
  const conversation: Conversation = {
    id: crypto.randomUUID(),
    courseId: crypto.randomUUID(),
    courseTitle: 'Algebra, 9-A',
    isReadOnly: false,
    peerStudentId,
    peer: { id: peerStudentId, fullName, avatarUrl: null },
    lastMessage: null,
    lastMessageAt: new Date().toISOString(),
    unread: 0,
    readSequence: 0,
    peerReadSequence: 0,
    ...values,
  };
  conversations.push(conversation);
  return conversation;
}

/** Stores a message, by default the student's, and publishes no event. */
export function addMessage(
  conversation: Conversation,
  values: Partial<Message>,
): Message {
  const message = buildMessage({
    conversationId: conversation.id,
    sequence: (conversation.lastMessage?.sequence ?? 0) + 1,
    senderId: conversation.peerStudentId,
    ...values,
  });
  messages.push(message);
  conversation.lastMessage = message;
  conversation.unread += Number(message.senderId !== TEACHER_ID);
  return message;
}

function getConversation(conversationId?: string): Conversation {
  const conversation = conversations.find(({ id }) => id === conversationId);
  if (!conversation) {
    throw new Error(`The test added no conversation ${conversationId}.`);
  }
  return conversation;
}

export function storeSentMessage(
  request: Schemas['MessageSendRequest'],
): Message {
  return (
    messages.find(({ id }) => id === request.id) ??
    addMessage(getConversation(request.conversationId), {
      ...request,
      senderId: TEACHER_ID,
    })
  );
}

export function registerHandlers() {
  conversations = [];
  messages = [];
  apiServer.handle('get', '/chat-contacts', () => createPage([]));
  apiServer.handle('get', '/conversations', () => createPage(conversations));
  apiServer.handle('get', '/conversations/{id}', ({ path }) =>
    getConversation(path.id),
  );
  apiServer.handle('post', '/conversations', ({ body }) => {
    const peerStudentId = String(body.studentId);
    return (
      conversations.find(item => item.peerStudentId === peerStudentId) ??
      addConversation({ peerStudentId })
    );
  });
  apiServer.handle('get', '/conversations/{id}/messages', ({ path, query }) => {
    const beforeSequence = Number(query.get('beforeSequence') ?? Infinity);
    const items = messages.filter(
      message =>
        message.conversationId === path.id && message.sequence < beforeSequence,
    );
    return createPage(items.reverse().slice(0, Number(query.get('limit'))));
  });
  socketServer.handle('message:send', request => ({
    data: storeSentMessage(request),
  }));
  socketServer.handle('conversation:read', request => {
    Object.assign(getConversation(request.conversationId), {
      unread: 0,
      readSequence: request.sequence,
    });
    return { data: { ...request, readerId: TEACHER_ID } };
  });
}
