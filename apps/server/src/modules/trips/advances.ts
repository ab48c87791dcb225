import { groupBy, unique } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { TripAdvance } from '@cloud-hr/rules/payroll';
import { FOREVER, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { requestsOf } from '#modules/requests';
import type { Scope } from '#pipeline';
import { isAnyOf, json } from '#platform/database';
import { settlementsOwed } from './readers';

const approvedSettlement = sql<{ id: string; accountedFor: Rupiah }>`(
  select request_id as id, spent + per_diem as accounted_for from claims
  where trip_id = requests.id and (select status = 'approved' from requests claim where claim.id = request_id)
  limit 1)`;

const remaining = sql<Rupiah>`greatest(advance - coalesce(accounted_for, 0), 0) - recovered`;

/** What is left, either way, of the advances for settled trips up to a date, and for all of a leaver's trips. */
export async function advancesOwed(
  scope: Scope,
  employeeIds: readonly string[],
  through: LocalDate,
  leaverIds: readonly string[] = [],
): Promise<Map<string, TripAdvance[]>> {
  const advances = await requestsOf(scope, { subject: 'trip', statuses: ['approved'], employeeIds })
    .innerJoin('trips', 'trips.requestId', 'requests.id')
    .leftJoinLateral(approvedSettlement.as('settlement'), (join) => join.onTrue())
    .select(['destination', 'advance', 'accountedFor', 'recovered', remaining.as('remaining')])
    .select(sql<string>`coalesce(settlement.id, requests.id)`.as('id'))
    .where('advance', '>', 0)
    .where(remaining, '<>', 0)
    .where(sql<boolean>`(settlement.id is not null and to_date <= ${through} or ${isAnyOf('employeeId', leaverIds)})`)
    .orderBy('sequence')
    .execute();
  return groupBy(advances, ({ employeeId }) => employeeId);
}

/** Those of these people whom the company owes for a claim, or for receipts that came after their advance was deducted. */
export async function findClaimants(scope: Scope, employeeIds: readonly string[]): Promise<string[]> {
  const advances = await advancesOwed(scope, employeeIds, FOREVER);
  const refunded = [...advances].flatMap(([id, own]) => (own.some((advance) => advance.remaining < 0) ? [id] : []));
  return unique([...(await settlementsOwed(scope, employeeIds, FOREVER)).keys(), ...refunded]);
}

/** Call when a run is locked, with what it deducted of each advance, under the id that `advancesOwed` gave. */
export async function recordRecoveries({ db }: Scope, taken: readonly { id: string; amount: Rupiah }[]): Promise<void> {
  await sql`
    update trips set recovered = recovered + amount
    from jsonb_to_recordset(${json(taken)}) taken (id uuid, amount bigint)
    where request_id = coalesce((select trip_id from claims where claims.request_id = taken.id), taken.id)`.execute(db);
}
