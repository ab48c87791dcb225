import type { Refusal } from '@cloud-hr/contract/core';
import { slipRefusals, type DueSlip } from '@cloud-hr/contract/tax';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Texts } from '@cloud-hr/rules/text';
import { yearOf, type Period } from '@cloud-hr/rules/time';

const text = {
  payroll: { id: 'Buka penggajian', en: 'Open payroll' },
  correction: { id: 'Buat penggajian koreksi', en: 'Make a correction run' },
  opening: { id: 'Lihat saldo awal', en: 'See opening figures' },
  tables: { id: 'Buka tabel peraturan', en: 'Open legal tables' },
} satisfies Texts;

/** Why a slip cannot be made yet. */
export type Obstacle =
  | { kind: 'monthNotLocked' | 'noTables' | 'taxedOtherwise'; period: Period }
  | { kind: 'notSettled'; period: Period; due: Rupiah; withheld: Rupiah };

export function refusalFor(obstacle: Obstacle): Refusal {
  const { period } = obstacle;
  switch (obstacle.kind) {
    case 'monthNotLocked':
    case 'taxedOtherwise':
      return slipRefusals[obstacle.kind]({ period });
    case 'noTables':
      return slipRefusals.noTables({ year: yearOf(period) });
    case 'notSettled':
      return slipRefusals.notSettled({ period, due: obstacle.due, withheld: obstacle.withheld });
  }
}

export const correctionRunPath = (period: Period, employeeId?: string): string =>
  `/payroll?new=correction&period=${period}${employeeId ? `&employeeId=${employeeId}` : ''}`;

export const openingPath = (period: Period, employeeId: string): string =>
  `/payroll-setup/opening/${employeeId}?year=${yearOf(period)}`;

type Remedy = DueSlip['remedies'][number];

/** The screens where it is put right, the likeliest first. */
export function remediesFor({ kind, period }: Obstacle, employeeId: string): [Remedy, ...Remedy[]] {
  const correction = { label: text.correction, path: correctionRunPath(period, employeeId) };
  const opening = { label: text.opening, path: openingPath(period, employeeId) };
  switch (kind) {
    case 'monthNotLocked':
      return [{ label: text.payroll, path: '/payroll' }, opening];
    case 'noTables':
      return [{ label: text.tables, path: '/settings/legal-tables' }];
    case 'taxedOtherwise':
      return [correction];
    case 'notSettled':
      return [correction, opening];
  }
}
