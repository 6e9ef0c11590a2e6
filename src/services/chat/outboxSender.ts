/** Drains the outbox whenever the server is reachable. */
import type { DeviceServices } from '../../device';
import { cacheMessage, cacheReadState } from '../../hooks/queries/chat';
import { isOnline, useConnection } from '../../store/connection';
import {
  removeFromOutbox,
  removeReadSequence,
  updateOutboxItem,
  useOutbox,
  useOutboxProgress,
  type OutboxItem,
} from '../../store/outbox';
import {
  ApiError,
  getErrorCode,
  hasErrorCode,
  isConnectionError,
} from '../api/ApiError';
import { uploadMedia } from '../media/upload';
import { emitClientEvent, useSocketState } from '../socket';
import type { Message } from './history';

const MAX_ATTEMPTS = 3;
const RETRY_DELAY_MS = 1500;

export function receiveMessage(message: Message): void {
  cacheMessage(message);
  removeFromOutbox([message]);
}

function isConnected(): boolean {
  return useSocketState.getState().isConnected && isOnline();
}

function findSendingItem(...kinds: Message['kind'][]): OutboxItem | undefined {
  return useOutbox
    .getState()
    .items.find(
      ({ request, errorCode }) => !errorCode && kinds.includes(request.kind),
    );
}

function isTransientError(error: unknown): boolean {
  return (
    isConnectionError(error) ||
    hasErrorCode(error, 'service_unavailable', 'internal_error')
  );
}

async function uploadFile(
  device: DeviceServices,
  messageId: string,
  file: NonNullable<OutboxItem['file']>,
  signal: AbortSignal,
): Promise<string> {
  const uri = await device.files.getUri(file.key);
  if (!uri) {
    throw new ApiError({
      code: 'attachment_missing',
      message: `No file is stored under ${file.key}.`,
    });
  }
  // A constant upload ID resumes an interrupted upload, and returns a finished one at once.
  const media = await uploadMedia(
    device,
    { ...file, uri },
    {
      uploadId: messageId,
      signal,
      onProgress: fraction =>
        useOutboxProgress.setState({ [messageId]: fraction }),
    },
  );
  return media.id;
}

/** Leaves `item` sending if the connection drops, and marks it failed if the server refuses it. */
async function sendItem(
  device: DeviceServices,
  { request, file }: OutboxItem,
  signal: AbortSignal,
): Promise<void> {
  for (let attempt = 1; !signal.aborted; attempt++) {
    try {
      const mediaId =
        file && (await uploadFile(device, request.id, file, signal));
      if (!signal.aborted) {
        receiveMessage(
          await emitClientEvent('message:send', { ...request, mediaId }),
        );
      }
      return;
    } catch (error) {
      if (signal.aborted || !isConnected()) {
        return;
      }
      if (attempt === MAX_ATTEMPTS || !isTransientError(error)) {
        updateOutboxItem(request.id, {
          errorCode: getErrorCode(error),
        });
        return;
      }
      await new Promise<void>(resolve =>
        setTimeout(resolve, attempt * RETRY_DELAY_MS),
      );
    }
  }
}

async function sendReadSequence(
  conversationId: string,
  sequence: number,
): Promise<void> {
  try {
    cacheReadState(
      await emitClientEvent('conversation:read', { conversationId, sequence }),
    );
  } catch {
    // After a refusal the conversation is unread again, and opening it repeats the report.
    if (!isConnected()) {
      return;
    }
  }
  removeReadSequence(conversationId, sequence);
}

/** Returns the function that stops sending. */
export function startOutboxSender(device: DeviceServices): () => void {
  const controllersByMessageId = new Map<string, AbortController>();
  let isStopped = false;

  /** Returns a function that sends entries one at a time, until `findNext` finds none. */
  function createQueue<Entry>(
    findNext: () => Entry | undefined,
    send: (entry: Entry) => Promise<void>,
  ): () => void {
    let isBusy = false;
    return async function drainQueue() {
      const entry = findNext();
      if (entry && !isBusy && !isStopped && isConnected()) {
        isBusy = true;
        await send(entry);
        isBusy = false;
        void drainQueue();
      }
    };
  }

  async function sendAbortableItem(item: OutboxItem): Promise<void> {
    const controller = new AbortController();
    controllersByMessageId.set(item.request.id, controller);
    await sendItem(device, item, controller.signal);
    controllersByMessageId.delete(item.request.id);
  }

  function releaseRemovedItems(
    items: OutboxItem[],
    previousItems: OutboxItem[],
  ): void {
    const messageIds = new Set(items.map(item => item.request.id));
    for (const { request, file } of previousItems) {
      if (!messageIds.has(request.id)) {
        controllersByMessageId.get(request.id)?.abort();
        if (file) {
          void device.files.remove(file.key);
        }
      }
    }
  }

  // Attachments have a queue of their own, so that a long upload does not delay texts.
  const queues = [
    createQueue(() => findSendingItem('text', 'voice'), sendAbortableItem),
    createQueue(() => findSendingItem('file'), sendAbortableItem),
    createQueue(
      () => Object.entries(useOutbox.getState().readSequences)[0],
      entry => sendReadSequence(...entry),
    ),
  ];
  const drainQueues = (): void => queues.forEach(drainQueue => drainQueue());
  const unsubscribeFunctions = [
    useOutbox.subscribe((state, previous) =>
      releaseRemovedItems(state.items, previous.items),
    ),
    useOutbox.subscribe(drainQueues),
    useSocketState.subscribe(drainQueues),
    useConnection.subscribe(drainQueues),
  ];
  drainQueues();

  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    controllersByMessageId.forEach(controller => controller.abort());
    useOutboxProgress.setState({}, true);
  };
}
