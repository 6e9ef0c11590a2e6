import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { BLUE_INSTITUTION } from '../../../test/api/handlers/institutions';
import { storedProfile } from '../../../test/api/handlers/profile';
import { createFakeDevice } from '../../../test/device';
import { DeviceContext } from '../../device/DeviceContext';
import { storeProfile } from '../../hooks/queries/profile';
import { queryClient } from '../../services/queryClient';
import { LaunchBranding } from './LaunchBranding';

async function renderLaunch(institution) {
  await storeProfile({ ...storedProfile, institution });
  jest.useFakeTimers();
  render(
    <DeviceContext.Provider value={createFakeDevice()}>
      <QueryClientProvider client={queryClient}>
        <LaunchBranding />
      </QueryClientProvider>
    </DeviceContext.Provider>,
  );
}

afterEach(() => jest.useRealTimers());

it('shows the cached institution on the first frame', async () => {
  await renderLaunch(BLUE_INSTITUTION);

  expect(
    screen.getByText(BLUE_INSTITUTION.name, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('disappears within a second', async () => {
  await renderLaunch(BLUE_INSTITUTION);

  await act(async () => jest.advanceTimersByTime(1000));

  expect(screen.toJSON()).toBeNull();
});

it('shows nothing to an independent teacher', async () => {
  await renderLaunch(null);

  expect(screen.toJSON()).toBeNull();
});
