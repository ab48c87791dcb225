import type { LocalDate } from '../time';
import type { Holiday } from './holidays';
import { occasionNames, thrReligions, type Occasion } from './occasions';

interface Decree {
  source: string;
  national: Record<string, Occasion>;
  cutiBersama: Record<string, Occasion>;
}

// Three ministers fix these dates each year; they cannot be computed. Those of 2025 and 2026 come from the open
// data set at github.com/vacanza/holidays, and those of 2027 from transcriptions of the notice on setneg.go.id.
const decrees: Decree[] = [
  {
    source: 'SKB 3 Menteri, libur nasional dan cuti bersama 2025, beserta perubahannya',
    national: {
      '2025-01-01': 'tahunBaru',
      '2025-01-27': 'israMikraj',
      '2025-01-29': 'imlek',
      '2025-03-29': 'nyepi',
      '2025-03-31': 'idulFitri',
      '2025-04-01': 'idulFitriKedua',
      '2025-04-18': 'wafatYesus',
      '2025-04-20': 'paskah',
      '2025-05-01': 'hariBuruh',
      '2025-05-12': 'waisak',
      '2025-05-29': 'kenaikanYesus',
      '2025-06-01': 'pancasila',
      '2025-06-06': 'idulAdha',
      '2025-06-27': 'muharam',
      '2025-08-17': 'kemerdekaan',
      '2025-09-05': 'maulid',
      '2025-12-25': 'natal',
    },
    cutiBersama: {
      '2025-01-28': 'imlek',
      '2025-03-28': 'nyepi',
      '2025-04-02': 'idulFitri',
      '2025-04-03': 'idulFitri',
      '2025-04-04': 'idulFitri',
      '2025-04-07': 'idulFitri',
      '2025-05-13': 'waisak',
      '2025-05-30': 'kenaikanYesus',
      '2025-06-09': 'idulAdha',
      '2025-08-18': 'kemerdekaan',
      '2025-12-26': 'natal',
    },
  },
  {
    source: 'SKB 3 Menteri, libur nasional dan cuti bersama 2026',
    national: {
      '2026-01-01': 'tahunBaru',
      '2026-01-16': 'israMikraj',
      '2026-02-17': 'imlek',
      '2026-03-19': 'nyepi',
      '2026-03-21': 'idulFitri',
      '2026-03-22': 'idulFitriKedua',
      '2026-04-03': 'wafatYesus',
      '2026-04-05': 'paskah',
      '2026-05-01': 'hariBuruh',
      '2026-05-14': 'kenaikanYesus',
      '2026-05-27': 'idulAdha',
      '2026-05-31': 'waisak',
      '2026-06-01': 'pancasila',
      '2026-06-16': 'muharam',
      '2026-08-17': 'kemerdekaan',
      '2026-08-25': 'maulid',
      '2026-12-25': 'natal',
    },
    cutiBersama: {
      '2026-02-16': 'imlek',
      '2026-03-18': 'nyepi',
      '2026-03-20': 'idulFitri',
      '2026-03-23': 'idulFitri',
      '2026-03-24': 'idulFitri',
      '2026-05-15': 'kenaikanYesus',
      '2026-05-28': 'idulAdha',
      '2026-12-24': 'natal',
    },
  },
  {
    source: 'SKB 3 Menteri No. 1205, 3 dan 2 Tahun 2026',
    national: {
      '2027-01-01': 'tahunBaru',
      '2027-01-05': 'israMikraj',
      '2027-02-06': 'imlek',
      '2027-03-08': 'nyepi',
      '2027-03-10': 'idulFitri',
      '2027-03-11': 'idulFitriKedua',
      '2027-03-26': 'wafatYesus',
      '2027-03-28': 'paskah',
      '2027-05-01': 'hariBuruh',
      '2027-05-06': 'kenaikanYesus',
      '2027-05-17': 'idulAdha',
      '2027-05-20': 'waisak',
      '2027-06-01': 'pancasila',
      '2027-06-06': 'muharam',
      '2027-08-15': 'maulid',
      '2027-08-17': 'kemerdekaan',
      '2027-12-25': 'natal',
      '2027-12-26': 'israMikraj',
    },
    cutiBersama: {
      '2027-02-05': 'imlek',
      '2027-03-09': 'idulFitri',
      '2027-03-12': 'idulFitri',
      '2027-03-15': 'idulFitri',
      '2027-03-25': 'wafatYesus',
      '2027-05-18': 'idulAdha',
      '2027-05-19': 'waisak',
      '2027-12-24': 'natal',
    },
  },
];

function nationalHoliday(date: LocalDate, occasion: Occasion, source: string): Holiday {
  return { date, kind: 'national', name: occasionNames[occasion], thrFor: thrReligions[occasion] ?? [], source };
}

function cutiBersamaDay(date: LocalDate, occasion: Occasion, source: string): Holiday {
  const { id, en } = occasionNames[occasion];
  const name = { id: `Cuti bersama ${id}`, en: `Collective leave for ${en}` };
  return { date, kind: 'cutiBersama', name, thrFor: [], source };
}

/** National holidays and cuti bersama, in date order. */
export const shippedHolidays: readonly Holiday[] = decrees
  .flatMap(({ source, national, cutiBersama }) => [
    ...Object.entries(national).map(([date, occasion]) => nationalHoliday(date, occasion, source)),
    ...Object.entries(cutiBersama).map(([date, occasion]) => cutiBersamaDay(date, occasion, source)),
  ])
  .sort((a, b) => a.date.localeCompare(b.date));
