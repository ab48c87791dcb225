import type { Geofence, GeoPoint } from '@cloud-hr/rules/attendance';
import { computeDestinationPoint, getBounds } from 'geolib';
import type { FeatureCollection, Geometry } from 'geojson';
import type { Colors } from '#ui';

export interface Scene {
  fence: Geofence | null;
  /** Where the person is. */
  position?: GeoPoint | null;
  /** Lets a press on the map drop the pin. */
  onPick?(point: GeoPoint): void;
}

export type Bounds = [west: number, south: number, east: number, north: number];

const INDONESIA: Bounds = [95, -11, 141, 6];
const CORNERS = 64;

function ringOf(fence: Geofence): GeoPoint[] {
  return Array.from({ length: CORNERS + 1 }, (_, n) => {
    const { latitude, longitude } = computeDestinationPoint(fence, fence.radiusM, (360 * (n % CORNERS)) / CORNERS);
    return { lat: latitude, lng: longitude };
  });
}

export function boundsOf({ fence, position }: Scene): Bounds {
  if (!fence) return INDONESIA;
  const { minLng, minLat, maxLng, maxLat } = getBounds([...ringOf(fence), ...(position ? [position] : [])]);
  return [minLng, minLat, maxLng, maxLat];
}

/** Each shape carries its colour, so that both platforms draw them with the same two layers. */
export function shapesOf({ fence, position }: Scene, colors: Colors): FeatureCollection {
  const pair = ({ lat, lng }: GeoPoint) => [lng, lat];
  const shape = (color: string, geometry: Geometry) => ({ type: 'Feature' as const, properties: { color }, geometry });
  const features = [
    fence && shape(colors.accent, { type: 'Polygon', coordinates: [ringOf(fence).map(pair)] }),
    fence && shape(colors.accent, { type: 'Point', coordinates: pair(fence) }),
    position && shape(colors.info, { type: 'Point', coordinates: pair(position) }),
  ];
  return { type: 'FeatureCollection', features: features.filter((feature) => !!feature) };
}
