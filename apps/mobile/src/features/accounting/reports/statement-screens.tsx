import { useRouteQuery } from '../../../api/hooks';
import { useMembership } from '../../../api/session-hooks';
import type { PickerItem } from '../../../components/picker/picker-source';
import { ListRow } from '../../../components/rows';
import { Section } from '../../../components/section';
import { useFormatters } from '../../../formatting/use-formatters';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useExportButton } from '../../spreadsheets/list-actions';
import { LedgerLinkRow, TotalRow } from './amount-rows';
import { ReportScreen, useFiscalYearFilters } from './report-screen';
import {
  buildBalanceSheetGroups,
  buildProfitAndLossGroups,
  type StatementGroup,
  type StatementRow,
} from './statement-groups';

function FigureRow({ row, branch }: { row: StatementRow; branch?: PickerItem }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { label, amountMinor, period, accountId } = row;
  if (!period) {
    return <TotalRow label={label} amountMinor={amountMinor} />;
  }
  if (accountId) {
    return <LedgerLinkRow title={label} amountMinor={amountMinor} ledger={{ id: accountId, period, branch }} />;
  }
  return (
    <ListRow
      title={label}
      value={formatMoney(amountMinor)}
      onPress={() => navigation.push('ProfitAndLoss', { period, branch })}
    />
  );
}

function StatementSections({ groups, branch }: { groups: StatementGroup[]; branch?: PickerItem }) {
  return groups.map(({ title, accountRows, summaryRows }) => (
    <Section key={title} title={title}>
      {[...accountRows, ...summaryRows].map((row) => (
        <FigureRow key={row.accountId ?? row.label} row={row} branch={branch} />
      ))}
    </Section>
  ));
}

export function BalanceSheetScreen({ route }: ScreenProps<'BalanceSheet'>) {
  const { fiscalStart } = useMembership().company;
  const { getToday } = useFormatters();
  const filters = useFiscalYearFilters(route.params);
  const { to = getToday(), branch } = filters.query;
  useExportButton('balance_sheet', filters.query);
  return (
    <ReportScreen
      title="Total assets"
      isCumulative
      filters={filters}
      query={useRouteQuery('getBalanceSheet', { query: { to, branch } })}
      getFigure={(sheet) => sheet.assets.totalMinor}
    >
      {(sheet) => (
        <StatementSections groups={buildBalanceSheetGroups(sheet, to, fiscalStart)} branch={filters.selection.branch} />
      )}
    </ReportScreen>
  );
}

export function ProfitAndLossScreen({ route }: ScreenProps<'ProfitAndLoss'>) {
  const filters = useFiscalYearFilters(route.params);
  const { period, branch } = filters.selection;
  useExportButton('profit_and_loss', filters.query);
  return (
    <ReportScreen
      title="Net profit"
      filters={filters}
      query={useRouteQuery('getProfitAndLoss', { query: filters.query })}
      getFigure={(statement) => statement.profitMinor}
    >
      {(statement) => <StatementSections groups={buildProfitAndLossGroups(statement, period)} branch={branch} />}
    </ReportScreen>
  );
}
