/** An in-memory API server, typed from the OpenAPI file. Each module in handlers/ serves a resource. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import type { ErrorBody } from '../../src/services/api/ApiError';
import type {
  HttpMethod,
  RequestBody,
  ResponseBody,
  Route,
} from '../../src/services/api/types';

const API_URL = 'http://api.test';
const HANDLER_DIRECTORY = path.join(__dirname, 'handlers');

interface ApiRequest<Body> {
  path: Record<string, string>;
  query: URLSearchParams;
  body: Body;
}

const server = setupServer();
const pendingResponses: ((response: Response) => void)[] = [];
const requests: { method: string; route: string; body: unknown }[] = [];

function intercept(
  method: HttpMethod,
  route: string,
  respond: (request: ApiRequest<never>) => Response | Promise<Response>,
  once = false,
) {
  const url = API_URL + route.replace(/\{(\w+)\}/g, ':$1');
  server.use(
    http[method](
      url,
      async ({ request, params }) => {
        const text = await request.text();
        const body = text ? JSON.parse(text) : undefined;
        requests.push({ method, route, body });
        return respond({
          path: params as Record<string, string>,
          query: new URL(request.url).searchParams,
          body: body as never,
        });
      },
      { once },
    ),
  );
}

export const apiServer = {
  start: () => server.listen({ onUnhandledRequest: 'error' }),
  stop: () => server.close(),

  /** Restores the handlers of handlers/, with their initial records. */
  reset() {
    server.resetHandlers();
    requests.length = 0;
    pendingResponses
      .splice(0)
      .forEach(respond => respond(new HttpResponse(null, { status: 503 })));
    for (const fileName of readdirSync(HANDLER_DIRECTORY)) {
      require(path.join(HANDLER_DIRECTORY, fileName)).registerHandlers();
    }
  },

  /** Serves a route. A later handler of the same route wins. */
  handle<Method extends HttpMethod, Path extends Route<Method>>(
    method: Method,
    route: Path,
    resolve: (
      request: ApiRequest<RequestBody<Method, Path>>,
    ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
  ) {
    intercept(method, route, async request => {
      const body = await resolve(request);
      return body === undefined
        ? new HttpResponse(null, { status: 204 })
        : HttpResponse.json(body);
    });
  },

  /** Answers a route with a 4xx or 5xx status. */
  fail<Method extends HttpMethod>(
    method: Method,
    route: Route<Method>,
    {
      status = 500,
      once = false,
      ...body
    }: Partial<ErrorBody> & { status?: number; once?: boolean } = {},
  ) {
    intercept(
      method,
      route,
      () =>
        HttpResponse.json(
          { code: 'internal_error', message: 'Requested failure.', ...body },
          { status },
        ),
      once,
    );
  },

  /** Leaves a route unanswered until the next test, so that its timeout cannot reach that test. */
  hang<Method extends HttpMethod>(method: Method, route: Route<Method>) {
    intercept(
      method,
      route,
      () => new Promise(resolve => pendingResponses.push(resolve)),
    );
  },

  /** Fails every request without a response. */
  disconnect() {
    server.use(http.all('*', () => HttpResponse.error()));
  },

  /** Returns the body of each request that a route has received. */
  getRequestBodies<Method extends HttpMethod>(
    method: Method,
    route: Route<Method>,
  ) {
    return requests
      .filter(request => request.method === method && request.route === route)
      .map(request => request.body);
  },
};

export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}
