import { useRouteQuery } from '../../api/hooks';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { HistorySection } from '../history/history-section';
import { AllocationsSection, HolderRow } from './allocation-sections';
import { AssetActions } from './asset-actions';
import { getAssetStatus } from './asset-status';
import { UsageSection } from './usage-section';

export function AssetDetailScreen({ route: { params } }: ScreenProps<'AssetDetail'>) {
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  return (
    <DetailScreen query={useRouteQuery('getAsset', { params })}>
      {(asset) => (
        <>
          <DetailHeader
            title={asset.name}
            status={getAssetStatus(asset)}
            caption={joinDetails(asset.tag, asset.category)}
          />
          <HolderRow asset={asset} />
          {asset.canManage && asset.status !== 'retired' && <AssetActions asset={asset} />}
          <Section
            title="Details"
            action={
              asset.canManage
                ? { label: 'Edit', onPress: () => navigation.navigate('AssetForm', { asset }) }
                : undefined
            }
          >
            <DetailRow label="Branch" value={asset.branchName ?? 'Company'} />
            <DetailRow label="Purchase date" value={formatDate(asset.purchaseDate)} />
            {asset.purchaseCostMinor !== undefined && (
              <DetailRow label="Purchase cost" value={formatMoney(asset.purchaseCostMinor)} />
            )}
          </Section>
          <UsageSection asset={asset} />
          <AllocationsSection assetId={asset.id} />
          <HistorySection entity="assets" id={asset.id} />
        </>
      )}
    </DetailScreen>
  );
}
