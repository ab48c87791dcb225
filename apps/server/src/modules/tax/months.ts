import { groupBy, indexBy, sumBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import type { Recipient, ReportedPay } from '@cloud-hr/rules/tax';
import { incomeLines } from '@cloud-hr/rules/taxpayer';
import { later, rangeOfPeriod, type LocalDate, type Period } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { readParties, type Parties } from './parties';

/** What one person was paid in a month under one tax object code, over all of its runs. */
export interface Withholding extends Parties, ReportedPay {
  recipient: Recipient;
  date: LocalDate;
  tax: Rupiah;
  dtp: Rupiah;
}

function readSlips({ db }: Scope, period: Period) {
  return db
    .selectFrom('lockedPayslips')
    .select(['employeeId', 'payDate', 'filing', 'severanceFiling', 'recipient'])
    .select(['taxableGross', 'tax', 'dtp', 'daysWorked', 'final', 'finalTax'])
    .where('period', '=', period)
    .orderBy('lockOrder', 'desc')
    .execute();
}

/** A run in a month that began in another system was taxed on the whole month, so the whole month is reported. */
async function readPaidElsewhere({ db }: Scope, period: Period) {
  const months = await db.selectFrom('openingMonths').selectAll().where('period', '=', period).execute();
  const parts = months.map((month) => ({
    ...month,
    taxableGross: sumBy(incomeLines, (line) => month[line]),
    daysWorked: 0,
    final: 0,
    finalTax: 0,
  }));
  return indexBy(parts, (part) => part.employeeId);
}

export async function readWithholdings(scope: Scope, period: Period): Promise<Withholding[]> {
  const month = rangeOfPeriod(period);
  const slipsByPerson = groupBy(await readSlips(scope, period), (slip) => slip.employeeId);
  const paidElsewhere = await readPaidElsewhere(scope, period);
  const people = await readParties(scope, month.to, isAnyOf('employees.id', [...slipsByPerson.keys()]));

  return people.flatMap((parties) => {
    const slips = slipsByPerson.get(parties.person.id) ?? [];
    const [last] = slips;
    if (!last) return [];
    const total = (figure: 'taxableGross' | 'tax' | 'dtp' | 'daysWorked' | 'final' | 'finalTax') =>
      sumBy(slips, (slip) => slip[figure]) + (paidElsewhere.get(parties.person.id)?.[figure] ?? 0);
    const common = {
      ...parties,
      period,
      recipient: last.recipient,
      date: later(last.payDate, month.from),
      daysWorked: total('daysWorked'),
    };
    const severance = slips.find((slip) => slip.severanceFiling)?.severanceFiling;
    return [
      last.filing && { ...common, ...last.filing, gross: total('taxableGross'), tax: total('tax'), dtp: total('dtp') },
      severance && { ...common, ...severance, gross: total('final'), tax: total('finalTax'), dtp: 0 },
    ].filter((withholding) => !!withholding);
  });
}
