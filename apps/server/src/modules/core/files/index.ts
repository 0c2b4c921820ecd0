export { filesModule } from './routes.ts';
