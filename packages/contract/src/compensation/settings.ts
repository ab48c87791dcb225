import { prorationMethods } from '@cloud-hr/rules/compensation';
import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, noInput, operation, saying, shown } from '../core';

export const settingsLabels = {
  cutOffDay: { id: 'Tanggal tutup absensi', en: 'Attendance cut-off day' },
  payDay: { id: 'Tanggal gajian', en: 'Pay day' },
  prorationMethod: { id: 'Dasar prorata', en: 'Proration method' },
  dtpFrom: { id: 'DTP mulai masa', en: 'DTP from' },
  dtpTo: { id: 'DTP sampai masa', en: 'DTP until' },
  capsOvertime: { id: 'Batasi lembur sesuai jam absen', en: 'Cap overtime at clocked time' },
  uangPisah: { id: 'Uang pisah', en: 'Separation pay (uang pisah)' },
} satisfies Texts;

/** Null is the month's last day. */
const dayOfMonth = z.int().min(1).max(30).nullable();

const Settings = z.object({
  cutOffDay: dayOfMonth,
  payDay: dayOfMonth,
  prorationMethod: z.enum(prorationMethods),
  dtpFrom: field.period.nullable(),
  dtpTo: field.period.nullable(),
  capsOvertime: z.boolean(),
  /** Months of wage, by completed years of service. */
  uangPisah: z
    .array(z.object({ fromYears: z.int().min(0).max(60), months: z.number().min(0).max(60).multipleOf(0.01) }))
    .max(20)
    .refine(
      (steps) => new Set(steps.map((step) => step.fromYears)).size === steps.length,
      saying({
        id: 'Dua baris uang pisah memiliki masa kerja yang sama.',
        en: 'Two steps of separation pay start in the same year.',
      }),
    ),
  revision: field.revision,
});

export const settingsOperations = {
  getSettings: operation({
    route: 'GET /payroll-settings',
    summary: { id: 'Lihat pengaturan penggajian', en: 'Read the payroll settings' },
    access: 'payroll.read',
    input: noInput,
    output: Settings,
  }),
  saveSettings: operation({
    route: 'PUT /payroll-settings',
    summary: { id: 'Ubah pengaturan penggajian', en: 'Change the payroll settings' },
    access: 'payroll.manage',
    input: Settings.refine(
      ({ dtpFrom, dtpTo }) => dtpTo === null || (dtpFrom !== null && dtpFrom <= dtpTo),
      saying({ id: 'Masa akhir mendahului masa awal.', en: 'The last month comes before the first.' }, 'dtpTo'),
    ),
    output: shown.nothing,
  }),
};
