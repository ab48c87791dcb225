import { timeZones } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { saying } from './problems';
import { hasPlausibleYear, MAX_AMOUNT, PERIOD_FORMAT, YEARS } from './values';

const MEGABYTE = 1024 * 1024;

const plausibleYear = saying({ id: 'Tahun harus antara 1900 dan 2099.', en: 'The year must be from 1900 to 2099.' });

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const storable = (text: string) => !text.includes('\0') && !/\p{Cs}/u.test(text);
const unstorable = saying({
  id: 'Berisi karakter yang tidak dapat disimpan.',
  en: 'A character here cannot be stored.',
});

const text = (maxLength: number) => z.string().trim().min(1).max(maxLength).refine(storable, unstorable);

/** Kept exactly as it is sent, spaces included. */
const verbatim = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine(storable, { ...unstorable, abort: true });

/** More than any phone number, account number or moment takes, with all its punctuation. */
const MAX_CODE_LENGTH = 64;

const record = <Value extends z.ZodType>(key: z.ZodType<string, string>, value: Value, max: number) =>
  z
    .record(key, value)
    .refine(
      (entries) => Object.keys(entries).length <= max,
      saying({ id: `Maksimal ${max} sekaligus.`, en: `At most ${max} at a time.` }),
    )
    .meta({ maxProperties: max });

/** A run of digits, kept as text for its leading zeros. Dots, dashes and spaces are dropped. */
const digits = (min: number, max: number, message: Parameters<typeof saying>[0]) =>
  z
    .string()
    .max(MAX_CODE_LENGTH)
    .overwrite((value) => value.replace(/[\s.-]/g, ''))
    .refine((value) => /^\d+$/.test(value) && value.length >= min && value.length <= max, saying(message));

const date = z.iso.date().refine(hasPlausibleYear, plausibleYear);

/** What a caller may send. Forms and the server check with the same schemas. */
export const field = {
  id: z.uuid().toLowerCase(),
  /** The `revision` last read, so that an edit never overwrites one it has not seen. */
  revision: z.int32().min(0),
  text,
  verbatim,
  name: text(120),
  note: text(2000),
  search: z.string().trim().max(120).refine(storable, unstorable).optional(),
  email: z.string().trim().toLowerCase().max(254).check(z.email()),
  /** Kept in international form: `0812-3456-7890` becomes `+6281234567890`. */
  phone: z
    .string()
    .max(MAX_CODE_LENGTH)
    .overwrite((value) => value.replace(/[\s().-]/g, '').replace(/^(\+?620?|0)/, '+62'))
    .refine(
      (value) => /^\+\d{8,15}$/.test(value),
      saying({ id: 'Masukkan nomor seperti 0812 3456 7890.', en: 'Enter a number like 0812 3456 7890.' }),
    ),
  digits,
  nik: digits(16, 16, { id: 'NIK harus 16 digit.', en: 'A NIK has 16 digits.' }),
  npwp: digits(15, 16, { id: 'NPWP harus 15 atau 16 digit.', en: 'An NPWP has 15 or 16 digits.' }),
  rupiah: z.int().min(0).max(MAX_AMOUNT),
  signedRupiah: z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT),
  date,
  time: z.iso.time({ precision: -1 }),
  instant: z.iso
    .datetime({ offset: true, abort: true })
    .max(MAX_CODE_LENGTH)
    .refine(hasPlausibleYear, plausibleYear)
    .overwrite((value) => new Date(value).toISOString()),
  period: z.string().regex(PERIOD_FORMAT).refine(hasPlausibleYear, plausibleYear),
  year: z.int().min(YEARS.first).max(YEARS.last),
  timeZone: z.enum(timeZones),
  record,
  /** May be left out or null, and is then null. */
  optional: <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null as never),
  /** Sent as multipart, which drops null fields and empty lists beside it. Most forms take an upload's id. */
  file: (megabytes: number) =>
    z
      .file()
      .refine(
        (file) => file.size <= megabytes * MEGABYTE,
        saying({ id: `Ukuran berkas maksimal ${megabytes} MB.`, en: `A file can be at most ${megabytes} MB.` }),
      ),
};

/** For an input with `from` and `to`: `z.object({...}).refine(...endsAfterStart)`. */
export const endsAfterStart = [
  ({ from, to }: { from: string; to: string | null }) => to === null || from <= to,
  saying({ id: 'Tanggal selesai mendahului tanggal mulai.', en: 'The end comes before the start.' }, 'to'),
] as const;

const phrase = z.object({ id: z.string(), en: z.string() });

/** What the server sends. These describe and strip, but run no costly check on thousands of rows. */
export const shown = {
  id: z.string().meta({ format: 'uuid' }),
  date: z.string().meta({ format: 'date' }),
  instant: z.string().meta({ format: 'date-time' }),
  period: z.string().meta({ examples: ['2027-01'] }),
  rupiah: z.int(),
  phrase,
  wording: z.union([z.string(), phrase]),
  created: z.object({ id: z.string().meta({ format: 'uuid' }) }),
  download: z.file(),
  nothing: z.void(),
};

export const noInput = z.object({}).optional();
export const byId = z.object({ id: field.id });
