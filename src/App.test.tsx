import { act, screen } from '@testing-library/react-native';
import { apiServer } from '../test/api/server';
import { renderApp, restartApp } from '../test/renderApp';
import { storedProfile } from '../test/api/handlers/profile';
import { createFakeDevice } from '../test/device';
import { requestConfirmation } from './store/confirmation';
import { useSession } from './store/session';

it('shows the offline banner while the phone has no network', async () => {
  const { device } = await renderApp();

  await act(async () => device.connectivity.setConnected(false));

  expect(screen.getByText('Siz oflaynsiz')).toBeVisible();
});

it('shows cached data after a restart without the server', async () => {
  storedProfile.institution = {
    id: '1',
    name: 'Yulduz litseyi',
    city: null,
    logoUrl: null,
    color: '#0B8577',
  };
  const { device } = await renderApp();
  await screen.findByText('Yulduz litseyi');
  apiServer.disconnect();

  await restartApp(device);

  expect(screen.getByText('Yulduz litseyi')).toBeVisible();
});

it('launches when the cached responses cannot be read', async () => {
  const device = createFakeDevice();
  device.storage.getMany = jest.fn().mockRejectedValue(new Error('I/O error.'));

  await renderApp({ device });

  expect(await screen.findByRole('tab', { name: 'Kurslar' })).toBeVisible();
});

it('cancels an open confirmation when the token expires', async () => {
  await renderApp();
  const answer = requestConfirmation({ title: 'Algebra', confirmLabel: 'Ha' });
  await screen.findByText('Algebra');

  await act(async () => useSession.setState({ token: null }));

  expect(await answer).toBe(false);
});
