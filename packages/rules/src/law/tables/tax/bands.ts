import type { BasisPoints, Rupiah } from '../../../money';

/** Starts above the band before it and includes `upTo`, so no gap can exist. The last band has no ceiling. */
export interface TaxBand {
  upTo: Rupiah | null;
  rate: BasisPoints;
}
