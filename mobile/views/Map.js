import { useWindowDimensions, View } from 'react-native';
import { MapCanvas } from '../components/map/canvas/MapCanvas';

export function MapScreen() {
  const { width, height } = useWindowDimensions();
  return (
    <View style={{ flex: 1 }}>
      <MapCanvas
        frame={{ width, height, top: 0, bottom: 0 }}
        initialCamera={{ lat: 40.9868, lon: 29.0275, zoom: 15 }}
      />
    </View>
  );
}
