import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createCompany, setUpServer } from '../support';

const server = setUpServer();

const table = {
  title: 'Karyawan',
  columns: [
    { title: 'Nama', kind: 'text' },
    { title: 'NIK', kind: 'text' },
    { title: 'Gaji', kind: 'money' },
    { title: 'Masuk', kind: 'date' },
  ],
  rows: [['=André <&>, S.E.', '0171000101900001', -5_173_000, '2026-11-02']],
};

test('a workbook keeps text as text, with every digit', async () => {
  const { admin } = await createCompany(server);
  const file = await admin.reports.exportTable({ ...table, format: 'xlsx' });
  const [, row] = await readSheet(Buffer.from(await file.arrayBuffer()));
  expect(row).toEqual(['=André <&>, S.E.', '0171000101900001', -5_173_000, new Date('2026-11-02')]);
});

test('in CSV a name is never a formula, and a negative amount is still a number', async () => {
  const { admin } = await createCompany(server);
  const file = await admin.reports.exportTable({ ...table, format: 'csv' });
  expect((await file.text()).split('\r\n')[1]).toBe(`"'=André <&>, S.E.",0171000101900001,-5173000,2026-11-02`);
});
