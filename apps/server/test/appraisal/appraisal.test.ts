import { expect, test } from 'vitest';
import { createTeam } from '../development/support';
import { createCompany, expectRefusal, problemsOf, setUpServer, TODAY } from '../support';
import { answering, appraisalOf, openCycle, sixtyForty } from './support';

const server = setUpServer();

async function underAppraisal() {
  const team = await createTeam(server);
  const cycle = await openCycle(team.admin, { employeeIds: [team.employee.id] });
  const appraisal = await appraisalOf(team.admin, team.employee.id);
  const rate = (...ratings) =>
    team.manager.appraisal.submit({ id: appraisal.id, answers: answering(appraisal, ...ratings) });
  const rateSelf = (...ratings) =>
    team.employee.appraisal.submit({ id: appraisal.self.id, answers: answering(appraisal, ...ratings) });
  return { ...team, cycle, appraisal, id: appraisal.id, rate, rateSelf };
}

test('weights that miss 100 are refused with their total, and fractions that reach it are accepted', async () => {
  const { admin } = await createCompany(server);
  const create = (...weights) =>
    admin.appraisal.createTemplate({ name: 'Tahunan', questions: weights.map((weight) => ({ text: 'Mutu', weight })) });
  await expectRefusal(create(33.33, 33.33, 33.33), 'appraisal.weightsNot100', { total: 99.99 });
  expect(await problemsOf(create(0, 99.99999))).toEqual({
    'questions.0.weight': 'Must be more than 0.',
    'questions.1.weight': 'Use at most 4 decimal places.',
  });
  await create(33.4, 33.3, 33.3);
});

test('a cycle keeps its questions when the template is edited or deleted', async () => {
  const { admin, cycle, rate } = await underAppraisal();
  const [template] = await admin.appraisal.listTemplates();
  await admin.appraisal.updateTemplate({ ...template, questions: [{ text: 'Lain', weight: 100 }] });
  await admin.appraisal.deleteTemplate({ id: template.id });
  expect(await admin.appraisal.getCycle(cycle)).toMatchObject({ templateName: 'Tahunan', questions: sixtyForty });
  expect(await rate(4, 5)).toEqual({ autoScore: 4.4 });
});

test('a missing self-appraisal shows as not submitted and does not lower the score', async () => {
  const { admin, employee, cycle, id, rate } = await underAppraisal();
  await rate(4, 5);
  server.clock.set('2026-12-18');
  await admin.appraisal.closeCycle(cycle);
  expect(await employee.appraisal.get({ id })).toMatchObject({
    status: 'finalized',
    score: 4.4,
    selfStatus: 'draft',
    selfScore: null,
  });
  expect((await admin.appraisal.getCycle(cycle)).units).toMatchObject([
    { name: 'Produksi', average: 4.4, bands: [0, 0, 0, 1, 0] },
  ]);
});

test("a draft builds up save by save, is its rater's alone, and names what is unanswered", async () => {
  const { admin, manager, appraisal, id } = await underAppraisal();
  const [first, second] = appraisal.questions.map((question) => question.id);
  await manager.appraisal.saveDraft({ id, answers: { [first]: 4 }, comments: { [second]: 'Salah ketik' } });
  await manager.appraisal.saveDraft({ id, comments: { [first]: 'Rapi', [second]: null } });
  expect((await manager.appraisal.get({ id })).manager).toEqual({
    id,
    answers: { [first]: 4 },
    comments: { [first]: 'Rapi' },
  });
  expect((await admin.appraisal.get({ id })).manager).toEqual({ id, answers: {}, comments: {} });

  await expectRefusal(manager.appraisal.submit({ id }), 'appraisal.unanswered', { numbers: [2] });
  await expectRefusal(manager.appraisal.submit({ id, answers: { [second]: 6 } }), 'invalidInput');
  await expectRefusal(manager.appraisal.saveDraft({ id, answers: { [id]: 3 } }), 'notFound');
  expect(await manager.appraisal.submit({ id, answers: { [second]: 5 } })).toEqual({ autoScore: 4.4 });
});

