import { act, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { pressButton } from '../../../test/actions';
import { addNotification } from '../../../test/api/handlers/notifications';
import { apiServer, createPage } from '../../../test/api/server';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import { socketServer } from '../../../test/socketServer';
import { navigationRef } from '../../navigation/navigationRef';
import { usePreferences } from '../../store/preferences';

async function openNotifications() {
  const app = await renderApp();
  await openScreen('Notifications');
  return app;
}

it('counts unread entries on the bell', async () => {
  addNotification();
  addNotification({ read: true });

  await renderApp();

  expect(
    await screen.findByRole('button', {
      name: 'Bildirishnomalar, oʻqilmagan: 1',
    }),
  ).toBeVisible();
});

it('clears the bell when the entries are read elsewhere', async () => {
  addNotification();
  await renderApp();
  await screen.findByRole('button', { name: /oʻqilmagan: 1/ });

  await act(async () =>
    socketServer.publish('notifications:changed', { unreadCount: 0 }),
  );

  expect(
    await screen.findByRole('button', { name: 'Bildirishnomalar' }),
  ).toBeVisible();
});

it('has one heading for each day', async () => {
  addNotification();
  addNotification();
  addNotification({ createdAt: dayjs().subtract(1, 'day').toISOString() });

  await openNotifications();

  expect(
    await screen.findAllByRole('heading', { name: /Bugun|Kecha/ }),
  ).toHaveLength(2);
});

it('loads the next page at the end of the list', async () => {
  const [newer, older] = [
    addNotification(),
    addNotification({ title: 'Eski' }),
  ];
  apiServer.handle('get', '/notifications', ({ query }) =>
    query.has('cursor')
      ? createPage([older])
      : { items: [newer], nextCursor: 'next' },
  );

  await openNotifications();

  expect(await screen.findByText('Eski')).toBeVisible();
});

it('marks a pressed entry as read', async () => {
  addNotification({ title: 'Birinchi' });
  addNotification();
  await openNotifications();

  await pressButton(/Birinchi/);

  expect(await screen.findByText('1 ta oʻqilmagan')).toBeVisible();
});

it('marks all entries as read', async () => {
  addNotification();
  addNotification();
  await openNotifications();

  await pressButton('Hammasini oʻqilgan deb belgilash');

  await waitFor(() =>
    expect(
      screen.queryAllByRole('button', { name: /^Oʻqilmagan/ }).length,
    ).toBe(0),
  );
});

it('opens the profile from an identity decision', async () => {
  addNotification({
    title: 'Hujjat rad etildi',
    data: { kind: 'verification' },
  });
  await openNotifications();

  await pressButton(/Hujjat rad etildi/);

  expect(navigationRef.getCurrentRoute()?.name).toBe('Profile');
});

it('reloads the texts after a change of language', async () => {
  const notification = addNotification();
  await openNotifications();
  await screen.findByText('Yangilanish');
  notification.title = 'Обновление';

  await act(async () =>
    usePreferences.setState({ locale: 'ru', isLocalePending: true }),
  );

  expect(await screen.findByText('Обновление')).toBeVisible();
});

it('shows stored entries after a restart without the server', async () => {
  addNotification();
  const { device } = await openNotifications();
  await screen.findByText('Yangilanish');
  apiServer.disconnect();

  await restartApp(device);
  await openScreen('Notifications');

  expect(await screen.findByText('Yangilanish')).toBeVisible();
});

it('shows a failed load as an error, not as an empty list', async () => {
  apiServer.fail('get', '/notifications');

  await openNotifications();

  expect(
    await screen.findByText('Bildirishnomalarni yuklab boʻlmadi'),
  ).toBeVisible();
});
