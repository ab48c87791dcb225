import { type Phrase, plural, type Texts } from '@cloud-hr/rules/text';

export const text = {
  openTasks: { id: 'Tugas Anda', en: 'Open tasks' },
  showAll: (count: number) => ({ id: `Lihat semua (${count})`, en: `See all ${count}` }),
  due: (date: Phrase) => ({ id: `Tenggat ${date.id}`, en: `Due ${date.en}` }),
  dueToday: { id: 'Tenggat hari ini', en: 'Due today' },
  overdue: (date: Phrase) => ({ id: `Lewat tenggat ${date.id}`, en: `Overdue since ${date.en}` }),
  correctIfWrong: (day: Phrase) => ({
    id: `${day.id}. Keliru? Ajukan koreksi.`,
    en: `${day.en}. If that is wrong, ask for a correction.`,
  }),
  daysToCheck: (count: number) => ({ id: `${count} hari tanpa absen lengkap`, en: `${count} days lack a clock` }),
  since: (day: Phrase) => ({
    id: `Sejak ${day.id}. Keliru? Ajukan koreksi.`,
    en: `Since ${day.en}. If that is wrong, ask for a correction.`,
  }),
  reviewClocks: (count: number) => ({
    id: `Tinjau ${count} absen yang ditandai`,
    en: `Review ${plural(count, 'flagged clock')}`,
  }),
  teamAttendance: { id: 'Kehadiran tim', en: 'Team attendance' },
  assessment: (name: string) => ({ id: `Isi asesmen ${name}`, en: `Assess ${name}` }),
  joinRequest: (name: string) => ({ id: `${name} minta ikut program`, en: `${name} asks to join a program` }),
  evaluation: (name: string) => ({ id: `Evaluasi ${name}`, en: `Evaluate ${name}` }),
  settleTrip: (to: string) => ({ id: `Selesaikan biaya dinas ke ${to}`, en: `Settle the trip to ${to}` }),
  advance: (amount: string) => ({ id: `Uang muka ${amount}`, en: `Advance of ${amount}` }),
  mentoring: { id: 'Mentoring', en: 'Mentoring' },
  appraiseSelf: { id: 'Isi penilaian diri', en: 'Fill in your self-appraisal' },
  appraise: (name: string) => ({ id: `Nilai kinerja ${name}`, en: `Appraise ${name}` }),
  appraiseMany: (count: number) => ({ id: `Nilai kinerja ${count} orang`, en: `Appraise ${count} people` }),
} satisfies Texts;
