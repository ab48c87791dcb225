import type { TaxBand } from '../law';
import { Exact, HUNDRED_PERCENT, type BasisPoints, type Rupiah } from '../money';
import type { Slice } from './working';

const RATE_DENOMINATOR = BigInt(HUNDRED_PERCENT);

/** Cuts an amount along the bands that it reaches. Nil still reaches the first. */
export function slicesOf(amount: Rupiah, bands: readonly TaxBand[]): Slice[] {
  const slices: Slice[] = [];
  let floor = 0;
  for (const { upTo, rate } of bands) {
    const top = Math.min(amount, upTo ?? amount);
    slices.push([top - floor, rate]);
    if (top === amount) return slices;
    floor = top;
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

/** Builds one fraction, not one for each slice: a December gross-up spends most of its time here. */
export function taxOnSlices(slices: readonly Slice[]): Exact {
  const numerator = slices.reduce((total, [amount, rate]) => total + BigInt(amount) * BigInt(rate), 0n);
  return new Exact(numerator, RATE_DENOMINATOR);
}
