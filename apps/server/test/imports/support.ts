import { describeChanges } from '@cloud-hr/contract/imports';
import { say } from '@cloud-hr/rules/text';
import { readFileSync } from 'node:fs';
import { readSheet } from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { createCompany } from '../support/company';

export const sample = (name: string) => readFileSync(new URL(`samples/${name}`, import.meta.url), 'utf8');

const toCell = (value) => (value instanceof Date ? { value, type: Date, format: 'dd/mm/yyyy' } : value);

/** A workbook from the rows of each sheet, by its name. */
export async function workbook(sheets: Record<string, unknown[][]>) {
  const all = Object.entries(sheets).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(toCell)) }));
  return new File([await writeExcelFile(all).toBuffer()], 'data.xlsx');
}

export const rowsOf = async (file: File) => readSheet(Buffer.from(await file.arrayBuffer()));

/** Uploads a file or its text, and gives the input for a preview or a save. */
export async function upload(admin, kind: string, content: File | BlobPart, choices = {}) {
  const file = content instanceof File ? content : new File([content], 'data.csv');
  return { kind, ...(await admin.imports.upload({ file })), ...choices };
}

export const preview = async (admin, ...file) => admin.imports.preview(await upload(admin, ...file));

export const problemsIn = ({ problems }) =>
  problems.map(
    ({ severity, column, examples, message }) =>
      `${severity} [${say(column ?? '', 'en')}] ${examples.map(({ row }) => row)}: ${message.en}`,
  );

export const changesIn = ({ rows }) =>
  rows.map(({ outcome, subject, changes }) => `${outcome} ${say(subject, 'en')}: ${describeChanges(changes).en}`);

export async function load(admin, ...file) {
  const request = await upload(admin, ...file);
  const seen = await admin.imports.preview(request);
  const open = [problemsIn(seen), seen.columns.filter(({ doubt }) => doubt), seen.questions.map(({ text }) => text)];
  if (!seen.isReady) throw new Error(JSON.stringify(open));
  return admin.imports.save({ ...request, expected: seen.counts });
}

const shift = (name, start, end) => ({ name, start, end, breakMinutes: 60, lateToleranceMinutes: 0 });

/** A company with the three people, and the components, leave types and shifts, that the samples name. */
export async function createSampleCompany(server) {
  const company = await createCompany(server);
  const { admin } = company;
  await admin.leave.addStandardTypes({});
  await admin.compensation.createComponent({ name: 'Tunjangan jabatan', kind: 'earning', source: 'fixed' });
  await admin.compensation.createComponent({ name: 'Uang makan', kind: 'earning', source: 'attendance' });
  await admin.compensation.createComponent({ name: 'Potongan koperasi', kind: 'deduction', source: 'manual' });
  const cycle = [shift('Pagi', '07:00', '15:00'), shift('Malam', '23:00', '07:00'), null];
  await admin.calendar.createSchedule({ name: 'Bergilir', daysPerWeek: 5, cycle });
  await load(admin, 'employees', sample('employees.csv'));
  const [budi, siti, yohanes] = (await admin.employees.list({})).items.map(({ id }) => id);
  return { ...company, budi, siti, yohanes };
}
