import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Cuti tim', en: 'Team leave' },
  tabs: { calendar: { id: 'Kalender', en: 'Calendar' }, balances: { id: 'Saldo', en: 'Balances' } },
  countAway: (count: number) => ({ id: `${count} orang tidak di tempat`, en: `${count} away` }),
  nobodyAway: { id: 'Tidak ada yang cuti atau dinas luar.', en: 'Nobody is on leave or on a trip.' },
  nobody: { id: 'Belum ada karyawan', en: 'No employees yet' },
} satisfies Texts;
