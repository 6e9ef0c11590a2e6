import { screen, waitFor } from '@testing-library/react-native';
import { addCourse } from '../../../test/api/handlers/courses';
import { addLesson } from '../../../test/api/handlers/lessons';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import { accountStorage } from '../../services/storage';

const findButton = (name: string) => screen.findByRole('button', { name });
const getUpdates = () => apiServer.getRequestBodies('put', '/lessons/{id}');
const getCreations = () =>
  apiServer.getRequestBodies('post', '/courses/{id}/lessons');

async function editText() {
  const courseId = addCourse().id;
  const lesson = addLesson(courseId, { body: 'Original' });
  const params = { courseId, lessonId: lesson.id };
  const app = await renderApp();
  await openScreen('LessonEditor', params);
  await app.user.paste(await screen.findByLabelText('Dars matni'), 'Local');
  const readDraft = () => accountStorage.getItem(`draft:lesson:${lesson.id}`);
  return { ...app, lesson, params, readDraft };
}

describe('a new lesson', () => {
  async function openEditor() {
    const courseId = addCourse().id;
    const { user } = await renderApp();
    await openScreen('LessonEditor', { courseId });
    return { user, titleInput: await screen.findByLabelText('Dars nomi') };
  }

  it('is sent without blank topics', async () => {
    const { user, titleInput } = await openEditor();
    await user.paste(titleInput, 'Parabola');
    await user.paste(screen.getByLabelText('1-mavzu'), ' Uchi ');
    await user.paste(screen.getByLabelText('2-mavzu'), ' ');

    await user.press(await findButton('Saqlash'));

    await waitFor(() =>
      expect(getCreations()).toMatchObject([{ topics: ['Uchi'] }]),
    );
  });

  it('shows the length error at the topic that is too long', async () => {
    const { user } = await openEditor();
    await user.paste(screen.getByLabelText('1-mavzu'), 'a'.repeat(201));

    await user.press(await findButton('Saqlash'));

    expect(
      await screen.findByText('Koʻpi bilan 200 ta belgi kiriting'),
    ).toBeVisible();
  });

  it('needs a title before a video can be added', async () => {
    const { user } = await openEditor();

    await user.press(await findButton('Video yoki fayl qoʻshish'));

    expect(await screen.findByText('Bu maydonni toʻldiring')).toBeVisible();
  });
});

describe('the stored draft', () => {
  it('keeps the version that the edit started from', async () => {
    const { device, lesson, params, readDraft } = await editText();
    await waitFor(async () => expect(await readDraft()).toContain('Local'));
    Object.assign(lesson, { body: 'Remote', version: 2 });
    const { user } = await restartApp(device);
    await openScreen('LessonEditor', params);

    await user.press(await findButton('Saqlash'));

    await waitFor(() =>
      expect(getUpdates()).toMatchObject([{ body: 'Local', version: 1 }]),
    );
  });

  it('is removed by a save', async () => {
    const { user, readDraft } = await editText();
    await waitFor(async () => expect(await readDraft()).toContain('Local'));

    await user.press(await findButton('Saqlash'));

    await screen.findByText('Saqlandi');
    expect(await readDraft()).toBeNull();
  });

  it('is removed when the teacher discards the changes', async () => {
    const { user, readDraft } = await editText();
    await waitFor(async () => expect(await readDraft()).toContain('Local'));

    await user.press(await findButton('Orqaga'));
    await user.press(await findButton('Saqlamasdan chiqish'));

    await waitFor(async () => expect(await readDraft()).toBeNull());
  });
});

describe('an edit conflict', () => {
  async function causeConflict() {
    const { user, lesson } = await editText();
    Object.assign(lesson, {
      title: 'Remote title',
      body: 'Remote text',
      version: 2,
    });
    apiServer.fail('put', '/lessons/{id}', {
      status: 409,
      code: 'lesson_conflict',
      once: true,
    });
    await user.press(await findButton('Saqlash'));
    await screen.findByText('Dars boshqa qurilmada oʻzgartirilgan');
    return user;
  }

  it('proposes the fields that each device changed', async () => {
    const user = await causeConflict();

    await user.press(await findButton('Tanlanganlarni saqlash'));

    await waitFor(() =>
      expect(getUpdates()[1]).toMatchObject({
        title: 'Remote title',
        body: 'Local',
        version: 2,
      }),
    );
  });

  it('saves the other text if the teacher chooses it', async () => {
    const user = await causeConflict();
    await user.press(screen.getByRole('radio', { name: 'Remote text' }));

    await user.press(await findButton('Tanlanganlarni saqlash'));

    await waitFor(() =>
      expect(getUpdates()[1]).toMatchObject({ body: 'Remote text' }),
    );
  });

  it('keeps the typed text if the teacher closes the sheet', async () => {
    const user = await causeConflict();

    await user.press(await findButton('Yopish'));

    await waitFor(() => expect(screen.queryByText('Remote text')).toBeNull());
    expect(screen.getByLabelText('Dars matni')).toHaveDisplayValue('Local');
  });
});

it('saves the text as a new lesson if another device deleted the lesson', async () => {
  const { user } = await editText();
  apiServer.fail('put', '/lessons/{id}', { status: 404, code: 'not_found' });
  await user.press(await findButton('Saqlash'));

  await user.press(await findButton('Yangi dars qilib saqlash'));

  await waitFor(() =>
    expect(getCreations()).toMatchObject([{ body: 'Local' }]),
  );
});
