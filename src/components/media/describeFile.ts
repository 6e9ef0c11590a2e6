import { formatFileSize } from '../../i18n/format';
import { getExtension } from '../../services/media/fileTypes';

/** `PDF · 1,2 MB`. */
export function describeFile(file: {
  fileName: string;
  sizeBytes: number;
}): string {
  const format = getExtension(file.fileName).slice(1).toUpperCase();
  return [format, formatFileSize(file.sizeBytes)].filter(Boolean).join(' · ');
}
