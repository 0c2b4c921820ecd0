import { useRouteList } from '../../api/hooks';
import { PagedRows } from '../../components/list/paged-rows';
import { Section } from '../../components/section';
import { StockDocRow } from './stock-doc-row';

export function ReturnSection({ docId }: { docId: string }) {
  const query = useRouteList('listStockDocs', { query: { originalDocId: docId } });
  if (!query.data?.length) {
    return null;
  }
  return (
    <Section title="Returns">
      <PagedRows
        query={query}
        emptyMessage="No returns."
        renderItem={(doc) => <StockDocRow key={doc.id} doc={doc} />}
      />
    </Section>
  );
}
