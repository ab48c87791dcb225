import { groupDigits } from '@cloud-hr/rules/money';
import type { Phrase } from '@cloud-hr/rules/text';
import type { z } from 'zod';

/** Gives a refinement its own message: `z.string().refine(isShort, saying({ id, en }))`. */
export function saying(phrase: Phrase, field?: string) {
  return { params: { phrase }, ...(field && { path: field.split('.') }) };
}

const required: Phrase = { id: 'Wajib diisi.', en: 'This is required.' };
const invalid: Phrase = { id: 'Isian ini tidak valid.', en: 'This is not a valid value.' };

const formats: Record<string, Phrase> = {
  email: { id: 'Masukkan alamat e-mail yang benar.', en: 'Enter a valid e-mail address.' },
  url: { id: 'Masukkan alamat web yang benar.', en: 'Enter a valid web address.' },
  date: { id: 'Masukkan tanggal yang benar.', en: 'Enter a real date.' },
  time: { id: 'Masukkan jam yang benar.', en: 'Enter a real time.' },
  datetime: { id: 'Masukkan tanggal dan jam yang benar.', en: 'Enter a real date and time.' },
};

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/** Words a failed check, the same for a form's field and for the API. Needs the issue's input. */
export function describeIssue(issue: Issue): Phrase {
  if (issue.code === 'custom' && issue.params?.phrase && issue.input !== '') return issue.params.phrase as Phrase;
  if (issue.input === undefined || issue.input === null || issue.input === '') return required;
  if (issue.code === 'invalid_format') return formats[issue.format] ?? invalid;
  if (issue.code === 'too_small') return atLeast(issue.origin, groupDigits(Number(issue.minimum)), issue.inclusive);
  if (issue.code === 'too_big') return atMost(issue.origin, groupDigits(Number(issue.maximum)));
  return invalid;
}

function atLeast(origin: string, limit: string, inclusive = true): Phrase {
  if (origin === 'string') return { id: `Minimal ${limit} karakter.`, en: `Use at least ${limit} characters.` };
  if (origin === 'array') return { id: `Tambahkan minimal ${limit}.`, en: `Add at least ${limit}.` };
  if (!inclusive) return { id: `Harus lebih dari ${limit}.`, en: `Must be more than ${limit}.` };
  return { id: `Minimal ${limit}.`, en: `Must be at least ${limit}.` };
}

function atMost(origin: string, limit: string): Phrase {
  if (origin === 'string') return { id: `Maksimal ${limit} karakter.`, en: `Use at most ${limit} characters.` };
  if (origin === 'array') return { id: `Maksimal ${limit} sekaligus.`, en: `At most ${limit} at a time.` };
  return { id: `Maksimal ${limit}.`, en: `Must be at most ${limit}.` };
}
