import { expect, test } from 'vitest';
import { expectRefusal, pdfFile, setUpServer, TODAY } from '../support';
import { createDevelopingTeam, levelDescriptions } from './support';

const server = setUpServer();

async function enrolled() {
  const team = await createDevelopingTeam(server);
  const { manager, employee, program, safety } = team;
  await manager.development.recordLevel({ employeeId: employee.id, competencyId: safety, level: 1 });
  const [id] = (await manager.development.assignProgram({ programId: program.id, employeeIds: [employee.id] }))
    .enrollmentIds;
  const markDone = (n) => employee.development.markActivity({ id, activityId: program.activities[n].id, done: true });
  return { ...team, id, markDone };
}

const competenciesOf = async (employee) =>
  (await employee.development.getCompetencies({ employeeId: employee.id })).competencies;

test('targets follow the position from the day of a promotion, unless a personal one overrides them', async () => {
  const { admin, manager, employee, safety, supervisorId } = await createDevelopingTeam(server);
  const targets = async () => (await competenciesOf(employee)).map(({ name, target }) => [name, target]);
  const override = (personalTarget) =>
    manager.development.setPersonalTarget({ employeeId: employee.id, competencyId: safety, personalTarget });
  await admin.movements.record({
    employeeId: employee.id,
    type: 'promotion',
    effectiveDate: '2026-12-01',
    toPositionId: supervisorId,
  });
  expect(await targets()).toEqual([['Keselamatan', 3]]);
  await expectRefusal(override(6), 'development.noSuchLevel', { levels: 5 });
  await override(2);
  server.clock.set('2026-12-01');
  expect(await targets()).toEqual([
    ['Kepemimpinan', 3],
    ['Keselamatan', 2],
  ]);
  await override(null);
  expect(await targets()).toContainEqual(['Keselamatan', 4]);
});

test("a gap suggests a program and counts in the team's map, while someone never assessed has none", async () => {
  const { admin, manager, employee, safety } = await createDevelopingTeam(server);
  expect(await competenciesOf(employee)).toMatchObject([{ actual: null, suggestions: [] }]);
  await manager.development.recordLevel({ employeeId: employee.id, competencyId: safety, level: 2 });
  expect(await competenciesOf(employee)).toMatchObject([{ actual: 2, suggestions: [{ name: 'K3 Dasar' }] }]);
  expect(await manager.development.summarizeGaps()).toMatchObject([{ below: 1, met: 0, unassessed: 0 }]);
  expect(await admin.development.summarizeGaps()).toMatchObject([{ below: 1, met: 0, unassessed: 1 }]);

  const { id: welding } = await admin.development.createCompetency({ name: 'Las', levelDescriptions });
  for (const competencyId of [safety, welding])
    await manager.development.setPersonalTarget({ employeeId: employee.id, competencyId, personalTarget: 2 });
  expect(await admin.development.summarizeGaps()).toMatchObject([
    { id: safety, below: 0, met: 1, unassessed: 1 },
    { id: welding, below: 0, met: 0, unassessed: 1 },
  ]);
});

test('a competency with history is archived, not deleted, and keeps the levels that are in use', async () => {
  const { admin, employee, safety: id } = await enrolled();
  const edit = (changes) =>
    admin.development.updateCompetency({ id, revision: 0, name: 'Keselamatan', levelDescriptions, ...changes });
  await expectRefusal(admin.development.deleteCompetency({ id }), 'development.hasHistory');
  await expectRefusal(edit({ levelDescriptions: levelDescriptions.slice(0, 3) }), 'development.levelInUse', {
    level: 4,
  });
  await edit({ archived: true });
  expect(await competenciesOf(employee)).toEqual([]);
});

test("a request to join is made once, is the manager's task, and counts due days from its acceptance", async () => {
  const { admin, manager, employee, program } = await createDevelopingTeam(server);
  const ask = () => employee.development.askToJoin({ programId: program.id });
  await manager.development.answerJoinRequest({ ...(await ask()), accept: false, note: 'Kelas penuh' });
  await Promise.allSettled([ask(), ask()]);
  const tasks = await manager.development.listTasks();
  expect(tasks).toMatchObject([{ kind: 'joinRequest', title: 'Siti Rahayu', context: 'K3 Dasar' }]);
  expect(await admin.development.listTasks()).toEqual([]);

  server.clock.set('2026-11-05');
  await manager.development.answerJoinRequest({ id: tasks[0].recordId, accept: true });
  await expectRefusal(
    manager.development.answerJoinRequest({ id: tasks[0].recordId, accept: false }),
    'development.alreadyAnswered',
  );
  expect(await employee.development.listTasks()).toMatchObject([
    { title: 'Kelas', dueDate: '2026-11-20' },
    { title: 'Praktik', dueDate: '2026-12-05' },
  ]);
  expect(await admin.development.assignProgram({ programId: program.id, employeeIds: [employee.id] })).toEqual({
    enrollmentIds: [],
  });
  await expectRefusal(employee.development.deleteEnrollment({ id: tasks[0].recordId }), 'forbidden');

  await manager.development.askToJoin({ programId: program.id });
  expect(await admin.development.listTasks()).toMatchObject([{ kind: 'joinRequest', title: 'Budi Santoso' }]);
});

