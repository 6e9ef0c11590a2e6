import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'delete';

/** The URL templates that support `Method`. */
export type Route<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown }
    ? Path
    : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method];

type JsonContent<Value> = Value extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : void;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody?: infer Body }
    ? JsonContent<NonNullable<Body>>
    : never;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type RequestOptions<
  Method extends HttpMethod,
  Path extends keyof paths,
> = (Operation<Method, Path> extends {
  parameters: infer Parameters;
}
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never) & {
  body?: RequestBody<Method, Path>;
  signal?: AbortSignal;
  timeoutMs?: number;
};
