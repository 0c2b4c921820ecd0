export { getPerformanceReview } from './performance-reviews.ts';
export { performanceReviewsModule } from './routes.ts';
