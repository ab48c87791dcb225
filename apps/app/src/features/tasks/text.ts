import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  openTasks: { id: 'Tugas Anda', en: 'Open tasks' },
  showAll: (count: number) => ({ id: `Lihat semua (${count})`, en: `See all ${count}` }),
  due: (date: Phrase) => ({ id: `Tenggat ${date.id}`, en: `Due ${date.en}` }),
  dueToday: { id: 'Tenggat hari ini', en: 'Due today' },
  overdue: (date: Phrase) => ({ id: `Lewat tenggat ${date.id}`, en: `Overdue since ${date.en}` }),
  assessment: (name: string) => ({ id: `Isi asesmen ${name}`, en: `Assess ${name}` }),
  joinRequest: (name: string) => ({ id: `${name} minta ikut program`, en: `${name} asks to join a program` }),
  evaluation: (name: string) => ({ id: `Evaluasi ${name}`, en: `Evaluate ${name}` }),
  mentoring: { id: 'Mentoring', en: 'Mentoring' },
  appraiseSelf: { id: 'Isi penilaian diri', en: 'Fill in your self-appraisal' },
  appraise: (name: string) => ({ id: `Nilai kinerja ${name}`, en: `Appraise ${name}` }),
  appraiseMany: (count: number) => ({ id: `Nilai kinerja ${count} orang`, en: `Appraise ${count} people` }),
} satisfies Texts;
