import { act, screen, waitFor } from '@testing-library/react-native';
import { storedProfile } from '../../../test/api/handlers/profile';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp } from '../../../test/renderApp';
import { socketServer } from '../../../test/socketServer';
import { enqueueMessage } from '../../store/outbox';

async function openSettings() {
  const app = await renderApp();
  await openScreen('Main', { screen: 'Settings' });
  await screen.findByRole('switch', { name: 'Topshirilgan ishlar' });
  return app;
}

it('stores a notification switch on the profile', async () => {
  const { user } = await openSettings();

  await user.press(screen.getByRole('switch', { name: 'Topshirilgan ishlar' }));

  await waitFor(() => expect(storedProfile.notifySubmissions).toBe(false));
});

it('restores a notification switch whose save failed', async () => {
  apiServer.fail('put', '/me');
  const { user } = await openSettings();

  await user.press(screen.getByRole('switch', { name: 'Topshirilgan ishlar' }));
  await screen.findByText(/Serverda xatolik yuz berdi/);

  expect(
    screen.getByRole('switch', { name: 'Topshirilgan ishlar' }),
  ).toBeChecked();
});

it('stores a language chosen offline once the connection returns', async () => {
  const { device, user } = await openSettings();
  await act(async () => device.connectivity.setConnected(false));
  await user.press(screen.getByRole('radio', { name: 'Русский' }));
  await screen.findByText('Вы офлайн');

  await act(async () => device.connectivity.setConnected(true));

  await waitFor(() => expect(storedProfile.locale).toBe('ru'));
});

it('warns of unsent messages before signing out', async () => {
  socketServer.setReachable(false);
  const { device, user } = await openSettings();
  await act(() =>
    enqueueMessage(device, {
      conversationId: device.generateId(),
      kind: 'text',
      text: 'Salom',
    }),
  );

  await user.press(screen.getByRole('button', { name: 'Chiqish' }));

  expect(
    await screen.findByText(/Yuborilmagan xabarlar yoʻqoladi: 1 ta/),
  ).toBeOnTheScreen();
});
