import type { Phrase } from '@cloud-hr/rules/text';
import type { Permission } from '../core';

export const savedKinds = ['employees', 'pay', 'inputs', 'leave', 'loans', 'opening', 'roster', 'scans'] as const;
export type SavedKind = (typeof savedKinds)[number];

/** A parallel run is read like the others, and then compared instead of saved. */
export const importKinds = [...savedKinds, 'parallel'] as const;
export type ImportKind = (typeof importKinds)[number];

export const importKindLabels: Record<ImportKind, Phrase> = {
  employees: { id: 'Karyawan', en: 'Employees' },
  pay: { id: 'Gaji dan tunjangan', en: 'Pay per person' },
  inputs: { id: 'Input manual penggajian', en: 'Manual payroll inputs' },
  leave: { id: 'Saldo awal cuti', en: 'Opening leave balances' },
  loans: { id: 'Pinjaman', en: 'Loans' },
  opening: { id: 'Gaji dan pajak bulan sebelumnya', en: 'Earlier months of pay and tax' },
  roster: { id: 'Roster', en: 'Roster' },
  scans: { id: 'Log mesin sidik jari', en: 'Fingerprint machine log' },
  parallel: { id: 'Uji paralel', en: 'Parallel run' },
};

/** Beside `imports.run`: what the forms for the same data need. */
export const importNeeds: Record<ImportKind, readonly Permission[]> = {
  employees: ['employees.manage', 'organization.manage', 'pay.read', 'pay.manage'],
  pay: ['pay.read', 'pay.manage'],
  inputs: ['payroll.read', 'payroll.manage'],
  leave: ['requests.read', 'requests.manage'],
  loans: ['payroll.read', 'payroll.manage'],
  opening: ['payroll.read', 'payroll.manage'],
  roster: ['calendar.manage'],
  scans: ['attendance.manage'],
  parallel: ['payroll.read'],
};

export const MAX_IMPORT_MEGABYTES = 30;

const [ONE_ROW_EACH, MANY_ROWS_EACH] = [50_000, 600_000];

export const maxImportRows: Record<ImportKind, number> = {
  employees: ONE_ROW_EACH,
  pay: ONE_ROW_EACH,
  inputs: ONE_ROW_EACH,
  leave: ONE_ROW_EACH,
  loans: ONE_ROW_EACH,
  opening: MANY_ROWS_EACH,
  roster: ONE_ROW_EACH,
  scans: MANY_ROWS_EACH,
  parallel: ONE_ROW_EACH,
};
