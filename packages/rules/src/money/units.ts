/** Whole rupiah, always a safe integer. */
export type Rupiah = number & { readonly unit?: 'rupiah' };

/** A rate in hundredths of a percent: 250 is 2.5%, and 15,000 is one and a half times. */
export type BasisPoints = number & { readonly unit?: 'basisPoints' };

export const HUNDRED_PERCENT: BasisPoints = 10_000;

/** An amount with the facts that produced it. `working.kind` says which rule; that rule's `explain` words it. */
export interface Explained<Working extends { kind: string }> {
  amount: Rupiah;
  working: Working;
}
