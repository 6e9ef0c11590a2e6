import { act, screen } from '@testing-library/react-native';
import { apiServer } from '../test/api/server';
import { renderApp, restartApp } from '../test/renderApp';
import { storedProfile } from '../test/api/handlers/profile';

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
