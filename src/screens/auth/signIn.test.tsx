import { fireEvent, screen } from '@testing-library/react-native';
import { apiServer } from '../../../test/api/server';
import { renderApp } from '../../../test/renderApp';

async function requestCode(phone = '90 123 45 67') {
  const { device, user } = await renderApp({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Telefon raqami'), phone);
  await user.press(screen.getByRole('button', { name: 'Kod olish' }));
  return device;
}

async function enterCode() {
  fireEvent.changeText(
    await screen.findByLabelText('Tasdiqlash kodi'),
    '123456',
  );
}

it.each([
  '90 123 45 67',
  '(90) 123-45-67',
  '998901234567',
  '+998 90 123 45 67',
])('sends %s as one E.164 number', async phone => {
  await requestCode(phone);
  await screen.findByText('Kodni kiriting');

  expect(apiServer.getRequestBodies('post', '/auth/code')).toEqual([
    { phone: '+998901234567', locale: 'uz' },
  ]);
});

it('shows an invalid number at the field', async () => {
  await requestCode('90 12');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Raqamni tekshiring/,
  );
});

it('offers only e-mail when the server has no SMS gateway', async () => {
  apiServer.handle('get', '/auth/methods', () => ({ phone: false }));

  await renderApp({ isSignedIn: false });

  expect(await screen.findByLabelText('E-pochta manzili')).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Telefon' })).toBeNull();
});

it('says that the code could not be sent', async () => {
  apiServer.fail('post', '/auth/code', {
    status: 503,
    code: 'code_delivery_failed',
  });

  await requestCode();

  expect(
    await screen.findByText(/Hozir kod yuborib boʻlmadi/),
  ).toBeOnTheScreen();
});

it('stores the token only in the keychain', async () => {
  const device = await requestCode();
  await enterCode();
  await screen.findByRole('tab', { name: 'Kurslar' });

  const storedValues = await device.storage.getMany(
    await device.storage.getAllKeys(),
  );
  expect(await device.secureStorage.getToken()).toBe('issued-token');
  expect(JSON.stringify(storedValues)).not.toContain('issued-token');
});

it('counts down a lock', async () => {
  apiServer.fail('post', '/auth/verify', {
    status: 429,
    code: 'sign_in_locked',
    retryAfterSec: 900,
  });
  await requestCode();

  await enterCode();

  expect(await screen.findByText(/14:5\d dan keyin/)).toBeVisible();
});

it('leads to sign-in on a 401', async () => {
  apiServer.fail('get', '/me', { status: 401, code: 'unauthorized' });

  await renderApp();

  expect(
    await screen.findByRole('button', { name: 'Kod olish' }),
  ).toBeVisible();
});
