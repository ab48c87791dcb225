import { indexBy } from '../lists';
import type { TimeZone } from '../time';
import { provinces, regencies } from './places';

/** A province (`35`), or a regency or city (`35.78`). */
export interface Region {
  code: string;
  name: string;
  provinceName: string;
  timeZone: TimeZone;
}

/** Each province, followed by its regencies and cities. */
export const regions: readonly Region[] = provinces.flatMap(([provinceCode, provinceName, timeZone]) => [
  { code: provinceCode, name: provinceName, provinceName, timeZone },
  ...regencies
    .filter(([code]) => code.startsWith(provinceCode))
    .map(([code, name]) => ({ code, name, provinceName, timeZone })),
]);

const regionsByCode = indexBy(regions, (region) => region.code);

export function findRegion(code: string): Region | null {
  return regionsByCode.get(code) ?? null;
}
