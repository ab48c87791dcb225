import { closing } from '@cloud-hr/contract/closing';
import { runLabels, totalLabels } from '@cloud-hr/contract/payroll';
import { sumBy } from '@cloud-hr/rules/lists';
import { runKindLabels, type SlipSection } from '@cloud-hr/rules/payroll';
import { formatPtkp } from '@cloud-hr/rules/taxpayer';
import { say, type Wording } from '@cloud-hr/rules/text';
import type { Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { visibleTo } from '#modules/employees';
import { implement, type Scope } from '#pipeline';
import { writeSheet, type SheetColumn } from '#platform/sheets';
import { readNamedComponents } from './components';

function readSlips(scope: Scope, period: Period) {
  const amounts = sql<Record<string, number> | null>`(
    select json_object_agg(key, amount) from (
      select (line ->> 'section') || ' ' || (line ->> 'componentId') as key, sum((line -> 'amount')::bigint) as amount
      from jsonb_array_elements(lines) line group by 1
    ) sums)`;
  return scope.db
    .selectFrom('lockedPayslips')
    .innerJoin('employees', 'employees.id', 'employeeId')
    .select(['payee', 'recipient', 'nik', 'npwp', 'kind', 'payDate', amounts.as('amounts')])
    .select(['gross', 'deductions', 'net', 'taxableGross', 'employerCost'])
    .where(visibleTo(scope, 'payroll', 'employees.id'))
    .where('period', '=', period)
    .orderBy('lockOrder')
    .orderBy('searchText')
    .execute();
}

type Slip = Awaited<ReturnType<typeof readSlips>>[number];

interface Column {
  title: Wording;
  kind: SheetColumn['kind'];
  value(slip: Slip): Wording | number | null;
}

const identity: Column[] = [
  { title: { id: 'Nomor karyawan', en: 'Employee number' }, kind: 'text', value: ({ payee }) => payee.number },
  { title: { id: 'Nama', en: 'Name' }, kind: 'text', value: ({ payee }) => payee.fullName },
  { title: 'NIK', kind: 'text', value: ({ nik }) => nik },
  { title: 'NPWP', kind: 'text', value: ({ npwp }) => npwp },
  { title: 'PTKP', kind: 'text', value: ({ recipient }) => formatPtkp(recipient.ptkpStatus) },
  { title: 'Unit', kind: 'text', value: ({ payee }) => payee.orgUnitName },
  { title: { id: 'Jabatan', en: 'Position' }, kind: 'text', value: ({ payee }) => payee.positionTitle },
  { title: { id: 'Nomor rekening', en: 'Account number' }, kind: 'text', value: ({ payee }) => payee.bankAccount },
  { title: { id: 'Penggajian', en: 'Run' }, kind: 'text', value: ({ kind }) => runKindLabels[kind] },
  { title: runLabels.payDate, kind: 'date', value: ({ payDate }) => payDate },
];

const total = (figure: 'gross' | 'deductions' | 'net' | 'taxableGross' | 'employerCost'): Column => ({
  title: totalLabels[figure],
  kind: 'money',
  value: (slip) => slip[figure],
});

export const registerHandlers = implement(closing, {
  async downloadRegister(scope, { period, format, language }) {
    const slips = await readSlips(scope, period);
    const components = await readNamedComponents(scope);
    const used = new Set(slips.flatMap(({ amounts }) => Object.keys(amounts ?? {})));
    const linesIn = (section: SlipSection) =>
      components
        .filter(({ id }) => used.has(`${section} ${id}`))
        .map(({ id, label }): Column => ({
          title: label,
          kind: 'money',
          value: ({ amounts }) => amounts?.[`${section} ${id}`] ?? 0,
        }));
    const columns = [
      identity,
      [...linesIn('earning'), total('gross')],
      [...linesIn('deduction'), total('deductions')],
      [...linesIn('tax'), total('net')],
      [...linesIn('benefit'), total('employerCost'), total('taxableGross')],
    ].flat();

    const rows = slips.map((slip) =>
      columns
        .map(({ value }) => value(slip))
        .map((cell) => (cell === null || typeof cell === 'number' ? cell : say(cell, language))),
    );
    const totals = columns.map(({ kind }, n) => (kind === 'money' ? sumBy(rows, (row) => Number(row[n])) : null));
    return writeSheet(scope.services.workers, {
      title: `${say({ id: 'Rekap gaji', en: 'Payroll register' }, language)} ${period}`,
      format,
      columns: columns.map(({ title, kind }) => ({ title: say(title, language), kind })),
      rows: [...rows, ['Total', ...totals.slice(1)]],
    });
  },
});
