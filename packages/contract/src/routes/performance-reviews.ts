import * as v from 'valibot';
import { defineCreateRoute } from '../create-route.ts';
import {
  createPageSchema,
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
} from '../fields.ts';
import type { RouteTable } from '../route.ts';

export const REVIEW_SCORES = [1, 2, 3, 4, 5];

const performanceReviewSchema = v.object({
  id: v.string(),
  memberId: v.string(),
  memberName: v.string(),
  reviewerId: v.string(),
  reviewerName: v.nullable(v.string()),
  score: v.number(),
  note: v.nullable(v.string()),
  date: v.string(),
});
export type PerformanceReview = v.InferOutput<typeof performanceReviewSchema>;

export const performanceReviewInputSchema = v.object({
  memberId: idSchema,
  score: v.picklist(REVIEW_SCORES, 'Choose a score from 1 to 5'),
  note: v.nullish(noteSchema),
  date: v.optional(dateSchema),
});
export type PerformanceReviewInput = v.InferOutput<typeof performanceReviewInputSchema>;

const performanceReviewUpdateSchema = v.partial(v.omit(performanceReviewInputSchema, ['memberId']));
export type PerformanceReviewUpdate = v.InferOutput<typeof performanceReviewUpdateSchema>;

export const performanceReviewRoutes = {
  listPerformanceReviews: {
    method: 'GET',
    path: '/members/:id/performance-reviews',
    summary: "List a person's reviews, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(performanceReviewSchema),
  },
  getPerformanceReview: {
    method: 'GET',
    path: '/performance-reviews/:id',
    summary: 'Read a review',
    params: idParamsSchema,
    response: performanceReviewSchema,
  },
  createPerformanceReview: {
    ...defineCreateRoute(performanceReviewInputSchema.entries),
    path: '/performance-reviews',
    summary: 'Review a person',
    response: performanceReviewSchema,
  },
  updatePerformanceReview: {
    method: 'PATCH',
    path: '/performance-reviews/:id',
    summary: 'Edit a review that the caller wrote',
    params: idParamsSchema,
    body: performanceReviewUpdateSchema,
    response: performanceReviewSchema,
  },
  deletePerformanceReview: {
    method: 'DELETE',
    path: '/performance-reviews/:id',
    summary: 'Delete a review, as its author or an Owner',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteTable;
