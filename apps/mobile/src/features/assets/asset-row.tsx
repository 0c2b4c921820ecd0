import type { Asset } from '@company-manager/contract';
import { ListRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { getAssetStatus } from './asset-status';

export function AssetRow({ asset }: { asset: Asset }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={asset.name}
      subtitle={joinDetails(asset.tag, asset.category, asset.allocatedToName)}
      status={getAssetStatus(asset)}
      onPress={() => navigation.push('AssetDetail', { id: asset.id })}
    />
  );
}
