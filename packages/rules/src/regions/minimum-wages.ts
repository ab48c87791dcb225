import { overlay, type Dated } from '../law';
import { groupBy } from '../lists';
import type { Rupiah } from '../money';
import { say, type Wording } from '../text';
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
    source: say(wageSources[source], 'id'),
  }));
}

/** A row cites its source in Indonesian. A decree has no other name, but a caveat has. */
export const describeWageSource = (source: string): Wording =>
  Object.values(wageSources).find((known) => say(known, 'id') === source) ?? source;

/**
 * A workplace's figures. The company's `own`, in date order, beat the shipped ones, and both beat a provisional one.
 * Minimum wages do not fall, so a shipped figure under the company's last is not the one that binds it: its city has
 * an unlisted UMK, or its sector a minimum of its own.
 */
export function minimumWagesAt(regionCode: string, own: readonly Dated<Rupiah>[]): Dated<Rupiah>[] {
  const provisional = own.filter(({ origin }) => origin === 'provisional');
  const entered = own.filter(({ origin }) => origin === 'company');
  const shipped = shippedMinimumWages(regionCode).filter(
    ({ from, value }) => value >= (entered.filter((row) => row.from < from).at(-1)?.value ?? 0),
  );
  return [...provisional, ...shipped, ...entered].reduce<Dated<Rupiah>[]>(overlay, []);
}
