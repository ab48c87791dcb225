import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Settlement } from '@cloud-hr/rules/payroll';
import type { DateRange, LocalDate, Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { requestsOf } from '#modules/requests';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

/** By employee, for everyone when the ids are null. */
export async function approvedTrips(
  scope: Scope,
  employeeIds: readonly string[] | null,
  range: DateRange,
): Promise<Map<string, DateRange[]>> {
  const trips = await requestsOf(scope, { subject: 'trip', statuses: ['approved'], employeeIds, range }).execute();
  return groupBy(trips, ({ employeeId }) => employeeId);
}

/** What approved claims and trip settlements leave owing, either way, for costs up to a date that no locked run has paid. */
export async function settlementsOwed(
  scope: Scope,
  employeeIds: readonly string[] | null,
  through: LocalDate,
): Promise<Map<string, Settlement[]>> {
  const claims = await requestsOf(scope, { subject: 'claim', statuses: ['approved'], employeeIds })
    .innerJoin('claims', 'claims.requestId', 'requests.id')
    .select(['tripId', 'description', 'spent', 'perDiem', 'advance'])
    .where('paidPeriod', 'is', null)
    .where('toDate', '<=', through)
    .orderBy('sequence')
    .execute();
  const settlements = claims.flatMap(({ requestId: id, employeeId, tripId, description, spent, perDiem, advance }) => [
    {
      id,
      employeeId,
      description,
      kind: tripId ? ('tripCosts' as const) : ('claim' as const),
      amount: spent - advance,
    },
    { id, employeeId, description, kind: 'perDiem' as const, amount: perDiem },
  ]);
  return groupBy(
    settlements.filter(({ amount }) => amount !== 0),
    ({ employeeId }) => employeeId,
  );
}

/** What each person was advanced for trips that have no approved settlement. */
export async function openAdvances(scope: Scope, employeeIds: readonly string[]): Promise<Map<string, Rupiah>> {
  const trips = await requestsOf(scope, { subject: 'trip', statuses: ['approved'], employeeIds })
    .innerJoin('trips', 'trips.requestId', 'requests.id')
    .select('advance')
    .where(
      sql<boolean>`not exists (select from claims join requests claim on claim.id = claims.request_id
        where trip_id = requests.id and claim.status = 'approved')`,
    )
    .execute();
  const byPerson = [...groupBy(trips, ({ employeeId }) => employeeId)];
  return new Map(byPerson.map(([id, own]) => [id, sumBy(own, ({ advance }) => advance)]));
}

/** Call when a run is locked, with the ids of the settlements that it paid. They can then no longer be reversed. */
export async function markSettlementsPaid({ db }: Scope, ids: readonly string[], paidPeriod: Period): Promise<void> {
  await db
    .updateTable('claims')
    .set({ paidPeriod })
    .where(isAnyOf('requestId', ids))
    .where('paidPeriod', 'is', null)
    .execute();
}
