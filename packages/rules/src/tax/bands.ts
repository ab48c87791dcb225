import type { TaxBand } from '../law';
import { exact, type BasisPoints, type Exact, type Rupiah } from '../money';
import type { Slice } from './working';

/** Cuts an amount along the bands that it reaches. Nil still reaches the first. */
export function slicesOf(amount: Rupiah, bands: readonly TaxBand[]): Slice[] {
  const slices: Slice[] = [];
  let floor = 0;
  for (const { upTo, rate } of bands) {
    if (upTo === null || amount <= upTo) return [...slices, [amount - floor, rate]];
    slices.push([upTo - floor, rate]);
    floor = upTo;
  }
  throw new RangeError(`No tax band holds ${amount}`);
}

/** The one rate that a TER table puts on the whole amount. */
export function rateFor(amount: Rupiah, bands: readonly TaxBand[]): BasisPoints {
  return topRate(slicesOf(amount, bands));
}

export function topRate(slices: readonly Slice[]): BasisPoints {
  return slices.at(-1)?.[1] ?? 0;
}

export function taxOnSlices(slices: readonly Slice[]): Exact {
  return slices.map(([amount, rate]) => exact(amount).atRate(rate)).reduce((total, tax) => total.plus(tax));
}
