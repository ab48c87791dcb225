import { addDays, addPeriods, periodOf, rangeOfPeriod } from '@cloud-hr/rules/time';
import { setUpDevelopment, type Levels, type Setup } from './development-setup';
import type { Demo } from './group';

const [SITI, BUDI, AGUS, RATNA, DIMAS] = [
  'Siti Rahayu',
  'Budi Santoso',
  'Agus Salim',
  'Ratna Kusuma',
  'Dimas Prasetyo',
];

const reviews: [name: string, assessor: string, daysAgo: number, Levels][] = [
  [SITI, BUDI, 240, { safety: 2, machines: 3, quality: 1, communication: 2 }],
  [SITI, BUDI, 60, { safety: 4, machines: 3, quality: 2, communication: 2 }],
  [AGUS, BUDI, 60, { safety: 4, machines: 4, quality: 3, communication: 3 }],
  ['Sutrisno', BUDI, 60, { safety: 1, machines: 3, quality: 2 }],
  ['Dewi Lestari', BUDI, 60, { safety: 2, machines: 3, quality: 3 }],
  ['Joko Purnomo', BUDI, 60, { safety: 1, machines: 2, quality: 1 }],
  ['Rina Marlina', BUDI, 60, { safety: 3, quality: 4, communication: 2 }],
  [BUDI, RATNA, 60, { safety: 4, quality: 4, leadership: 4, communication: 3 }],
  [DIMAS, RATNA, 60, { communication: 2 }],
];

async function assess({ server, factory: { as, idOf }, today }: Demo, { withIds }: Setup): Promise<void> {
  const start = async (name: string, assessor: string, dueDate: string) =>
    (await as(assessor)).development.startReview({ employeeId: idOf(name), assessorId: idOf(assessor), dueDate });
  for (const [name, assessor, daysAgo, levels] of reviews) {
    server.clock.set(addDays(today, -daysAgo));
    const { id } = await start(name, assessor, addDays(today, -daysAgo));
    await (await as(assessor)).development.completeAssessment({ id, scores: Object.fromEntries(withIds(levels)) });
  }
  server.clock.set(today);
  await start('Eko Nugroho', BUDI, addDays(today, 6));
}

async function enroll(
  { server, factory: { admin, as, idOf }, today }: Demo,
  { programIds, withIds }: Setup,
): Promise<void> {
  const { development } = admin;
  async function begin(name: string, programId: string, daysAgo: number, activitiesDone: number): Promise<string> {
    server.clock.set(addDays(today, -daysAgo));
    const [id = ''] = (await development.assignProgram({ programId, employeeIds: [idOf(name)] })).enrollmentIds;
    server.clock.set(addDays(today, -8));
    for (const activity of (await development.getEnrollment({ id })).activities.slice(0, activitiesDone))
      await development.markActivity({ id, activityId: activity.id, done: true });
    return id;
  }

  for (const [name, score, safety] of [
    ['Sutrisno', 74, 2],
    ['Dewi Lestari', 91, 4],
  ] as const) {
    const levels = withIds({ safety }).map(([competencyId, level]) => ({ competencyId, level }));
    await development.evaluateEnrollment({
      id: await begin(name, programIds.safety, 55, 3),
      score,
      note: 'Aktif dalam simulasi dan rajin melapor.',
      levels,
    });
  }
  await begin('Joko Purnomo', programIds.safety, 35, 1);
  await begin(SITI, programIds.quality, 21, 1);
  await begin(DIMAS, programIds.communication, 18, 1);
  await begin(RATNA, programIds.communication, 9, 0);
  server.clock.set(today);
  await (await as(SITI)).development.askToJoin({ programId: programIds.leadership });
}

async function mentor({ server, factory: { admin, as, idOf }, today }: Demo, { supervisorId }: Setup): Promise<void> {
  const { development } = await as(BUDI);
  server.clock.set(addDays(today, -35));
  await admin.development.startActing({
    employeeId: idOf(AGUS),
    positionId: supervisorId,
    from: addDays(today, -30),
    to: rangeOfPeriod(addPeriods(periodOf(today), 1)).to,
    mentorId: idOf(BUDI),
    assessorId: idOf(BUDI),
    allowance: 1_200_000,
    promotionSalary: 9_000_000,
  });
  await development.createMentorship({
    menteeId: idOf(SITI),
    mentorId: idOf(BUDI),
    goal: 'Mampu mengatasi gangguan mesin di semua lini',
    targetDate: addDays(today, 60),
  });
  await admin.development.createMentorship({
    menteeId: idOf(DIMAS),
    mentorId: idOf(RATNA),
    goal: 'Menjelaskan slip gaji dan pajak kepada karyawan',
  });

  server.clock.set(today);
  const sessions = [
    [
      SITI,
      'Membahas macetnya mesin kemas di lini 2. Siti sudah cepat menemukan penyebabnya.',
      ['Catat setiap gangguan selama sepekan', 'Ikut perawatan rutin bersama Pak Eko'],
    ],
    [
      AGUS,
      'Briefing pagi sudah rapi. Pembagian tugas saat ada yang absen masih perlu dilatih.',
      ['Pimpin serah terima sif', 'Susun jadwal regu bulan depan'],
    ],
  ] as const;
  for (const [name, notes, items] of sessions) {
    for (const { id } of (await development.listMentorships({ personId: idOf(name) })).items) {
      const actionItems = items.map((text, n) => ({ text, dueDate: addDays(today, n * 7 - 3) }));
      const session = await development.createSession({
        mentorshipId: id,
        date: addDays(today, -10),
        notes,
        actionItems,
      });
      const itemId = (await development.getMentorship({ id })).sessions[0]?.actionItems[0]?.id ?? '';
      await development.tickActionItem({ ...session, itemId, done: true });
    }
  }
}

export async function seedDevelopment(demo: Demo): Promise<void> {
  const setup = await setUpDevelopment(demo.factory);
  for (const step of [assess, enroll, mentor]) await step(demo, setup);
}
