import type { ContactAgeing } from '@company-manager/contract';
import { PagedList } from '../../../components/list/paged-list';
import { DetailRow, ListRow } from '../../../components/rows';
import { Section } from '../../../components/section';
import { EmptyState, getVisibleData } from '../../../components/states';
import { useFormatters } from '../../../formatting/use-formatters';
import { useAppNavigation, useScreenTitle } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { AGEING_BUCKETS } from '../../contacts/balance-section';
import { useAgeingRows } from '../queries';
import { ReportHeader, useFiscalYearFilters } from './report-screen';

export const AGEING_TITLES = { customer: 'Receivable Ageing', supplier: 'Payable Ageing' };

function listBucketAmounts(ageing: ContactAgeing): { label: string; amountMinor: number }[] {
  return [
    ...AGEING_BUCKETS.map(({ key, label }) => ({ label, amountMinor: ageing[key] })),
    { label: 'In credit', amountMinor: ageing.creditMinor },
  ].filter(({ amountMinor }) => amountMinor !== 0);
}

export function AgeingScreen({ route }: ScreenProps<'Ageing'>) {
  const { contactType } = route.params;
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const filters = useFiscalYearFilters();
  const query = useAgeingRows({ contactType, to: filters.query.to, branch: filters.query.branch });
  const rows = query.isPlaceholderData ? undefined : getVisibleData(query);
  const totals = rows?.[0]?.totals;
  useScreenTitle(AGEING_TITLES[contactType]);

  const header = (
    <>
      <ReportHeader
        title={contactType === 'customer' ? 'Customers owe you' : 'You owe suppliers'}
        figureMinor={rows && (totals?.balanceMinor ?? 0)}
        filters={filters}
        isCumulative
      />
      {totals &&
        listBucketAmounts(totals).map(({ label, amountMinor }) => (
          <DetailRow key={label} label={label} value={formatMoney(amountMinor)} />
        ))}
      <Section title="Largest balances first" />
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      emptyState={<EmptyState icon="check-all" title="No open balances" />}
      renderItem={(row) => (
        <ListRow
          title={row.contactName}
          subtitle={listBucketAmounts(row)
            .map(({ label, amountMinor }) => `${label}: ${formatMoney(amountMinor)}`)
            .join('\n')}
          value={formatMoney(row.balanceMinor)}
          onPress={() => navigation.push('ContactDetail', { id: row.contactId })}
        />
      )}
    />
  );
}