test('a program that is not on offer can be neither seen nor asked for', async () => {
  const { admin, employee, program } = await createDevelopingTeam(server);
  await admin.development.updateProgram({ ...program, onOffer: false });
  expect(await employee.development.listPrograms()).toEqual([]);
  await expectRefusal(employee.development.askToJoin({ programId: program.id }), 'notFound');
});

test("an evaluation closes the enrollment, raises the level, and shows in the program's report", async () => {
  const { admin, manager, employee, program, safety, id, markDone } = await enrolled();
  await admin.development.assignProgram({ programId: program.id, employeeIds: [manager.id] });
  const fileId = (await employee.files.upload({ file: pdfFile() })).id;
  const evidence = await employee.development.addEvidence({ id, activityId: program.activities[0].id, fileId });
  await Promise.all([markDone(0), markDone(1)]);
  expect(await manager.development.listTasks()).toContainEqual(
    expect.objectContaining({ kind: 'evaluation', recordId: id }),
  );

  const evaluate = () =>
    manager.development.evaluateEnrollment({
      id,
      score: 85,
      note: 'Baik',
      levels: [{ competencyId: safety, level: 3 }],
    });
  await Promise.allSettled([evaluate(), evaluate()]);
  await expectRefusal(markDone(0), 'development.enrollmentNotActive');
  expect((await manager.development.getEvidenceFile({ id, evidenceId: evidence.id })).name).toBe('surat.pdf');
  expect((await competenciesOf(employee))[0].history).toMatchObject([
    { level: 3, source: 'program', date: TODAY },
    { level: 1, source: 'manual' },
  ]);
  expect(await admin.development.getProgramReport({ id: program.id })).toMatchObject({
    participants: 2,
    completed: 1,
    activities: 4,
    activitiesDone: 2,
    averageScore: 85,
    levels: [{ name: 'Keselamatan', before: 1, after: 3, improved: 1 }],
  });
  await expectRefusal(admin.development.deleteProgram({ id: program.id }), 'development.hasHistory');
  await expectRefusal(manager.development.deleteEnrollment({ id }), 'development.enrollmentNotActive');
  await admin.development.deleteEnrollment({ id });
});

test('an edit to a program reaches open enrollments without losing work, and leaves closed ones alone', async () => {
  const { admin, program, id, markDone } = await enrolled();
  const titles = async () => (await admin.development.getEnrollment({ id })).activities.map(({ title }) => title);
  await markDone(0);
  await admin.development.updateProgram({ ...program, activities: [{ title: 'Ujian' }] });
  expect(await titles()).toEqual(['Kelas', 'Ujian']);
  await admin.development.evaluateEnrollment({ id, score: 70, note: 'Cukup' });
  await admin.development.updateProgram({ ...program, revision: 1, activities: [{ title: 'Lain' }] });
  expect(await titles()).toEqual(['Kelas', 'Ujian']);
});

test('an HR Admin does not judge their own development', async () => {
  const { admin, employee, safety, id } = await enrolled();
  await admin.companies.inviteUser({ address: employee.address, name: 'Siti Rahayu', roles: ['hrAdmin'] });
  await expectRefusal(
    employee.development.recordLevel({ employeeId: employee.id, competencyId: safety, level: 5 }),
    'development.ownRecord',
  );
  await expectRefusal(
    employee.development.evaluateEnrollment({ id, score: 100, note: 'Hebat' }),
    'development.ownRecord',
  );
});

test('someone who is first assessed after the start has that level as the one before', async () => {
  const { admin, manager, program, safety } = await createDevelopingTeam(server);
  const { enrollmentIds } = await admin.development.assignProgram({ programId: program.id, employeeIds: [manager.id] });
  for (const level of [1, 2])
    await admin.development.recordLevel({ employeeId: manager.id, competencyId: safety, level });
  await admin.development.evaluateEnrollment({
    id: enrollmentIds[0],
    score: 80,
    note: 'Baik',
    levels: [{ competencyId: safety, level: 3 }],
  });
  expect((await admin.development.getProgramReport({ id: program.id })).levels).toMatchObject([
    { before: 1, after: 3 },
  ]);
});
