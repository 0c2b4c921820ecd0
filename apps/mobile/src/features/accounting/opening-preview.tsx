import { View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { Notice } from '../../components/notice';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { QueryView } from '../../components/states';
import { useFormatters } from '../../formatting/use-formatters';
import { spacing } from '../../theme';
import { formatBranchName, formatSidedAmount } from './ledger-text';

/** The entries that turning financial mode on would post. */
export function OpeningPreview() {
  const formatters = useFormatters();
  return (
    <QueryView query={useRouteQuery('previewOpeningEntries', {})}>
      {({ entries }) =>
        entries.length === 0 ? (
          <Notice tone="info" message="There are no balances to post." />
        ) : (
          <View style={{ marginHorizontal: -spacing.lg }}>
            {entries.map((entry) => (
              <Section key={entry.branchId ?? ''} title={`Opening entry for ${formatBranchName(entry)}`}>
                {entry.lines.map((line) => (
                  <DetailRow
                    key={line.systemKey}
                    label={line.accountName}
                    value={formatSidedAmount(line.debitMinor - line.creditMinor, formatters)}
                  />
                ))}
              </Section>
            ))}
          </View>
        )
      }
    </QueryView>
  );
}
