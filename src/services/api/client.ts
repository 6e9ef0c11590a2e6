import axios, { isAxiosError, isCancel } from 'axios';
import { isOnline, useConnection } from '../../store/connection';
import { useSession } from '../../store/session';
import { ApiError, createResponseError } from './ApiError';
import type { HttpMethod, RequestOptions, ResponseBody, Route } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

const httpClient = axios.create({
  transitional: { clarifyTimeoutError: true },
});

export function configureApi(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function getAuthorizationHeaders(
  token = useSession.getState().token,
): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Leads to Sign-in, unless `token` belongs to an earlier session. */
export function expireToken(token: string | null): void {
  if (token === useSession.getState().token) {
    useSession.setState({ token: null });
  }
}

function convertError(error: unknown, token: string | null): unknown {
  if (isCancel(error) || !isAxiosError(error)) {
    return error;
  }
  useConnection.setState({ isServerReachable: error.response !== undefined });
  if (error.response) {
    if (error.response.status === 401) {
      expireToken(token);
    }
    return createResponseError(error.response.status, error.response.data);
  }
  const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
  return new ApiError({
    code: useConnection.getState().hasNetwork ? code : 'offline',
    message: error.message,
  });
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

async function sendRequest(
  method: HttpMethod,
  route: string,
  options: UntypedOptions,
): Promise<unknown> {
  const { token } = useSession.getState();
  if (method !== 'get' && token && !isOnline()) {
    throw new ApiError({
      code: 'offline',
      message: `${method} ${route} needs a connection.`,
    });
  }
  try {
    const response = await httpClient.request({
      method,
      url: route.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(String(options.path?.[name])),
      ),
      params: options.query,
      data: options.body,
      headers: getAuthorizationHeaders(token),
      signal: options.signal,
      timeout: options.timeoutMs ?? REQUEST_TIMEOUT_MS,
    });
    useConnection.setState({ isServerReachable: true });
    return response.data;
  } catch (error) {
    throw convertError(error, token);
  }
}

type RequestFunction<Method extends HttpMethod> = <Path extends Route<Method>>(
  route: Path,
  options?: RequestOptions<Method, Path>,
) => Promise<ResponseBody<Method, Path>>;

function bindMethod<Method extends HttpMethod>(
  method: Method,
): RequestFunction<Method> {
  const request = (
    route: string,
    options: UntypedOptions = {},
  ): Promise<unknown> => sendRequest(method, route, options);
  return request as RequestFunction<Method>;
}

/** Rejects with `ApiError`. While offline, a signed-in teacher's writes are refused unsent. */
export const api = {
  get: bindMethod('get'),
  post: bindMethod('post'),
  put: bindMethod('put'),
  delete: bindMethod('delete'),
};

/** Reads a whole list, for lists that the app sorts, filters or counts itself. */
export async function fetchAllPages<Item>(
  fetchPage: (query: {
    cursor?: string;
    limit: number;
  }) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Promise<Item[]> {
  let items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: 5000 });
    items = items.concat(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
