import type { Backfill, ResponseOf } from '@company-manager/contract';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRouteQuery } from '../../api/hooks';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { ProgressBar } from '../../components/progress-bar';
import { QueryView } from '../../components/query-view';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { SecondaryText } from '../../components/text';
import { formatDate } from '../../formatting/dates';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { layout, spacing } from '../../theme';

const POLL_INTERVAL_MS = 1000;

function isUnfinished(backfill: Backfill | null | undefined): boolean {
  return backfill?.status === 'queued' || backfill?.status === 'running';
}

function BackfillState({ backfill }: { backfill: Backfill }) {
  const { formatQty } = useFormatters();
  const { status, eventCount, processedCount } = backfill;
  const startDate = formatDate(backfill.startDate);
  if (status === 'done') {
    return <Notice tone="success" message={`Activity from ${startDate} has been posted.`} />;
  }
  if (status === 'failed') {
    return <Notice tone="error" message={`Activity from ${startDate} could not be posted. Try again.`} />;
  }
  return (
    <View style={{ gap: spacing.sm }}>
      <Text variant="titleMedium">Posting activity from {startDate}</Text>
      <ProgressBar progress={processedCount / Math.max(eventCount, 1)} />
      <SecondaryText aria-live="polite">
        {status === 'queued' ? 'Waiting to start' : `${formatQty(processedCount)} of ${formatQty(eventCount)}`}. You can
        leave this screen and keep selling.
      </SecondaryText>
    </View>
  );
}

function LedgerCompleteness({ status }: { status: ResponseOf<'getLedgerStatus'> }) {
  const navigation = useAppNavigation();
  const { ledgerCompleteFrom, firstEventDate, latestBackfill } = status;
  // Turning the mode off after a backfill leaves a new gap.
  const isOutdated = latestBackfill?.status === 'done' && (ledgerCompleteFrom ?? '') > latestBackfill.startDate;
  return (
    <>
      <DetailRow label="First activity" value={firstEventDate ? formatDate(firstEventDate) : 'None yet'} />
      <DetailRow label="Ledger complete from" value={ledgerCompleteFrom && formatDate(ledgerCompleteFrom)} />
      {firstEventDate && (
        <View style={[layout.paddedStack, { paddingBottom: 0 }]}>
          {latestBackfill && !isOutdated && <BackfillState backfill={latestBackfill} />}
          {firstEventDate < (ledgerCompleteFrom ?? '') && !isUnfinished(latestBackfill) && (
            <Button label="Post past activity" onPress={() => navigation.push('BackfillForm', { firstEventDate })} />
          )}
        </View>
      )}
    </>
  );
}

/** Shows how far back the ledger is complete, and the progress of posting earlier activity. */
export function BackfillSection() {
  const query = useRouteQuery(
    'getLedgerStatus',
    {},
    { getRefetchInterval: (status) => isUnfinished(status?.latestBackfill) && POLL_INTERVAL_MS },
  );
  return (
    <Section title="Past activity">
      <QueryView query={query} isCompact>
        {(status) => <LedgerCompleteness status={status} />}
      </QueryView>
    </Section>
  );
}
