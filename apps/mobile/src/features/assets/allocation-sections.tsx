import type { Asset, AssetAllocation } from '@company-manager/contract';
import { useRouteList } from '../../api/hooks';
import { PagedRows } from '../../components/list/paged-rows';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { usePersonLink } from '../people/use-person-link';

const PAGE_SIZE = 5;

function useHolderLink({ allocatedToType, allocatedToId: id }: Asset | AssetAllocation): (() => void) | undefined {
  const navigation = useAppNavigation();
  const openPerson = usePersonLink(id);
  return id && allocatedToType === 'branch' ? () => navigation.push('BranchDetail', { id }) : openPerson;
}

export function HolderRow({ asset }: { asset: Asset }) {
  return <DetailRow label="Allocated to" value={asset.allocatedToName} onPress={useHolderLink(asset)} />;
}

function AllocationRow({ allocation }: { allocation: AssetAllocation }) {
  const { formatDateTime } = useFormatters();
  const startText = formatDateTime(allocation.allocatedAt);
  return (
    <ListRow
      icon={allocation.allocatedToType === 'member' ? 'account-outline' : 'store-outline'}
      title={allocation.allocatedToName ?? ''}
      subtitle={
        allocation.returnedAt ? `${startText} – ${formatDateTime(allocation.returnedAt)}` : `Since ${startText}`
      }
      onPress={useHolderLink(allocation)}
    />
  );
}

export function AllocationsSection({ assetId }: { assetId: string }) {
  return (
    <Section title="Allocations">
      <PagedRows
        query={useRouteList('listAssetAllocations', { params: { id: assetId }, query: { limit: PAGE_SIZE } })}
        emptyMessage="Never allocated."
        renderItem={(allocation) => <AllocationRow key={allocation.id} allocation={allocation} />}
      />
    </Section>
  );
}
