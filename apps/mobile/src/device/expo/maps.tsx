import { Camera, GeoJSONSource, Layer, Map as MapLibreMap, Marker } from '@maplibre/maplibre-react-native';
import { MapPin } from '../../components/map-pin';
import { layout, lightTheme } from '../../theme';
import { calculateBounds, type MapsAdapter, type MapViewProps } from '../maps';

// Leaves room for the labels of the outermost markers.
const CAMERA_PADDING = { top: 56, right: 72, bottom: 32, left: 72 };

function MapView({ styleUrl, markers, paths }: MapViewProps) {
  const bounds = calculateBounds([...markers, ...paths.flat()]);
  // A GeoJSON line needs at least two positions.
  const coordinates = paths.filter((path) => path.length > 1).map((path) => path.map(({ lat, lng }) => [lng, lat]));
  return (
    <MapLibreMap mapStyle={styleUrl} attribution style={layout.fill}>
      <Camera initialViewState={{ bounds, padding: CAMERA_PADDING }} />
      {coordinates.length > 0 && (
        <GeoJSONSource id="paths" data={{ type: 'MultiLineString', coordinates }}>
          <Layer
            id="path-lines"
            type="line"
            layout={{ 'line-cap': 'round', 'line-join': 'round' }}
            // The map's style is the same in dark mode.
            paint={{ 'line-color': lightTheme.colors.primary, 'line-width': 4 }}
          />
        </GeoJSONSource>
      )}
      {markers.map(({ id, lat, lng, label, onPress }) => (
        <Marker key={id} id={id} lngLat={[lng, lat]} anchor="bottom" onPress={onPress}>
          <MapPin label={label} />
        </Marker>
      ))}
    </MapLibreMap>
  );
}

export const maps: MapsAdapter = { MapView };
