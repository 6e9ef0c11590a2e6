import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addConversation, addMessage } from '../../../test/api/handlers/chat';
import { apiServer, createPage } from '../../../test/api/server';
import { publishText } from '../../../test/chat';
import { i18n, openScreen, renderApp } from '../../../test/renderApp';
import { socketServer } from '../../../test/socketServer';

async function renderChats() {
  const app = await renderApp();
  await openScreen('Main', { screen: 'Chats' });
  return app;
}

function addChat(
  fullName: string,
  text: string,
  sentAt = '2026-10-01T09:00:00Z',
) {
  const conversation = addConversation({}, fullName);
  addMessage(conversation, { text, sentAt });
  return conversation;
}

it('shows the empty state when no conversation has a message', async () => {
  addConversation();

  await renderChats();

  expect(await screen.findByText(i18n.t('chat.list.emptyTitle'))).toBeVisible();
});

it('shows the total of unread messages on the tab', async () => {
  addChat('Jasur', 'Salom');
  addMessage(addChat('Aziza', 'Salom'), { text: 'Savol bor' });

  await renderApp();

  expect(
    await screen.findByRole('tab', { name: 'Chatlar, oʻqilmagan: 3' }),
  ).toBeVisible();
});

it('updates the preview and the badge when a message arrives', async () => {
  const conversation = addChat('Jasur', 'Salom');
  await renderChats();
  await screen.findByRole('button', { name: /Salom/ });

  await publishText(conversation, 'Savol bor');

  expect(
    await screen.findByRole('button', {
      name: /^Jasur, oʻqilmagan: 2, Savol bor/,
    }),
  ).toBeVisible();
});

it('counts a repeated event once', async () => {
  const conversation = addChat('Jasur', 'Salom');
  await renderChats();
  await screen.findByRole('button', { name: /Salom/ });
  const message = addMessage(conversation, { text: 'Savol bor' });

  await act(async () =>
    [1, 2].forEach(() => socketServer.publish('message:new', message)),
  );

  expect(
    await screen.findByRole('button', { name: /^Jasur, oʻqilmagan: 2/ }),
  ).toBeVisible();
});

it('lists the conversation with the latest message first', async () => {
  addChat('Jasur', 'Salom', '2026-10-01T09:00:00Z');
  addChat('Aziza', 'Salom', '2026-10-02T09:00:00Z');

  await renderChats();

  const [firstRow] = await screen.findAllByRole('button', { name: /Salom/ });
  expect(firstRow).toHaveAccessibleName(/^Aziza/);
});

it('adds a conversation that a student starts', async () => {
  await renderChats();
  await screen.findByText(i18n.t('chat.list.emptyTitle'));

  await publishText(addConversation({}, 'Jasur'), 'Salom');

  expect(await screen.findByRole('button', { name: /^Jasur/ })).toBeVisible();
});

it('filters by name regardless of the apostrophe', async () => {
  addChat('Ulugʻbek', 'Salom');
  addChat('Aziza', 'Salom');
  await renderChats();

  await userEvent.paste(
    await screen.findByLabelText(i18n.t('chat.search.label')),
    "ulug'bek",
  );

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Salom/ })).toHaveAccessibleName(
      /^Ulugʻbek/,
    ),
  );
});

it('starts a conversation with the selected student', async () => {
  const student = {
    id: crypto.randomUUID(),
    fullName: 'Jasur',
    avatarUrl: null,
    courseTitles: ['SAT Math'],
  };
  apiServer.handle('get', '/chat-contacts', () => createPage([student]));
  await renderChats();
  await pressButton(i18n.t('chat.newChat.title'));

  await pressButton(/Jasur/);

  await screen.findByText(i18n.t('chat.conversation.emptyTitle'));
  expect(apiServer.getRequestBodies('post', '/conversations')).toContainEqual({
    studentId: student.id,
  });
});

it('offers Retry when the list fails to load', async () => {
  apiServer.fail('get', '/conversations');

  await renderChats();

  await screen.findByText(i18n.t('chat.list.loadFailed'));
  expect(
    screen.getByRole('button', { name: i18n.t('common.actions.retry') }),
  ).toBeVisible();
});
