import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEAL_INSTITUTION } from '../../../test/api/handlers/institutions';
import { storedProfile } from '../../../test/api/handlers/profile';
import { apiServer } from '../../../test/api/server';
import { renderApp } from '../../../test/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderBrandedApp() {
  storedProfile.institution = TEAL_INSTITUTION;
  const app = await renderApp();
  await screen.findByText(TEAL_INSTITUTION.name);
  return app;
}

function queryLogo() {
  return screen.queryByTestId('native-image', INCLUDE_HIDDEN);
}

it('shows initials when the logo fails to load', async () => {
  await renderBrandedApp();

  fireEvent(queryLogo(), 'error');

  expect(await screen.findByText('YL', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it('loads a failed logo again when the connection returns', async () => {
  const { device } = await renderBrandedApp();
  await act(async () => device.connectivity.setConnected(false));
  fireEvent(queryLogo(), 'error');

  await act(async () => device.connectivity.setConnected(true));

  expect(queryLogo()).toHaveProp('uri', TEAL_INSTITUTION.logoUrl);
});

it("shows an admin's change on the next foreground", async () => {
  await renderBrandedApp();
  storedProfile.institution = { ...TEAL_INSTITUTION, name: 'Yulduz kolleji' };

  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(await screen.findByText('Yulduz kolleji')).toBeVisible();
});

it('shows no default branding while the first profile loads', async () => {
  apiServer.hang('get', '/me');

  await renderApp();

  expect(screen.queryByText('Darsxona')).not.toBeOnTheScreen();
});
