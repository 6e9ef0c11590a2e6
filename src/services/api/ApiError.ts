import type { Schemas } from './types';

export type ErrorBody = Pick<Schemas['ErrorResponse'], 'code' | 'message'> &
  Partial<Schemas['ErrorResponse']>;

/** A refusal by the server, or with the codes `offline`, `network` and `timeout`, no response. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly retryAfterSec: number | null;
  readonly status: number | null;

  constructor(body: ErrorBody, status: number | null = null) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.retryAfterSec = body.retryAfterSec ?? null;
    this.status = status;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'network', 'timeout');
}

/** `body` is not the API's error shape when a proxy produced the response. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (typeof body === 'object' && body !== null && 'code' in body) {
    return new ApiError(body as ErrorBody, status);
  }
  const code = status === 413 ? 'too_large' : 'service_unavailable';
  return new ApiError(
    { code, message: `Unexpected response with status ${status}.` },
    status,
  );
}
