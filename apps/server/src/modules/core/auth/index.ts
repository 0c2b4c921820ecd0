export { authModule } from './routes.ts';
export { resolveUser, startSession, verifySessionToken } from './sessions.ts';
export { findOrCreateUser } from './users.ts';
