import { type Payment } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { createOptions } from '../../components/chip';
import { OptionFilter } from '../../components/list/filters';
import { ListScreen } from '../../components/list/list-screen';
import { ALL_DATES } from '../../components/list/periods';
import { OptionSheet } from '../../components/picker/option-sheet';
import { ListRow } from '../../components/rows';
import { getVoidStatus } from '../../components/void-status';
import { joinDetails, PAYMENT_METHOD_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { useReportFilters } from '../organisation/use-report-filters';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';

const DIRECTION_OPTIONS = createOptions({ in: 'Money in', out: 'Money out' });
const CONTACT_TYPE_OPTIONS = createOptions({ customer: 'From or to a customer', supplier: 'To or from a supplier' });

export function PaymentListScreen() {
  const navigation = useAppNavigation();
  const openImport = useImportAction();
  const { formatDate, formatMoney } = useFormatters();
  const canManage = usePermission('payments.manage');
  const [search, setSearch] = useState('');
  const [direction, setDirection] = useState<Payment['direction']>();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const filters = useReportFilters({ period: ALL_DATES });
  const query = { ...filters.query, direction, search };
  useExportButton('payments', query);

  return (
    <>
      <ListScreen
        noun="payment"
        icon="cash-multiple"
        emptyMessage="Money from customers and to suppliers appears here."
        query={useRouteList('listPayments', { query })}
        onSearch={setSearch}
        isFiltered={search !== '' || direction !== undefined || filters.isFiltered}
        filters={
          <>
            <OptionFilter
              title="Direction"
              allLabel="In and out"
              options={DIRECTION_OPTIONS}
              value={direction}
              onChange={setDirection}
            />
            {filters.chips}
          </>
        }
        onCreate={canManage ? () => setIsTypeSheetOpen(true) : undefined}
        onImport={openImport}
        renderItem={(payment) => (
          <ListRow
            title={payment.contactName ?? 'Walk-in customer'}
            subtitle={joinDetails(formatDate(payment.date), PAYMENT_METHOD_LABELS[payment.method], payment.docNumber)}
            value={formatMoney(payment.direction === 'in' ? payment.amountMinor : -payment.amountMinor)}
            status={getVoidStatus(payment.status === 'voided')}
            onPress={() => navigation.push('PaymentDetail', { id: payment.id })}
          />
        )}
      />
      {isTypeSheetOpen && (
        <OptionSheet
          title="New payment"
          options={CONTACT_TYPE_OPTIONS}
          onSelect={(contactType) => navigation.push('PaymentForm', { contactType })}
          onClose={() => setIsTypeSheetOpen(false)}
        />
      )}
    </>
  );
}
