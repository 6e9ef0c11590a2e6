import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { getAuthorizationHeaders } from '../../services/api/client';
import { runTransfer } from '../../services/media/transfer';
import { useCourseQuery } from '../queries/courses';

// Each export replaces the previous one. The recipient may read the file after the sheet closes.
const FILE_KEY = 'rating.xlsx';
const XLSX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Downloads the course's rating workbook and opens the share sheet with it. */
export function useRatingExport(
  courseId: string,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { apiUrl, files, sharing } = useDevice();
  const course = useCourseQuery(courseId).data;
  return useMutation({
    mutationFn: async () => {
      const url = `${apiUrl}/courses/${courseId}/rating.xlsx`;
      const headers = getAuthorizationHeaders();
      await runTransfer(
        controls =>
          files.download({ ...controls, url, headers, key: FILE_KEY }),
        {},
      );
      const uri = await files.getUri(FILE_KEY);
      if (uri === null) {
        throw new Error(`The download stored no file under ${FILE_KEY}.`);
      }
      const name = `${course?.title ?? ''} – ${t('common.tabs.Rating')}.xlsx`;
      await sharing.shareFile({ uri, name, contentType: XLSX_CONTENT_TYPE });
    },
  });
}
