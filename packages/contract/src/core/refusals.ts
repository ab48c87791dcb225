import { plural } from '@cloud-hr/rules/text';
import type { z } from 'zod';
import { describeIssue } from './problems';
import { Refusal, refusal } from './refusal';

/** The refusals that any operation can give. */
export const refusals = {
  unauthorized: refusal('unauthorized', { id: 'Silakan masuk kembali.', en: 'Please sign in again.' }, { status: 401 }),
  forbidden: refusal(
    'forbidden',
    { id: 'Peran Anda tidak mengizinkan tindakan ini.', en: 'Your role does not allow this.' },
    { status: 403 },
  ),
  /** Also for a record that exists but is not the caller's to see. */
  notFound: refusal(
    'notFound',
    { id: 'Data ini tidak ditemukan. Mungkin sudah dihapus.', en: 'This was not found. It may have been removed.' },
    { status: 404 },
  ),
  invalidInput: refusal(
    'invalidInput',
    { id: 'Ada isian yang belum benar.', en: 'Some of the input is not valid.' },
    { status: 400 },
  ),
  malformed: refusal(
    'malformed',
    {
      id: 'Permintaan tidak terbaca. Kirim JSON, atau multipart untuk berkas.',
      en: 'The request could not be read. Send JSON, or multipart for a file.',
    },
    { status: 400 },
  ),
  tooLarge: refusal('tooLarge', { id: 'Kiriman terlalu besar.', en: 'The request is too large.' }, { status: 413 }),
  tooManyRows: refusal('tooManyRows', {
    id: 'Barisnya terlalu banyak untuk diekspor. Persempit daftar dengan filter atau pencarian.',
    en: 'There are too many rows to export. Narrow the list with a filter or a search.',
  }),
  duplicate: refusal('duplicate', { id: 'Data yang sama sudah ada.', en: 'This already exists.' }, { status: 409 }),
  inUse: refusal(
    'inUse',
    { id: 'Data ini masih dipakai, jadi tidak dapat dihapus.', en: 'This is still in use, so it cannot be removed.' },
    { status: 409 },
  ),
  editedElsewhere: refusal(
    'editedElsewhere',
    {
      id: 'Orang lain baru saja mengubah data ini. Perubahan Anda belum disimpan.',
      en: 'Someone else has just changed this. Your changes are not saved yet.',
    },
    { status: 409 },
  ),
  collided: refusal(
    'collided',
    {
      id: 'Ada perubahan lain pada saat yang sama. Coba lagi.',
      en: 'Another change came at the same time. Try again.',
    },
    { status: 409 },
  ),
  tooManyAttempts: refusal(
    'tooManyAttempts',
    ({ retryAfterSeconds }: { retryAfterSeconds: number }) => ({
      id: `Terlalu banyak percobaan. Coba lagi dalam ${Math.ceil(retryAfterSeconds / 60)} menit.`,
      en: `Too many attempts. Try again in ${plural(Math.ceil(retryAfterSeconds / 60), 'minute')}.`,
    }),
    { status: 429 },
  ),
  serverError: refusal(
    'serverError',
    { id: 'Terjadi gangguan di server. Coba lagi.', en: 'Something went wrong on the server. Try again.' },
    { status: 500 },
  ),
};

const MAX_PROBLEMS = 100;

export function refuseIssues(issues: readonly z.core.$ZodIssue[]): Refusal {
  const problems = issues
    .slice(0, MAX_PROBLEMS)
    .map((issue) => ({ field: issue.path.join('.'), message: describeIssue(issue) }));
  return new Refusal({ ...refusals.invalidInput().body, problems });
}
