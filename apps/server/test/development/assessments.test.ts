import { expect, test } from 'vitest';
import { actingAllowances } from '#modules/development';
import { inCompany } from '#pipeline';
import { approve } from '../requests/support';
import { expectRefusal, setUpServer, TODAY } from '../support';
import { createDevelopingTeam } from './support';

const server = setUpServer();

async function onTrial() {
  const team = await createDevelopingTeam(server);
  const { company, admin, manager, employee, supervisorId, safety, leadership } = team;
  const trial = {
    employeeId: employee.id,
    positionId: supervisorId,
    from: '2026-11-16',
    to: '2026-12-31',
    mentorId: manager.id,
    assessorId: manager.id,
    allowance: 2_100_000,
    promotionSalary: 13_000_000,
  };
  const { id } = await admin.development.startActing(trial);
  return {
    ...team,
    id,
    trial,
    decide: (decision) =>
      manager.development.completeAssessment({ id, scores: { [safety]: 4, [leadership]: 3 }, ...decision }),
    drafts: async () =>
      (await admin.movements.list({ employeeId: employee.id })).drafts.map(({ movement }) => movement),
    async promote(changes = {}) {
      const [draft] = (await admin.movements.list({ employeeId: employee.id })).drafts;
      return admin.movements.record({ ...draft.movement, ...changes, draft });
    },
    async allowances(range = { from: '2026-01-01', to: '2027-12-31' }) {
      return (
        await inCompany(server.services, company.id, (scope) => actingAllowances(scope, [employee.id], range))
      ).get(employee.id);
    },
  };
}

test('a regular assessment updates the actual levels, and keeps the targets that it was held against', async () => {
  const { company, admin, manager, employee, safety } = await createDevelopingTeam(server);
  const review = { employeeId: employee.id, assessorId: manager.id, dueDate: '2026-11-30' };
  await expectRefusal(admin.development.startReview({ ...review, assessorId: employee.id }), 'development.ownAssessor');
  const { id } = await manager.development.startReview(review);
  await expectRefusal(manager.development.startReview(review), 'development.reviewOpen');
  expect(await manager.development.listTasks()).toMatchObject([{ kind: 'assessment', recordId: id }]);

  await expectRefusal(manager.development.completeAssessment({ id }), 'development.unscored', {
    names: ['Keselamatan'],
  });
  await manager.development.saveScores({ id, scores: { [safety]: 2 }, note: 'Perlu latihan' });
  const { scores, note } = await employee.development.getAssessment({ id });
  expect([scores, note]).toEqual([{}, null]);
  expect(await manager.development.completeAssessment({ id, result: 'pass' })).toEqual({ result: 'fail' });
  await expectRefusal(manager.development.saveScores({ id, scores: { [safety]: 3 } }), 'development.assessmentDecided');

  await admin.development.setPositionTargets({ positionId: company.positionId, targets: [] });
  expect(await employee.development.getAssessment({ id })).toMatchObject({
    criteria: [{ target: 3 }],
    scores: { [safety]: 2 },
    note: 'Perlu latihan',
  });
  expect((await employee.development.getCompetencies({ employeeId: employee.id })).competencies).toMatchObject([
    { actual: 2 },
  ]);
  await expectRefusal(manager.development.startReview(review), 'development.noTargets');
});

test('an acting assignment is in a higher position, one at a time, and not endless', async () => {
  const { company, admin, trial } = await onTrial();
  const start = (changes) =>
    admin.development.startActing({ ...trial, from: '2027-01-01', to: '2027-01-31', ...changes });
  await expectRefusal(start({ positionId: company.positionId }), 'development.notHigher', { grade: 2 });
  await expectRefusal(start({ from: '2026-12-31' }), 'development.actingOverlaps');
  await expectRefusal(start({ to: '2072-01-31' }), 'development.tooLong');
  await expectRefusal(start({ mentorId: trial.employeeId }), 'development.ownMentor');
  await admin.development.deleteAssessment(await start({}));
  expect((await admin.development.listMentorships()).total).toBe(1);
});

test('the assessor sees no pay, and the employee only the allowance', async () => {
  const { admin, manager, employee, id } = await onTrial();
  const payShownTo = async (reader) =>
    JSON.stringify([await reader.development.getAssessment({ id }), await reader.development.listAssessments()]).match(
      /2100000|13000000/g,
    );
  expect(await payShownTo(manager)).toBeNull();
  expect(await payShownTo(employee)).toEqual(['2100000']);
  expect(await payShownTo(admin)).toEqual(['2100000', '13000000']);
  await expectRefusal(manager.development.deleteAssessment({ id }), 'forbidden');
});

test('the allowance runs on through an extension and stops on the day of a fail', async () => {
  const { manager, id, decide, drafts, allowances } = await onTrial();
  await expectRefusal(decide({ result: 'fail' }), 'development.notStarted');
  await expectRefusal(
    manager.development.extendActing({ id, to: '2026-12-31', reason: 'Lagi' }),
    'development.notLater',
  );
  await manager.development.extendActing({ id, to: '2027-02-28', reason: 'Belum memimpin sif malam' });
  expect(await allowances()).toMatchObject([
    { componentId: 'actingAllowance', from: '2026-11-16', to: '2027-02-28', amount: 2_100_000 },
  ]);

  server.clock.set('2027-01-15');
  await expectRefusal(decide({}), 'development.resultNeeded');
  await decide({ result: 'fail' });
  expect(await allowances()).toMatchObject([{ to: '2027-01-15' }]);
  expect(await allowances({ from: '2027-02-01', to: '2027-02-28' })).toBeUndefined();
  expect(await drafts()).toEqual([]);
});

