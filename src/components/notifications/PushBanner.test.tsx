import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addNotification } from '../../../test/api/handlers/notifications';
import { renderApp } from '../../../test/renderApp';
import type { PushMessage } from '../../device/push';
import { navigationRef } from '../../navigation/navigationRef';

async function receivePush(message: PushMessage = addNotification()) {
  const { device } = await renderApp();
  await act(async () => device.pushGateway.deliver(message));
}

afterEach(() => jest.useRealTimers());

it('registers the session with the gateway', async () => {
  const { device } = await renderApp();

  expect(device.pushGateway.register).toHaveBeenLastCalledWith('test-token');
});

it('opens the list from a broadcast', async () => {
  await receivePush();

  await pressButton(/Yangilanish/);

  expect(navigationRef.getCurrentRoute()?.name).toBe('Notifications');
});

it('can be dismissed', async () => {
  await receivePush();

  await pressButton('Bildirishnomani yopish');

  await waitFor(() =>
    expect(screen.queryByText('Yangilanish')).not.toBeOnTheScreen(),
  );
});

it('disappears after six seconds', async () => {
  const { device } = await renderApp();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await act(async () => device.pushGateway.deliver(addNotification()));
  expect(screen.getByText('Yangilanish')).toBeVisible();

  await act(async () => jest.advanceTimersByTime(6000));

  expect(screen.queryByText('Yangilanish')).not.toBeOnTheScreen();
});

it('leaves a call to the call screen', async () => {
  await receivePush({
    type: 'call',
    title: 'Madina',
    body: 'Videoqoʻngʻiroq',
    data: {},
  });

  expect(
    screen.queryByRole('button', { name: 'Bildirishnomani yopish' }),
  ).not.toBeOnTheScreen();
});

it('announces a burst of submissions to one test once', async () => {
  const { device } = await renderApp();

  for (const body of ['Birinchi ish', 'Ikkinchi ish']) {
    const data = { kind: 'submission', testId: 'test-1' };
    await act(async () =>
      device.pushGateway.deliver({
        type: 'submission',
        title: 'Test',
        body,
        data,
      }),
    );
  }

  expect(screen.getByText('Birinchi ish')).toBeVisible();
});

it('raises the count on the bell', async () => {
  const { device } = await renderApp();
  await screen.findByRole('button', { name: 'Bildirishnomalar' });

  await act(async () => device.pushGateway.deliver(addNotification()));

  expect(
    await screen.findByRole('button', { name: /oʻqilmagan: 1/ }),
  ).toBeVisible();
});
