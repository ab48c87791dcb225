import type { GeoPoint } from './geofence';

const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;

/** A Google Maps link holds its pin after `!3d`. Its first pair, after `@`, is only the middle of the view. */
const patterns = [new RegExp(`!3d${DEGREES}!4d${DEGREES}`), new RegExp(`${DEGREES},\\s*${DEGREES}`)];

/** Reads `-6.1754, 106.8272` as a map copies it, alone or inside a link. */
export function readPastedPoint(text: string): GeoPoint | null {
  const [, lat, lng] = patterns.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  return lat && lng ? { lat: Number(lat), lng: Number(lng) } : null;
}
