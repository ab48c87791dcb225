import { groupBy } from '@cloud-hr/rules/lists';
import type { Settlement } from '@cloud-hr/rules/payroll';
import type { DateRange, LocalDate, Period } from '@cloud-hr/rules/time';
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

/**
 * The approved claims and trip settlements that no locked run has paid: those for costs up to a date, and all of a
 * leaver's. An advance is set against them, and whatever is left of it is in `advancesOwed`.
 */
export async function settlementsOwed(
  scope: Scope,
  employeeIds: readonly string[] | null,
  through: LocalDate,
  leaverIds: readonly string[] = [],
): Promise<Map<string, Settlement[]>> {
  const claims = await requestsOf(scope, { subject: 'claim', statuses: ['approved'], employeeIds })
    .innerJoin('claims', 'claims.requestId', 'requests.id')
    .select(['tripId', 'description', 'spent', 'perDiem', 'advance'])
    .where('paidPeriod', 'is', null)
    .where(({ eb, or }) => or([eb('toDate', '<=', through), isAnyOf('employeeId', leaverIds)]))
    .orderBy('sequence')
    .execute();
  const settlements = claims.flatMap(({ requestId: id, employeeId, tripId, description, spent, perDiem, advance }) => [
    {
      id,
      employeeId,
      description,
      kind: tripId ? ('tripCosts' as const) : ('claim' as const),
      amount: Math.max(spent - advance, -perDiem),
    },
    { id, employeeId, description, kind: 'perDiem' as const, amount: perDiem },
  ]);
  return groupBy(
    settlements.filter(({ amount }) => amount !== 0),
    ({ employeeId }) => employeeId,
  );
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
