import { formatDate, formatDateRange, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { area, byId, endsAfterStart, field, noInput, operation, refusal, shown } from '../core';
import { Layout, LegalRow, LegalTableSummary, LegalValue } from './tables';

export * from './figures';
export * from './tables';

const table = field.text(40).meta({ examples: ['jpWageCap'] });

const rowDetails = { from: field.date, to: field.optional(field.date), value: LegalValue, source: field.text(200) };

export const lawRefusals = {
  gap: refusal('law.gap', (gap: DateRange) => ({
    id: `Perubahan ini membuat ${formatDateRange(gap).id} tanpa angka. Setiap hari harus tercakup.`,
    en: `This would leave ${formatDateRange(gap).en} without a figure. Every day must be covered.`,
  })),
  overlap: refusal(
    'law.overlap',
    ({ from }: { from: LocalDate }) => ({
      id: `Bertumpang tindih dengan perubahan Anda mulai ${formatDate(from).id}. Akhiri sebelum tanggal itu, atau ubah baris tersebut.`,
      en: `This overlaps your change from ${formatDate(from).en}. End it before that day, or edit that row.`,
    }),
    { status: 409 },
  ),
  nothingToCarry: refusal('law.nothingToCarry', {
    id: 'Angka di tabel ini tidak akan segera berakhir.',
    en: 'The figure in this table is not about to lapse.',
  }),
};

export const law = area('law', {
  listTables: operation({
    route: 'GET /legal-tables',
    summary: { id: 'Daftar tabel peraturan', en: 'List the legal tables' },
    access: 'payroll.read',
    input: noInput,
    output: z.array(LegalTableSummary),
  }),
  getTable: operation({
    route: 'GET /legal-tables/{table}',
    summary: { id: 'Lihat tabel peraturan', en: 'Read a legal table, with the shape that its values take' },
    access: 'payroll.read',
    input: z.object({ table }),
    output: LegalTableSummary.extend({ layout: Layout, rows: z.array(LegalRow) }),
  }),
  addRow: operation({
    route: 'POST /legal-tables/{table}/rows',
    summary: { id: 'Ubah tabel peraturan mulai suatu tanggal', en: 'Change a legal table from a date' },
    access: 'payroll.manage',
    input: z.object({ table, ...rowDetails }).refine(...endsAfterStart),
    output: shown.created,
  }),
  updateRow: operation({
    route: 'PUT /legal-rows/{id}',
    summary: { id: 'Ubah baris tabel peraturan', en: "Edit one of the company's rows in a legal table" },
    access: 'payroll.manage',
    input: z.object({ id: field.id, revision: field.revision, ...rowDetails }).refine(...endsAfterStart),
    output: shown.nothing,
  }),
  deleteRow: operation({
    route: 'DELETE /legal-rows/{id}',
    summary: { id: 'Hapus baris tabel peraturan', en: "Delete one of the company's rows in a legal table" },
    access: 'payroll.manage',
    input: byId,
    output: shown.nothing,
  }),
  carryOn: operation({
    route: 'POST /legal-tables/{table}/provisional-rows',
    summary: { id: 'Pakai angka terakhir untuk sementara', en: 'Carry a lapsing figure on for a year, as provisional' },
    access: 'payroll.manage',
    input: z.object({ table }),
    output: shown.created,
  }),
  getYear: operation({
    route: 'GET /tax-years/{year}/confirmation',
    summary: { id: 'Lihat konfirmasi tabel suatu tahun', en: "See whether a tax year's tables are confirmed" },
    access: 'payroll.read',
    input: z.object({ year: field.year }),
    output: z.object({ confirmed: z.object({ on: shown.date, by: z.string() }).nullable() }),
  }),
  confirmYear: operation({
    route: 'PUT /tax-years/{year}/confirmation',
    summary: { id: 'Konfirmasi tabel suatu tahun pajak', en: "Confirm a tax year's tables" },
    access: 'payroll.manage',
    input: z.object({ year: field.year }),
    output: shown.nothing,
  }),
});
