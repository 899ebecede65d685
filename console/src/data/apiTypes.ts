import type { components, paths } from '@/data/schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that declare `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type PathOption<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? { path: Record<Name, string | number> } & PathOption<Rest>
  : unknown;

export type QueryParams<Path extends keyof paths, Method extends HttpMethod = 'get'> =
  Operation<Method, Path> extends { parameters: { query?: infer Query } }
    ? NonNullable<Query>
    : never;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  NonNullable<Operation<Method, Path>> extends { requestBody?: { content: infer Content } }
    ? Content extends { 'application/json': infer Body }
      ? Body
      : FormData
    : never;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends {
        content: { 'application/json': infer Body };
      }
      ? Body
      : undefined
    : never;

type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = PathOption<Path> & {
  query?: QueryParams<Path, Method>;
  body?: RequestBody<Method, Path>;
  /** Overrides the 15 s default; 0 disables the timeout. */
  timeoutMs?: number;
};

/** The options are required when `Path` has parameters. */
export type RequestArguments<
  Method extends HttpMethod,
  Path extends keyof paths,
> = Path extends `${string}{${string}`
  ? [options: RequestOptions<Method, Path>]
  : [options?: RequestOptions<Method, Path>];

export interface Page<Item> {
  items: Item[];
  totalCount: number;
}
