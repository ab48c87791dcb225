export const sixtyForty = [
  { text: 'Hasil kerja', weight: 60 },
  { text: 'Kerja sama', weight: 40 },
];

export async function openCycle(admin, details = {}) {
  const [template = await admin.appraisal.createTemplate({ name: 'Tahunan', questions: sixtyForty })] =
    await admin.appraisal.listTemplates();
  return admin.appraisal.openCycle({ templateId: template.id, period: '2026', dueDate: '2026-12-18', ...details });
}

export async function appraisalOf(reader, employeeId, cycle?) {
  const { items } = await reader.appraisal.list({ employeeId, cycleId: cycle?.id });
  return reader.appraisal.get({ id: items[0].id });
}

export const answering = ({ questions }, ...ratings) =>
  Object.fromEntries(ratings.map((rating, n) => [questions[n].id, rating]));
