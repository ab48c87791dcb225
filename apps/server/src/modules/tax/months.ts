import { groupBy, indexBy, sumBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Filing, Recipient, ReportedPay } from '@cloud-hr/rules/tax';
import { incomeLines, treatmentIn } from '@cloud-hr/rules/taxpayer';
import { later, rangeOfPeriod, type LocalDate, type Period } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';
import { isChosen } from '#platform/database';
import type { Obstacle } from './obstacles';
import { readParties, type Parties } from './parties';
import type { NonResident } from './tables';

/** What one person was paid in a month under one tax object code, over all of its runs. */
export interface Withholding extends Parties, ReportedPay {
  recipient: Recipient;
  date: LocalDate;
  tax: Rupiah;
  dtp: Rupiah;
  nonResident?: NonResident;
  obstacle?: Obstacle;
}

function readSlips({ db }: Scope, period: Period, employeeIds?: readonly string[]) {
  return db
    .selectFrom('lockedPayslips')
    .select(['employeeId', 'payDate', 'filing', 'severanceFiling', 'recipient'])
    .select(['taxableGross', 'tax', 'dtp', 'daysWorked', 'final', 'finalTax'])
    .where('period', '=', period)
    .where(isChosen('employeeId', employeeIds))
    .orderBy('lockOrder', 'desc')
    .execute();
}

/** A run in a month that began in another system was taxed on the whole month, so the whole month is reported. */
async function readPaidElsewhere({ db }: Scope, period: Period, employeeIds: readonly string[]) {
  const months = await db
    .selectFrom('openingMonths')
    .selectAll()
    .where('period', '=', period)
    .where(isChosen('employeeId', employeeIds))
    .execute();
  const parts = months.map((month) => ({
    ...month,
    taxableGross: sumBy(incomeLines, (line) => month[line]),
    daysWorked: 0,
    final: 0,
    finalTax: 0,
  }));
  return indexBy(parts, (part) => part.employeeId);
}

function nonResidentOf({ person }: Parties, { treatyRate }: Recipient): NonResident {
  const { foreignTin, taxCountry, nationality, birthDate, birthPlace, kitasNumber } = person;
  const hasTreatyRate = typeof treatyRate === 'number';
  const domicileReceipt = hasTreatyRate ? person.domicileReceipt : null;
  const country = taxCountry ?? nationality;
  return { tin: foreignTin, country, birthDate, birthPlace, kitasNumber, hasTreatyRate, domicileReceipt };
}

type Slip = Awaited<ReturnType<typeof readSlips>>[number];
type Figures = Pick<Slip, 'taxableGross' | 'tax' | 'dtp' | 'daysWorked' | 'final' | 'finalTax'>;

/** One for the month's pay and one for any severance. `slips` are one person's, the last locked first. */
function withholdingsOf(parties: Parties, period: Period, slips: readonly Slip[], elsewhere?: Figures): Withholding[] {
  const [last] = slips;
  if (!last) return [];
  const { person, withholder, taxpayer } = parties;
  const { recipient, payDate } = last;
  const total = (figure: keyof Figures) => sumBy(slips, (slip) => slip[figure]) + (elsewhere?.[figure] ?? 0);
  const isTaxedAsSet = treatmentIn(period, person) === recipient.treatment;
  const under = (filing: Filing, gross: Rupiah, tax: Rupiah, dtp: Rupiah): Withholding => ({
    person,
    withholder,
    taxpayer,
    period,
    recipient,
    gross,
    tax,
    dtp,
    date: later(payDate, `${period}-01`),
    daysWorked: total('daysWorked'),
    nonResident: filing.form === 'BP26' ? nonResidentOf(parties, recipient) : undefined,
    obstacle: isTaxedAsSet ? undefined : { kind: 'taxedOtherwise', period },
    ...filing,
  });
  const severance = slips.find((slip) => slip.severanceFiling)?.severanceFiling;
  return [
    last.filing && under(last.filing, total('taxableGross'), total('tax'), total('dtp')),
    severance && under(severance, total('final'), total('finalTax'), 0),
  ].filter((withholding) => !!withholding);
}

export async function readWithholdings(
  scope: Scope,
  period: Period,
  employeeIds?: readonly string[],
): Promise<Withholding[]> {
  const slipsOf = groupBy(await readSlips(scope, period, employeeIds), (slip) => slip.employeeId);
  const paidIds = [...slipsOf.keys()];
  const paidElsewhere = await readPaidElsewhere(scope, period, paidIds);
  const people = await readParties(scope, rangeOfPeriod(period).to, isChosen('employees.id', paidIds));
  return people.flatMap((parties) => {
    const { id } = parties.person;
    return withholdingsOf(parties, period, slipsOf.get(id) ?? [], paidElsewhere.get(id));
  });
}
