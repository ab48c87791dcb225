import type { Dated } from '../law';
import { covers, DAWN, type LocalDate } from '../time';

const chargedToAnnualLeave: readonly Dated<boolean>[] = [
  { from: DAWN, to: '2026-10-27', value: true, source: 'SKB 3 Menteri, libur nasional dan cuti bersama' },
  { from: '2026-10-28', to: null, value: false, source: 'UU 27/2026 Pasal 118(6)' },
];

export function cutiBersamaCostsAnnualLeave(date: LocalDate): boolean {
  return chargedToAnnualLeave.some((row) => row.value && covers(row, date));
}
