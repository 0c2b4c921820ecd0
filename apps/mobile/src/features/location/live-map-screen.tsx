import type { LiveLocations } from '@company-manager/contract';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { FilterBar, RecordFilter } from '../../components/list/filters';
import type { PickerItem } from '../../components/picker/picker-source';
import { QueryView } from '../../components/query-view';
import { ListRow } from '../../components/rows';
import { EmptyState } from '../../components/states';
import { useCurrentTime } from '../../components/use-current-time';
import { formatAge } from '../../formatting/durations';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { layout } from '../../theme';
import { branchSource } from '../organisation/picker-sources';
import { MapPanel } from './map-panel';

const REFRESH_INTERVAL_MS = 15_000;

function PeopleOnShift({ items, mapStyleUrl }: LiveLocations) {
  const navigation = useAppNavigation();
  const { formatTime } = useFormatters();
  const nowMs = useCurrentTime();
  if (items.length === 0) {
    return (
      <EmptyState
        icon="map-marker-radius-outline"
        title="Nobody is on shift"
        message="People appear here when they clock in."
      />
    );
  }

  const openPerson = (id: string) => navigation.navigate('PersonDetail', { id });
  const markers = items.flatMap(({ memberId, memberName, position }) =>
    position
      ? {
          ...position,
          id: memberId,
          label: `${memberName}\n${formatAge(position.recordedAt, nowMs)}`,
          onPress: () => openPerson(memberId),
        }
      : [],
  );
  return (
    <>
      {markers.length > 0 && <MapPanel styleUrl={mapStyleUrl} markers={markers} paths={[]} />}
      <FlashList
        data={items}
        keyExtractor={(item) => item.memberId}
        renderItem={({ item: { memberId, memberName, branchName, clockIn, position } }) => (
          <ListRow
            title={memberName}
            subtitle={joinDetails(`Since ${formatTime(clockIn)}`, branchName)}
            status={
              position
                ? { label: formatAge(position.recordedAt, nowMs), tone: 'info' }
                : { label: 'No location', tone: 'warning' }
            }
            onPress={() => openPerson(memberId)}
          />
        )}
      />
    </>
  );
}

export function LiveMapScreen() {
  const [branch, setBranch] = useState<PickerItem>();
  const isFocused = useIsFocused();
  const query = useRouteQuery(
    'getLiveLocations',
    { query: { branch: branch?.id } },
    { enabled: isFocused, getRefetchInterval: () => REFRESH_INTERVAL_MS },
  );
  return (
    <View style={layout.fill}>
      <FilterBar>
        <RecordFilter allLabel="All branches" source={branchSource} value={branch} onChange={setBranch} />
      </FilterBar>
      <QueryView query={query}>
        {/* The map fits its markers once, so it is remounted for another branch and when cached data is replaced. */}
        {(locations) => <PeopleOnShift key={`${branch?.id}:${query.isFetchedAfterMount}`} {...locations} />}
      </QueryView>
    </View>
  );
}
