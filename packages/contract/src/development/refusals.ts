import { formatDate } from '@cloud-hr/rules/time';
import { refusal } from '../core';

const conflict = { status: 409 };

export const developmentRefusals = {
  nameTaken: refusal(
    'development.nameTaken',
    { id: 'Nama ini sudah dipakai.', en: 'This name is already in use.' },
    { ...conflict, field: 'name' },
  ),
  hasHistory: refusal(
    'development.hasHistory',
    {
      id: 'Ini sudah tercatat dalam riwayat karyawan. Arsipkan saja.',
      en: "This is part of someone's history. Archive it instead.",
    },
    conflict,
  ),
  levelInUse: refusal(
    'development.levelInUse',
    ({ level }: { level: number }) => ({
      id: `Level ${level} masih menjadi target atau capaian seseorang, jadi tidak dapat dihapus.`,
      en: `Level ${level} is still someone's target or actual level, so it cannot be removed.`,
    }),
    conflict,
  ),
  noSuchLevel: refusal('development.noSuchLevel', ({ name, levels }: { name: string; levels: number }) => ({
    id: `${name} hanya memiliki ${levels} level.`,
    en: `${name} has only ${levels} levels.`,
  })),
  ownRecord: refusal('development.ownRecord', {
    id: 'Untuk diri Anda sendiri, ini dilakukan oleh atasan atau Admin HR lain.',
    en: 'For you, this is done by your manager or another HR Admin.',
  }),
  hasLeft: refusal('development.hasLeft', ({ fullName }: { fullName: string }) => ({
    id: `${fullName} sudah tidak bekerja di perusahaan ini.`,
    en: `${fullName} no longer works for this company.`,
  })),
  programArchived: refusal(
    'development.programArchived',
    { id: 'Program ini sudah diarsipkan.', en: 'This program is archived.' },
    { field: 'programId' },
  ),
  alreadyEnrolled: refusal(
    'development.alreadyEnrolled',
    {
      id: 'Anda sudah mengikuti atau meminta ikut program ini.',
      en: 'You are already in this program, or have asked to join it.',
    },
    conflict,
  ),
  alreadyAnswered: refusal(
    'development.alreadyAnswered',
    { id: 'Permintaan ini sudah dijawab.', en: 'This request has already been answered.' },
    conflict,
  ),
  enrollmentNotActive: refusal(
    'development.enrollmentNotActive',
    {
      id: 'Keikutsertaan ini belum dimulai atau sudah ditutup.',
      en: 'This enrollment has not started, or is already closed.',
    },
    conflict,
  ),
  tooMuchEvidence: refusal('development.tooMuchEvidence', ({ limit }: { limit: number }) => ({
    id: `Satu kegiatan menampung maksimal ${limit} bukti.`,
    en: `An activity holds at most ${limit} pieces of evidence.`,
  })),
  noTargets: refusal(
    'development.noTargets',
    {
      id: 'Jabatan ini belum punya target kompetensi untuk dinilai. Admin HR mengaturnya di Kompetensi dan program.',
      en: 'This position has no competency targets to assess against. An HR Admin sets them in Development setup.',
    },
    { field: 'positionId' },
  ),
  notHigher: refusal(
    'development.notHigher',
    ({ grade }: { grade: number }) => ({
      id: `Pilih jabatan di atas golongan karyawan ini (${grade}). Golongan tiap jabatan diatur di Organisasi.`,
      en: `Choose a position above this employee's grade (${grade}). Each position's grade is set under Organization.`,
    }),
    { field: 'positionId' },
  ),
  outsideEmployment: refusal(
    'development.outsideEmployment',
    { id: 'Penugasan harus berada dalam masa kerja karyawan.', en: 'The assignment must fall within the employment.' },
    { field: 'from' },
  ),
  ownAssessor: refusal(
    'development.ownAssessor',
    { id: 'Asesor harus orang lain.', en: 'The assessor must be someone else.' },
    { field: 'assessorId' },
  ),
  ownMentor: refusal(
    'development.ownMentor',
    { id: 'Mentor harus orang lain.', en: 'The mentor must be someone else.' },
    { field: 'mentorId' },
  ),
  reviewOpen: refusal(
    'development.reviewOpen',
    {
      id: 'Karyawan ini masih punya asesmen reguler yang belum selesai.',
      en: 'This employee already has a regular assessment under way.',
    },
    { ...conflict, field: 'employeeId' },
  ),
  actingOverlaps: refusal(
    'development.actingOverlaps',
    {
      id: 'Karyawan ini sudah punya penugasan Pjs lain pada tanggal tersebut.',
      en: 'This employee has another acting assignment on those dates.',
    },
    { ...conflict, field: 'to' },
  ),
  assessmentDecided: refusal(
    'development.assessmentDecided',
    {
      id: 'Asesmen ini sudah selesai dan tidak dapat diubah.',
      en: 'This assessment has its result and cannot be changed.',
    },
    conflict,
  ),
  unscored: refusal('development.unscored', ({ names }: { names: string[] }) => ({
    id: `Belum dinilai: ${names.join(', ')}.`,
    en: `Not scored yet: ${names.join(', ')}.`,
  })),
  resultNeeded: refusal(
    'development.resultNeeded',
    { id: 'Pilih lulus atau tidak lulus.', en: 'Choose pass or fail.' },
    { field: 'result' },
  ),
  notStarted: refusal('development.notStarted', ({ from }: { from: string }) => ({
    id: `Penugasan ini baru dimulai pada ${formatDate(from).id}.`,
    en: `This assignment does not start until ${formatDate(from).en}.`,
  })),
  promotionTooEarly: refusal(
    'development.promotionTooEarly',
    ({ earliest }: { earliest: string }) => ({
      id: `Promosi dapat berlaku paling awal ${formatDate(earliest).id}.`,
      en: `The promotion can start on ${formatDate(earliest).en} at the earliest.`,
    }),
    { field: 'promotionDate' },
  ),
  notLater: refusal(
    'development.notLater',
    ({ to }: { to: string }) => ({
      id: `Pilih tanggal setelah ${formatDate(to).id}.`,
      en: `Choose a date after ${formatDate(to).en}.`,
    }),
    { field: 'to' },
  ),
  tooLong: refusal(
    'development.tooLong',
    ({ months }: { months: number }) => ({
      id: `Penugasan Pjs paling lama ${months} bulan, termasuk perpanjangan.`,
      en: `An acting assignment lasts at most ${months} months, extensions included.`,
    }),
    { field: 'to' },
  ),
  mentorshipEnded: refusal(
    'development.mentorshipEnded',
    {
      id: 'Mentoring ini sudah selesai. Buka kembali untuk mengubahnya.',
      en: 'This mentoring has ended. Reopen it to make changes.',
    },
    conflict,
  ),
  hasSessions: refusal(
    'development.hasSessions',
    {
      id: 'Mentoring ini sudah punya catatan sesi. Selesaikan saja.',
      en: 'This mentoring has session notes. End it instead.',
    },
    conflict,
  ),
};
