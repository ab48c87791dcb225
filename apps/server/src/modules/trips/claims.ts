import { tripRefusals, trips } from '@cloud-hr/contract/trips';
import { sumBy } from '@cloud-hr/rules/lists';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { earlier, later } from '@cloud-hr/rules/time';
import { applicantOf, fileRequest, findRequest, requestClosed, takeApplicantsTurn } from '#modules/requests';
import { findOne, implement, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { settlementOf, tripsOf } from './trips';

/** An advance is set off once, so a trip has one standing settlement. */
async function holdUnsettledTrip(scope: Scope, employeeId: string, tripId: string) {
  await takeApplicantsTurn(scope, employeeId);
  const trip = await findOne(tripsOf(scope, employeeId).where('requests.id', '=', tripId));
  if (trip.status !== 'approved') throw tripRefusals.notApproved();
  if (trip.from > scope.today) throw tripRefusals.notStarted({ from: trip.from });
  if (await settlementOf(scope, tripId)) throw tripRefusals.settled();
  return trip;
}

export const claimHandlers = implement(trips, {
  async claim(scope, input) {
    const { tripId, description, receipts } = input;
    const employeeId = await applicantOf(scope, input.employeeId);
    const trip = tripId ? await holdUnsettledTrip(scope, employeeId, tripId) : null;
    const dates = trip ? [trip.from, trip.to] : receipts.map(({ date }) => date);
    const amounts = {
      spent: sumBy(receipts, ({ amount }) => amount),
      perDiem: input.perDiem ?? 0,
      advance: trip?.advance ?? 0,
    };
    const request = {
      subject: 'claim',
      employeeId,
      title: joinWordings([description, formatRupiah(amounts.spent + amounts.perDiem)]),
      from: dates.reduce(earlier),
      to: dates.reduce(later),
      fileIds: receipts.flatMap(({ fileId }) => fileId ?? []),
    } as const;
    return fileRequest(scope, input, request, (requestId) =>
      scope.db
        .insertInto('claims')
        .values({ requestId, tripId, description, receipts: json(receipts), ...amounts })
        .execute(),
    );
  },

  async getClaim(scope, { id }) {
    await findRequest(scope, id);
    return findOne(scope.db.selectFrom('claims').selectAll().where('requestId', '=', id));
  },
});

export const keepPaidClaims = requestClosed.listen(async ({ db }, { id, subject, outcome }) => {
  if (subject !== 'claim' || outcome !== 'reversed') return;
  const { paidPeriod } = await findOne(
    db.selectFrom('claims').select('paidPeriod').where('requestId', '=', id).forUpdate(),
  );
  if (paidPeriod) throw tripRefusals.paid({ period: paidPeriod });
});