test('a pass, pressed twice, drafts one promotion, which ends the allowance the day before it', async () => {
  const { supervisorId, decide, drafts, promote, allowances } = await onTrial();
  server.clock.set('2026-11-27');
  await expectRefusal(decide({ result: 'pass', promotionDate: '2026-11-26' }), 'development.promotionTooEarly');
  const pass = () => decide({ result: 'pass', promotionDate: '2026-12-01' });
  await Promise.allSettled([pass(), pass()]);
  expect(await drafts()).toMatchObject([
    { type: 'promotion', effectiveDate: '2026-12-01', toPositionId: supervisorId, newSalary: 13_000_000 },
  ]);
  await promote();
  expect(await allowances()).toMatchObject([{ to: '2026-11-30' }]);
});

test('the last acting day follows a promotion that HR redates, once it is approved and until it is withdrawn', async () => {
  const { admin, manager, employee, id, decide, promote, allowances } = await onTrial();
  const lastDays = async () => [(await employee.development.getAssessment({ id })).dueDate, (await allowances())[0].to];
  await admin.requests.saveWorkflow({ subject: 'movement', revision: 0, steps: [{ approverType: 'directManager' }] });
  server.clock.set('2026-11-27');
  await decide({ result: 'pass', promotionDate: '2026-12-01' });

  const promotion = await promote({ effectiveDate: '2026-12-15' });
  expect(await lastDays()).toEqual(['2026-12-31', '2026-12-31']);
  expect(JSON.stringify(await manager.movements.getProposal(promotion))).not.toMatch(/13\.?000\.?000/);
  await approve(manager, { id: promotion.requestId });
  expect(await lastDays()).toEqual(['2026-12-14', '2026-12-14']);
  await admin.movements.withdraw(promotion);
  expect(await lastDays()).toEqual(['2026-12-31', '2026-12-31']);
});

test('someone promoted early can act in a still higher position before the first trial would have ended', async () => {
  const { company, admin, trial, safety, decide, promote, allowances } = await onTrial();
  server.clock.set('2026-11-27');
  await decide({ result: 'pass', promotionDate: '2026-12-01' });
  await promote();
  const { id: positionId } = await admin.organization.createPosition({
    title: 'Manajer',
    grade: 7,
    orgUnitId: company.unitId,
  });
  await admin.development.setPositionTargets({ positionId, targets: [{ competencyId: safety, target: 5 }] });
  await admin.development.startActing({ ...trial, positionId, from: '2026-12-21', to: '2027-01-31' });
  expect(await allowances()).toMatchObject([{ to: '2026-11-30' }, { from: '2026-12-21', to: '2027-01-31' }]);
});

test.each(['pass', 'fail'])('a late %s does not lengthen the trial', async (result) => {
  const { decide, promote, allowances } = await onTrial();
  server.clock.set('2027-01-11');
  await decide({ result });
  if (result === 'pass') await promote();
  expect(await allowances()).toMatchObject([{ to: '2026-12-31' }]);
});

test('mentor and mentee both tick action items, an edit keeps the ticks, and HR follows the progress', async () => {
  const { company, admin, manager, employee } = await createDevelopingTeam(server);
  const mentor = await company.hireUser();
  const pair = await manager.development.createMentorship({
    menteeId: employee.id,
    mentorId: mentor.id,
    goal: 'Memimpin regu',
  });
  const actionItems = [
    { text: 'Baca SOP' },
    { text: 'Pimpin briefing' },
    { text: 'Susun jadwal', dueDate: '2026-11-09' },
  ];
  const { id } = await mentor.development.createSession({
    mentorshipId: pair.id,
    date: TODAY,
    notes: 'Perkenalan',
    actionItems,
  });
  const [session] = (await employee.development.getMentorship(pair)).sessions;
  const tick = (user, n) => user.development.tickActionItem({ id, itemId: session.actionItems[n].id, done: true });
  await Promise.all([tick(mentor, 0), tick(employee, 1)]);
  await employee.development.updateSession({ ...session, notes: 'Perkenalan dan rencana' });
  expect((await admin.development.listMentorships()).items).toMatchObject([
    { sessionCount: 1, itemCount: 3, doneCount: 2 },
  ]);

  expect(await employee.development.listTasks()).toMatchObject([{ kind: 'actionItem', title: 'Susun jadwal' }]);
  expect(await mentor.development.listTasks()).toEqual([]);
  server.clock.set('2026-11-10');
  expect(await mentor.development.listTasks()).toMatchObject([{ title: 'Susun jadwal', context: 'Siti Rahayu' }]);
  await expectRefusal(mentor.development.getCompetencies({ employeeId: employee.id }), 'notFound');

  await expectRefusal(manager.development.deleteMentorship(pair), 'development.hasSessions');
  await mentor.development.endMentorship({ ...pair, ended: true });
  await expectRefusal(tick(employee, 2), 'development.mentorshipEnded');
  expect(await employee.development.listTasks()).toEqual([]);
});
