import { MapPin } from '@company-manager/mobile/src/components/map-pin';
import { calculateBounds, type MapsAdapter, type MapViewProps } from '@company-manager/mobile/src/device/maps';
import { useAppTheme } from '@company-manager/mobile/src/theme';

/** Plots the markers and paths without map tiles. */
function MapView({ markers, paths }: MapViewProps) {
  const { colors } = useAppTheme();
  const [west, south, east, north] = calculateBounds([...markers, ...paths.flat()]);
  const getLeftPercent = (lng: number) => ((lng - west) / (east - west)) * 100;
  const getTopPercent = (lat: number) => ((north - lat) / (north - south)) * 100;

  return (
    <div style={{ position: 'absolute', inset: '56px 56px 16px' }}>
      <svg viewBox="0 0 100 100" preserveAspectRatio="none" width="100%" height="100%">
        {paths.map((path, index) => (
          <polyline
            key={index}
            points={path.map(({ lat, lng }) => `${getLeftPercent(lng)},${getTopPercent(lat)}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </svg>
      {markers.map(({ id, lat, lng, label, onPress }) => (
        <div
          key={id}
          onClick={onPress}
          style={{
            position: 'absolute',
            width: 'max-content',
            left: `${getLeftPercent(lng)}%`,
            top: `${getTopPercent(lat)}%`,
            transform: 'translate(-50%, -100%)',
          }}
        >
          <MapPin label={label} />
        </div>
      ))}
    </div>
  );
}

export const maps: MapsAdapter = { MapView };
