import type { Dated } from '../law';
import { groupBy } from '../lists';
import type { Rupiah } from '../money';
import { rangeOfYear, yearOf } from '../time';
import { umkRows, umpRows, wageSources } from './wage-rows';

const rowsByRegion = groupBy([...umpRows, ...umkRows], ([regionCode]) => regionCode);

/**
 * A province's UMP or a regency's own UMK, per month, in date order, for an admin to confirm.
 * A date without a row is unknown: neither the UMP nor last year's figure stands in for it.
 */
export function shippedMinimumWages(regionCode: string): Dated<Rupiah>[] {
  return (rowsByRegion.get(regionCode) ?? []).map(([, from, value, source]) => ({
    from,
    to: rangeOfYear(yearOf(from)).to,
    value,
    source: wageSources[source],
  }));
}
