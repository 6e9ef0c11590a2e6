import { act, screen, waitFor, within } from '@testing-library/react-native';
import {
  BLUE_INSTITUTION,
  TEAL_INSTITUTION,
} from '../../../test/api/handlers/institutions';
import { storedProfile } from '../../../test/api/handlers/profile';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { deriveBrandColors } from '../../theme/brand';
import { lightPalette } from '../../theme/palettes';

const TEAL_OPTION = 'Yulduz akademik litseyi, Toshkent';
const BLUE_OPTION = 'Ziyo maktabi, Samarqand';

async function openPicker() {
  const app = await renderApp();
  await openScreen('InstitutionPicker');
  return app;
}

function findOption(name) {
  return screen.findByRole('radio', { name });
}

function getPreview() {
  return within(screen.getByTestId('brand-preview'));
}

async function chooseOption(user, name) {
  await user.press(await findOption(name));
  await user.press(screen.getByRole('button', { name: 'Tanlash' }));
}

it('lists institutions before anything is typed', async () => {
  await openPicker();

  expect(await findOption(TEAL_OPTION)).toBeVisible();
});

it('checks the current institution', async () => {
  storedProfile.institution = BLUE_INSTITUTION;

  await openPicker();

  expect(
    await screen.findByRole('radio', { name: BLUE_OPTION, checked: true }),
  ).toBeVisible();
});

it('searches from the first character', async () => {
  const { user } = await openPicker();
  await findOption(TEAL_OPTION);

  await user.type(screen.getByLabelText('Nomi yoki shahri'), 'Z');

  await waitFor(() =>
    expect(
      screen.queryByRole('radio', { name: TEAL_OPTION }),
    ).not.toBeOnTheScreen(),
  );
  expect(await findOption(BLUE_OPTION)).toBeVisible();
});

it('appends the next page at the end of the list', async () => {
  apiServer.handle('get', '/institutions', ({ query }) =>
    query.get('cursor') === 'second'
      ? { items: [BLUE_INSTITUTION], nextCursor: null }
      : { items: [TEAL_INSTITUTION], nextCursor: 'second' },
  );

  await openPicker();

  expect(await findOption(BLUE_OPTION)).toBeVisible();
  expect(await findOption(TEAL_OPTION)).toBeVisible();
});

it('keeps the loaded rows and offers Retry when the next page fails', async () => {
  apiServer.handle('get', '/institutions', () => {
    apiServer.fail('get', '/institutions');
    return { items: [TEAL_INSTITUTION], nextCursor: 'second' };
  });

  await openPicker();

  expect(
    await screen.findByRole('button', { name: 'Qayta urinish' }),
  ).toBeVisible();
  expect(await findOption(TEAL_OPTION)).toBeVisible();
});

it('previews a tapped row without saving it', async () => {
  const { user } = await openPicker();

  await user.press(await findOption(TEAL_OPTION));

  expect(getPreview().getByText(TEAL_INSTITUTION.name)).toBeVisible();
  expect(apiServer.getRequestBodies('put', '/me')).toEqual([]);
});

it('tints the picker with the colour of a tapped row', async () => {
  const { user } = await openPicker();

  await user.press(await findOption(BLUE_OPTION));

  const { brandSurface } = deriveBrandColors(
    BLUE_INSTITUTION.color,
    lightPalette,
    false,
  );
  expect(await findOption(BLUE_OPTION)).toHaveStyle({
    backgroundColor: brandSurface,
  });
});

it('shows the chosen institution in the Courses header', async () => {
  const { user } = await openPicker();

  await chooseOption(user, TEAL_OPTION);

  expect(
    await screen.findByRole('button', { name: /^Yulduz akademik litseyi\./ }),
  ).toBeVisible();
});

it('clears the institution for an independent teacher', async () => {
  storedProfile.institution = TEAL_INSTITUTION;
  const { user } = await openPicker();

  await chooseOption(user, 'Mustaqil oʻqituvchiman');

  await waitFor(() =>
    expect(apiServer.getRequestBodies('put', '/me')).toEqual([
      { institutionId: null },
    ]),
  );
});

it('keeps the selection after a failed save', async () => {
  apiServer.fail('put', '/me');
  const { user } = await openPicker();

  await chooseOption(user, TEAL_OPTION);

  expect(await screen.findByText(/Serverda xatolik/)).toBeVisible();
  expect(await findOption(TEAL_OPTION)).toBeChecked();
});

it('explains that a chosen institution was archived meanwhile', async () => {
  apiServer.fail('put', '/me', { status: 404, code: 'not_found' });
  const { user } = await openPicker();

  await chooseOption(user, TEAL_OPTION);

  expect(await screen.findByText(/roʻyxatdan olingan/)).toBeVisible();
});

it('does not save while offline', async () => {
  const { user, device } = await openPicker();
  await findOption(TEAL_OPTION);
  await act(async () => device.connectivity.setConnected(false));

  await chooseOption(user, TEAL_OPTION);

  expect(apiServer.getRequestBodies('put', '/me')).toEqual([]);
  expect(navigationRef.getCurrentRoute()?.name).toBe('InstitutionPicker');
});

it('loads the list on Retry after a failure', async () => {
  apiServer.fail('get', '/institutions', { once: true });
  const { user } = await openPicker();

  await user.press(
    await screen.findByRole('button', { name: 'Qayta urinish' }),
  );

  expect(await findOption(TEAL_OPTION)).toBeVisible();
});

it('opens a support ticket with the name that had no match', async () => {
  const { user } = await openPicker();
  await user.paste(screen.getByLabelText('Nomi yoki shahri'), 'Nur & Ilm');
  await screen.findByText('Hech narsa topilmadi');

  await user.press(screen.getByRole('button', { name: 'Nomini yuborish' }));

  expect(await screen.findByDisplayValue(/Nomi: Nur & Ilm/)).toBeVisible();
});
