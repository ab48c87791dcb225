import { refusals } from '@cloud-hr/contract/core';
import { development, developmentRefusals } from '@cloud-hr/contract/development';
import { earliestPromotionDate, usualPromotionDate } from '@cloud-hr/rules/development';
import { addMonths, earlier, FOREVER, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { employeesOn } from '#modules/employees';
import { draftPromotion } from '#modules/movements';
import { notify } from '#modules/notifications';
import { demand, findOne, implement, updateRecord, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { announce, endsOn, lockPending, revise, type StoredAssessment } from './assessments';
import { requireCriteria } from './criteria';
import { pairUp, revisePair } from './mentorships';
import { messages } from './messages';
import { checkEmployed, checkLeads } from './people';

/** So that a mistyped year cannot pay an allowance for ever. */
const MAX_MONTHS = 24;

/** Gives the employee as they are on the trial's first day. */
async function checkDates(scope: Scope, employeeId: string, { from, to }: DateRange) {
  if (to >= addMonths(from, MAX_MONTHS)) throw developmentRefusals.tooLong({ months: MAX_MONTHS });
  const employee = await findOne(
    employeesOn(scope, from)
      .select(['fullName', 'grade', 'joinDate', 'endDate'])
      .where('employees.id', '=', employeeId),
  );
  if (from < employee.joinDate || to > (employee.endDate ?? FOREVER)) throw developmentRefusals.outsideEmployment();
  return employee;
}

type Pay = Pick<StoredAssessment, 'allowance' | 'promotionSalary'>;

/** An API key may manage development without being trusted with pay. */
function checkMaySetPay(scope: Scope, ...versions: Pay[]): void {
  if (versions.some(({ allowance, promotionSalary }) => (allowance ?? promotionSalary) !== null))
    demand(scope, 'pay.manage');
}

/** Ends the mentoring. A fail ends the trial that day, and a pass drafts the promotion. Gives the assessment's changes. */
export async function concludeActing(
  scope: Scope,
  { employeeId, positionId, startsOn, dueDate, promotionSalary, mentorshipId }: StoredAssessment,
  { result, promotionDate }: { result: 'pass' | 'fail' | null; promotionDate: LocalDate | null },
) {
  if (startsOn === null || positionId === null) throw refusals.notFound();
  if (result === null) throw developmentRefusals.resultNeeded();
  if (scope.today < startsOn) throw developmentRefusals.notStarted({ from: startsOn });
  const pair = scope.db.updateTable('mentorships').where('id', '=', mentorshipId).where('endedOn', 'is', null);
  await pair.set({ endedOn: scope.today }).execute();
  if (result === 'fail') return { result, dueDate: earlier(dueDate, scope.today) };

  const effectiveDate = promotionDate ?? usualPromotionDate(dueDate, scope.today);
  const earliest = earliestPromotionDate({ from: startsOn, to: dueDate }, scope.today);
  if (effectiveDate < earliest) throw developmentRefusals.promotionTooEarly({ earliest });
  await checkEmployed(scope, [employeeId]);
  await draftPromotion(scope, { employeeId, effectiveDate, toPositionId: positionId, newSalary: promotionSalary });
  return { result };
}

/** Trials may not overlap, so the days that a promotion cut from an earlier one are given up before the next starts. */
async function releaseUnservedDays({ db }: Scope, employeeId: string): Promise<void> {
  await db
    .updateTable('assessments')
    .set({ dueDate: endsOn })
    .where('employeeId', '=', employeeId)
    .where('dueDate', '>', endsOn)
    .execute();
}

export const actingHandlers = implement(development, {
  async startActing(scope, { from, to, mentorId, ...acting }) {
    const { employeeId, assessorId, positionId } = acting;
    await checkLeads(scope, employeeId);
    checkMaySetPay(scope, acting);
    await checkEmployed(scope, [assessorId]);
    const { fullName, grade } = await checkDates(scope, employeeId, { from, to });
    const position = await findOne(
      scope.db
        .selectFrom('positions')
        .select(['title', 'grade'])
        .where('id', '=', positionId)
        .where('deletedOn', 'is', null),
    );
    if (position.grade <= grade) throw developmentRefusals.notHigher({ grade });
    await requireCriteria(scope, acting);

    await releaseUnservedDays(scope, employeeId);
    const goal = `Pjs ${position.title}`;
    const mentorshipId = await pairUp(scope, { mentorId, menteeId: employeeId, goal, startedOn: from, targetDate: to });
    const values = { ...acting, type: 'acting', startsOn: from, dueDate: to, mentorshipId } as const;
    const { id } = await findOne(scope.db.insertInto('assessments').values(values).returning('id'));
    await announce(scope, id, null);
    await notify(scope, [{ to: { employeeId }, ...messages.acting(id, fullName, position.title, { from, to }) }]);
    return { id };
  },

  async updateActing(scope, { from, to, mentorId, ...acting }) {
    const before = await lockPending(scope, acting.id, { type: 'acting' });
    checkMaySetPay(scope, before, acting);
    await checkDates(scope, before.employeeId, { from, to });
    await revise(scope, before, { ...acting, startsOn: from, dueDate: to });
    if (before.mentorshipId) await revisePair(scope, { id: before.mentorshipId, mentorId, targetDate: to });
  },

  async extendActing(scope, { id, to, reason }) {
    const { db, actor, today } = scope;
    const before = await lockPending(scope, id, { type: 'acting' });
    const { employeeId, dueDate, revision, mentorshipId } = before;
    if (before.assessorId !== actor.employeeId) {
      demand(scope, 'talent.manage');
      await checkLeads(scope, employeeId);
      checkMaySetPay(scope, before);
    }
    if (to <= dueDate) throw developmentRefusals.notLater({ to: dueDate });
    const dates = { from: before.startsOn ?? dueDate, to };
    const { fullName } = await checkDates(scope, employeeId, dates);
    const extensions = json([...before.extensions, { date: today, by: actor.name, to, reason }]);
    await updateRecord(scope, 'assessments', { id, revision, dueDate: to, extensions });
    await db.updateTable('mentorships').set({ targetDate: to }).where('id', '=', mentorshipId).execute();
    await announce(scope, id, before);
    const message = messages.acting(id, fullName, before.positionTitle ?? '', dates);
    await notify(scope, [
      { to: { employeeId }, ...message },
      { to: { role: 'hrAdmin' }, ...message },
    ]);
  },
});
