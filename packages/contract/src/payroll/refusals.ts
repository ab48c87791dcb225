import { plural } from '@cloud-hr/rules/text';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';
import { refusal } from '../core';
import { listNames, type Named } from './names';

const conflict = { status: 409 };

export const payrollRefusals = {
  locked: refusal(
    'payroll.locked',
    {
      id: 'Penggajian ini sudah dikunci dan tidak dapat diubah. Masukkan koreksinya pada penggajian berikutnya.',
      en: 'This run is locked and cannot change. Put the correction in a later run.',
    },
    conflict,
  ),
  lastPayLocked: refusal(
    'payroll.lastPayLocked',
    {
      id: 'Gaji terakhir dan pajak setahunnya sudah dikunci. Rekrut kembali karyawan ini jika ia bekerja lagi.',
      en: "Their last pay and the year's tax are already locked. Rehire them if they work here again.",
    },
    conflict,
  ),
  payBasisFixed: refusal(
    'payroll.payBasisFixed',
    ({ name }: { name: string }) => ({
      id: `Dasar upah ${name} tidak dapat diubah setelah ada gaji yang dikunci. Akhiri hubungan kerja ini, lalu rekrut kembali dengan dasar upah baru dan masa kerja yang sama.`,
      en: `${name}'s pay basis cannot change once pay is locked. End this employment, and rehire them on the new basis with their service kept.`,
    }),
    { ...conflict, field: 'payBasis' },
  ),
  awaitingApproval: refusal(
    'payroll.awaitingApproval',
    {
      id: 'Penggajian ini sedang menunggu persetujuan. Batalkan pengajuannya untuk mengubahnya.',
      en: 'This run is waiting for approval. Cancel that request to change it.',
    },
    conflict,
  ),
  runExists: refusal(
    'payroll.runExists',
    ({ period }: { period: Period; runId: string }) => ({
      id: `Penggajian bulanan ${formatPeriod(period).id} sudah ada. Buka dari daftar penggajian.`,
      en: `The monthly run for ${formatPeriod(period).en} already exists. Open it from the list of runs.`,
    }),
    { ...conflict, field: 'period' },
  ),
  alreadyPaid: refusal(
    'payroll.alreadyPaid',
    ({ period }: { period: Period }) => ({
      id: `Gaji ${formatPeriod(period).id} karyawan ini sudah dibayar. Gunakan bonus atau koreksi.`,
      en: `This employee's pay for ${formatPeriod(period).en} is already paid. Use a bonus or a correction run.`,
    }),
    { ...conflict, field: 'employeeId' },
  ),
  notInRun: refusal(
    'payroll.notInRun',
    (people: Named) => ({
      id: `Tidak termasuk dalam penggajian ini: ${listNames(people).id}.`,
      en: `Not part of this run: ${listNames(people).en}.`,
    }),
    { field: 'employeeId' },
  ),
  notEmployed: refusal(
    'payroll.notEmployed',
    ({ period }: { period: Period }) => ({
      id: `Karyawan ini tidak bekerja di sini pada ${formatPeriod(period).id}.`,
      en: `This employee did not work here in ${formatPeriod(period).en}.`,
    }),
    { field: 'employeeId' },
  ),
  monthPassed: refusal(
    'payroll.monthPassed',
    ({ period }: { period: Period }) => ({
      id: `${formatPeriod(period).id} sudah dikunci. Bulan sebelumnya hanya dapat diubah dengan koreksi.`,
      en: `${formatPeriod(period).en} is already locked. An earlier month takes only a correction run.`,
    }),
    { field: 'period' },
  ),
  nothingToCorrect: refusal(
    'payroll.nothingToCorrect',
    { id: 'Koreksi hanya untuk bulan yang sudah dikunci.', en: 'A correction names a month that is locked.' },
    { field: 'period' },
  ),
  unknownHoliday: refusal(
    'payroll.unknownHoliday',
    {
      id: 'Pilih hari raya yang berjarak paling lama tiga bulan dari bulan pembayaran.',
      en: 'Choose a religious holiday within three months of the month of payment.',
    },
    { field: 'thrHoliday' },
  ),
  cannotBeEntered: refusal('payroll.cannotBeEntered', ({ componentId }: { componentId: string }) => ({
    id: `Komponen "${componentId}" selalu dihitung dan tidak dapat diisi manual.`,
    en: `The component "${componentId}" is always calculated and cannot be entered.`,
  })),
  notCalculated: refusal(
    'payroll.notCalculated',
    { id: 'Hitung penggajian ini lebih dulu.', en: 'Calculate this run first.' },
    conflict,
  ),
  nobodyToPay: refusal('payroll.nobodyToPay', {
    id: 'Tidak ada slip gaji dalam penggajian ini.',
    en: 'This run has no payslips.',
  }),
  hasErrors: refusal('payroll.hasErrors', (people: Named) => ({
    id: `Perbaiki dulu kesalahan pada ${people.count} slip: ${listNames(people).id}.`,
    en: `First fix the errors on ${plural(people.count, 'payslip')}: ${listNames(people).en}.`,
  })),
  earlierRunOpen: refusal('payroll.earlierRunOpen', ({ period }: { period: Period; runId: string }) => ({
    id: `Bulan dikunci berurutan. Kunci atau hapus dulu penggajian ${formatPeriod(period).id}.`,
    en: `Months lock in order. First lock or delete the run for ${formatPeriod(period).en}.`,
  })),
  previewOutdated: refusal(
    'payroll.previewOutdated',
    (people: Named) =>
      people.count === 0
        ? {
            id: 'Penggajian ini berubah sejak Anda melihatnya. Periksa lagi sebelum mengunci.',
            en: 'This run has changed since you looked at it. Check it again before locking.',
          }
        : {
            id: `Data ${listNames(people).id} berubah sejak dihitung. Hitung ulang, lalu periksa lagi.`,
            en: `The inputs for ${listNames(people).en} have changed since the calculation. Recalculate and check again.`,
          },
    conflict,
  ),
};
