import { useCallback, useEffect, useRef, useState } from 'react';
import { i18n } from '../i18n';
import { accountStorage } from '../services/storage';
import { showToast } from '../store/toast';

const WRITE_INTERVAL_MS = 300;

export interface StoredDraft<Value> {
  /** The draft found on mount: undefined while it is read, and null if there is none. */
  restored: Value | null | undefined;
  saveDraft(value: Value): void;
  clearDraft(): void;
}

/** Keeps an editor's unsaved value on the device, so that it survives an app kill. */
export function useStoredDraft<Value>(name: string): StoredDraft<Value> {
  const key = `draft:${name}`;
  const [restored, setRestored] = useState<Value | null>();
  const pendingWrite = useRef<{
    value: Value;
    timer: ReturnType<typeof setTimeout>;
  } | null>(null);

  useEffect(() => {
    void accountStorage
      .getItem(key)
      .then(json => (json === null ? null : JSON.parse(json)))
      // The editor must open even if its draft cannot be read.
      .catch(() => null)
      .then(setRestored);
  }, [key]);

  const saveDraft = useCallback(
    (value: Value) => {
      const timer =
        pendingWrite.current?.timer ??
        setTimeout(() => {
          accountStorage
            .setItem(key, JSON.stringify(pendingWrite.current?.value))
            .catch(() => showToast(i18n.t('common.draftNotStored'), 'error'));
          pendingWrite.current = null;
        }, WRITE_INTERVAL_MS);
      pendingWrite.current = { value, timer };
    },
    [key],
  );

  const clearDraft = useCallback(() => {
    if (pendingWrite.current) {
      clearTimeout(pendingWrite.current.timer);
      pendingWrite.current = null;
    }
    void accountStorage.removeItem(key);
  }, [key]);

  return { restored, saveDraft, clearDraft };
}
