import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { Chip } from '../../components/chip';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { useExportButton } from '../spreadsheets/use-export-button';
import { useImportAction } from '../spreadsheets/use-import-action';

export function ProductListScreen() {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const canCreate = usePermission('products.add');
  const query = { search, archived };
  useExportButton('products', query);

  return (
    <ListScreen
      noun="product"
      icon="tag-outline"
      emptyMessage="Products are shared by all branches."
      query={useRouteList('listProducts', { query })}
      onSearch={setSearch}
      isFiltered={search !== '' || archived}
      filters={<Chip label="Archived" isSelected={archived} onPress={() => setArchived(!archived)} />}
      onCreate={canCreate ? () => navigation.navigate('ProductForm') : undefined}
      onImport={useImportAction('products')}
      renderItem={(product) => (
        <ListRow
          title={product.name}
          subtitle={joinDetails(product.sku, `per ${product.unit}`)}
          value={formatMoney(product.basePriceMinor)}
          onPress={() => navigation.push('ProductDetail', { id: product.id })}
        />
      )}
    />
  );
}
