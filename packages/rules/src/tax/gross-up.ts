import type { Rupiah } from '../money';

// The top lawful rate settles in about thirty rounds; only a mistyped rate near 100% gets this far.
const MOST_ROUNDS = 500;

/**
 * Finds the allowance that equals the tax on pay plus that allowance (PMK 168/2023 Lampiran B I.4).
 * There can be several, and the law picks none. Climbing from `lowest` stops at the smallest.
 */
export function solveGrossUp<Tax extends { amount: Rupiah }>(
  taxWith: (allowance: Rupiah) => Tax,
  lowest: Rupiah,
): { allowance: Rupiah; tax: Tax } {
  let allowance = lowest;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const tax = taxWith(allowance);
    if (tax.amount <= allowance) return { allowance, tax };
    allowance = tax.amount;
  }
  throw new RangeError('No allowance covers the tax at these rates');
}
