import { sumBy } from '../lists';

export const TOTAL_WEIGHT = 100;
export const WEIGHT_PLACES = 4;

const UNITS_PER_POINT = 10 ** WEIGHT_PLACES;

export const hasAtMostPlaces = (value: number, places: number): boolean => Number(value.toFixed(places)) === value;

/** Weights are added as whole ten-thousandths: as floats, ten weights of 0.1 do not make 1. */
export const weightUnits = (weight: number): number => Math.round(weight * UNITS_PER_POINT);

export function totalWeight(weights: readonly number[]): number {
  return sumBy(weights, weightUnits) / UNITS_PER_POINT;
}

/** Equal shares to two places. The first few take what is left over: 33.34, 33.33, 33.33. */
export function evenWeights(count: number): number[] {
  const hundredths = TOTAL_WEIGHT * 100;
  const share = Math.floor(hundredths / count);
  return Array.from({ length: count }, (_, n) => (share + (n < hundredths % count ? 1 : 0)) / 100);
}
