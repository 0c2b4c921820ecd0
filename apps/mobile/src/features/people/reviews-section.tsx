import { useRouteList } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { PagedRows } from '../../components/list/paged-rows';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { ReviewTrend, TREND_REVIEW_COUNT } from './review-trend';

/** For the member themselves and for those who manage them. */
export function ReviewsSection({ memberId }: { memberId: string }) {
  const navigation = useAppNavigation();
  const isViewer = useMembership().memberId === memberId;
  const query = useRouteList('listPerformanceReviews', {
    params: { id: memberId },
    query: { limit: TREND_REVIEW_COUNT },
  });
  const addAction = { label: 'Add review', onPress: () => navigation.navigate('PerformanceReviewForm', { memberId }) };
  return (
    <Section title="Performance" action={isViewer ? undefined : addAction}>
      <ReviewTrend reviews={query.data ?? []} />
      <PagedRows
        query={query}
        emptyMessage="No reviews yet."
        renderItem={({ id, note, date, reviewerName, score }) => (
          <ListRow
            key={id}
            title={note ?? 'Review'}
            subtitle={joinDetails(formatDate(date), reviewerName)}
            value={`${score} of 5`}
            onPress={() => navigation.push('PerformanceReviewDetail', { id })}
          />
        )}
      />
    </Section>
  );
}
