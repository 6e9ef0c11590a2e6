import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addCourse } from '../../../test/api/handlers/courses';
import {
  addEnrollment,
  addInvitedContact,
} from '../../../test/api/handlers/enrollments';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp } from '../../../test/renderApp';
import { socketServer } from '../../../test/socketServer';

let courseId: string;

beforeEach(() => {
  courseId = addCourse().id;
});

async function openStudents(filterName?: string) {
  const app = await renderApp();
  await openScreen('CourseDetail', { courseId, tab: 'Students' });
  if (filterName) {
    await app.user.press(
      await screen.findByRole('radio', { name: filterName }),
    );
  }
  return app;
}

it('leads from an empty course to Invite', async () => {
  await openStudents();
  await screen.findByText('Hali oʻquvchilar yoʻq');

  await pressButton('Taklif qilish');

  expect(await screen.findByText('K7M2XQ9P')).toBeVisible();
});

it('leaves removed students out of the active list', async () => {
  addEnrollment(courseId);
  addEnrollment(courseId, 'Farrux Rasulov', 'removed');

  await openStudents();

  expect(await screen.findByText('Madina Yusupova')).toBeVisible();
  expect(screen.queryByText('Farrux Rasulov')).not.toBeOnTheScreen();
});

it('finds a student whichever apostrophe is typed', async () => {
  addEnrollment(courseId);
  addEnrollment(courseId, 'Ulugʻbek Sobirov');
  const { user } = await openStudents();

  await user.paste(
    await screen.findByLabelText('Oʻquvchini qidirish'),
    "ulug'bek",
  );

  expect(screen.getByText('Ulugʻbek Sobirov')).toBeVisible();
  expect(screen.queryByText('Madina Yusupova')).not.toBeOnTheScreen();
});

it('shows a student as soon as they join', async () => {
  await openStudents();
  await screen.findByText('Hali oʻquvchilar yoʻq');

  await act(async () =>
    socketServer.publish('enrollment:changed', addEnrollment(courseId)),
  );

  expect(await screen.findByText('Madina Yusupova')).toBeVisible();
});

describe('removal', () => {
  async function startRemoval({ isConnected = true } = {}) {
    addEnrollment(courseId);
    const { device } = await openStudents();
    await pressButton('Amallar: Madina Yusupova');
    await act(async () => device.connectivity.setConnected(isConnected));
    await pressButton('Kursdan chiqarish');
  }

  it('removes the student after confirmation', async () => {
    await startRemoval();

    await pressButton('Chiqarish');

    expect(await screen.findByText('0 oʻquvchi')).toBeVisible();
  });

  it('sends nothing before confirmation', async () => {
    await startRemoval();

    await screen.findByText('Oʻquvchi kursdan chiqarilsinmi?');

    expect(
      apiServer.getRequestBodies(
        'delete',
        '/courses/{id}/students/{studentId}',
      ),
    ).toEqual([]);
  });

  it('is refused while offline', async () => {
    await startRemoval({ isConnected: false });

    expect(await screen.findByRole('status')).toHaveTextContent(
      'Siz oflaynsiz',
    );
  });
});

it('restores a removed student', async () => {
  addEnrollment(courseId, 'Farrux Rasulov', 'removed');
  await openStudents('Chiqarilgan');
  await pressButton('Amallar: Farrux Rasulov');

  await pressButton(/Kursga qaytarish/);

  expect(await screen.findByText('Chiqarilganlar yoʻq')).toBeVisible();
});

it('drops an invited contact from the list', async () => {
  addInvitedContact(courseId, { name: 'Nodira', phone: '+998935550142' });
  await openStudents('Taklif qilingan');
  await pressButton('Amallar: Nodira');

  await pressButton(/Roʻyxatdan olib tashlash/);

  await waitFor(() =>
    expect(screen.queryByText('+998 93 555 01 42')).not.toBeOnTheScreen(),
  );
});

it('loads the list on Retry after a failure', async () => {
  addEnrollment(courseId);
  apiServer.fail('get', '/courses/{id}/students', { once: true });
  await openStudents();

  await pressButton('Qayta urinish');

  expect(await screen.findByText('Madina Yusupova')).toBeVisible();
});

it('mounts only a part of 3,000 students', async () => {
  for (let index = 0; index < 3000; index += 1) {
    addEnrollment(courseId, `Talaba ${index}`);
  }

  await openStudents();

  expect((await screen.findAllByText(/^Talaba/)).length).toBeLessThan(60);
});
