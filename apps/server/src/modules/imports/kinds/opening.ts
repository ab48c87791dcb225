import {
  compensation,
  openingFigures,
  openingLabels,
  openingRefusals,
  type OpeningFigure,
} from '@cloud-hr/contract/compensation';
import { field as schemas } from '@cloud-hr/contract/core';
import { indexBy, sumBy, unique } from '@cloud-hr/rules/lists';
import { incomeLines } from '@cloud-hr/rules/taxpayer';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatPeriod, yearOf, type Period } from '@cloud-hr/rules/time';
import { auditMonth, checkOpeningMonth, saveOpeningMonths, type NewOpeningMonth } from '#modules/compensation';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { mapYielding } from '#platform/yielding';
import { differenceIn, nothingPlanned, savingAs, type Kind } from '../kind';
import { checkTotal, otherNamesOf, totals } from '../pay-columns';
import { listPeople, nameOf, namesPeople, personFields, personFinder, repeatGuard, type Known } from '../people';
import { asMoney, checkedBy, defineFields, type Naming, type Row, type Table } from '../table';
import { asMonth, asYear, periodFrom } from './months';
import { text } from './text';

const naming: Record<OpeningFigure, Omit<Naming, 'label'>> = {
  salary: { names: `Gaji pokok|Base salary|${otherNamesOf('baseSalary')}`, example: 8_000_000 },
  taxAllowance: { names: otherNamesOf('taxAllowance') },
  otherAllowances: {
    names: `Tunjangan lainnya|Tunjangan lain|Tunjangan|Tunjangan tetap|Tunjangan tidak tetap|Tunjangan jabatan|Tunjangan makan|Tunjangan transport|Uang makan|Other allowances|Allowances|Overtime|${otherNamesOf('overtime')}`,
    example: 1_500_000,
  },
  honorarium: { names: 'Honorarium|Honor' },
  insurance: {
    names: 'Premi asuransi|JKK|JKM|BPJS Kesehatan perusahaan|Insurance|Insurance premiums',
    perhaps: 'BPJS Kesehatan|BPJS|Premi',
    example: 363_200,
  },
  natura: { names: 'Natura|Benefits in kind' },
  bonus: { names: 'Bonus/THR|THR/Bonus|Bonus dan THR|Bonus|THR|Tunjangan hari raya' },
  oldAgeContributions: {
    names: 'Iuran pensiun|Iuran pensiun/JHT|JHT karyawan|JP karyawan|Pension contributions',
    perhaps: 'JHT|JP|Iuran JHT|Iuran JP|BPJS Ketenagakerjaan',
    example: 240_000,
  },
  zakat: { names: 'Zakat' },
  tax: { names: `PPh 21|PPh 21 dipotong|Tax withheld|${otherNamesOf('pph21')}`, many: false, example: 197_264 },
  dtp: { names: otherNamesOf('dtp'), many: false },
};

const figures = openingFigures.map((key) => ({
  ...asMoney,
  key,
  label: openingLabels[key],
  many: true,
  example: null,
  ...naming[key],
}));

const when = defineFields({
  year: {
    ...checkedBy(schemas.year, asYear),
    label: text.opening.year,
    names: 'Tahun pajak|Tax year',
  },
  month: { ...asMonth, label: text.opening.month, names: 'Masa pajak|Masa|Periode|Period', example: 1 },
});

const keyOf = ({ employeeId, period }: Pick<NewOpeningMonth, 'employeeId' | 'period'>) => employeeId + period;

function periodIn(row: Row, hasMonths: boolean, usual?: Period): Period | null {
  if (!hasMonths && usual) return usual;
  const month = row.need(when.month);
  const year = (month?.year ?? usual) ? row.get(when.year) : row.need(when.year);
  if (!month || !row.isSound) return null;
  if (year && month.year && year !== month.year) return row.refuse(when.year, text.opening.otherYear);
  return periodFrom(month, String(year ?? usual));
}

function monthIn({ today }: Scope, row: Row, person: Known, period: Period): NewOpeningMonth {
  const month: NewOpeningMonth = { employeeId: person.id, period };
  for (const field of figures) month[field.key] = row.sum(field);
  row.check(() => checkOpeningMonth(person, period, today), when.month);
  if (!row.isSound) return month;
  row.parse(compensation.saveOpening.input, { ...month, from: period, to: period });
  checkTotal(
    row,
    totals.gross,
    sumBy(incomeLines, (line) => month[line] ?? 0),
  );
  if ((month.tax ?? 0) < 0) row.warn(figures.find(({ key }) => key === 'tax') ?? null, text.opening.refund);
  return month;
}

async function readRecords({ db }: Scope, periods: Period[]) {
  const opened = await db.selectFrom('openingMonths').selectAll().where(isAnyOf('period', periods)).execute();
  const paid = await db
    .selectFrom('lockedPayslips')
    .select(['employeeId', 'period'])
    .where('kind', '=', 'regular')
    .where(isAnyOf('period', periods))
    .execute();
  return { opened: indexBy(opened, keyOf), paidHere: new Set(paid.map(keyOf)) };
}

async function readMonths(scope: Scope, table: Table, usual?: Period) {
  const [findPerson, checkOnce] = [personFinder(await listPeople(scope)), repeatGuard()];
  return table.read((row) => {
    const person = figures.some((field) => table.columnsOf(field).some((column) => row.has(column)))
      ? findPerson(row)
      : null;
    const period = person && periodIn(row, table.has(when.month), usual);
    if (!period) return null;
    checkOnce(row, person.id + period);
    return { row, person, month: monthIn(scope, row, person, period) };
  });
}

const among = (keys: readonly OpeningFigure[]) => figures.filter(({ key }) => keys.includes(key));

export const importOpening: Kind = (scope, { period: usual }) => ({
  fields: [
    ...personFields,
    { ...when.year, example: yearOf(usual ?? scope.today) },
    when.month,
    ...figures,
    ...Object.values(totals),
  ],
  asksAboutAmounts: true,
  async plan(table) {
    if (!namesPeople(table) || !table.needs(...among(incomeLines)) || !table.needs(...among(['tax'])))
      return nothingPlanned;
    for (const field of among(['insurance', 'oldAgeContributions']))
      if (!table.has(field)) table.findings.aboutFile('warning', text.opening.missing, field.label);

    const read = await readMonths(scope, table, usual);
    const { opened, paidHere } = await readRecords(scope, unique(read.map(({ month }) => month.period)));
    const entries = await mapYielding(read, ({ row, person, month }) => {
      const { period } = month;
      if (paidHere.has(keyOf(month)))
        row.refuseAs(openingRefusals.paidHere({ name: person.fullName, period }), when.month);
      const before = opened.get(keyOf(month));
      const differing = () => figures.filter(({ key }) => (month[key] ?? 0) !== (before?.[key] ?? 0));
      return {
        row: row.number,
        subject: joinWordings([nameOf(person), formatPeriod(period)]),
        outcome: before ? (differing().length > 0 ? 'changed' : 'unchanged') : 'added',
        changes: () =>
          differing().map((field) => differenceIn(field, before?.[field.key] ?? null, month[field.key] ?? 0)),
        month,
        before,
      } as const;
    });

    const changed = entries.filter(({ outcome }) => outcome !== 'unchanged');
    const steps = savingAs(scope, compensation.saveOpening, changed, (batch) => {
      for (const { month, before } of batch) auditMonth(scope, month, before, month);
      return saveOpeningMonths(
        scope,
        batch.map(({ month }) => month),
      );
    });
    return { entries, steps };
  },
});
