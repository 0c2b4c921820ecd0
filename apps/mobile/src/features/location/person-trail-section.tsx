import type { Trail } from '@company-manager/contract';
import { addDays, LOCATION_RETENTION_DAYS } from '@company-manager/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { useMembership, usePermission } from '../../api/session-hooks';
import { IconButton } from '../../components/button';
import { DateInput } from '../../components/form/date-input';
import { QueryView } from '../../components/query-view';
import { DetailRow, ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useFormatters } from '../../formatting/use-formatters';
import { layout, spacing } from '../../theme';
import { MapPanel } from './map-panel';
import { useDistanceFormatter } from './use-distance-formatter';

function TrailMap({ points, distanceM, mapStyleUrl }: Trail) {
  const { formatTime, formatQty } = useFormatters();
  const formatDistance = useDistanceFormatter();
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return (
      <ListRow
        title="No location on this day"
        subtitle={`It is recorded only on shift and with consent, and kept for ${LOCATION_RETENTION_DAYS} days.`}
      />
    );
  }

  const markers = [{ ...firstPoint, id: 'first', label: `First ${formatTime(firstPoint.recordedAt)}` }];
  if (lastPoint !== firstPoint) {
    markers.push({ ...lastPoint, id: 'last', label: `Last ${formatTime(lastPoint.recordedAt)}` });
  }
  const shiftIds = [...new Set(points.map((point) => point.shiftId))];
  const paths = shiftIds.map((shiftId) => points.filter((point) => point.shiftId === shiftId));
  return (
    <>
      <MapPanel styleUrl={mapStyleUrl} markers={markers} paths={paths} />
      <DetailRow
        label="Recorded"
        value={`${formatTime(firstPoint.recordedAt)} – ${formatTime(lastPoint.recordedAt)}`}
      />
      <DetailRow label="Distance" value={formatDistance(distanceM)} />
      <DetailRow label="Positions" value={formatQty(points.length)} />
    </>
  );
}

export function PersonTrailSection({ memberId, initialDate }: { memberId: string; initialDate?: string }) {
  const { getToday } = useFormatters();
  const [date, setDate] = useState(initialDate ?? getToday());
  const isViewer = useMembership().memberId === memberId;
  const canRead = usePermission('locations.read') || isViewer;
  const query = useRouteQuery('getTrail', { params: { id: memberId }, query: { date } }, { enabled: canRead });
  if (!canRead) {
    return null;
  }

  return (
    <Section title="Location trail">
      <View style={styles.dateRow}>
        <DateInput label="Day" value={date} onChange={setDate} style={layout.fill} />
        <IconButton label="Previous day" icon="chevron-left" onPress={() => setDate(addDays(date, -1))} />
        <IconButton label="Next day" icon="chevron-right" onPress={() => setDate(addDays(date, 1))} />
      </View>
      <QueryView query={query} isCompact>
        {(trail) => <TrailMap key={`${date}:${query.isFetchedAfterMount}`} {...trail} />}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: spacing.lg, paddingBottom: spacing.md },
});
