import type { Asset } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteMutation } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { ColumnRow } from '../../components/adaptive-rows';
import { Button } from '../../components/button';
import { useAppNavigation } from '../../navigation/hooks';
import { layout, spacing } from '../../theme';

/** The status changes of an asset that is not retired. */
export function AssetActions({ asset: { id, name, status, allocatedToName } }: { asset: Asset }) {
  const navigation = useAppNavigation();
  const returnAsset = useRouteMutation('returnAsset');
  const startMaintenance = useRouteMutation('startAssetMaintenance');
  const retireAsset = useRouteMutation('retireAsset');
  const params = { id };
  const allocationWarning = allocatedToName ? `Its allocation to ${allocatedToName} ends. ` : '';

  return (
    <View style={[layout.paddedStack, { gap: spacing.md, paddingBottom: 0 }]}>
      {status === 'available' ? (
        <Button label="Allocate" onPress={() => navigation.navigate('AssetAllocationForm', params)} />
      ) : (
        <ActionButton
          label={status === 'allocated' ? 'Mark as returned' : 'End maintenance'}
          onPress={() => returnAsset.mutateAsync({ params })}
        />
      )}
      <ColumnRow>
        {status !== 'maintenance' && (
          <ActionButton
            label="Maintenance"
            variant="secondary"
            confirmation={{
              title: `Send ${name} to maintenance?`,
              message: `${allocationWarning}It cannot be allocated until the maintenance ends.`,
              confirmLabel: 'Start maintenance',
              isDestructive: false,
            }}
            onPress={() => startMaintenance.mutateAsync({ params })}
          />
        )}
        <ActionButton
          label="Retire"
          variant="destructive"
          confirmation={{
            title: `Retire ${name}?`,
            message: `${allocationWarning}Its history stays. This cannot be undone.`,
            confirmLabel: 'Retire asset',
          }}
          onPress={() => retireAsset.mutateAsync({ params })}
        />
      </ColumnRow>
    </View>
  );
}
