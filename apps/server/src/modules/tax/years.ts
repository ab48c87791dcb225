import type { EarlierEmployer } from '@cloud-hr/contract/compensation';
import { MissingRule, type Law } from '@cloud-hr/rules/law';
import { indexBy } from '@cloud-hr/rules/lists';
import { annualSlipLines, lastPeriodBy, slipCoverage, type Recipient, type SlipInput } from '@cloud-hr/rules/tax';
import { hasAnnualSlip, statusStartIn, taxStatusIn, treatmentIn } from '@cloud-hr/rules/taxpayer';
import { periodOf, periodsBetween, rangeOfYear, yearOf, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { readEarlierEmployers } from '#modules/compensation';
import { employedDuring } from '#modules/employees';
import { readLaw } from '#modules/law';
import type { Scope } from '#pipeline';
import { isChosen } from '#platform/database';
import type { Obstacle } from './obstacles';
import { readParties, type Parties } from './parties';
import type { AnnualSlip } from './tables';
import { readYearSums, type YearSpan, type YearSums } from './year-sums';

export interface TaxYear extends Parties, Pick<YearSums, 'takenBack' | 'takenBackTax'> {
  earlier?: EarlierEmployer;
  /** Without its totals until every month is in. */
  heading: Omit<AnnualSlip, 'totals'>;
  /** The slip, or else why it cannot be made yet. */
  slip?: AnnualSlip;
  obstacle?: Obstacle;
}

/** None for someone who is no pegawai tetap or pensioner in any month that they work here. */
function spansOf({ person }: Parties, year: number): YearSpan[] {
  const ends = taxStatusIn(`${year}-12`, person);
  const [from, to] = [statusStartIn(year, person) ?? `${year}-01`, lastPeriodBy(year, ends)];
  const hasSlip = to >= periodOf(person.joinDate) && hasAnnualSlip(treatmentIn(to, person));
  return hasSlip ? [{ id: person.id, from, to, leaves: to === ends.exitPeriod }] : [];
}

function recipientOf(
  { person, taxpayer }: Parties,
  lastPeriod: Period,
  taxed: Recipient | null,
  earlier?: EarlierEmployer,
): Recipient {
  return Object.assign(taxStatusIn(lastPeriod, person), {
    method: taxed?.method ?? person.taxMethod,
    annualised: taxed?.annualised,
    ptkpStatus: person.ptkpStatus,
    hasTaxId: taxpayer.tin !== null,
    previousEmployer: earlier,
  });
}

function linesUnder(law: Law, input: SlipInput) {
  try {
    return annualSlipLines(input, law);
  } catch (error) {
    if (error instanceof MissingRule) return null;
    throw error;
  }
}

function headingOf(
  { person, withholder, taxpayer }: Parties,
  year: number,
  recipient: Recipient,
  sums: YearSums,
): TaxYear['heading'] {
  const { from, to, status } = slipCoverage(year, recipient);
  const movesOn =
    person.leavingReason === 'groupTransfer' &&
    yearOf(person.endDate ?? '') === year &&
    person.endDate !== rangeOfYear(year).to;
  return {
    form: 'BPA1',
    variant: movesOn ? 'notFinal' : 'final',
    objectCode: recipient.treatment === 'pensioner' ? '21-100-02' : '21-100-01',
    ptkpStatus: recipient.ptkpStatus,
    coverage: status,
    hasDtp: sums.lastPeriodDtp > 0,
    withholder,
    taxpayer,
    from,
    to,
  };
}

/** Every month must be paid, and none may still have a slip of its own, which would credit its tax twice. */
function obstacleInMonths({ from, to }: TaxYear['heading'], sums: YearSums): Obstacle | undefined {
  const months = periodsBetween(from, to);
  const unpaid = months.find((period) => !sums.paidMonths.includes(period));
  if (unpaid) return { kind: 'monthNotLocked', period: unpaid };
  const apart = months.find((period) => sums.reportedApart?.includes(period));
  return apart ? { kind: 'taxedOtherwise', period: apart } : undefined;
}

function outcomeOf(
  heading: TaxYear['heading'],
  recipient: Recipient,
  sums: YearSums,
  law: Law,
): Pick<TaxYear, 'slip' | 'obstacle'> {
  const { to } = heading;
  const { salary, taxAllowance, otherAllowances, honorarium, insurance, natura, bonus, oldAgeContributions, zakat } =
    sums;
  const income = { salary, taxAllowance, otherAllowances, honorarium, insurance, natura, bonus };
  const withheldEarlier = sums.tax - sums.lastPeriodTax;
  const lines = linesUnder(law, { year: yearOf(to), recipient, income, oldAgeContributions, zakat, withheldEarlier });
  if (!lines) return { obstacle: { kind: 'noTables', period: to } };
  // A slip is a receipt: it must not give credit for more, or less, than was withheld.
  if (lines.taxDueHere !== sums.tax)
    return { obstacle: { kind: 'notSettled', period: to, due: lines.taxDueHere, withheld: sums.tax } };
  return { slip: Object.assign({ totals: Object.assign(lines, { tax: lines.taxDueHere }) }, heading) };
}

/** The year of everyone who gets an annual slip, by name. */
export async function readTaxYears(scope: Scope, year: number, employeeIds?: readonly string[]): Promise<TaxYear[]> {
  if (employeeIds?.length === 0) return [];
  const range = rangeOfYear(year);
  const people = indexBy(
    await readParties(scope, range.to, sql`${employedDuring(range)} and ${isChosen('employees.id', employeeIds)}`),
    ({ person }) => person.id,
  );
  const spans = [...people.values()].flatMap((parties) => spansOf(parties, year));
  const allSums = await readYearSums(scope, year, spans);
  const employers = await readEarlierEmployers(scope, year, employeeIds);
  const law = await readLaw(scope);
  return spans.flatMap((span) => {
    const [parties, sums, earlier] = [people.get(span.id), allSums.get(span.id), employers.get(span.id)];
    if (!parties || !sums) return [];
    const recipient = recipientOf(parties, span.to, sums.recipient, earlier);
    const heading = headingOf(parties, year, recipient, sums);
    const obstacle = obstacleInMonths(heading, sums);
    const outcome = obstacle ? { obstacle } : outcomeOf(heading, recipient, sums, law);
    const { takenBack, takenBackTax } = sums;
    return [Object.assign({ earlier, heading, takenBack, takenBackTax }, parties, outcome)];
  });
}
