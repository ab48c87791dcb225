import type { Phrase, Texts } from '../text';
import { dateOf, dayOf, monthOf, type LocalDate } from '../time';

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

const nikText = {
  impossibleDate: {
    id: 'Digit ke-7 sampai ke-12 NIK ini bukan tanggal lahir. Cocokkan dengan KTP.',
    en: 'Digits 7 to 12 of this NIK are not a date of birth. Check it against the KTP.',
  },
  otherBirthDate: {
    id: 'Tanggal lahir berbeda dari yang tertulis dalam NIK. Cocokkan dengan KTP.',
    en: 'The date of birth differs from the one in the NIK. Check both against the KTP.',
  },
  otherSex: {
    id: 'Jenis kelamin berbeda dari yang tertulis dalam NIK. Cocokkan dengan KTP.',
    en: 'The sex differs from the one in the NIK. Check both against the KTP.',
  },
} satisfies Texts;

export function nikWarnings(person: {
  nik?: string | null;
  birthDate?: LocalDate | null;
  sex?: NikFacts['sex'] | null;
}): Phrase[] {
  const facts = readNik(person.nik ?? '');
  if (!facts) return [];
  // A NIK has no century. The 2000s have every leap day that the 1900s have.
  const born = dateOf(2000 + facts.birthYearLastTwo, facts.birthMonth, facts.birthDay);
  if (dayOf(born) !== facts.birthDay || monthOf(born) !== facts.birthMonth) return [nikText.impossibleDate];
  return [
    ...(person.birthDate && person.birthDate.slice(2) !== born.slice(2) ? [nikText.otherBirthDate] : []),
    ...(person.sex && person.sex !== facts.sex ? [nikText.otherSex] : []),
  ];
}
