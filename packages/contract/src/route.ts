import type * as v from 'valibot';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written as `:id`. */
  path: string;
  summary: string;
  /** `public` needs no token and `user` needs no company. By default the caller is an active member. */
  access?: 'public' | 'user';
  /** Set on a write that the server deduplicates, so that a client may retry it. */
  isIdempotent?: true;
  /** The server stores the response under the body's `id`, and returns it again for a repeated request. */
  storesResponse?: true;
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  response: v.GenericSchema;
}

export type RouteTable = Record<string, Route>;

type InputPart = 'params' | 'query' | 'body';

/** What a client passes. `query` may be omitted. */
export type ClientInput<R extends Route> = {
  [Part in Extract<keyof R, 'params' | 'body'>]: R[Part] extends v.GenericSchema ? v.InferInput<R[Part]> : never;
} & { query?: R['query'] extends v.GenericSchema ? v.InferInput<R['query']> : never };

/** What a handler receives, after validation and defaults. */
export type HandlerInput<R extends Route> = {
  [Part in Extract<keyof R, InputPart>]: R[Part] extends v.GenericSchema ? v.InferOutput<R[Part]> : never;
};

export type RouteResponse<R extends Route> = v.InferOutput<R['response']>;

export interface UntypedInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** Returns the path with its parameters filled in, and the query string. Empty query values are omitted. */
export function buildRouteUrl(route: Route, { params, query }: UntypedInput): string {
  const paramValues = new Map<string, unknown>(Object.entries(params ?? {}));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(paramValues.get(name))));
  const queryString = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
