import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { addCourse } from '../../../test/api/handlers/courses';
import { addTest } from '../../../test/api/handlers/tests';
import { apiServer } from '../../../test/api/server';
import { createLocalFile } from '../../../test/device';
import { openScreen, renderApp } from '../../../test/renderApp';
import type { Schemas } from '../../services/api/types';

async function openTests(values?: Partial<Schemas['CourseTestSummary']>) {
  const courseId = addCourse().id;
  if (values) {
    addTest({ courseId, ...values });
  }
  const app = await renderApp();
  await openScreen('CourseDetail', { courseId, tab: 'Tests' });
  return app;
}

describe('Tests tab', () => {
  it('shows the phase and the submissions awaiting review', async () => {
    await openTests({
      status: 'published',
      phase: 'open',
      submissionCount: 24,
      pendingReviewCount: 6,
    });

    expect(
      await screen.findByRole('button', { name: /Kvadrat/ }),
    ).toHaveTextContent(/OchiqTopshirdi: 246 ta yangi ish/);
  });

  it('opens a draft in the editor', async () => {
    await openTests({});

    await pressButton(/Kvadrat/);

    expect(await screen.findByLabelText('Test nomi')).toHaveDisplayValue(
      'Kvadrat tenglamalar',
    );
  });

  it('removes a deleted draft from the list', async () => {
    await openTests({});
    await pressButton(/Kvadrat/);
    await pressButton('Test amallari');

    await pressButton('Testni oʻchirish');
    await pressButton('Oʻchirish');

    expect(await screen.findByText('Hali testlar yoʻq')).toBeVisible();
  });

  it('duplicates a test into the chosen course under the same title', async () => {
    const { id: courseId } = addCourse({ title: 'Algebra, 9-B' });
    await openTests({});
    await pressButton(/Kvadrat/);
    await pressButton('Test amallari');

    await pressButton('Nusxa olish');
    await pressButton('Algebra, 9-B');
    await screen.findByText('Qoralama «Algebra, 9-B» kursiga qoʻshildi');
    await openScreen('CourseDetail', { courseId, tab: 'Tests' });

    expect(await screen.findByText('Kvadrat tenglamalar')).toBeVisible();
  });

  it('blocks test creation while offline', async () => {
    const { device } = await openTests();
    await screen.findByText('Hali testlar yoʻq');
    await act(async () => device.connectivity.setConnected(false));

    await pressButton('Test yaratish');

    expect(screen.queryByLabelText('Test nomi')).toBeNull();
  });
});

describe('question import', () => {
  const UNMARKED_IMPORT: Schemas['QuestionImportResponse'] = {
    questions: [
      {
        line: 3,
        text: 'Poytaxt?',
        options: ['Toshkent', 'Xiva'],
        correct: [],
        multi: false,
      },
    ],
    problems: [
      {
        line: 1,
        code: 'unrecognized_line',
        questionIndex: null,
        excerpt: 'Geografiya',
      },
      {
        line: 3,
        code: 'no_correct_option',
        questionIndex: 0,
        excerpt: 'Poytaxt?',
      },
    ],
    omittedLineCount: 0,
  };

  async function pasteBank(result: Schemas['QuestionImportResponse']) {
    apiServer.handle('post', '/question-imports', () => result);
    const app = await openTests();
    app.device.sharing.readClipboardText.mockResolvedValue('savollar');
    await pressButton('Savollarni import qilish');
    await pressButton('Buferdan joylash');
    return app;
  }

  it('shows a line that belongs to no question with its number', async () => {
    await pasteBank(UNMARKED_IMPORT);

    expect(
      await screen.findByText('1-qator · Hech bir savolga kirmadi'),
    ).toBeVisible();
  });

  it('adds an unmarked question unmarked and flagged', async () => {
    await pasteBank(UNMARKED_IMPORT);

    await pressButton('1 ta savolni qoʻshish');

    expect(
      await screen.findByRole('button', { name: /Poytaxt/ }),
    ).toHaveTextContent(/Toʻgʻri javobni belgilang/);
  });

  it('marks the first option on request', async () => {
    const { user } = await pasteBank(UNMARKED_IMPORT);

    await user.press(
      await screen.findByRole('switch', { name: /Birinchi variant/ }),
    );

    expect(screen.getByLabelText('Toʻgʻri javob: Toshkent')).toBeVisible();
  });

  it('says so when the text has no questions', async () => {
    await pasteBank({ ...UNMARKED_IMPORT, questions: [] });

    expect(await screen.findByText(/Savol topilmadi/)).toBeVisible();
  });

  it('refuses a file over 5 MB', async () => {
    const { device } = await openTests();
    device.pickers.pickDocuments.mockResolvedValue([
      createLocalFile({ sizeBytes: 5 * 1024 * 1024 + 1 }),
    ]);
    await pressButton('Savollarni import qilish');

    await pressButton(/Fayl tanlash/);

    expect(await screen.findByText(/Fayl 5 MB dan katta/)).toBeVisible();
  });
});
