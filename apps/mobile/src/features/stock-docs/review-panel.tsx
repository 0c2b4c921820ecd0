import type { StockDocSummary } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteMutation } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { ColumnRow } from '../../components/adaptive-rows';
import { Notice } from '../../components/notice';
import { layout } from '../../theme';
import { describeReviewReasons } from './review-reasons';
import { VoidDocButton } from './void-doc-button';

/** Says why a sale needs review, and offers the ways to resolve it. */
export function ReviewPanel({ sale, onPost }: { sale: StockDocSummary; onPost: () => Promise<unknown> }) {
  const acceptSale = useRouteMutation('acceptSale');
  const isHeld = sale.status === 'draft';
  const reasons = describeReviewReasons(sale.reviewReasons);
  return (
    <View style={layout.paddedStack}>
      <Notice tone="warning" message={isHeld ? `${reasons} Correct the stock, then post the sale.` : reasons} />
      <ColumnRow>
        <VoidDocButton doc={sale} />
        {isHeld ? (
          <ActionButton label="Post" onPress={onPost} />
        ) : (
          <ActionButton label="Accept" onPress={() => acceptSale.mutateAsync({ params: { id: sale.id } })} />
        )}
      </ColumnRow>
    </View>
  );
}
