import { i18n } from '../i18n';
import { isOnline } from '../store/connection';
import { showToast } from '../store/toast';

/** Wraps the handler of a control that starts an edit: while offline, it shows a toast instead. */
export function requireOnline<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
): (...args: Arguments) => void {
  return (...args) => {
    if (isOnline()) {
      action(...args);
    } else {
      showToast(i18n.t('common.offline'), 'error');
    }
  };
}
