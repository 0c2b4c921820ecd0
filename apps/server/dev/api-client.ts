import {
  buildRouteUrl,
  routes,
  type InputOf,
  type ResponseOf,
  type Route,
  type RouteName,
  type UntypedInput,
} from '@company-manager/contract';
import type { FastifyInstance } from 'fastify';

interface HttpRequest {
  method: Route['method'];
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export type Transport = (request: HttpRequest) => Promise<{ status: number; body: unknown }>;

/** Sends requests through the whole HTTP stack of `server`, without a socket. */
export function createInjectTransport(server: FastifyInstance, remoteAddress?: string): Transport {
  return async (request) => {
    const response = await server.inject({ ...request, remoteAddress });
    return { status: response.statusCode, body: response.json<unknown>() };
  };
}

export function createFetchTransport(serverUrl: string): Transport {
  return async ({ url, ...init }) => {
    const response = await fetch(serverUrl + url, init);
    return { status: response.status, body: await response.json() };
  };
}

/** Calls the API by route name. The demo seed, the benchmark and the tests use it. */
export class ApiClient {
  readonly transport: Transport;
  readonly headers: Record<string, string>;

  constructor(transport: Transport, headers: Record<string, string> = {}) {
    this.transport = transport;
    this.headers = headers;
  }

  withHeaders(headers: Record<string, string>): ApiClient {
    return new ApiClient(this.transport, { ...this.headers, ...headers });
  }

  withToken(token: string): ApiClient {
    return this.withHeaders({ authorization: `Bearer ${token}` });
  }

  /** Returns the status and body of any response. */
  sendRequest(routeName: RouteName, input: UntypedInput = {}): ReturnType<Transport> {
    const route = routes[routeName];
    const body = input.body === undefined ? undefined : JSON.stringify(input.body);
    const headers = body ? { ...this.headers, 'content-type': 'application/json' } : this.headers;
    return this.transport({ method: route.method, url: buildRouteUrl(route, input), headers, body });
  }

  /** Returns the body of a successful response, and throws for any other. */
  async callRoute<Name extends RouteName>(routeName: Name, input?: InputOf<Name>): Promise<ResponseOf<Name>> {
    const { status, body } = await this.sendRequest(routeName, input);
    if (status !== 200) {
      throw new Error(`${routeName} responded with status ${status}: ${JSON.stringify(body)}`);
    }
    return body as ResponseOf<Name>;
  }
}
