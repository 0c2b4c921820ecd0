export { offboardingModule } from './routes.ts';
