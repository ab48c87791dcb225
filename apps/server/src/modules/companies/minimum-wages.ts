import { overlay, type Dated } from '@cloud-hr/rules/law';
import { groupBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { shippedMinimumWages } from '@cloud-hr/rules/regions';
import { covers, type LocalDate } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';

interface MinimumWages {
  /** In date order, never overlapping. */
  rowsOf(locationId: string): Dated<Rupiah>[];
  /** Null where no figure is known for that day. */
  on(locationId: string, date: LocalDate): Dated<Rupiah> | null;
}

/** The company's own figures beat the shipped ones, and both beat one that was only carried on. */
export async function findMinimumWages({ db }: Scope): Promise<MinimumWages> {
  const locations = await db.selectFrom('workLocations').select(['id', 'name', 'regionCode']).execute();
  const entered = groupBy(await db.selectFrom('minimumWages').selectAll().execute(), ({ locationId }) => locationId);

  const byLocation = new Map(
    locations.map(({ id, name, regionCode }) => {
      const own = (entered.get(id) ?? []).map((row): Dated<Rupiah> => ({
        from: row.validFrom,
        to: row.validTo,
        value: row.amount,
        source: name,
        origin: row.provisional ? 'provisional' : 'company',
      }));
      const weakestFirst = [
        ...own.filter(({ origin }) => origin === 'provisional'),
        ...shippedMinimumWages(regionCode),
        ...own.filter(({ origin }) => origin === 'company'),
      ];
      return [id, weakestFirst.reduce<Dated<Rupiah>[]>(overlay, [])];
    }),
  );
  const rowsOf = (locationId: string) => byLocation.get(locationId) ?? [];
  return { rowsOf, on: (locationId, date) => rowsOf(locationId).find((row) => covers(row, date)) ?? null };
}