test('of two submissions at once, one counts', async () => {
  const { admin, id, rate } = await underAppraisal();
  const accepted = (await Promise.allSettled([rate(1, 1), rate(5, 5)])).filter(({ status }) => status === 'fulfilled');
  expect(accepted).toHaveLength(1);
  expect(await admin.appraisal.get({ id })).toMatchObject(accepted[0].value);
});

test("the employee sees the manager's rating only once it is final, and then both scores", async () => {
  const { admin, employee, manager, appraisal, id, rate, rateSelf } = await underAppraisal();
  await rateSelf(5, 5);
  const adjustment = { adjustedScore: 4.1, adjustReason: 'Kalibrasi antarunit' };
  await expectRefusal(admin.appraisal.adjust({ id, ...adjustment }), 'appraisal.notSubmitted');
  await rate(4, 5);
  expect(await problemsOf(admin.appraisal.adjust({ id, adjustedScore: 5.01, adjustReason: ' ' }))).toEqual({
    adjustedScore: 'Must be at most 5.',
    adjustReason: 'This is required.',
  });
  await admin.appraisal.adjust({ id, ...adjustment });

  const hidden = {
    status: 'submitted',
    selfScore: 5,
    score: null,
    autoScore: null,
    adjustedScore: null,
    adjustReason: null,
  };
  expect((await employee.appraisal.list()).items).toMatchObject([hidden]);
  expect((await employee.appraisal.get({ id })).manager.answers).toEqual({});
  expect((await manager.appraisal.get({ id })).self.answers).toEqual(answering(appraisal, 5, 5));

  await admin.appraisal.finalize({ id });
  expect(await employee.appraisal.get({ id })).toMatchObject({
    ...adjustment,
    autoScore: 4.4,
    score: 4.1,
    manager: { answers: answering(appraisal, 4, 5) },
  });
});

test('an HR Admin can neither read nor change their own rating before it is final', async () => {
  const { admin, employee, cycle, id, rate } = await underAppraisal();
  await admin.companies.inviteUser({ address: employee.address, name: 'Siti Rahayu', roles: ['hrAdmin'] });
  await rate(2, 2);
  expect(await employee.appraisal.get({ id })).toMatchObject({ score: null, autoScore: null });
  expect((await employee.appraisal.getCycle(cycle)).distribution).toEqual({ average: null, bands: [0, 0, 0, 0, 0] });
  for (const change of ['adjust', 'sendBack', 'removePerson'])
    await expectRefusal(
      employee.appraisal[change]({ id, adjustedScore: 5, adjustReason: 'Layak' }),
      'appraisal.ownAppraisal',
    );
  await admin.appraisal.sendBack({ id });
  expect(await rate(3, 3)).toEqual({ autoScore: 3 });
});

test('a finalized appraisal refuses every change', async () => {
  const { admin, manager, employee, cycle, id, rate, rateSelf } = await underAppraisal();
  await rate(4, 5);
  await admin.appraisal.finalize({ id });
  const input = { id, adjustedScore: 3, adjustReason: 'Terlambat', raterId: manager.id };
  for (const change of ['adjust', 'removeAdjustment', 'finalize', 'sendBack', 'changeRater', 'removePerson'])
    await expectRefusal(admin.appraisal[change](input), 'appraisal.finalized');
  await expectRefusal(rate(1, 1), 'appraisal.finalized');
  await expectRefusal(rateSelf(5, 5), 'appraisal.finalized');
  await expectRefusal(admin.appraisal.deleteCycle(cycle), 'appraisal.hasSubmissions');
  expect(await employee.appraisal.listTasks()).toEqual([]);
});

test('a closed cycle refuses changes until it is reopened', async () => {
  const { admin, manager, cycle, rate } = await underAppraisal();
  await admin.appraisal.closeCycle(cycle);
  await expectRefusal(rate(4, 5), 'appraisal.cycleClosed');
  await expectRefusal(admin.appraisal.addPeople({ ...cycle, everyone: true }), 'appraisal.cycleClosed');
  expect(await manager.appraisal.listTasks()).toEqual([]);
  await admin.appraisal.reopenCycle(cycle);
  await rate(4, 5);
});

