import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addCourse } from '../../../test/api/handlers/courses';
import { addTest } from '../../../test/api/handlers/tests';
import { apiServer } from '../../../test/api/server';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import * as questionValidation from '../../components/tests/editor/validation';
import type { Schemas } from '../../services/api/types';

const SUM = { text: '2 + 2', options: ['3', '4', '5'], correct: [1] };
const PRODUCT = { text: '7 × 8', options: ['54', '56'], correct: [1] };

async function openEditor(
  questions: Schemas['QuestionRequest'][] = [SUM],
  values: Partial<Schemas['CourseTestSummary']> = {},
) {
  const test = addTest({ courseId: addCourse().id, ...values }, questions);
  const params = { courseId: test.courseId, testId: test.id };
  const { user, device } = await renderApp();
  await openScreen('TestEditor', params);
  await screen.findByRole('heading', { name: test.title });
  async function saveDraft() {
    await pressButton('Qoralamani saqlash');
    await screen.findByText('Qoralama saqlandi');
    return test;
  }
  return { test, params, user, device, saveDraft };
}

describe('editing questions', () => {
  it('keeps the correct option marked when an option above it is deleted', async () => {
    const { saveDraft } = await openEditor();
    await pressButton(/2 \+ 2/);

    await pressButton('1-variantni oʻchirish');

    expect((await saveDraft()).questions).toMatchObject([
      { options: ['4', '5'], correct: [0] },
    ]);
  });

  it('moves the mark of a single-answer question', async () => {
    const { user, saveDraft } = await openEditor();
    await pressButton(/2 \+ 2/);

    await user.press(screen.getByRole('radio', { name: '3-variant toʻgʻri' }));

    expect((await saveDraft()).questions[0]?.correct).toEqual([2]);
  });

  it('adds a mark to a multi-answer question', async () => {
    const { user, saveDraft } = await openEditor([{ ...SUM, multi: true }]);
    await pressButton(/2 \+ 2/);

    await user.press(
      screen.getByRole('checkbox', { name: '3-variant toʻgʻri' }),
    );

    expect((await saveDraft()).questions[0]?.correct).toEqual([1, 2]);
  });

  it('offers no ninth option', async () => {
    await openEditor([{ ...SUM, options: [...'1234567'] }]);
    await pressButton(/2 \+ 2/);

    await pressButton('Variant qoʻshish');

    expect(
      screen.queryByRole('button', { name: 'Variant qoʻshish' }),
    ).toBeNull();
  });

  it.each([
    ['Pastga koʻchirish', ['7 × 8', '2 + 2']],
    ['Savoldan nusxa olish', ['2 + 2', '2 + 2', '7 × 8']],
  ])('applies "%s" to the open question', async (actionName, expected) => {
    const { saveDraft } = await openEditor([SUM, PRODUCT]);
    await pressButton(/2 \+ 2/);

    await pressButton(actionName);

    expect((await saveDraft()).questions.map(({ text }) => text)).toEqual(
      expected,
    );
  });

  it('deletes a question after confirmation', async () => {
    const { saveDraft } = await openEditor([SUM, PRODUCT]);
    await pressButton(/2 \+ 2/);

    await pressButton('Savolni oʻchirish');
    await pressButton('Oʻchirish');

    expect((await saveDraft()).questions).toMatchObject([PRODUCT]);
  });

  it('re-renders only the edited question of 200', async () => {
    await openEditor([SUM, ...Array(199).fill(PRODUCT)]);
    await pressButton(/2 \+ 2/);
    // Every question validates itself when it renders.
    const validationSpy = jest.spyOn(questionValidation, 'findQuestionError');

    fireEvent.changeText(screen.getByLabelText('Savol matni'), '2 + 3');

    expect(validationSpy.mock.calls.map(([question]) => question.text)).toEqual(
      ['2 + 3'],
    );
    validationSpy.mockRestore();
  });
});

describe('saving and publishing', () => {
  it('saves an unfinished question in a draft', async () => {
    const { saveDraft } = await openEditor();

    await pressButton('Savol qoʻshish');

    expect((await saveDraft()).questions[1]).toMatchObject({
      text: '',
      correct: [],
    });
  });

  it('opens the first faulty question instead of publishing', async () => {
    const { test } = await openEditor([SUM, { ...PRODUCT, correct: [] }]);

    await pressButton('Eʼlon qilish');

    expect(screen.getByLabelText('Savol matni')).toHaveDisplayValue('7 × 8');
    expect(test.status).toBe('draft');
  });

  it('refuses to make a published test incomplete', async () => {
    await openEditor([SUM], {
      status: 'published',
      phase: 'open',
    });
    await pressButton('Savol qoʻshish');

    await pressButton('Saqlash');

    expect(await screen.findByText('2-savolni tekshiring')).toBeVisible();
  });

  it('keeps the edits when the save fails', async () => {
    const { saveDraft } = await openEditor();
    apiServer.fail('put', '/tests/{id}', { once: true });
    fireEvent.changeText(screen.getByLabelText('Test nomi'), 'Nazorat');

    await pressButton('Qoralamani saqlash');
    await screen.findByText(/Serverda xatolik/);

    expect((await saveDraft()).title).toBe('Nazorat');
  });

  it('refuses a save while offline', async () => {
    const { device } = await openEditor();
    fireEvent.changeText(screen.getByLabelText('Test nomi'), 'Nazorat');
    await act(async () => device.connectivity.setConnected(false));

    await pressButton('Qoralamani saqlash');

    expect(apiServer.getRequestBodies('put', '/tests/{id}')).toEqual([]);
  });

  it('restores unsaved edits after an app kill', async () => {
    const { device, params } = await openEditor();
    fireEvent.changeText(screen.getByLabelText('Test nomi'), 'Nazorat');
    await waitFor(async () =>
      expect(String(await device.storage.getAllKeys())).toContain('draft:test'),
    );

    await restartApp(device);
    await openScreen('TestEditor', params);

    expect(await screen.findByLabelText('Test nomi')).toHaveDisplayValue(
      'Nazorat',
    );
  });

  it('asks before leaving with unsaved edits', async () => {
    await openEditor();
    fireEvent.changeText(screen.getByLabelText('Test nomi'), 'Nazorat');

    await pressButton('Orqaga');

    expect(await screen.findByText('Oʻzgarishlar saqlanmagan')).toBeVisible();
  });
});

describe('a locked test', () => {
  const LOCKED = {
    status: 'published',
    phase: 'open',
    isLocked: true,
  } as const;

  it('offers only Duplicate and Close', async () => {
    await openEditor([SUM], LOCKED);

    expect(
      screen
        .getAllByRole('button')
        .map(button => button.props.accessibilityLabel),
    ).toEqual(['Orqaga', 'Nusxa olish', 'Testni yopish']);
  });

  it('closes after confirmation', async () => {
    const { test } = await openEditor([SUM], LOCKED);

    await pressButton('Testni yopish');
    await pressButton('Ha, yopish');

    await screen.findByText('Test yopildi');
    expect(test.status).toBe('closed');
  });
});
