export { authModule } from './routes.ts';
export { resolveUser, verifySessionToken } from './sessions.ts';
