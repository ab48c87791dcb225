import { loanLabels as labels, loans, NewLoan } from '@cloud-hr/contract/loans';
import { groupBy } from '@cloud-hr/rules/lists';
import { formatPeriod, periodOf, type Period } from '@cloud-hr/rules/time';
import { randomUUID } from 'node:crypto';
import { checkLength, grantLoans, loansOf } from '#modules/loans';
import type { Scope } from '#pipeline';
import { differenceIn, nothingPlanned, savingAs, type Difference, type Kind } from '../kind';
import { listPeople, nameOf, namesPeople, personFields, personFinder } from '../people';
import { asDate, asMoney, asNumber, asText, defineFields, type Row } from '../table';
import { asMonth, periodFrom } from './months';
import { text } from './text';

const USUAL_PURPOSE = 'Pinjaman';

const fields = defineFields({
  purpose: {
    ...asText,
    label: labels.purpose,
    names: 'Jenis pinjaman|Keterangan|Description',
    example: text.loans.examplePurpose,
  },
  principal: {
    ...asMoney,
    label: labels.principal,
    names: 'Pokok pinjaman|Nominal pinjaman|Pinjaman|Kasbon|Plafon|Nominal|Jumlah|Principal|Loan amount|Amount',
    example: 3_000_000,
  },
  remaining: {
    ...asMoney,
    label: labels.remaining,
    names: 'Saldo pinjaman|Sisa kasbon|Sisa utang|Sisa hutang|Sisa|Saldo|Outstanding|Remaining|Balance',
    example: 1_200_000,
  },
  installment: {
    ...asMoney,
    label: labels.installment,
    names:
      'Cicilan|Angsuran|Angsuran per bulan|Cicilan/bulan|Angsuran/bulan|Potongan per bulan|Instalment|Installment|Monthly installment',
    example: 500_000,
  },
  grantedOn: {
    ...asDate,
    label: labels.grantedOn,
    names: 'Tanggal pinjaman|Tanggal pinjam|Tanggal|Loan date|Date',
    example: null,
  },
  repaidBefore: { ...asMoney, label: text.loans.repaid, names: 'Terbayar|Dibayar|Repaid|Paid' },
  months: { ...asNumber, label: text.loans.months, names: 'Tenor|Jangka waktu|Lama cicilan|Term' },
  firstPeriod: { ...asMonth, label: labels.firstPeriod, names: 'Mulai dipotong|Mulai potong|First month' },
});

/** A sheet gives any two of what was lent, repaid and left, or only what is left. */
function amountsIn(row: Row) {
  const [lent, repaid, left] = [row.get(fields.principal), row.get(fields.repaidBefore), row.get(fields.remaining)];
  if (!row.isSound) return null;
  const principal = lent ?? (left === null ? row.need(fields.principal) : left + (repaid ?? 0));
  if (principal === null) return null;
  const remaining = left ?? principal - (repaid ?? 0);
  const repaidBefore = repaid ?? principal - remaining;
  if (remaining < 0 || repaidBefore < 0 || remaining + repaidBefore !== principal)
    return row.refuse(fields.remaining, text.loans.disagrees);
  return remaining === 0 ? row.warn(fields.remaining, text.loans.settled) : { principal, remaining, repaidBefore };
}

function loanIn(row: Row, employeeId: string, period: Period) {
  const amounts = amountsIn(row);
  if (!amounts) return null;
  const [months, first] = [row.has(fields.installment) ? null : row.get(fields.months), row.get(fields.firstPeriod)];
  const given = {
    ...amounts,
    employeeId,
    purpose: row.get(fields.purpose) ?? USUAL_PURPOSE,
    installment: months ? Math.ceil(amounts.principal / months) : row.need(fields.installment),
    grantedOn: row.get(fields.grantedOn),
    firstPeriod: first ? periodFrom(first, period) : period,
  };
  const loan = row.isSound ? row.parse(NewLoan, given) : null;
  if (loan) row.check(() => checkLength(amounts.remaining, loan.installment));
  return loan;
}

const remainingOf = ({ principal, repaidBefore }: NewLoan) => principal - (repaidBefore ?? 0);

const describe = (loan: NewLoan): Difference[] => [
  differenceIn(fields.purpose, null, loan.purpose),
  differenceIn(fields.principal, null, loan.principal),
  differenceIn(fields.remaining, null, remainingOf(loan)),
  differenceIn(fields.installment, null, loan.installment),
  ...(loan.grantedOn ? [differenceIn(fields.grantedOn, null, loan.grantedOn)] : []),
  { field: labels.firstPeriod, from: null, to: formatPeriod(loan.firstPeriod) },
];

interface Line {
  row: Row;
  loan: NewLoan;
}

/** A loan has no number, so it is known by its amount and any date. Each on record answers for one row. */
async function findNew(scope: Scope, lines: readonly Line[]): Promise<Set<Line>> {
  const unmatched = groupBy(await loansOf(scope).orderBy('sequence').execute(), ({ employeeId }) => employeeId);

  function take(loan: NewLoan, match: 'exact' | 'alike'): boolean {
    const own = unmatched.get(loan.employeeId) ?? [];
    const place = own.findIndex(
      ({ principal, grantedOn, remaining, installment }) =>
        principal === loan.principal &&
        grantedOn === (loan.grantedOn ?? grantedOn) &&
        (match === 'alike' || (remaining === remainingOf(loan) && installment === loan.installment)),
    );
    if (place >= 0) own.splice(place, 1);
    return place >= 0;
  }

  // Exact matches go first, or a new loan of the same amount would take the place of the row below it.
  const inexact = lines.filter(({ loan }) => !take(loan, 'exact'));
  const added = new Set<Line>();
  for (const line of inexact) {
    if (take(line.loan, 'alike')) line.row.warn(null, text.loans.onRecord);
    else added.add(line);
  }
  for (const { row, loan } of added)
    if (unmatched.get(loan.employeeId)?.some(({ remaining }) => remaining > 0)) row.warn(null, text.loans.another);
  return added;
}

export const importLoans: Kind = (scope, { period = periodOf(scope.today) }) => ({
  fields: [...personFields, ...Object.values(fields)],
  asksAboutAmounts: true,
  async plan(table) {
    if (!namesPeople(table) || !table.needs(fields.principal, fields.remaining)) return nothingPlanned;
    const findPerson = personFinder(await listPeople(scope));
    const lines = await table.read((row) => {
      const person = Object.values(fields).some((field) => row.has(field)) ? findPerson(row) : null;
      const loan = person && loanIn(row, person.id, period);
      return loan && { row, loan, subject: nameOf(person) };
    });
    const added = await findNew(scope, lines);
    const entries = lines.map((line) => {
      const { row, loan, subject } = line;
      const changes = () => (added.has(line) ? describe(loan) : []);
      return { row: row.number, subject, loan, outcome: added.has(line) ? 'added' : 'unchanged', changes } as const;
    });
    const granted = entries.flatMap(({ loan, outcome }) => (outcome === 'added' ? { ...loan, id: randomUUID() } : []));
    return { entries, steps: savingAs(scope, loans.create, granted, (batch) => grantLoans(scope, batch)) };
  },
});
