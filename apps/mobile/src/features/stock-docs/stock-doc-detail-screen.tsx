import { STOCK_DOC_TYPE_LABELS, type ShortLine, type StockDoc } from '@company-manager/contract';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { VoidRows } from '../../components/void-rows';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation, useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { ContactRow } from '../contacts/contact-row';
import { HistorySection } from '../history/history-section';
import { PersonLinkRow } from '../people/person-link-row';
import { ComponentSection } from './component-section';
import { DraftActions, PostedActions } from './doc-actions';
import { getDocStatus, getDocTitle } from './doc-text';
import { CONTACT_TYPE_BY_DOC_TYPE } from './doc-types';
import { describeLine } from './line-text';
import { PaymentSection } from './payment-section';
import { ReturnSection } from './return-section';
import { ReviewPanel } from './review-panel';
import { buildSaleReceipt } from './sale-receipt';
import { describeShortage, listShortLines } from './short-lines';
import { TotalRows } from './total-rows';

interface LinkRowProps {
  label: string;
  name: string | null;
  id: string | null;
  screen: 'PosDetail' | 'StockDocDetail';
}

function LinkRow({ label, name, id, screen }: LinkRowProps) {
  const navigation = useAppNavigation();
  return id !== null && <DetailRow label={label} value={name} onPress={() => navigation.push(screen, { id })} />;
}

/** The other side of a transfer can be outside the viewer's branches, and is then only named. */
function WarehouseRow({ label, name, id }: Omit<LinkRowProps, 'screen'>) {
  const navigation = useAppNavigation();
  const { data: warehouse } = useRouteQuery('getWarehouse', { params: { id: id ?? '' } }, { enabled: id !== null });
  return (
    <DetailRow
      label={label}
      value={name}
      onPress={warehouse && (() => navigation.push('WarehouseDetail', { id: warehouse.id }))}
    />
  );
}

function SummaryRows({ doc }: { doc: StockDoc }) {
  const navigation = useAppNavigation();
  const contactType = CONTACT_TYPE_BY_DOC_TYPE[doc.type];
  return (
    <>
      <VoidRows record={doc} />
      {contactType && <ContactRow type={contactType} id={doc.contactId} name={doc.contactName} />}
      <LinkRow
        label="Return of"
        name={contactType === 'customer' ? 'Original sale' : 'Original purchase'}
        id={doc.originalDocId}
        screen="StockDocDetail"
      />
      <LinkRow label="Point of sale" name={doc.posName} id={doc.posId} screen="PosDetail" />
      {doc.posId === null && (
        <>
          <WarehouseRow label="From" name={doc.fromWarehouseName} id={doc.fromWarehouseId} />
          <WarehouseRow
            label={doc.fromWarehouseId ? 'To' : 'Warehouse'}
            name={doc.toWarehouseName}
            id={doc.toWarehouseId}
          />
        </>
      )}
      <PersonLinkRow label="Sold by" id={doc.agentId} name={doc.agentName} />
      <DetailRow label="Note" value={doc.note} />
      {doc.type === 'sale' && doc.status !== 'voided' && (
        <ListRow
          icon="receipt-text-outline"
          title="Receipt"
          onPress={() => navigation.push('Receipt', { receipt: buildSaleReceipt(doc) })}
        />
      )}
    </>
  );
}

function LineSection({ doc, shortLines }: { doc: StockDoc; shortLines: ShortLine[] }) {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const canOpenProduct = usePermission('catalogue.read');
  const hasAmounts = doc.type in CONTACT_TYPE_BY_DOC_TYPE;
  return (
    <Section title="Lines">
      {doc.lines.map((line) => {
        const shortage = describeShortage(shortLines, line.productId, formatters);
        return (
          <ListRow
            key={line.id}
            title={line.productName}
            subtitle={joinDetails(describeLine(line, doc, formatters), line.reason)}
            value={hasAmounts ? formatters.formatMoney(line.totalMinor) : undefined}
            status={shortage ? { label: shortage, tone: 'error' } : undefined}
            onPress={canOpenProduct ? () => navigation.push('ProductDetail', { id: line.productId }) : undefined}
          />
        );
      })}
      {hasAmounts && <TotalRows amounts={doc} />}
    </Section>
  );
}

function DocHeader({ doc }: { doc: StockDoc }) {
  const { formatDate, formatMoney } = useFormatters();
  const hasAmounts = doc.type in CONTACT_TYPE_BY_DOC_TYPE;
  // The cost of an adjustment that has a loss covers only its losses.
  const costLabel = doc.lines.some((line) => line.qty < 0) ? 'Losses worth' : 'Worth';
  const costText = !hasAmounts && doc.costMinor ? `${costLabel} ${formatMoney(doc.costMinor)}` : null;
  return (
    <DetailHeader
      title={getDocTitle(doc)}
      figure={hasAmounts ? formatMoney(doc.totalMinor) : undefined}
      caption={joinDetails(formatDate(doc.date), costText)}
      status={getDocStatus(doc)}
    />
  );
}

export function StockDocDetailScreen({ route: { params } }: ScreenProps<'StockDocDetail'>) {
  const query = useRouteQuery('getStockDoc', { params });
  const postStockDoc = useRouteMutation('postStockDoc');
  const postDraft = () => postStockDoc.mutateAsync({ params });
  useScreenTitle(query.data && STOCK_DOC_TYPE_LABELS[query.data.type]);

  return (
    <DetailScreen query={query}>
      {(doc) => {
        const contactType = CONTACT_TYPE_BY_DOC_TYPE[doc.type];
        const { fromWarehouseId, lines } = doc;
        const isEditableDraft = doc.status === 'draft' && !doc.needsReview;
        return (
          <>
            <DocHeader doc={doc} />
            {doc.canManage && doc.needsReview && <ReviewPanel sale={doc} onPost={postDraft} />}
            <SummaryRows doc={doc} />
            <LineSection doc={doc} shortLines={listShortLines(postStockDoc.error)} />
            {isEditableDraft && doc.type === 'manufacture' && fromWarehouseId !== null && (
              <ComponentSection input={{ fromWarehouseId, lines }} />
            )}
            {contactType && !isEditableDraft && <PaymentSection doc={doc} contactType={contactType} />}
            {contactType && doc.originalDocId === null && <ReturnSection docId={doc.id} />}
            {doc.canManage && isEditableDraft && <DraftActions draft={doc} onPost={postDraft} />}
            {doc.canManage && doc.status === 'posted' && <PostedActions doc={doc} />}
            <HistorySection entity="stock_docs" id={doc.id} />
          </>
        );
      }}
    </DetailScreen>
  );
}
