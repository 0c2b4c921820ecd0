import { Pressable } from 'react-native';

function FakeMapView({ markers }) {
  return markers.map(({ id, label, onPress }) => (
    <Pressable key={id} aria-label={`Marker: ${label}`} onPress={onPress} />
  ));
}

export function createFakeMaps() {
  return { MapView: FakeMapView };
}
