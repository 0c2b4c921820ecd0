import { AGEING_BUCKETS, type ContactAgeing } from '@company-manager/contract';
import { PagedList } from '../../../components/list/paged-list';
import { getVisibleData } from '../../../components/query-view';
import { DetailRow, ListRow } from '../../../components/rows';
import { Section } from '../../../components/section';
import { EmptyState } from '../../../components/states';
import { useFormatters } from '../../../formatting/use-formatters';
import { useAppNavigation, useScreenTitle } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { AGEING_BUCKET_LABELS } from '../../contacts/contact-text';
import { useExportButton } from '../../spreadsheets/use-export-button';
import { useAgeingRows } from '../queries';
import { ReportHeader, useFiscalYearFilters } from './report-screen';

export const AGEING_TITLES = { customer: 'Receivable Ageing', supplier: 'Payable Ageing' };
const BALANCE_TITLES = { customer: 'Customers owe you', supplier: 'You owe suppliers' };

function listBucketAmounts(ageing: ContactAgeing) {
  return AGEING_BUCKETS.filter((bucket) => ageing[bucket] !== 0).map((bucket) => ({
    bucket,
    label: AGEING_BUCKET_LABELS[bucket],
    amountMinor: ageing[bucket],
  }));
}

export function AgeingScreen({ route }: ScreenProps<'Ageing'>) {
  const { contactType, bucket, selection } = route.params;
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const filters = useFiscalYearFilters(selection);
  const query = useAgeingRows({ contactType, bucket, to: filters.query.to, branch: filters.query.branch });
  const rows = query.isPlaceholderData ? undefined : getVisibleData(query);
  const totals = rows?.[0]?.totals;
  useScreenTitle(AGEING_TITLES[contactType]);
  useExportButton(`${contactType}_ageing`, filters.query);

  const header = (
    <>
      <ReportHeader
        title={bucket ? AGEING_BUCKET_LABELS[bucket] : BALANCE_TITLES[contactType]}
        figureMinor={rows && (totals?.[bucket ?? 'balanceMinor'] ?? 0)}
        filters={filters}
        isCumulative
      />
      {totals &&
        !bucket &&
        listBucketAmounts(totals).map((total) => (
          <DetailRow
            key={total.bucket}
            label={total.label}
            value={formatMoney(total.amountMinor)}
            onPress={() =>
              navigation.push('Ageing', { contactType, bucket: total.bucket, selection: filters.selection })
            }
          />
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
          value={formatMoney(row[bucket ?? 'balanceMinor'])}
          onPress={() => navigation.push('ContactDetail', { id: row.contactId })}
        />
      )}
    />
  );
}
