import { getDistance } from 'geolib';

export type Metres = number & { readonly unit?: 'metres' };

export interface GeoPoint {
  lat: number;
  lng: number;
}

/** A site, or the circle around someone's home. */
export interface Geofence extends GeoPoint {
  radiusM: Metres;
}

export interface GeofenceMatch<Fence extends Geofence = Geofence> {
  fence: Fence;
  /** To its centre, in whole metres. */
  distanceM: Metres;
  withinArea: boolean;
}

/** The fence that the position is deepest inside, or else the one whose edge is nearest. Null when there are none. */
export function matchGeofence<Fence extends Geofence>(
  position: GeoPoint,
  fences: readonly Fence[],
): GeofenceMatch<Fence> | null {
  const matches = fences.map((fence) => {
    const distanceM = getDistance(position, fence);
    return { fence, distanceM, withinArea: distanceM <= fence.radiusM };
  });
  return matches.sort((a, b) => beyondEdge(a) - beyondEdge(b))[0] ?? null;
}

function beyondEdge({ distanceM, fence }: GeofenceMatch): Metres {
  return distanceM - fence.radiusM;
}
