import type { SellerPos } from '@company-manager/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { usePermission } from '../../api/session-hooks';
import { BottomBar } from '../../components/bottom-bar';
import { Button, IconButton } from '../../components/button';
import { Toolbar } from '../../components/list/filters';
import { SearchField } from '../../components/list/search-field';
import { EmptyState } from '../../components/states';
import { formatCount } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/context';
import { layout } from '../../theme';
import { ProductList } from './product-list';
import { usePricedCart } from './queries';
import { SaleHeader } from './sale-header';
import { ScannerSheet } from './scanner-sheet';
import { useSellerPos } from './use-seller-pos';

function ChargeBar({ pos }: { pos: SellerPos }) {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { lines, totalMinor } = usePricedCart(pos);
  if (lines.length === 0) {
    return null;
  }
  // A weighed quantity is one item.
  const itemCount = lines.reduce((count, { qty }) => count + (Number.isInteger(qty) ? qty : 1), 0);
  return (
    <BottomBar>
      <Button
        label={`Charge ${formatMoney(totalMinor)} · ${formatCount(itemCount, 'item')}`}
        onPress={() => navigation.navigate('Checkout')}
      />
    </BottomBar>
  );
}

function SaleView({ pos }: { pos: SellerPos }) {
  const [search, setSearch] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  return (
    <View style={layout.fill}>
      <Toolbar>
        <SaleHeader pos={pos} />
        <SearchField
          label="Search products"
          onSearch={setSearch}
          debounceMs={50}
          trailing={<IconButton label="Scan barcode" icon="barcode-scan" onPress={() => setIsScanning(true)} />}
        />
      </Toolbar>
      <ProductList pos={pos} search={search} />
      <ChargeBar pos={pos} />
      {isScanning && <ScannerSheet pos={pos} onClose={() => setIsScanning(false)} />}
    </View>
  );
}

export function SaleScreen() {
  const navigation = useAppNavigation();
  const { synchroniser } = useServices();
  const canCreatePos = usePermission('stock.manage');
  const { pos, isCacheReady } = useSellerPos();

  if (!isCacheReady) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="Downloading your catalogue"
        message="This needs a connection once. After that you can sell without one."
        actions={[{ label: 'Retry', onPress: () => void synchroniser.synchroniseNow() }]}
      />
    );
  }
  if (!pos) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="No point of sale yet"
        message={canCreatePos ? 'Add a till or a van to start selling.' : 'Ask your manager to assign you to one.'}
        actions={
          canCreatePos ? [{ label: 'Create first point of sale', onPress: () => navigation.navigate('PosForm') }] : []
        }
      />
    );
  }
  return <SaleView pos={pos} />;
}
