import type { PerformanceReview } from '@company-manager/contract';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/rows';
import { spacing, useAppTheme } from '../../theme';

export const TREND_REVIEW_COUNT = 6;
const BAR_HEIGHT_PER_POINT = 8;

function describeChange(scoreChange: number): string {
  if (scoreChange === 0) {
    return 'Same as the review before';
  }
  return `${scoreChange > 0 ? 'Up' : 'Down'} ${Math.abs(scoreChange)} on the review before`;
}

/** `reviews` are ordered newest first. A trend needs at least two. */
export function ReviewTrend({ reviews }: { reviews: PerformanceReview[] }) {
  const { colors } = useAppTheme();
  const [latest, previous] = reviews;
  if (!latest || !previous) {
    return null;
  }
  const recentReviews = reviews.slice(0, TREND_REVIEW_COUNT).reverse();
  const averageScore = recentReviews.reduce((total, { score }) => total + score, 0) / recentReviews.length;
  return (
    <ListRow
      title={describeChange(latest.score - previous.score)}
      subtitle={`Average ${averageScore.toFixed(1)} over the last ${recentReviews.length}`}
      trailing={
        <View style={styles.chart}>
          {recentReviews.map(({ id, score }) => (
            <View
              key={id}
              style={[
                styles.bar,
                {
                  height: score * BAR_HEIGHT_PER_POINT,
                  backgroundColor: id === latest.id ? colors.primary : colors.outline,
                },
              ]}
            />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, height: 5 * BAR_HEIGHT_PER_POINT },
  bar: { width: spacing.sm, borderRadius: 2 },
});
