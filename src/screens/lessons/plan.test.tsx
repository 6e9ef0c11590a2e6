import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCourse } from '../../../test/api/handlers/courses';
import { addLesson } from '../../../test/api/handlers/lessons';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';

const ORDER_ROUTE = '/courses/{id}/lesson-order';
const TITLE_PATTERN = /^Lesson [A-Z\d]+$/;

async function openPlan(titles = ['Lesson A', 'Lesson B', 'Lesson C']) {
  const courseId = addCourse().id;
  const lessonIds = titles.map(title => addLesson(courseId, { title }).id);
  const app = await renderApp();
  await openScreen('CourseDetail', { courseId });
  await screen.findByText('Dars rejasi');
  return { ...app, courseId, lessonIds };
}

let releaseOrderResponse = () => {};

function holdOrderResponse() {
  const response = new Promise<void>(resolve => {
    releaseOrderResponse = resolve;
  });
  apiServer.handle('put', ORDER_ROUTE, () => response);
}

// An unanswered request would time out during a later test, and put the app offline.
afterEach(() => releaseOrderResponse());

function getOrder() {
  return screen
    .getAllByText(TITLE_PATTERN)
    .map(title => title.props.children.at(-1))
    .join('');
}

function moveUp(title: string) {
  return act(async () =>
    fireEvent(screen.getByText(title), 'accessibilityAction', {
      nativeEvent: { actionName: 'Yuqoriga koʻchirish' },
    }),
  );
}

it('shows a move before the server answers', async () => {
  await openPlan();
  holdOrderResponse();

  await moveUp('Lesson C');

  expect(getOrder()).toBe('ACB');
});

it('rolls a failed move back with a message', async () => {
  await openPlan();
  apiServer.fail('put', ORDER_ROUTE);

  await moveUp('Lesson C');

  await screen.findByText(/Serverda xatolik/);
  await waitFor(() => expect(getOrder()).toBe('ABC'));
});

it('bases a second move on the order of the first', async () => {
  const { lessonIds } = await openPlan();
  const [first, second, third] = lessonIds;

  await moveUp('Lesson C');
  await moveUp('Lesson C');

  await waitFor(() =>
    expect(apiServer.getRequestBodies('put', ORDER_ROUTE)[1]).toEqual({
      previousLessonIds: [first, third, second],
      lessonIds: [third, first, second],
    }),
  );
});

it('does not store an order that the server has not confirmed', async () => {
  const { device, courseId } = await openPlan();
  holdOrderResponse();
  await moveUp('Lesson C');
  apiServer.disconnect();

  await restartApp(device);
  await openScreen('CourseDetail', { courseId });

  expect(getOrder()).toBe('ABC');
});

it('blocks a move while offline', async () => {
  const { device } = await openPlan();
  await act(async () => device.connectivity.setConnected(false));

  await moveUp('Lesson C');

  expect(getOrder()).toBe('ABC');
});

it('offers no Move up for the first lesson', async () => {
  await openPlan();

  expect(
    screen.getByRole('button', { name: 'Lesson A' }).props.accessibilityActions,
  ).toMatchObject([{ label: 'Pastga koʻchirish' }]);
});

it('removes a deleted lesson from the plan', async () => {
  const { user } = await openPlan();
  await user.press(screen.getByRole('button', { name: '2-darsni koʻchirish' }));
  await user.press(
    await screen.findByRole('button', { name: 'Darsni oʻchirish' }),
  );

  await user.press(await screen.findByRole('button', { name: 'Oʻchirish' }));

  await waitFor(() => expect(getOrder()).toBe('AC'));
});

it('mounts a part of a plan of 500 lessons', async () => {
  await openPlan(Array.from({ length: 500 }, (_, index) => `Lesson ${index}`));

  expect(screen.getAllByText(TITLE_PATTERN).length).toBeLessThan(60);
});
