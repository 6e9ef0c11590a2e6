import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { ApiError } from '../../services/api/ApiError';
import { api, getAuthorizationHeaders } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { runTransfer } from '../../services/media/transfer';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 60_000;

type QuestionImport = Schemas['QuestionImportResponse'];
export type ImportSource = { text: string } | { file: LocalFile };

/** Fails with `no_questions_found` if the source has none. The caller shows a failure. */
export function useQuestionImportMutation(): UseMutationResult<
  QuestionImport,
  Error,
  ImportSource
> {
  const { apiUrl, files } = useDevice();

  function sendFile(file: LocalFile): Promise<QuestionImport> {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      throw new ApiError({
        code: 'question_file_too_large',
        message: `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_BYTES}.`,
      });
    }
    return runTransfer(
      controls =>
        files.uploadMultipart({
          ...controls,
          url: `${apiUrl}/question-imports`,
          headers: getAuthorizationHeaders(),
          file,
        }),
      {},
    );
  }

  return useMutation({
    mutationFn: async source => {
      const result = await ('file' in source
        ? sendFile(source.file)
        : api.post('/question-imports', {
            body: source,
            timeoutMs: IMPORT_TIMEOUT_MS,
          }));
      if (result.questions.length === 0) {
        throw new ApiError({
          code: 'no_questions_found',
          message: 'The source contains no questions.',
        });
      }
      return result;
    },
    meta: { isSilent: true },
  });
}
