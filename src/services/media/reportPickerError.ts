import { i18n } from '../../i18n';
import { showToast } from '../../store/toast';

/** The `catch` handler of a picker. It resolves as a cancelled picker does. */
export function reportPickerError(): null {
  showToast(i18n.t('materials.errors.file_unreadable'), 'error');
  return null;
}
