import { overtime, overtimeRefusals, type OvertimeInput } from '@cloud-hr/contract/overtime';
import { requestStatuses } from '@cloud-hr/contract/requests';
import { unique } from '@cloud-hr/rules/lists';
import { formatHours, hoursOverlap, overtimeMinutes } from '@cloud-hr/rules/overtime';
import { joinWordings } from '@cloud-hr/rules/text';
import { addDays, formatDuration } from '@cloud-hr/rules/time';
import { checkManages, findPeople } from '#modules/employees';
import {
  applicantOf,
  checkEmployed,
  draftRequest,
  fileRequest,
  findRequest,
  STANDING,
  submitRequest,
  takeApplicantsTurn,
} from '#modules/requests';
import { findOne, implement, type Scope } from '#pipeline';
import { assessCrew, assessOvertime } from './assessing';
import { overtimeOf } from './readers';

function requestFor(employeeId: string, hours: OvertimeInput & { reason: string }) {
  const title = joinWordings([formatHours(hours), formatDuration(overtimeMinutes(hours))]);
  return { subject: 'overtime', employeeId, title, reason: hours.reason, from: hours.date, to: hours.date } as const;
}

async function recordHours(scope: Scope, requestId: string, employeeId: string, hours: OvertimeInput): Promise<void> {
  const { date, start, end, breakMinutes } = hours;
  const range = { from: addDays(date, -1), to: addDays(date, 1) };
  const nearby = await overtimeOf(scope, { statuses: STANDING, employeeIds: [employeeId], range })
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .select('fullName')
    .execute();
  const clash = nearby.find((other) => hoursOverlap(other, hours));
  if (clash)
    throw overtimeRefusals.overlap({ name: clash.fullName, hours: formatHours(clash), requestId: clash.requestId });
  await scope.db
    .insertInto('overtimeRequests')
    .values({
      requestId,
      startTime: start,
      endTime: end,
      breakMinutes: breakMinutes ?? 0,
      minutes: overtimeMinutes(hours),
    })
    .execute();
}

async function findCrew(scope: Scope, employeeIds: readonly string[]) {
  if (employeeIds.some((id) => id === scope.actor.employeeId)) throw overtimeRefusals.ownOrder();
  await checkManages(scope, 'job', employeeIds);
  const people = await findPeople(scope, employeeIds);
  return unique(employeeIds).flatMap((id) => people.get(id) ?? []);
}

export const overtimeHandlers = implement(overtime, {
  preview: async (scope, hours) =>
    assessOvertime(scope, await applicantOf(scope, hours.employeeId), { ...hours, minutes: overtimeMinutes(hours) }),

  async request(scope, input) {
    const employeeId = await applicantOf(scope, input.employeeId);
    return fileRequest(scope, input, requestFor(employeeId, input), (id) => recordHours(scope, id, employeeId, input));
  },

  async previewOrder(scope, { employeeIds, ...hours }) {
    const crew = await findCrew(scope, employeeIds);
    const assess = await assessCrew(scope, employeeIds, { ...hours, minutes: overtimeMinutes(hours) });
    return crew
      .map(({ id, fullName }) => ({ employeeName: fullName, warnings: assess(id).warnings }))
      .filter(({ warnings }) => warnings.length > 0);
  },

  /** The law asks for the employer's order and each worker's consent: UU 27/2026 Pasal 116(1). */
  async order(scope, { employeeIds, ...hours }) {
    const ordered = [];
    for (const { id: employeeId } of await findCrew(scope, employeeIds)) {
      const request = requestFor(employeeId, hours);
      await takeApplicantsTurn(scope, employeeId);
      await checkEmployed(scope, employeeId, request);
      const id = await draftRequest(scope, { ...request, payload: hours });
      await recordHours(scope, id, employeeId, hours);
      ordered.push(await submitRequest(scope, id, 'ordered'));
    }
    return ordered;
  },

  async get(scope, { id }) {
    await findRequest(scope, id);
    const hours = await findOne(
      overtimeOf(scope, { statuses: requestStatuses, employeeIds: null }).where('requests.id', '=', id),
    );
    return assessOvertime(scope, hours.employeeId, hours);
  },
});
