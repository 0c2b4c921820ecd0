import { getManagedMember, rejectFutureDate } from '#modules/core/organisation';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { selectName } from '#platform/database/names.ts';
import { fetchPage } from '#platform/database/pagination.ts';
import {
  ApiError,
  type ListQuery,
  type Page,
  type PerformanceReview,
  type PerformanceReviewInput,
  type PerformanceReviewUpdate,
  type WithClientId,
} from '@company-manager/contract';

function selectReviews({ transaction }: RequestContext) {
  return transaction
    .selectFrom('performanceReviews as reviews')
    .innerJoin('members', 'members.id', 'reviews.memberId')
    .selectAll('reviews')
    .select(['members.name as memberName', selectName('members', 'reviews.reviewerId').as('reviewerName')]);
}

async function requireReviewAccess(context: RequestContext, memberId: string): Promise<void> {
  if (memberId !== context.actor.memberId) {
    await getManagedMember(context, memberId);
  }
}

export async function listPerformanceReviews(
  context: RequestContext,
  memberId: string,
  query: ListQuery,
): Promise<Page<PerformanceReview>> {
  await requireReviewAccess(context, memberId);
  const reviews = selectReviews(context).where('memberId', '=', memberId);
  return fetchPage(reviews, query, { columns: ['date', 'reviews.createdAt', 'reviews.id'], direction: 'desc' });
}

export async function getPerformanceReview(context: RequestContext, reviewId: string): Promise<PerformanceReview> {
  const review = await selectReviews(context)
    .where('reviews.id', '=', reviewId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await requireReviewAccess(context, review.memberId);
  return review;
}

export async function createPerformanceReview(
  context: RequestContext,
  input: WithClientId<PerformanceReviewInput>,
): Promise<PerformanceReview> {
  const member = await getManagedMember(context, input.memberId);
  if (member.id === context.actor.memberId) {
    throw new ApiError('forbidden');
  }
  const date = input.date ?? context.today;
  rejectFutureDate(context, date);

  const { id } = await context.transaction
    .insertInto('performanceReviews')
    .values({ ...input, date, reviewerId: context.actor.memberId, branchIds: member.branchIds })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getPerformanceReview(context, id);
}

export async function updatePerformanceReview(
  context: RequestContext,
  reviewId: string,
  input: PerformanceReviewUpdate,
): Promise<PerformanceReview> {
  const review = await getPerformanceReview(context, reviewId);
  if (review.reviewerId !== context.actor.memberId) {
    throw new ApiError('forbidden');
  }
  const date = input.date ?? review.date;
  rejectFutureDate(context, date);

  await context.transaction
    .updateTable('performanceReviews')
    .set({ ...input, date })
    .where('id', '=', reviewId)
    .execute();
  return getPerformanceReview(context, reviewId);
}

export async function deletePerformanceReview(context: RequestContext, reviewId: string): Promise<void> {
  const review = await getPerformanceReview(context, reviewId);
  if (review.reviewerId !== context.actor.memberId) {
    requirePermission(context.actor, 'company.manage');
  }
  await context.transaction.deleteFrom('performanceReviews').where('id', '=', reviewId).execute();
}
