import { Map, NavigationControl, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { areaLayer, MARGIN, pointLayer, type LiveMapProps } from './mapLayers';

setWorkerUrl('/maplibre-gl-worker.mjs');

/** Null in a browser without WebGL 2. */
function openMap(container: HTMLElement, style: string, interactive: boolean): Map | null {
  try {
    const map = new Map({ container, style, interactive, dragRotate: false, attributionControl: { compact: false } });
    return interactive ? map.addControl(new NavigationControl({ showCompass: false })) : map;
  } catch {
    return null;
  }
}

export function LiveMap({ shapes, bounds, styleUrl, onFail, onPick }: LiveMapProps) {
  const container = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<Map>();
  const isMovable = onPick !== undefined;
  const fail = useEffectEvent(onFail);
  const pick = useEffectEvent((lat: number, lng: number) => onPick?.({ lat, lng }));
  const draw = useEffectEvent((map: Map) => {
    void map.getSource<GeoJSONSource>('scene')?.setData(shapes);
    map.fitBounds(bounds, { padding: MARGIN, animate: false });
  });

  useEffect(() => {
    const map = container.current && openMap(container.current, styleUrl, isMovable);
    if (!map) return fail();
    // Once the map is up, a tile that fails to load is no reason to take it away.
    const failure = map.on('error', () => fail());
    map.on('click', ({ lngLat }) => pick(lngLat.lat, lngLat.wrap().lng));
    map.on('load', () => {
      failure.unsubscribe();
      map.addSource('scene', { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
      for (const layer of [areaLayer, pointLayer]) map.addLayer({ ...layer, source: 'scene' });
      setLoaded(map);
    });
    return () => {
      setLoaded(undefined);
      map.remove();
    };
  }, [styleUrl, isMovable]);

  const drawn = JSON.stringify(shapes);
  useEffect(() => {
    if (loaded) draw(loaded);
  }, [loaded, drawn]);

  return (
    <>
      <link rel="stylesheet" href="/maplibre-gl.css" precedence="default" />
      <div ref={container} style={{ flex: 1 }} />
    </>
  );
}
