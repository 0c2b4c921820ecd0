import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { performanceReviewRoutes } from '@company-manager/contract';
import {
  createPerformanceReview,
  deletePerformanceReview,
  getPerformanceReview,
  listPerformanceReviews,
  updatePerformanceReview,
} from './performance-reviews.ts';

export const performanceReviewsModule: ServerModule = {
  routes: bindRoutes(performanceReviewRoutes, {
    listPerformanceReviews: (context, { params, query }) => listPerformanceReviews(context, params.id, query),
    getPerformanceReview: (context, { params }) => getPerformanceReview(context, params.id),
    createPerformanceReview: (context, { body }) => createPerformanceReview(context, body),
    updatePerformanceReview: (context, { params, body }) => updatePerformanceReview(context, params.id, body),
    deletePerformanceReview: (context, { params }) => deletePerformanceReview(context, params.id),
  }),
};
