import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import { refusal } from '../core';

type Day = { date: LocalDate };

const onDate = { field: 'effectiveDate' };

export const movementRefusals = {
  tooEarly: refusal(
    'movements.tooEarly',
    ({ date }: Day) => ({
      id: `Tanggal paling awal untuk karyawan ini adalah ${formatDate(date).id}.`,
      en: `The earliest date for this employee is ${formatDate(date).en}.`,
    }),
    onDate,
  ),
  alreadyLeaving: refusal(
    'movements.alreadyLeaving',
    ({ date }: Day) => ({
      id: `Hari kerja terakhir karyawan ini sudah tercatat: ${formatDate(date).id}.`,
      en: `This employee's last day is already set: ${formatDate(date).en}.`,
    }),
    { ...onDate, status: 409 },
  ),
  strandsMovement: refusal(
    'movements.strandsMovement',
    ({ date }: Day) => ({
      id: `Pergerakan tanggal ${formatDate(date).id} akan berada di luar masa kerja. Pilih tanggal lain, atau batalkan dulu pergerakan itu.`,
      en: `The movement of ${formatDate(date).en} would fall outside the employment. Choose another date, or withdraw it first.`,
    }),
    onDate,
  ),
  nothingChanges: refusal('movements.nothingChanges', {
    id: 'Tidak ada yang berubah pada tanggal itu. Isi jabatan, atasan, lokasi, status kerja, atau gaji yang baru.',
    en: 'Nothing would change on that day. Enter a new position, manager, location, worker type or salary.',
  }),
  wrongWay: refusal(
    'movements.wrongWay',
    ({ from, to }: { from: number; to: number }) => ({
      id: `Golongan ${from} ke ${to} tidak sesuai dengan jenis pergerakan ini.`,
      en: `Going from grade ${from} to ${to} does not fit this kind of movement.`,
    }),
    { field: 'toPositionId' },
  ),
  managerLeft: refusal(
    'movements.managerLeft',
    { id: 'Pada tanggal itu atasan ini sudah berhenti.', en: 'This manager has left by that day.' },
    { field: 'toManagerId' },
  ),
  otherKindOfWorker: refusal(
    'movements.otherKindOfWorker',
    {
      id: 'Pajak dan BPJS pegawai berbeda dari bukan pegawai. Akhiri masa kerja ini, lalu pekerjakan kembali.',
      en: 'Staff and non-employees differ in tax and BPJS. End this employment, then rehire.',
    },
    { field: 'toWorkerType' },
  ),
  noContractToEnd: refusal(
    'movements.noContractToEnd',
    {
      id: 'Pada tanggal itu ia karyawan tetap di luar masa percobaan. Pilih alasan yang menentukan pesangonnya.',
      en: 'On that day they are permanent and not on probation. Choose the reason that sets their severance.',
    },
    { field: 'leavingReason' },
  ),
  joinDateIsLinked: refusal(
    'movements.joinDateIsLinked',
    {
      id: 'Tanggal masuk ini bersambung dengan masa kerja sebelumnya, jadi tidak dapat diubah.',
      en: 'This join date follows an earlier employment, so it cannot be changed.',
    },
    onDate,
  ),
  inEffect: refusal(
    'movements.inEffect',
    {
      id: 'Pergerakan ini sudah berlaku dan menjadi riwayat. Catat pergerakan baru untuk memperbaikinya.',
      en: 'This movement has taken effect and is history. Record a new one to correct it.',
    },
    { status: 409 },
  ),
  rehiredSince: refusal(
    'movements.rehiredSince',
    {
      id: 'Orang ini sudah dipekerjakan kembali, jadi masa kerja ini tidak dapat dibuka lagi.',
      en: 'This person has been rehired since, so this employment cannot be reopened.',
    },
    { status: 409 },
  ),
  positionGone: refusal(
    'movements.positionGone',
    {
      id: 'Jabatannya sudah dihapus. Pekerjakan kembali orang ini dan pertahankan masa kerjanya.',
      en: 'Their position has been deleted. Rehire them and keep their service date.',
    },
    { status: 409 },
  ),
  isHire: refusal(
    'movements.isHire',
    {
      id: 'Awal masa kerja tidak dapat dibatalkan. Perbaiki datanya, atau hapus karyawannya.',
      en: 'A hire cannot be withdrawn. Correct it, or delete the employee.',
    },
    { status: 409 },
  ),
  notASister: refusal(
    'movements.notASister',
    { id: 'Pilih perusahaan lain dalam grup yang sama.', en: 'Choose another company of the same group.' },
    { field: 'toCompanyId' },
  ),
  notStarted: refusal(
    'movements.notStarted',
    {
      id: 'Karyawan ini belum mulai bekerja di sini, jadi belum dapat dipindahkan.',
      en: 'This employee has not started here yet, so cannot be transferred.',
    },
    { status: 409 },
  ),
  stillEmployed: refusal(
    'movements.stillEmployed',
    {
      id: 'Orang ini masih tercatat bekerja di perusahaan tujuan.',
      en: 'This person is still employed at the company that they would join.',
    },
    { status: 409 },
  ),
};
