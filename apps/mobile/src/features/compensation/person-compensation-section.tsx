import { Button } from '../../components/button';
import { QueryView } from '../../components/query-view';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { describeBalance } from './balance-text';
import { CompEntryRow } from './comp-entry-row';
import { useCompensation } from './queries';

export function PersonCompensationSection({ memberId }: { memberId: string }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { canRead, canManage, query } = useCompensation(memberId);
  if (!canRead) {
    return null;
  }

  const addAction = { label: 'Add entry', onPress: () => navigation.navigate('CompEntryForm', { memberId }) };
  return (
    <Section title="Compensation" action={canManage ? addAction : undefined}>
      <QueryView query={query} isCompact>
        {({ balanceMinor, items, nextCursor }) => (
          <>
            <ListRow
              icon="wallet-outline"
              title="Balance"
              subtitle={describeBalance(balanceMinor)}
              value={formatMoney(balanceMinor)}
            />
            {items.map((entry) => (
              <CompEntryRow key={entry.id} entry={entry} />
            ))}
            {nextCursor && (
              <Button
                label="All entries"
                variant="text"
                onPress={() => navigation.navigate('CompLedger', { memberId })}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
