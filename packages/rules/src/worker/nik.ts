export interface NikFacts {
  sex: 'male' | 'female';
  birthDay: number;
  birthMonth: number;
  birthYearLastTwo: number;
}

const ADDED_TO_A_WOMANS_DAY = 40;

/**
 * What a NIK says of its holder (PP 40/2019 Pasal 31), or null when it is not 16 digits.
 * Real cards carry wrong dates, so a mismatch deserves a warning and no refusal.
 */
export function readNik(nik: string): NikFacts | null {
  if (!/^\d{16}$/.test(nik)) return null;
  const day = Number(nik.slice(6, 8));
  const female = day > ADDED_TO_A_WOMANS_DAY;
  return {
    sex: female ? 'female' : 'male',
    birthDay: female ? day - ADDED_TO_A_WOMANS_DAY : day,
    birthMonth: Number(nik.slice(8, 10)),
    birthYearLastTwo: Number(nik.slice(10, 12)),
  };
}
