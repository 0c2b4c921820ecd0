export { performanceReviewsModule } from './routes.ts';
