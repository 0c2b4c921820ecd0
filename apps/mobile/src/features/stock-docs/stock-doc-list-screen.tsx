import { STOCK_DOC_TYPE_LABELS, type StockDoc, type StockDocType } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { createOptions } from '../../components/chip';
import { OptionFilter } from '../../components/list/filters';
import { ListScreen } from '../../components/list/list-screen';
import { ALL_DATES } from '../../components/list/periods';
import { TabStrip } from '../../components/list/tab-strip';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useReportFilters } from '../organisation/use-report-filters';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';
import { isOperationType } from './doc-types';
import { StockDocRow } from './stock-doc-row';

const STATUS_OPTIONS = createOptions({ draft: 'Draft', posted: 'Posted', voided: 'Voided' });

const EMPTY_MESSAGES: Record<StockDocType, string> = {
  purchase: 'A purchase brings stock into a warehouse.',
  transfer: 'A transfer moves stock from one warehouse to another.',
  adjustment: 'An adjustment records opening stock, a loss or a recount.',
  manufacture: 'A manufacture turns components into a finished product.',
  purchase_return: 'Open a purchase to return some of its items.',
  sale: 'Sales are recorded on the Sell tab.',
  sale_return: 'A return starts from the sale that it belongs to.',
};

function DocList({ types, posId }: { types: [StockDocType, ...StockDocType[]]; posId?: string }) {
  const navigation = useAppNavigation();
  const canManage = usePermission('stock.manage');
  const [type, setType] = useState(types[0]);
  const [status, setStatus] = useState<StockDoc['status']>();
  const [search, setSearch] = useState('');
  const filters = useReportFilters({ period: ALL_DATES });
  const typeOptions = types.map((value) => ({ value, label: `${STOCK_DOC_TYPE_LABELS[value]}s` }));
  const query = { ...filters.query, type, status, posId, search };
  const openImport = useImportAction(type === 'adjustment' ? 'opening_stock' : undefined);
  useExportButton('stock_docs', query);

  return (
    <ListScreen
      noun={STOCK_DOC_TYPE_LABELS[type].toLowerCase()}
      icon="package-variant"
      emptyMessage={EMPTY_MESSAGES[type]}
      query={useRouteList('listStockDocs', { query })}
      tabs={<TabStrip options={typeOptions} value={type} onChange={setType} />}
      onSearch={setSearch}
      isFiltered={search !== '' || status !== undefined || filters.isFiltered}
      filters={
        <>
          <OptionFilter
            title="Status"
            allLabel="Any status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          {filters.chips}
        </>
      }
      onCreate={canManage && isOperationType(type) ? () => navigation.push('StockDocForm', { type }) : undefined}
      onImport={isOperationType(type) ? openImport : undefined}
      renderItem={(doc) => <StockDocRow doc={doc} />}
    />
  );
}

export function StockDocListScreen() {
  return <DocList types={['purchase', 'transfer', 'adjustment', 'manufacture', 'purchase_return']} />;
}

export function SaleListScreen({ route }: ScreenProps<'SaleList'>) {
  return <DocList types={['sale', 'sale_return']} posId={route.params?.posId} />;
}
