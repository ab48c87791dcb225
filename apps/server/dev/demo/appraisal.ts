import { addDays, addMonths, monthOf, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import type { Demo, DemoCompany } from './group';

const questions = [
  { text: 'Mencapai target kerja', weight: 40 },
  { text: 'Mutu dan ketelitian hasil kerja', weight: 25 },
  { text: 'Disiplin dan keselamatan', weight: 17.5 },
  { text: 'Kerja sama tim', weight: 17.5 },
];

const [SITI, BUDI] = ['Siti Rahayu', 'Budi Santoso'];

type Rating = [rater: string, name: string, ratings: number[], comment?: string];

const lastTime: Rating[] = [
  [SITI, SITI, [4, 4, 4, 5], 'Target lini 2 tercapai lima dari enam bulan.'],
  [BUDI, SITI, [4, 3, 5, 5], 'Hasil stabil, termasuk saat pesanan memuncak.'],
  [BUDI, 'Agus Salim', [5, 4, 4, 5]],
];

const soFar: Rating[] = [
  [BUDI, BUDI, [4, 4, 5, 4]],
  [BUDI, 'Agus Salim', [5, 5, 4, 5], 'Siap memimpin regu.'],
  [BUDI, 'Dewi Lestari', [4, 5, 4, 4]],
  [BUDI, 'Sutrisno', [3, 3, 2, 4]],
  [BUDI, 'Joko Purnomo', [2, 2, 3, 3]],
  [BUDI, 'Rina Marlina', [4, 5, 4, 3]],
  [BUDI, 'Wulandari', [3, 4, 3, 3]],
  ['Ratna Kusuma', 'Yohanes Sitompul', [4, 4, 4, 5]],
];

const halfYearOf = (date: LocalDate) => `Semester ${Math.ceil(monthOf(date) / 6)} ${yearOf(date)}`;

async function rate(
  { as, idOf }: DemoCompany,
  cycleId: string,
  [rater, name, ratings, comment]: Rating,
): Promise<string> {
  const { appraisal } = await as(rater);
  const [row] = (await appraisal.list({ cycleId, employeeId: idOf(name) })).items;
  const { questions: asked, self, manager } = await appraisal.get({ id: row?.id ?? '' });
  const { id } = rater === name && self ? self : manager;
  await appraisal.submit({
    id,
    answers: Object.fromEntries(asked.map((question, n) => [question.id, ratings[n] ?? 3])),
    comments: Object.fromEntries(asked.slice(0, 1).map((question) => [question.id, comment ?? null])),
  });
  return id;
}

export async function seedAppraisal({ server, factory, today }: Demo): Promise<void> {
  const { appraisal } = factory.admin;
  const halfAYearAgo = addMonths(today, -6);
  server.clock.set(halfAYearAgo);
  const { id: templateId } = await appraisal.createTemplate({ name: 'Penilaian Kinerja Semester', questions });
  const employeeIds = [SITI, 'Agus Salim'].map(factory.idOf);
  const earlier = await appraisal.openCycle({
    templateId,
    period: halfYearOf(addMonths(today, -9)),
    dueDate: halfAYearAgo,
    employeeIds,
  });
  for (const rating of lastTime) await rate(factory, earlier.id, rating);
  await appraisal.closeCycle(earlier);

  server.clock.set(addDays(today, -4));
  const open = await appraisal.openCycle({
    templateId,
    period: halfYearOf(addMonths(today, -3)),
    dueDate: addDays(today, 10),
    everyone: true,
  });
  for (const rating of soFar) {
    const id = await rate(factory, open.id, rating);
    if (rating[1] === 'Joko Purnomo')
      await appraisal.adjust({ id, adjustedScore: 2.45, adjustReason: 'Mesin di lininya berhenti selama tiga pekan.' });
  }
}
