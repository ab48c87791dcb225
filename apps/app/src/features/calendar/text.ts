import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Jadwal kerja', en: 'Schedules' },
  tabs: {
    schedules: { id: 'Jadwal', en: 'Schedules' },
    assignments: { id: 'Penugasan', en: 'Assignments' },
    roster: { id: 'Roster', en: 'Roster' },
    holidays: { id: 'Hari libur', en: 'Holidays' },
  },
  mine: { id: 'Jadwal saya', en: 'My schedule' },
  shifts: { id: 'Sif bulan ini', en: 'Shifts this month' },
  changed: { id: 'Diubah di roster', en: 'Changed on the roster' },
  nextDay: { id: 'Selesai keesokan harinya', en: 'Ends the next day' },
} satisfies Texts;
