import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../store/confirmation';

/**
 * Asks before any navigation removes a screen that has unsaved changes.
 * Returns a function to call after a save, which lets the following navigation through.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isRemovalAllowed.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isRemovalAllowed.current = true;
  }, []);
}
