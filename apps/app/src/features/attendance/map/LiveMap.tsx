import { Camera, GeoJSONSource, Layer, Map } from '@maplibre/maplibre-react-native';
import { areaLayer, MARGIN, pointLayer, type LiveMapProps } from './mapLayers';

export function LiveMap({ shapes, bounds, styleUrl, onFail, onPick }: LiveMapProps) {
  const isMovable = onPick !== undefined;
  return (
    <Map
      style={{ flex: 1 }}
      mapStyle={styleUrl}
      logo={false}
      dragPan={isMovable}
      touchZoom={isMovable}
      touchRotate={false}
      touchPitch={false}
      onDidFailLoadingMap={onFail}
      onPress={({ nativeEvent: { lngLat } }) => onPick?.({ lng: lngLat[0], lat: lngLat[1] })}
    >
      <Camera bounds={bounds} padding={MARGIN} />
      <GeoJSONSource id="scene" data={shapes}>
        <Layer {...areaLayer} />
        <Layer {...pointLayer} />
      </GeoJSONSource>
    </Map>
  );
}
