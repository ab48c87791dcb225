import { requestStatuses, type RequestStatus } from '@cloud-hr/contract/requests';
import { tripRefusals, trips } from '@cloud-hr/contract/trips';
import { visibleTo, withPeople } from '#modules/employees';
import {
  applicantOf,
  checkNoClash,
  fileRequest,
  findRequest,
  requestClosed,
  requestsOf,
  STANDING,
  takeApplicantsTurn,
} from '#modules/requests';
import { can, findOne, findPage, implement, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

export function tripsOf(scope: Scope, employeeId: string | null, statuses: readonly RequestStatus[] = requestStatuses) {
  return requestsOf(scope, { subject: 'trip', statuses, employeeIds: employeeId ? [employeeId] : null })
    .innerJoin('trips', 'trips.requestId', 'requests.id')
    .select(['requests.id', 'destination', 'advance', 'recovered']);
}

const standingSettlements = ({ db }: Scope) =>
  db
    .selectFrom('claims')
    .innerJoin('requests as claim', 'claim.id', 'claims.requestId')
    .where('tripId', 'is not', null)
    .where(isAnyOf('claim.status', STANDING));

export async function settlementOf(scope: Scope, tripId: string) {
  return (
    (await standingSettlements(scope)
      .select(['claim.id', 'claim.status'])
      .where('tripId', '=', tripId)
      .executeTakeFirst()) ?? null
  );
}

export const tripHandlers = implement(trips, {
  async request(scope, input) {
    const { destination, from, to, purpose, advance } = input;
    const employeeId = await applicantOf(scope, input.employeeId);
    const request = { subject: 'trip', employeeId, title: destination, reason: purpose, from, to } as const;
    return fileRequest(scope, input, request, async (requestId) => {
      await checkNoClash(scope, employeeId, 'trip', request);
      await checkNoClash(scope, employeeId, 'leave', request);
      await scope.db
        .insertInto('trips')
        .values({ requestId, destination, advance: advance ?? 0 })
        .execute();
    });
  },

  async get(scope, { id }) {
    const { employeeId } = await findRequest(scope, id);
    const trip = await findOne(tripsOf(scope, employeeId).where('requests.id', '=', id));
    const settlement = await settlementOf(scope, id);
    const mayFile = employeeId === scope.actor.employeeId || can(scope, 'requests.manage');
    return {
      ...trip,
      settlement,
      canSettle: mayFile && !settlement && trip.status === 'approved' && trip.from <= scope.today,
    };
  },

  async listUnsettled(scope, { employeeId, ...paging }) {
    const unsettled = tripsOf(scope, employeeId ?? null, ['approved'])
      .where(visibleTo(scope, 'job', 'requests.employeeId'))
      .whereRef('advance', '>', 'recovered')
      .where('fromDate', '<=', scope.today)
      .where('requests.id', 'not in', standingSettlements(scope).select('tripId'));
    const page = await findPage(unsettled.orderBy('sequence'), paging);
    return { ...page, items: await withPeople(scope, page.items) };
  },
});

export const keepSettledTrips = requestClosed.listen(async (scope, { id, subject, employeeId, outcome }) => {
  if (subject !== 'trip' || outcome !== 'reversed' || !employeeId) return;
  await takeApplicantsTurn(scope, employeeId);
  if (await settlementOf(scope, id)) throw tripRefusals.settled();
  const trip = await findOne(scope.db.selectFrom('trips').select('recovered').where('requestId', '=', id).forUpdate());
  if (trip.recovered > 0) throw tripRefusals.recovered(trip);
});
