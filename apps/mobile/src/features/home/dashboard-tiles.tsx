import type { DashboardKey, DashboardList } from '@company-manager/contract';
import type { IconName } from '../../components/icon';
import type { Period } from '../../components/list/periods';
import { useAppNavigation } from '../../navigation/hooks';
import { MetricTile, TileGrid } from '../dashboards/metric-tile';

const ICON_BY_DASHBOARD: Record<DashboardKey, IconName> = {
  sales: 'chart-line',
  purchases: 'cart-outline',
  stock: 'warehouse',
  pos: 'cash-register',
  customers: 'account-group-outline',
  suppliers: 'truck-outline',
  attendance: 'calendar-clock-outline',
  location: 'map-marker-radius-outline',
  compensation: 'wallet-outline',
  assets: 'toolbox-outline',
  finance: 'bank-outline',
};

export function DashboardTiles({ items, period }: { items: DashboardList['items']; period: Period }) {
  const navigation = useAppNavigation();
  return (
    <TileGrid>
      {items.map(({ key, title, primaryMetric }) => (
        <MetricTile
          key={key}
          metric={primaryMetric}
          heading={{ title, icon: ICON_BY_DASHBOARD[key] }}
          onPress={() => navigation.navigate('Dashboard', { dashboardKey: key, selection: { period } })}
        />
      ))}
    </TileGrid>
  );
}
