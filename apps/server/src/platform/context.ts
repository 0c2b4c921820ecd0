import type { Company } from '@company-manager/contract';
import type { Role } from '@company-manager/domain';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Transaction } from './database/connection.ts';
import type { Mailer } from './mailer.ts';
import type { FileStorage } from './storage/file-storage.ts';

/** The server's dependencies, apart from the database. An entry point or a test supplies them. */
export interface Services {
  config: Config;
  logger: Logger;
  mailer: Mailer;
  fileStorage: FileStorage;
  getCurrentTime(): Date;
}

export interface Actor {
  memberId: string;
  name: string;
  role: Role;
  /** The member's assigned branches. */
  branchIds: string[];
  /** The assigned branches and their descendants, or null if the role sees every branch. */
  scopeBranchIds: string[] | null;
}

/** Context of a `public` route, which opens its own transactions. */
export interface PublicContext {
  services: Services;
  now: Date;
  runSystemTransaction<Result>(callback: (context: SystemContext) => Promise<Result>): Promise<Result>;
}

/** A transaction that row-level security does not restrict. */
export interface SystemContext {
  services: Services;
  now: Date;
  transaction: Transaction;
}

/** Context of a `user` route. Row-level security does not apply, so every query must filter by the user. */
export interface UserContext extends SystemContext {
  user: { id: string; email: string; sessionId: string };
}

/** A transaction that row-level security restricts to one company. */
export interface CompanyContext extends SystemContext {
  company: Company;
  /** The current date in the company's time zone. */
  today: string;
}

export interface RequestContext extends CompanyContext {
  actor: Actor;
}
