import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addCourse } from '../../../test/api/handlers/courses';
import { storeTemplate } from '../../../test/api/handlers/inviteTemplates';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp } from '../../../test/renderApp';

const LINK = 'http://api.test/join/K7M2XQ9P';

async function openInvite(course = addCourse()) {
  const app = await renderApp();
  await openScreen('Invite', { courseId: course.id });
  await screen.findByText(course.inviteCode);
  return app;
}

it('copies the code', async () => {
  const { device } = await openInvite();

  await pressButton('Nusxalash');

  expect(device.sharing.copyText).toHaveBeenCalledWith('K7M2XQ9P');
});

it('shares the chosen template with the code and the link', async () => {
  storeTemplate();
  storeTemplate({ name: 'Aksiya', body: 'Promokod {code}' });
  const { device, user } = await openInvite();
  await user.press(await screen.findByRole('radio', { name: 'Aksiya' }));

  await pressButton('Ulashish');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    `Promokod K7M2XQ9P\n${LINK}`,
  );
});

it('shares a built-in message if the templates fail to load', async () => {
  apiServer.fail('get', '/invite-templates');
  const { device } = await openInvite();
  await screen.findByText('Shablonlarni yuklab boʻlmadi');

  await pressButton('Ulashish');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`Taklif kodi: K7M2XQ9P\n${LINK}`),
  );
});

it('shows the new code after a confirmed regeneration', async () => {
  const course = addCourse();
  apiServer.handle('post', '/courses/{id}/invite-code', () =>
    Object.assign(course, { inviteCode: 'B4N8RT2W' }),
  );
  await openInvite(course);
  await pressButton('Kodni yangilash');

  await pressButton('Yangilash');

  expect(await screen.findByText('B4N8RT2W')).toBeVisible();
});

it('warns that a draft course admits nobody', async () => {
  await openInvite(addCourse({ status: 'draft' }));

  expect(screen.getByText(/^Qoralama:/)).toBeVisible();
});

describe('template editor', () => {
  async function writeTemplate(body: string) {
    const app = await openInvite();
    await pressButton('Yangi shablon');
    await app.user.paste(await screen.findByLabelText('Nomi'), 'Aksiya');
    await app.user.paste(screen.getByLabelText('Xabar matni'), body);
    return app;
  }

  it('refuses a body without the placeholder', async () => {
    await writeTemplate('Chegirma 20%');

    await pressButton('Saqlash');

    expect(
      await screen.findByText(/Matnda \{code\} boʻlishi kerak/),
    ).toBeVisible();
    expect(apiServer.getRequestBodies('post', '/invite-templates')).toEqual([]);
  });

  it('previews the message while it is typed', async () => {
    await writeTemplate('{code} {narx}');

    expect(screen.getByText(`K7M2XQ9P {narx}\n${LINK}`)).toBeVisible();
  });

  it('inserts the placeholder after the text', async () => {
    await writeTemplate('Promokod:');

    await pressButton('{code} qoʻshish');

    expect(screen.getByLabelText('Xabar matni')).toHaveDisplayValue(
      'Promokod: {code}',
    );
  });

  it('chooses a template once it is saved', async () => {
    storeTemplate();
    await writeTemplate('Promokod {code}');

    await pressButton('Saqlash');

    expect(await screen.findByRole('radio', { name: 'Aksiya' })).toBeChecked();
  });

  it('keeps the text after a failed save', async () => {
    apiServer.fail('post', '/invite-templates');
    await writeTemplate('Promokod {code}');

    await pressButton('Saqlash');

    await screen.findByText(/Serverda xatolik/);
    expect(screen.getByLabelText('Xabar matni')).toHaveDisplayValue(
      'Promokod {code}',
    );
  });

  it('asks before discarding the text', async () => {
    await writeTemplate('Promokod');

    await pressButton('Orqaga');

    expect(await screen.findByText('Oʻzgarishlar saqlanmagan')).toBeVisible();
  });

  it('updates an existing template', async () => {
    storeTemplate();
    const { user } = await openInvite();
    await pressButton('Tahrirlash: Oddiy taklif');
    await user.paste(await screen.findByLabelText('Nomi'), 'Ota-onalarga');

    await pressButton('Saqlash');

    expect(await screen.findByRole('radio')).toHaveTextContent('Ota-onalarga');
  });

  it('deletes a template after confirmation', async () => {
    storeTemplate();
    await openInvite();
    await pressButton('Tahrirlash: Oddiy taklif');
    await pressButton('Shablonni oʻchirish');

    await pressButton('Oʻchirish');

    expect(await screen.findByText(/^Shablonlar yoʻq/)).toBeVisible();
  });

  it('does not open while offline', async () => {
    const { device } = await openInvite();
    await act(async () => device.connectivity.setConnected(false));

    await pressButton('Yangi shablon');

    expect(screen.getByRole('status')).toHaveTextContent('Siz oflaynsiz');
  });
});

describe('contacts', () => {
  async function selectFirstContact() {
    const app = await openInvite();
    app.device.contacts.list.mockResolvedValue([
      { id: '1', name: 'Akmal', phoneNumbers: ['90 555 01 01'] },
      { id: '2', name: 'Barno', phoneNumbers: ['91 555 01 02'] },
    ]);
    await pressButton('Kontaktlar');
    await app.user.press(
      await screen.findByRole('checkbox', { name: /Akmal/ }),
    );
    return app;
  }

  it('requests no permission until the teacher asks for contacts', async () => {
    const { device } = await openInvite();

    expect(device.permissions.request).not.toHaveBeenCalled();
  });

  it('uploads only the selected contacts', async () => {
    await selectFirstContact();

    await pressButton('SMS yuborish (1)');

    await waitFor(() =>
      expect(
        apiServer.getRequestBodies('post', '/courses/{id}/invited-contacts'),
      ).toEqual([{ contacts: [{ name: 'Akmal', phone: '+998905550101' }] }]),
    );
  });

  it('keeps the selection through a search', async () => {
    const { device, user } = await selectFirstContact();
    await user.paste(screen.getByLabelText('Ism yoki raqam'), 'barno');
    await user.press(screen.getByRole('checkbox'));

    await pressButton('SMS yuborish (2)');

    await waitFor(() =>
      expect(device.sharing.composeSms).toHaveBeenCalledWith(
        ['+998905550101', '+998915550102'],
        expect.stringContaining(LINK),
      ),
    );
  });

  it('keeps the selection after a failed request', async () => {
    apiServer.fail('post', '/courses/{id}/invited-contacts');
    await selectFirstContact();

    await pressButton('SMS yuborish (1)');

    await screen.findByText(/Serverda xatolik/);
    expect(screen.getByRole('checkbox', { name: /Akmal/ })).toBeChecked();
  });

  it('explains a denied permission without reading contacts', async () => {
    const { device } = await openInvite();
    device.permissions.deny('contacts');

    await pressButton('Kontaktlar');

    expect(await screen.findByText('Kontaktlarga ruxsat kerak')).toBeVisible();
    expect(device.contacts.list).not.toHaveBeenCalled();
  });
});
