import { formatDecimal, groupDigits } from '@cloud-hr/rules/money';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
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

const types: Record<string, Phrase> = {
  number: { id: 'Tulis dengan angka saja.', en: 'Enter a number.' },
  int: { id: 'Masukkan bilangan bulat.', en: 'Enter a whole number.' },
};

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/** Words a failed check, the same for a form's field and for the API. Needs the issue's input. */
export function describeIssue(issue: Issue): Phrase {
  if (issue.code === 'custom' && issue.params?.phrase && issue.input !== '') return issue.params.phrase as Phrase;
  if (issue.input === undefined || issue.input === null || issue.input === '') return required;
  if (issue.code === 'invalid_format') return formats[issue.format] ?? invalid;
  if (issue.code === 'invalid_type') return types[issue.expected] ?? invalid;
  if (issue.code === 'too_small') return atLeast(issue.origin, formatLimit(Number(issue.minimum)), issue.inclusive);
  if (issue.code === 'too_big') return atMost(issue.origin, formatLimit(Number(issue.maximum)));
  return invalid;
}

const formatLimit = (limit: number) =>
  Number.isInteger(limit) ? joinWordings([groupDigits(limit)]) : formatDecimal(limit, 7);

function atLeast(origin: string, limit: Phrase, inclusive = true): Phrase {
  if (origin === 'string') return { id: `Minimal ${limit.id} karakter.`, en: `Use at least ${limit.en} characters.` };
  if (origin === 'array') return { id: `Tambahkan minimal ${limit.id}.`, en: `Add at least ${limit.en}.` };
  if (!inclusive) return { id: `Harus lebih dari ${limit.id}.`, en: `Must be more than ${limit.en}.` };
  return { id: `Minimal ${limit.id}.`, en: `Must be at least ${limit.en}.` };
}

function atMost(origin: string, limit: Phrase): Phrase {
  if (origin === 'string') return { id: `Maksimal ${limit.id} karakter.`, en: `Use at most ${limit.en} characters.` };
  if (origin === 'array') return { id: `Maksimal ${limit.id} sekaligus.`, en: `At most ${limit.en} at a time.` };
  return { id: `Maksimal ${limit.id}.`, en: `Must be at most ${limit.en}.` };
}
