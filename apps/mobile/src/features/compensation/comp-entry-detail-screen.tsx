import { COMP_ENTRY_KIND_LABELS, type CompEntry } from '@company-manager/contract';
import { canManageCompensation } from '@company-manager/domain';
import { View } from 'react-native';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow } from '../../components/rows';
import { VoidRows } from '../../components/void-rows';
import { getVoidStatus } from '../../components/void-status';
import { joinDetails, PAYMENT_METHOD_LABELS } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { HistorySection } from '../history/history-section';
import { PersonLinkRow } from '../people/person-link-row';

function VoidEntryButton({ entry }: { entry: CompEntry }) {
  const { formatMoney } = useFormatters();
  const voidEntry = useRouteMutation('voidCompEntry');
  return (
    <View style={layout.paddedStack}>
      <ActionButton
        label="Void"
        variant="destructive"
        confirmation={{
          title: `Void the ${COMP_ENTRY_KIND_LABELS[entry.kind].toLowerCase()} of ${formatMoney(entry.amountMinor)}?`,
          message: `It will no longer count towards the balance of ${entry.memberName}. This cannot be undone.`,
          reasonLabel: 'Reason',
          confirmLabel: 'Void entry',
        }}
        onPress={(reason) => voidEntry.mutateAsync({ params: { id: entry.id }, body: { reason } })}
      />
    </View>
  );
}

export function CompEntryDetailScreen({ route: { params } }: ScreenProps<'CompEntryDetail'>) {
  const viewer = useMembership();
  const { formatDate, formatMoney } = useFormatters();
  return (
    <DetailScreen query={useRouteQuery('getCompEntry', { params })}>
      {(entry) => (
        <>
          <DetailHeader
            title={COMP_ENTRY_KIND_LABELS[entry.kind]}
            figure={formatMoney(entry.amountMinor)}
            status={getVoidStatus(entry.status === 'voided') ?? { label: 'Posted', tone: 'success' }}
            caption={joinDetails(formatDate(entry.date), entry.branchName ?? 'Company')}
          />
          <PersonLinkRow id={entry.memberId} name={entry.memberName} />
          <DetailRow label="Paid by" value={entry.method && PAYMENT_METHOD_LABELS[entry.method]} />
          <DetailRow label="Note" value={entry.note} />
          <VoidRows record={entry} />
          {entry.status === 'posted' &&
            canManageCompensation(viewer, { id: entry.memberId, role: entry.memberRole }) && (
              <VoidEntryButton entry={entry} />
            )}
          <HistorySection entity="comp_entries" id={entry.id} />
        </>
      )}
    </DetailScreen>
  );
}
