import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { ApiError, createResponseError } from '../../services/api/ApiError';
import { getAuthorizationHeaders } from '../../services/api/client';
import { useCourseQuery } from '../queries/courses';

// Each export replaces the previous one. The recipient may read the file after the sheet closes.
const FILE_KEY = 'rating.xlsx';
const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
// A file name holds 255 bytes, and a character takes up to four.
const MAX_NAME_LENGTH = 60;

function buildFileName(title: string): string {
  const words = title.match(/[\p{L}\p{N}-]+/gu) ?? [];
  return `${[...words.join(' ')].slice(0, MAX_NAME_LENGTH).join('')}.xlsx`;
}

/** Downloads the course's rating workbook and opens the share sheet with it. */
export function useRatingExport(
  courseId: string,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { apiUrl, files, sharing } = useDevice();
  const course = useCourseQuery(courseId).data;
  return useMutation({
    mutationFn: async () => {
      const { status } = await files
        .download({
          url: `${apiUrl}/courses/${courseId}/rating.xlsx`,
          headers: getAuthorizationHeaders(),
          key: FILE_KEY,
        })
        .catch((error: Error) => {
          throw new ApiError({ code: 'network', message: error.message });
        });
      const uri = await files.getUri(FILE_KEY);
      if (status !== 200 || uri === null) {
        throw createResponseError(status, null);
      }
      await sharing.shareFile({
        uri,
        name: buildFileName(
          `${t('common.tabs.Rating')} ${course?.title ?? ''}`,
        ),
        contentType: XLSX_CONTENT_TYPE,
      });
    },
  });
}
