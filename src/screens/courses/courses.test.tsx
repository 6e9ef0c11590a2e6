import { act, screen, waitFor } from '@testing-library/react-native';
import { addCourse } from '../../../test/api/handlers/courses';
import { storedProfile } from '../../../test/api/handlers/profile';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp } from '../../../test/renderApp';

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

describe('Courses', () => {
  it('shows the counts and the work awaiting review', async () => {
    addCourse({ studentCount: 28, lessonCount: 14, pendingReviewCount: 6 });

    await renderApp();

    expect(await findButton(/Algebra/)).toHaveTextContent(
      /28 oʻquvchi14 dars6 ta yangi ish/,
    );
  });

  it('disables Create course until the profile is complete', async () => {
    storedProfile.isProfileComplete = false;

    await renderApp();

    await findButton(/Profilni toʻldiring/);
    expect(await findButton('Kurs yaratish')).toBeDisabled();
  });

  it('loads the list on Retry after a failure', async () => {
    addCourse();
    apiServer.fail('get', '/courses', { once: true });
    const { user } = await renderApp();

    await user.press(await findButton('Qayta urinish'));

    expect(await findButton(/Algebra/)).toBeVisible();
  });

  it('blocks course creation while offline', async () => {
    const { user, device } = await renderApp();
    const createButton = await findButton('Kurs yaratish');
    await act(async () => device.connectivity.setConnected(false));

    await user.press(createButton);

    expect(screen.queryByLabelText('Kurs nomi')).toBeNull();
  });
});

describe('Course editor', () => {
  async function openEditor(title: string) {
    const { user } = await renderApp();
    await user.press(await findButton('Kurs yaratish'));
    await user.paste(screen.getByLabelText('Kurs nomi'), title);
    return user;
  }

  it('opens the new course after saving', async () => {
    const user = await openEditor(' Geometriya ');

    await user.press(await findButton('Saqlash'));

    expect(
      await screen.findByRole('heading', { name: 'Geometriya' }),
    ).toBeVisible();
  });

  it('refuses a title under three characters', async () => {
    const user = await openEditor(' ab ');

    await user.press(await findButton('Saqlash'));

    expect(await screen.findByText('Kamida 3 ta belgi kiriting')).toBeVisible();
  });

  it('sends the chosen audience and draft status', async () => {
    const user = await openEditor('Geometriya');
    await user.press(screen.getByRole('radio', { name: 'Guruh' }));
    await user.press(screen.getByRole('switch', { name: 'Qoralama' }));

    await user.press(await findButton('Saqlash'));

    await screen.findByRole('heading', { name: 'Geometriya' });
    expect(apiServer.getRequestBodies('post', '/courses')).toMatchObject([
      { audience: 'group', status: 'draft' },
    ]);
  });

  it('keeps the input after a failed save', async () => {
    const user = await openEditor('Geometriya');
    apiServer.fail('post', '/courses');

    await user.press(await findButton('Saqlash'));

    await screen.findByText(/Serverda xatolik/);
    expect(screen.getByLabelText('Kurs nomi')).toHaveDisplayValue('Geometriya');
  });
});

describe('Course deletion', () => {
  async function openConfirmation() {
    const course = addCourse();
    const { user } = await renderApp();
    await openScreen('CourseDetail', { courseId: course.id });
    await user.press(await findButton('Kurs menyusi'));
    await user.press(await findButton('Kursni oʻchirish'));
    return { user, titleInput: await screen.findByLabelText(/deb yozing/) };
  }

  it('stays disabled until the title is typed', async () => {
    const { user, titleInput } = await openConfirmation();

    await user.paste(titleInput, 'Algebra');

    expect(await findButton('Oʻchirish')).toBeDisabled();
  });

  it('returns to a list without the course', async () => {
    const { user, titleInput } = await openConfirmation();
    await user.paste(titleInput, 'algebra, 9-a');

    await user.press(await findButton('Oʻchirish'));

    await waitFor(() =>
      expect(screen.getByText('Birinchi kursingizni yarating')).toBeVisible(),
    );
  });
});
