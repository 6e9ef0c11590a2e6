/** What the teacher has sent or read, and the server has not yet acknowledged. */
import { create } from 'zustand';
import type { DeviceServices } from '../device';
import type { LocalFile } from '../device/files';
import type { Schemas } from '../services/api/types';
import { getExtension } from '../services/media/fileTypes';
import { createAccountStore } from './accountStore';

type MessageRequest = Schemas['MessageSendRequest'];

export interface OutboxItem {
  request: MessageRequest;
  /** The attachment or voice note, under `key` in the device's file store. */
  file: (Omit<LocalFile, 'uri'> & { key: string }) | null;
  createdAt: string;
  /** Null while the item is sending. A failed item waits for a resend. */
  errorCode: string | null;
}

export const useOutbox = createAccountStore('outbox', {
  items: [] as OutboxItem[],
  /** The sequence to report as read, by conversation ID. */
  readSequences: {} as Record<string, number>,
});

/** The uploaded fraction of a file, by message ID. */
export const useOutboxProgress = create<Record<string, number>>(() => ({}));

export function useUnsentMessageCount(): number {
  return useOutbox(state => state.items.length);
}

/** Moves `localFile` into the file store first, so that the item survives an app kill. */
export async function enqueueMessage(
  device: DeviceServices,
  content: Omit<MessageRequest, 'id' | 'mediaId'>,
  localFile?: LocalFile,
): Promise<void> {
  const id = device.generateId();
  let file: OutboxItem['file'] = null;
  if (localFile) {
    const { uri, ...details } = localFile;
    file = { ...details, key: `outbox-${id}${getExtension(details.name)}` };
    await device.files.store(uri, file.key);
  }
  const item = {
    request: { id, ...content },
    file,
    createdAt: new Date().toISOString(),
    errorCode: null,
  };
  useOutbox.setState(({ items }) => ({ items: [...items, item] }));
}

export function updateOutboxItem(
  messageId: string,
  changes: Partial<OutboxItem>,
): void {
  useOutbox.setState(({ items }) => ({
    items: items.map(item =>
      item.request.id === messageId ? { ...item, ...changes } : item,
    ),
  }));
}

export function resendMessage(messageId: string): void {
  updateOutboxItem(messageId, { errorCode: null });
}

export function removeFromOutbox(messages: { id: string }[]): void {
  const { items } = useOutbox.getState();
  const remainingItems = items.filter(
    item => !messages.some(({ id }) => id === item.request.id),
  );
  if (remainingItems.length < items.length) {
    useOutbox.setState({ items: remainingItems });
  }
}

export function enqueueReadSequence(
  conversationId: string,
  sequence: number,
): void {
  useOutbox.setState(({ readSequences }) => ({
    readSequences: { ...readSequences, [conversationId]: sequence },
  }));
}

/** Keeps a later sequence that was enqueued while `sequence` was being sent. */
export function removeReadSequence(
  conversationId: string,
  sequence: number,
): void {
  useOutbox.setState(({ readSequences }) => ({
    readSequences: Object.fromEntries(
      Object.entries(readSequences).filter(
        ([id, value]) => id !== conversationId || value > sequence,
      ),
    ),
  }));
}
