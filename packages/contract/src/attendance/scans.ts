import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, operation, saying } from '../core';

export const OLDEST_SCAN_YEARS = 3;

const scanSkips = ['inTheFuture', 'tooOld', 'notEmployed'] as const;
export type ScanSkip = (typeof scanSkips)[number];

export const scanSkipLabels: Record<ScanSkip, Phrase> = {
  inTheFuture: {
    id: 'Waktunya belum tiba. Periksa jam mesin.',
    en: "Its time has not come yet. Check the machine's clock.",
  },
  tooOld: { id: `Sudah lebih dari ${OLDEST_SCAN_YEARS} tahun.`, en: `It is more than ${OLDEST_SCAN_YEARS} years old.` },
  notEmployed: { id: 'Di luar masa kerja karyawan.', en: 'It is outside the employment.' },
};

const MachineScan = z
  .object({
    /** The employee's `machinePin`. */
    pin: field.text(30).optional(),
    employeeId: field.id.optional(),
    /** With no offset, it is the time on the wall at the employee's work location. */
    at: z.iso.datetime({ local: true, offset: true }).max(35),
  })
  .refine(
    ({ pin, employeeId }) => (pin === undefined) !== (employeeId === undefined),
    saying({ id: 'Isi salah satu: pin atau employeeId.', en: 'Give either a pin or an employeeId.' }, 'pin'),
  );

export const scanOperations = {
  /** The direction comes from the shift. Sending the same scans again, in any order, adds nothing. */
  sendScans: operation({
    route: 'POST /machine-scans',
    summary: { id: 'Kirim absen dari mesin', en: 'Send clock records from a fingerprint or card machine' },
    access: 'attendance.manage',
    input: z.object({ scans: z.array(MachineScan).min(1).max(10_000) }),
    output: z.object({
      /** New clock records. Repeats, and scans between a day's first and last, make none. */
      added: z.int(),
      unknownPins: z.array(z.string()),
      skipped: z.array(z.object({ index: z.int(), cause: z.enum(scanSkips) })),
    }),
  }),
};
