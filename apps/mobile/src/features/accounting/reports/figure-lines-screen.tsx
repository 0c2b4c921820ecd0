import type { FigureLine } from '@company-manager/contract';
import { useRouteList, useRouteQuery } from '../../../api/hooks';
import { DetailHeader } from '../../../components/detail-screen';
import { PagedList } from '../../../components/list/paged-list';
import { ListRow } from '../../../components/rows';
import { Section } from '../../../components/section';
import { EmptyState } from '../../../components/states';
import { joinDetails } from '../../../formatting/text';
import { useFormatters } from '../../../formatting/use-formatters';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { formatBranchName, SOURCE_TYPE_LABELS } from '../ledger-text';
import { describePeriod } from './periods';

function FigureLineRow({ line }: { line: FigureLine }) {
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  return (
    <ListRow
      title={line.memo}
      subtitle={`${line.accountName}\n${joinDetails(formatDate(line.date), formatBranchName(line))}`}
      value={formatMoney(line.amountMinor)}
      onPress={() => navigation.push('JournalEntryDetail', { id: line.entryId })}
    />
  );
}

/** Lists the journal lines that add up to a report's total. */
export function FigureLinesScreen({ route }: ScreenProps<'FigureLines'>) {
  const { label, figure, period, branch, exactBranch, sourceType } = route.params;
  const { formatMoney, getToday } = useFormatters();
  const { from, to } = period;
  const query = { figure, from, to, branch: branch?.id, exactBranch: exactBranch?.id, sourceType };
  const { data: firstPage } = useRouteQuery('listFigureLines', { query: { ...query, limit: 1 } });

  const header = (
    <>
      <DetailHeader
        title={label}
        figure={firstPage ? formatMoney(firstPage.totalMinor) : '…'}
        caption={joinDetails(
          describePeriod(period, getToday()),
          (exactBranch ?? branch)?.name,
          sourceType && SOURCE_TYPE_LABELS[sourceType],
        )}
      />
      <Section title="Newest first" />
    </>
  );
  return (
    <PagedList
      query={useRouteList('listFigureLines', { query })}
      header={header}
      emptyState={<EmptyState icon="book-open-outline" title="No entries in this period" />}
      renderItem={(line) => <FigureLineRow line={line} />}
    />
  );
}
