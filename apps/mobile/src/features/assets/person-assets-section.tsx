import { useRouteList } from '../../api/hooks';
import { PagedRows } from '../../components/list/paged-rows';
import { Section } from '../../components/section';
import { AssetRow } from './asset-row';

export function PersonAssetsSection({ memberId }: { memberId: string }) {
  return (
    <Section title="Assets">
      <PagedRows
        query={useRouteList('listAssets', { query: { allocatedToId: memberId } })}
        emptyMessage="No assets allocated."
        renderItem={(asset) => <AssetRow key={asset.id} asset={asset} />}
      />
    </Section>
  );
}
