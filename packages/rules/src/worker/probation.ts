import type { Phrase, Texts } from '../text';
import { addMonths, type LocalDate } from '../time';

const MAX_PROBATION_MONTHS = 3;

const text = {
  onContract: {
    id: 'PKWT tidak boleh memakai masa percobaan (UU 27/2026 Pasal 85–87).',
    en: 'A fixed-term contract may not have probation (UU 27/2026 Pasal 85–87).',
  },
  tooLong: {
    id: `Masa percobaan paling lama ${MAX_PROBATION_MONTHS} bulan (UU 27/2026 Pasal 92).`,
    en: `Probation may last ${MAX_PROBATION_MONTHS} months at most (UU 27/2026 Pasal 92).`,
  },
} satisfies Texts;

export function probationWarnings(job: {
  joinDate: LocalDate;
  probationEnd: LocalDate | null;
  isOnContract: boolean;
}): Phrase[] {
  if (!job.probationEnd) return [];
  if (job.isOnContract) return [text.onContract];
  return job.probationEnd >= addMonths(job.joinDate, MAX_PROBATION_MONTHS) ? [text.tooLong] : [];
}
