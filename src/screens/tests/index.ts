import type {
  ImportedTest,
  QuestionImport,
} from '../../components/tests/import/importedQuestions';
import type { Area } from '../../navigation/types';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { QuestionImportScreen } from './QuestionImportScreen';
import { TestEditorScreen } from './TestEditorScreen';

/** `capacity` is the number of questions that the test can still take. */
type ImportTarget = { courseId: string; capacity: number };

export type TestRoutes = {
  TestEditor: { courseId: string; testId?: string; imported?: ImportedTest };
  QuestionImport: ImportTarget;
  ImportPreview: ImportTarget & { result: QuestionImport; fileName?: string };
};

export const testArea: Area = {
  screens: {
    TestEditor: TestEditorScreen,
    QuestionImport: QuestionImportScreen,
    ImportPreview: ImportPreviewScreen,
  },
};
