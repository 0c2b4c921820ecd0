import type { Asset, AssetUsage } from '@company-manager/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRouteList, useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { PagedRows } from '../../components/list/paged-rows';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { layout } from '../../theme';
import { usePersonLink } from '../people/use-person-link';

const PAGE_SIZE = 10;

function UsageSheet({ usage, canDelete, onClose }: { usage: AssetUsage; canDelete: boolean; onClose: () => void }) {
  const { formatDate } = useFormatters();
  const openPerson = usePersonLink(usage.memberId);
  const deleteUsage = useRouteMutation('deleteAssetUsage');

  function handlePersonPress() {
    onClose();
    openPerson?.();
  }

  return (
    <Sheet title={`Usage on ${formatDate(usage.date)}`} onClose={onClose}>
      <DetailRow label="Used by" value={usage.memberName} onPress={openPerson && handlePersonPress} />
      <View style={layout.paddedStack}>
        <Text variant="bodyLarge">{usage.note}</Text>
        {canDelete && (
          <ActionButton
            label="Delete entry"
            variant="destructive"
            confirmation={{
              title: `Delete the entry of ${formatDate(usage.date)}?`,
              message: 'Its hours will no longer count.',
              confirmLabel: 'Delete',
            }}
            onPress={() => deleteUsage.mutateAsync({ params: { id: usage.id } }).then(onClose)}
          />
        )}
      </View>
    </Sheet>
  );
}

export function UsageSection({ asset }: { asset: Asset }) {
  const navigation = useAppNavigation();
  const { memberId } = useMembership();
  const { formatDate, formatQty } = useFormatters();
  const [selectedUsage, setSelectedUsage] = useState<AssetUsage>();
  const canLog = asset.status !== 'retired' && (asset.canManage || asset.allocatedToId === memberId);
  const logAction = { label: 'Log usage', onPress: () => navigation.navigate('AssetUsageForm', { asset }) };

  return (
    <Section title="Usage" action={canLog ? logAction : undefined}>
      <PagedRows
        query={useRouteList('listAssetUsages', { params: { id: asset.id }, query: { limit: PAGE_SIZE } })}
        emptyMessage="No usage logged yet."
        renderItem={(usage) => (
          <ListRow
            key={usage.id}
            title={usage.note}
            subtitle={joinDetails(formatDate(usage.date), usage.memberName)}
            value={usage.hours ? `${formatQty(usage.hours)} h` : undefined}
            onPress={() => setSelectedUsage(usage)}
          />
        )}
      />
      {selectedUsage && (
        <UsageSheet usage={selectedUsage} canDelete={asset.canManage} onClose={() => setSelectedUsage(undefined)} />
      )}
    </Section>
  );
}
