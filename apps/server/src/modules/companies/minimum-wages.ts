import { companies, wageRefusals } from '@cloud-hr/contract/companies';
import { refusals } from '@cloud-hr/contract/core';
import type { Dated } from '@cloud-hr/rules/law';
import { groupBy } from '@cloud-hr/rules/lists';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { describeWageSource, minimumWagesAt } from '@cloud-hr/rules/regions';
import { addDays, covers, formatDate, later, rangeOfYear, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { audit, findOne, implement, type Scope } from '#pipeline';
import { listLocations } from './locations';

/** Governors decree the next year's figures by the end of November. */
const DAYS_OF_NOTICE = 31;

interface MinimumWages {
  /** In date order, never overlapping. */
  rowsOf(locationId: string): Dated<Rupiah>[];
  /** Null where no figure is known for that day. */
  on(locationId: string, date: LocalDate): Dated<Rupiah> | null;
}

export async function findMinimumWages({ db }: Scope): Promise<MinimumWages> {
  const locations = await db.selectFrom('workLocations').select(['id', 'name', 'regionCode']).execute();
  const entered = groupBy(
    await db.selectFrom('minimumWages').selectAll().orderBy('validFrom').execute(),
    ({ locationId }) => locationId,
  );

  const byLocation = new Map(
    locations.map(({ id, name, regionCode }) => {
      const own = (entered.get(id) ?? []).map((row): Dated<Rupiah> => ({
        from: row.validFrom,
        to: rangeOfYear(yearOf(row.validFrom)).to,
        value: row.amount,
        source: name,
        origin: row.provisional ? 'provisional' : 'company',
      }));
      return [id, minimumWagesAt(regionCode, own)];
    }),
  );
  const rowsOf = (locationId: string) => byLocation.get(locationId) ?? [];
  return { rowsOf, on: (locationId, date) => rowsOf(locationId).find((row) => covers(row, date)) ?? null };
}

const wageFrom = (date: LocalDate) => ({
  id: `Upah minimum mulai ${formatDate(date).id}`,
  en: `Minimum wage from ${formatDate(date).en}`,
});

interface WageStart {
  locationId: string;
  from: LocalDate;
  revision?: number;
}

/** Notes the figure that held on that day before the change, and the one that holds after it. */
async function changeWage(
  scope: Scope,
  { locationId, from, revision }: WageStart,
  change: (before: MinimumWages) => Promise<unknown>,
) {
  const { name, wagesRevision } = await findOne(
    scope.db
      .updateTable('workLocations')
      .set({ wagesRevision: sql`wages_revision + 1` })
      .where('id', '=', locationId)
      .returning(['name', 'wagesRevision']),
  );
  if (revision !== undefined && wagesRevision !== revision + 1) throw refusals.editedElsewhere();
  const shownIn = (wages: MinimumWages) => {
    const wage = wages.on(locationId, from);
    return wage && formatRupiah(wage.value);
  };
  const before = await findMinimumWages(scope);
  await change(before);
  const after = await findMinimumWages(scope);
  audit(scope, { subject: name, changes: [{ field: wageFrom(from), from: shownIn(before), to: shownIn(after) }] });
}

export const minimumWageHandlers = implement(companies, {
  async listMinimumWages(scope) {
    const wages = await findMinimumWages(scope);
    const soon = later(scope.today, rangeOfYear(yearOf(addDays(scope.today, DAYS_OF_NOTICE))).from);
    return (await listLocations(scope)).map(({ id, name, regionName, wagesRevision }) => ({
      revision: wagesRevision,
      locationId: id,
      locationName: name,
      regionName,
      wages: wages
        .rowsOf(id)
        .map(({ from, to, value, origin, source }) => ({
          from,
          to,
          amount: value,
          origin: origin ?? ('shipped' as const),
          source: origin ? null : source,
          sourceName: origin ? null : describeWageSource(source),
        }))
        .reverse(),
      missingOn: [scope.today, soon].find((date) => !wages.on(id, date)) ?? null,
    }));
  },

  setMinimumWage: (scope, { amount, ...start }) =>
    changeWage(scope, start, () =>
      scope.db
        .insertInto('minimumWages')
        .values({ locationId: start.locationId, validFrom: start.from, amount })
        .onConflict((row) => row.constraint('minimum_wages_pkey').doUpdateSet({ amount, provisional: false }))
        .execute(),
    ),

  carryMinimumWage: (scope, start) =>
    changeWage(scope, start, async (wages) => {
      const { locationId, from } = start;
      if (wages.on(locationId, from)) return;
      const last = wages.rowsOf(locationId).findLast((row) => row.from < from);
      if (!last) throw wageRefusals.nothingToCarry();
      await scope.db
        .insertInto('minimumWages')
        .values({ locationId, validFrom: rangeOfYear(yearOf(from)).from, amount: last.value, provisional: true })
        .onConflict((row) => row.doNothing())
        .execute();
    }),

  deleteMinimumWage: (scope, start) =>
    changeWage(scope, start, () =>
      findOne(
        scope.db
          .deleteFrom('minimumWages')
          .where('locationId', '=', start.locationId)
          .where('validFrom', '=', start.from)
          .returning('amount'),
      ),
    ),
});
