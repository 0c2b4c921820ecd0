import { type ContactStatement } from '@company-manager/contract';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { DetailHeader } from '../../components/detail-screen';
import { DateRangeFilter } from '../../components/list/date-range-filter';
import { FilterBar } from '../../components/list/filters';
import { usePeriodPresets, type Period } from '../../components/list/periods';
import { getVisibleData, QueryView } from '../../components/query-view';
import { DetailRow, ListRow } from '../../components/rows';
import { useExclusiveAction } from '../../components/use-exclusive-action';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/context';
import { layout } from '../../theme';
import { openTransaction } from './open-transaction';
import { getStatementRowTitle, renderStatementHtml } from './statement-html';

function StatementRow({ row }: { row: ContactStatement['rows'][number] }) {
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  return (
    <ListRow
      title={getStatementRowTitle(row)}
      subtitle={joinDetails(formatDate(row.date), `Balance ${formatMoney(row.balanceMinor)}`)}
      value={formatMoney(row.amountMinor)}
      onPress={() => openTransaction(navigation, row)}
    />
  );
}

export function StatementScreen({ route }: ScreenProps<'ContactStatement'>) {
  const { contact } = route.params;
  const { printer } = useServices().adapters;
  const { company } = useMembership();
  const formatters = useFormatters();
  const [period, setPeriod] = useState<Period>(usePeriodPresets().last30Days);
  const query = useRouteQuery('getContactStatement', {
    params: { id: contact.id },
    query: { from: period.from, to: period.to },
  });
  const { isRunning, runExclusively } = useExclusiveAction();
  const title = `Statement for ${contact.name}`;

  const shareStatement = (statement: ContactStatement) =>
    printer.sharePdf(renderStatementHtml(statement, { companyName: company.name, contact, period }, formatters), title);

  const visibleStatement = getVisibleData(query);
  const closingText = visibleStatement && formatters.formatMoney(visibleStatement.closingMinor);
  const header = (
    <>
      <DetailHeader title={contact.name} figure={closingText ?? '…'} caption="Balance at the end of the period" />
      <FilterBar>
        <DateRangeFilter value={period} onChange={setPeriod} allowsAllDates />
      </FilterBar>
      <QueryView query={query}>
        {({ openingMinor }) => <DetailRow label="Brought forward" value={formatters.formatMoney(openingMinor)} />}
      </QueryView>
    </>
  );

  return (
    <View style={layout.fill}>
      <FlashList
        data={visibleStatement?.rows}
        renderItem={({ item }) => <StatementRow row={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={<DetailRow label="Closing balance" value={closingText} isTotal />}
        refreshing={isRunning}
        onRefresh={() => runExclusively(query.refetch)}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {visibleStatement && (
        <BottomBar>
          <ActionButton
            label="Share as PDF"
            icon="share-variant-outline"
            worksOffline
            onPress={() => shareStatement(visibleStatement)}
          />
        </BottomBar>
      )}
    </View>
  );
}
