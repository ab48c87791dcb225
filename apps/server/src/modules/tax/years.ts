import type { EarlierEmployer } from '@cloud-hr/contract/compensation';
import type { Refusal } from '@cloud-hr/contract/core';
import { slipRefusals } from '@cloud-hr/contract/tax';
import { MissingRule, type Law } from '@cloud-hr/rules/law';
import { annualSlipLines, slipCoverage, type Recipient, type SlipInput } from '@cloud-hr/rules/tax';
import { hasAnnualSlip } from '@cloud-hr/rules/taxpayer';
import { periodOf, periodsBetween, rangeOfYear, yearOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { readEarlierEmployers } from '#modules/compensation';
import { employedDuring } from '#modules/employees';
import { readLaw } from '#modules/law';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { readParties, type Parties } from './parties';
import type { AnnualSlip } from './tables';
import { readYearSums, type YearSums } from './year-sums';

export interface TaxYear extends Parties {
  recipient: Recipient;
  earlier?: EarlierEmployer;
  /** Without its totals until every month is in. */
  heading: Omit<AnnualSlip, 'totals'>;
  /** The slip, or else why it cannot be made yet. */
  slip?: AnnualSlip;
  obstacle?: () => Refusal;
}

function recipientOf(
  { person, taxpayer }: Parties,
  { recipient: taxed, firstPeriod }: YearSums,
  earlier?: EarlierEmployer,
): Recipient {
  return {
    treatment: taxed?.treatment ?? person.taxTreatment,
    method: taxed?.method ?? person.taxMethod,
    annualised: taxed?.annualised,
    ptkpStatus: person.ptkpStatus,
    hasTaxId: taxpayer.tin !== null,
    joinPeriod: firstPeriod,
    exitPeriod: person.endDate && periodOf(person.endDate),
    previousEmployer: earlier,
  };
}

function linesUnder(law: Law, input: SlipInput) {
  try {
    return annualSlipLines(input, law);
  } catch (error) {
    if (error instanceof MissingRule) return null;
    throw error;
  }
}

function taxYearOf(
  year: number,
  parties: Parties,
  sums: YearSums,
  earlier: EarlierEmployer | undefined,
  law: Law,
): TaxYear {
  const { person, withholder, taxpayer } = parties;
  const recipient = recipientOf(parties, sums, earlier);
  const { from, to, status } = slipCoverage(year, recipient);
  const movesOn =
    person.leavingReason === 'groupTransfer' &&
    yearOf(person.endDate ?? '') === year &&
    person.endDate !== rangeOfYear(year).to;
  const heading: TaxYear['heading'] = {
    form: 'BPA1',
    variant: movesOn ? 'notFinal' : 'final',
    objectCode: recipient.treatment === 'pensioner' ? '21-100-02' : '21-100-01',
    ptkpStatus: recipient.ptkpStatus,
    coverage: status,
    hasDtp: sums.lastPeriodDtp > 0,
    ...{ withholder, taxpayer, from, to },
  };
  const known = { ...parties, recipient, earlier, heading };

  const unpaid = periodsBetween(from, to).find((period) => !sums.paidMonths.includes(period));
  if (unpaid) return { ...known, obstacle: () => slipRefusals.monthNotLocked({ period: unpaid }) };

  const { salary, taxAllowance, otherAllowances, honorarium, insurance, natura, bonus, oldAgeContributions, zakat } =
    sums;
  const income = { salary, taxAllowance, otherAllowances, honorarium, insurance, natura, bonus };
  const withheldEarlier = sums.tax - sums.lastPeriodTax;
  const lines = linesUnder(law, { year, recipient, income, oldAgeContributions, zakat, withheldEarlier });
  if (!lines) return { ...known, obstacle: () => slipRefusals.noTables({ year }) };
  // A slip is a receipt: it must not give credit for more, or less, than was withheld.
  if (lines.taxDueHere !== sums.tax)
    return {
      ...known,
      obstacle: () => slipRefusals.notSettled({ period: to, due: lines.taxDueHere, withheld: sums.tax }),
    };
  return { ...known, slip: { ...heading, totals: { ...lines, tax: lines.taxDueHere } } };
}

/** The year of everyone who gets an annual slip, by name. */
export async function readTaxYears(scope: Scope, year: number, employeeIds?: readonly string[]): Promise<TaxYear[]> {
  const range = rangeOfYear(year);
  const chosen = employeeIds ? isAnyOf('employees.id', employeeIds) : sql`true`;
  const people = await readParties(scope, range.to, sql`${employedDuring(range)} and ${chosen}`);
  const allSums = await readYearSums(
    scope,
    year,
    people.map(({ person }) => person.id),
  );
  const earlier = await readEarlierEmployers(scope, year, employeeIds);
  const law = await readLaw(scope);
  return people.flatMap((parties) => {
    const { id, taxTreatment } = parties.person;
    const sums = allSums.get(id);
    return sums && hasAnnualSlip(sums.recipient?.treatment ?? taxTreatment)
      ? [taxYearOf(year, parties, sums, earlier.get(id), law)]
      : [];
  });
}
