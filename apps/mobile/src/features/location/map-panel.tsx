import { useWindowDimensions, View } from 'react-native';
import type { MapViewProps } from '../../device/maps';
import { useServices } from '../../services/context';
import { useAppTheme } from '../../theme';

const WINDOW_HEIGHT_RATIO = 0.42;

export function MapPanel(mapProps: MapViewProps) {
  const { MapView } = useServices().adapters.maps;
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={{ height: height * WINDOW_HEIGHT_RATIO, backgroundColor: colors.surfaceVariant, overflow: 'hidden' }}>
      <MapView {...mapProps} />
    </View>
  );
}