test('a submission that races the closing ends up final or refused, never stranded', async () => {
  const { admin, cycle, id, rate } = await underAppraisal();
  const [rating] = await Promise.allSettled([rate(4, 5), admin.appraisal.closeCycle(cycle)]);
  expect((await admin.appraisal.get({ id })).status).toBe(rating.status === 'fulfilled' ? 'finalized' : 'draft');
});

test('after a movement the rater is flagged, and the new one starts with a blank form', async () => {
  const { company, admin, manager, employee, appraisal, id, rate } = await underAppraisal();
  const newManager = await company.hireUser();
  await manager.appraisal.saveDraft({ id, answers: answering(appraisal, 1) });
  await admin.movements.record({
    employeeId: employee.id,
    type: 'mutation',
    effectiveDate: TODAY,
    toManagerId: newManager.id,
  });
  expect((await admin.appraisal.get({ id })).raterConcern).toBe('notManager');

  await expectRefusal(admin.appraisal.changeRater({ id, raterId: employee.id }), 'appraisal.ownRater');
  await admin.appraisal.changeRater({ id, raterId: newManager.id });
  await expectRefusal(rate(4, 5), 'notFound');
  await expectRefusal(manager.appraisal.get({ id }), 'notFound');
  expect((await newManager.appraisal.get({ id })).manager.answers).toEqual({});
  expect(await newManager.appraisal.listTasks()).toMatchObject([{ kind: 'manager', count: 1, appraisalId: id }]);
});

test('a unit brings in its current employees and those of the units below it', async () => {
  const { company, admin } = await createTeam(server);
  const hireInto = async (unit, fullName) => {
    const { id: orgUnitId } = await admin.organization.createUnit(unit);
    return company.hire({
      fullName,
      positionId: (await admin.organization.createPosition({ title: 'Staf', grade: 1, orgUnitId })).id,
    });
  };
  await hireInto({ name: 'Lini 1', parentId: company.unitId }, 'Agus');
  await hireInto({ name: 'Gudang' }, 'Lilis');
  await company.hire({ workerType: 'nonEmployee' });
  await company.hire({ joinDate: '2026-12-01' });
  await expectRefusal(openCycle(admin), 'appraisal.nobodyChosen');

  const cycle = await openCycle(admin, { orgUnitIds: [company.unitId], withSelf: false });
  const names = async (filter) => (await admin.appraisal.list(filter)).items.map(({ employee }) => employee.fullName);
  expect(await names({ sort: 'score' })).toEqual(['Agus', 'Budi Santoso', 'Siti Rahayu']);
  expect(await names({ status: 'withoutRater' })).toEqual(['Agus', 'Budi Santoso']);
  expect(await admin.appraisal.addPeople({ ...cycle, everyone: true })).toEqual({ count: 1 });
  expect(await admin.appraisal.getCycle(cycle)).toMatchObject({ people: 4, withoutRater: 3 });
});

test('a reminder goes once a day, and only to those who still owe an appraisal', async () => {
  const { admin, manager, employee, cycle, rateSelf } = await underAppraisal();
  await rateSelf(4, 4);
  expect(await admin.appraisal.remind(cycle)).toEqual({ count: 1 });
  await expectRefusal(admin.appraisal.remind(cycle), 'appraisal.remindedToday');
  const reminders = async ({ address }) =>
    (await server.messagesTo(address)).filter(({ subject }) => /^(Pengingat|Reminder)/.test(subject));
  expect([(await reminders(manager)).length, (await reminders(employee)).length]).toEqual([1, 0]);
});

test('a participant is marked from the day after their last', async () => {
  const { admin, employee, id } = await underAppraisal();
  const exit = { type: 'termination', effectiveDate: '2026-12-17', leavingReason: 'resignation' };
  await admin.movements.record({ employeeId: employee.id, ...exit });
  const hasLeftOn = async (day) => {
    server.clock.set(day);
    return (await admin.appraisal.get({ id })).hasLeft;
  };
  expect([await hasLeftOn('2026-12-17'), await hasLeftOn('2026-12-18')]).toEqual([false, true]);
});
