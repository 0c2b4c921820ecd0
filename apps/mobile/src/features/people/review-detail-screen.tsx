import type { PerformanceReview } from '@company-manager/contract';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { useMembership, usePermission } from '../../api/session-hooks';
import { DeleteButton } from '../../components/delete-button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatDate } from '../../formatting/dates';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { HistorySection } from '../history/history-section';
import { PersonLinkRow } from './person-link-row';

function ReviewDetail({ review }: { review: PerformanceReview }) {
  const { id, memberId, memberName, reviewerId, reviewerName, score, note, date } = review;
  const navigation = useAppNavigation();
  const isAuthor = useMembership().memberId === reviewerId;
  const canDelete = usePermission('company.manage') || isAuthor;
  const deleteReview = useRouteMutation('deletePerformanceReview');
  const editAction = {
    label: 'Edit',
    onPress: () => navigation.navigate('PerformanceReviewForm', { memberId, review }),
  };
  return (
    <>
      <DetailHeader title="Score" figure={`${score} of 5`} caption={formatDate(date)} />
      {note && (
        <View style={layout.paddedStack}>
          <Text variant="bodyLarge">{note}</Text>
        </View>
      )}
      <Section title="Details" action={isAuthor ? editAction : undefined}>
        <PersonLinkRow id={memberId} name={memberName} />
        <DetailRow
          label="Reviewer"
          value={reviewerName}
          onPress={canDelete ? () => navigation.push('PersonDetail', { id: reviewerId }) : undefined}
        />
      </Section>
      {canDelete && (
        <DeleteButton
          noun="review"
          recordName={`this review of ${memberName}`}
          consequence="It no longer counts towards their trend. The Audit Log keeps a record."
          onDelete={() => deleteReview.mutateAsync({ params: { id } })}
        />
      )}
      <HistorySection entity="performance_reviews" id={id} />
    </>
  );
}

export function ReviewDetailScreen({ route: { params } }: ScreenProps<'PerformanceReviewDetail'>) {
  return (
    <DetailScreen query={useRouteQuery('getPerformanceReview', { params })}>
      {(review) => <ReviewDetail review={review} />}
    </DetailScreen>
  );
}
