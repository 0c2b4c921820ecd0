import { useRouteList, useRouteMutation } from '../../api/hooks';
import { PagedList } from '../../components/list/paged-list';
import { EmptyState } from '../../components/states';
import { joinDetails } from '../../formatting/text';
import { ReviewPanel } from './review-panel';
import { StockDocRow } from './stock-doc-row';

export function SalesReviewScreen() {
  const postStockDoc = useRouteMutation('postStockDoc');
  return (
    <PagedList
      query={useRouteList('listStockDocs', { query: { needsReview: true } })}
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          title="Nothing to review"
          message="A sale appears here if it was made offline and broke a rule."
        />
      }
      renderItem={(sale) => (
        <>
          <StockDocRow doc={sale} detail={joinDetails(sale.posName, sale.agentName)} />
          {/* The list recycles rows. The key keeps an open confirmation from passing to another sale. */}
          <ReviewPanel key={sale.id} sale={sale} onPost={() => postStockDoc.mutateAsync({ params: { id: sale.id } })} />
        </>
      )}
    />
  );
}
