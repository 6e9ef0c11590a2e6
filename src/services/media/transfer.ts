import type { TransferOptions, TransferResult } from '../../device/files';
import { useConnection } from '../../store/connection';
import { useSession } from '../../store/session';
import { ApiError, createResponseError } from '../api/ApiError';
import { expireToken } from '../api/client';

const STALL_TIMEOUT_MS = 60_000;

export interface ProgressOptions {
  /** Receives a value from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

type TransferControls = Pick<TransferOptions, 'onProgress' | 'signal'>;

function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/**
 * Runs a transfer of `Files` with the API client's error handling, and resolves to its JSON.
 * A transfer may take hours, so only one that makes no progress times out.
 */
export async function runTransfer<Body>(
  startTransfer: (controls: TransferControls) => Promise<TransferResult>,
  { onProgress, signal }: TransferControls,
): Promise<Body> {
  const { token } = useSession.getState();
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) {
    abort();
  }

  const { status, body } = await startTransfer({
    signal: controller.signal,
    onProgress(byteCount) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
      onProgress?.(byteCount);
    },
  })
    .catch((error: unknown) => {
      if (signal?.aborted) {
        throw error;
      }
      const message = String(error);
      if (/ENOSPC|no space left|enough space/i.test(message)) {
        throw new ApiError({ code: 'device_storage_full', message });
      }
      const code = controller.signal.aborted ? 'timeout' : 'network';
      throw new ApiError({
        code: useConnection.getState().hasNetwork ? code : 'offline',
        message,
      });
    })
    .finally(() => {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abort);
    });

  if (status === 401) {
    expireToken(token);
  }
  if (status >= 300) {
    throw createResponseError(status, parseBody(body));
  }
  return parseBody(body) as Body;
}
