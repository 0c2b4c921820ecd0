import type { OpeningPreview as Preview } from '@company-manager/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { Icon } from '../../components/icon';
import { Notice } from '../../components/notice';
import { QueryView } from '../../components/query-view';
import { DetailRow, ListRow } from '../../components/rows';
import { formatCount } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { layout } from '../../theme';
import { formatBranchName, formatSidedAmount } from './ledger-text';

function OpeningEntry({ entry, isOnlyEntry }: { entry: Preview['entries'][number]; isOnlyEntry: boolean }) {
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(isOnlyEntry);
  return (
    <>
      <ListRow
        title={`Opening entry for ${formatBranchName(entry)}`}
        subtitle={formatCount(entry.lines.length, 'line')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        entry.lines.map((line) => (
          <DetailRow
            key={line.systemKey}
            label={line.accountName}
            value={formatSidedAmount(line.debitMinor - line.creditMinor, formatters)}
          />
        ))}
    </>
  );
}

/** The entries that turning financial mode on would post. */
export function OpeningPreview() {
  return (
    <QueryView query={useRouteQuery('previewOpeningEntries', {})}>
      {({ entries }) =>
        entries.length === 0 ? (
          <Notice tone="info" message="There are no balances to post." />
        ) : (
          <View style={layout.fullWidth}>
            {entries.map((entry) => (
              <OpeningEntry key={entry.branchId ?? ''} entry={entry} isOnlyEntry={entries.length === 1} />
            ))}
          </View>
        )
      }
    </QueryView>
  );
}
