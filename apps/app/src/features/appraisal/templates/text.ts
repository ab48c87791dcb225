import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  templates: { id: 'Templat', en: 'Templates' },
  add: { id: 'Tambah templat', en: 'Add template' },
  edit: { id: 'Ubah templat', en: 'Edit template' },
  copy: { id: 'Buat salinan', en: 'Make a copy' },
  none: { id: 'Belum ada templat', en: 'No templates yet' },
  noneHint: {
    id: 'Templat berisi pertanyaan penilaian dan bobotnya. Setiap siklus memakai satu templat.',
    en: 'A template holds the questions and their weights. Each cycle uses one.',
  },
  createFirst: { id: 'Buat templat pertama', en: 'Create first template' },
  startFromExample: { id: 'Mulai dari contoh', en: 'Start from an example' },
  cyclesKeepCopy: {
    id: 'Siklus yang sudah dibuka tetap memakai salinan pertanyaannya sendiri.',
    en: 'Cycles that are already opened keep their own copy of the questions.',
  },
  question: (number: number) => ({ id: `Pertanyaan ${number}`, en: `Question ${number}` }),
  weightOf: (number: number) => ({ id: `Bobot ${number} (%)`, en: `Weight ${number} (%)` }),
  addQuestion: { id: 'Tambah pertanyaan', en: 'Add a question' },
  shareEvenly: { id: 'Bagi rata', en: 'Share evenly' },
  total: (total: Phrase) => ({ id: `Jumlah bobot ${total.id}`, en: `Total weight ${total.en}` }),
  short: (by: Phrase) => ({ id: `Kurang ${by.id}`, en: `${by.en} short` }),
  over: (by: Phrase) => ({ id: `Lebih ${by.id}`, en: `${by.en} over` }),
  exact: { id: 'Pas', en: 'Exact' },
} satisfies Texts;

export const exampleQuestions: { text: Phrase; weight: number }[] = [
  { text: { id: 'Mencapai target kerja', en: 'Meets work targets' }, weight: 35 },
  { text: { id: 'Mutu dan ketelitian hasil kerja', en: 'Quality and accuracy of work' }, weight: 25 },
  { text: { id: 'Disiplin dan tanggung jawab', en: 'Discipline and responsibility' }, weight: 15 },
  { text: { id: 'Kerja sama tim', en: 'Teamwork' }, weight: 12.5 },
  { text: { id: 'Inisiatif dan perbaikan', en: 'Initiative and improvement' }, weight: 12.5 },
];
