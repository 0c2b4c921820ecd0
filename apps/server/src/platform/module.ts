import type { FastifyInstance } from 'fastify';
import type { Services } from './context.ts';
import type { Databases } from './database/connection.ts';
import type { BoundRoute } from './http/bind-routes.ts';
import type { Job } from './jobs/job.ts';

export interface ServerDependencies extends Databases {
  services: Services;
}

export interface ServerModule {
  routes: BoundRoute[];
  jobs?: Job[];
  /** Registers endpoints that are not JSON and so are not in the route table, such as files and web pages. */
  registerRawRoutes?(server: FastifyInstance, dependencies: ServerDependencies): void | Promise<void>;
}
