import type { Phrase } from '@cloud-hr/rules/text';
import { formatDate, formatDateRange, type DateRange, type LocalDate } from '@cloud-hr/rules/time';

const about = (path: string) => (id: string, title: Phrase, body: Phrase) => ({
  title,
  body,
  link: `/development/${path}/${id}`,
});
const [enrollment, assessment, mentorship] = [about('enrollments'), about('assessments'), about('mentoring')];

export const messages = {
  enrolled: (id: string, program: string) =>
    enrollment(
      id,
      { id: 'Program baru untuk Anda', en: 'A new program for you' },
      { id: `Anda kini mengikuti ${program}.`, en: `You are now in ${program}.` },
    ),
  askedToJoin: (id: string, program: string, name: string) =>
    enrollment(
      id,
      { id: 'Permintaan ikut program', en: 'A request to join a program' },
      { id: `${name} ingin mengikuti ${program}.`, en: `${name} would like to join ${program}.` },
    ),
  declined: (id: string, program: string) =>
    enrollment(
      id,
      { id: 'Permintaan Anda ditolak', en: 'Your request was declined' },
      { id: `Anda belum dapat mengikuti ${program}.`, en: `You cannot join ${program} this time.` },
    ),
  evaluated: (id: string, program: string) =>
    enrollment(
      id,
      { id: 'Program Anda selesai', en: 'Your program is complete' },
      { id: `Evaluasi Anda di ${program} sudah ada.`, en: `Your evaluation in ${program} is ready.` },
    ),
  toAssess: (id: string, name: string, dueDate: LocalDate) =>
    assessment(
      id,
      { id: 'Asesmen untuk Anda isi', en: 'An assessment to fill in' },
      {
        id: `Nilai ${name} paling lambat ${formatDate(dueDate).id}.`,
        en: `Assess ${name} by ${formatDate(dueDate).en}.`,
      },
    ),
  acting: (id: string, name: string, title: string, dates: DateRange) =>
    assessment(
      id,
      { id: 'Masa penugasan Pjs', en: 'Acting assignment dates' },
      {
        id: `${name} menjadi Pjs ${title} pada ${formatDateRange(dates).id}.`,
        en: `${name} is acting ${title} for ${formatDateRange(dates).en}.`,
      },
    ),
  assessed: (id: string, name: string) =>
    assessment(
      id,
      { id: 'Asesmen selesai', en: 'An assessment is complete' },
      { id: `Hasil asesmen ${name} sudah ada.`, en: `The assessment of ${name} has its result.` },
    ),
  paired: (id: string, mentor: string, mentee: string) =>
    mentorship(
      id,
      { id: 'Mentoring baru', en: 'New mentoring' },
      { id: `${mentor} kini menjadi mentor ${mentee}.`, en: `${mentor} now mentors ${mentee}.` },
    ),
};
