import { ASSET_STATUS_LABELS, type AssetStatus } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { createOptions } from '../../components/chip';
import { OptionFilter, RecordFilter } from '../../components/list/filters';
import { ListScreen } from '../../components/list/list-screen';
import { bindListRoute, type PickerItem, type PickerSource } from '../../components/picker/picker-source';
import { useAppNavigation } from '../../navigation/hooks';
import { branchSource } from '../organisation/picker-sources';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';
import { AssetRow } from './asset-row';

const STATUS_OPTIONS = createOptions(ASSET_STATUS_LABELS);
const categorySource: PickerSource<PickerItem> = { noun: 'category', ...bindListRoute('listAssetCategories', {}) };

export function AssetListScreen() {
  const navigation = useAppNavigation();
  const canCreate = usePermission('assets.manage');
  const canReadRegister = usePermission('assets.read');
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<AssetStatus>();
  const [category, setCategory] = useState<PickerItem>();
  const [branch, setBranch] = useState<PickerItem>();
  const query = { search, status, category: category?.name, branch: branch?.id };
  useExportButton('assets', query);

  const filters = (
    <>
      <OptionFilter title="Status" allLabel="Any status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <RecordFilter allLabel="All categories" source={categorySource} value={category} onChange={setCategory} />
      <RecordFilter allLabel="All branches" source={branchSource} value={branch} onChange={setBranch} />
    </>
  );
  return (
    <ListScreen
      noun="asset"
      icon="toolbox-outline"
      emptyMessage={
        canReadRegister
          ? 'Track vehicles, tools and devices, and who has them.'
          : 'Equipment that is allocated to you appears here.'
      }
      query={useRouteList('listAssets', { query })}
      onSearch={setSearch}
      isFiltered={Object.values(query).some(Boolean)}
      filters={canReadRegister && filters}
      onCreate={canCreate ? () => navigation.navigate('AssetForm') : undefined}
      onImport={useImportAction('assets')}
      renderItem={(asset) => <AssetRow asset={asset} />}
    />
  );
}
