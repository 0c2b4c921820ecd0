import type { HandlerInput, Route, RouteResponse, RouteTable } from '@company-manager/contract';
import type { PublicContext, RequestContext, UserContext } from '../context.ts';

type ContextOf<R extends Route> = R extends { access: 'public' }
  ? PublicContext
  : R extends { access: 'user' }
    ? UserContext
    : RequestContext;

type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    context: ContextOf<Table[Name]>,
    input: HandlerInput<Table[Name]>,
  ) => object extends RouteResponse<Table[Name]>
    ? Promise<void>
    : RouteResponse<Table[Name]> | Promise<RouteResponse<Table[Name]>>;
};

export interface BoundRoute {
  name: string;
  route: Route;
  handleRequest: (context: PublicContext | UserContext | RequestContext, input: object) => unknown;
}

/** Pairs each route of `table` with its handler. The types require exactly one handler per route. */
export function bindRoutes<Table extends RouteTable>(table: Table, handlers: NoInfer<Handlers<Table>>): BoundRoute[] {
  return Object.entries(table).map(([name, route]) => ({
    name,
    route,
    handleRequest: handlers[name] as BoundRoute['handleRequest'],
  }));
}
