import { Camera, GeoJSONSource, Layer, Map } from '@maplibre/maplibre-react-native';
import { useColors } from '#ui';
import { areaLayer, boundsOf, MARGIN, pointLayer, shapesOf, type LiveMapProps } from './mapScene';

export function LiveMap({ styleUrl, onFail, onPick, ...scene }: LiveMapProps) {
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
      <Camera bounds={boundsOf(scene)} padding={MARGIN} />
      <GeoJSONSource id="scene" data={shapesOf(scene, useColors())}>
        <Layer {...areaLayer} />
        <Layer {...pointLayer} />
      </GeoJSONSource>
    </Map>
  );
}
