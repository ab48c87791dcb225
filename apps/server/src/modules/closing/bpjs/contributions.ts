import type { BpjsAgency, ByProgramme } from '@cloud-hr/contract/closing';
import { indexBy, sumBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { bpjsShares, type BpjsShares } from '@cloud-hr/rules/payroll';
import type { Period } from '@cloud-hr/rules/time';
import { bpjsProgrammes, type BpjsProgramme } from '@cloud-hr/rules/worker';
import { sql } from 'kysely';
import { ofMonth } from '#modules/payroll';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

export const programmesOf: Record<BpjsAgency, BpjsProgramme[]> = {
  kesehatan: ['kesehatan'],
  ketenagakerjaan: ['jht', 'jp', 'jkk', 'jkm'],
};

export const sharesOf = (agency: BpjsAgency) =>
  bpjsShares.filter((share) => programmesOf[agency].some((programme) => share.startsWith(programme)));

export const totalFor = (agency: BpjsAgency, shares: BpjsShares): Rupiah =>
  sumBy(sharesOf(agency), (share) => shares[share]);

export function byProgramme(shares: BpjsShares & Partial<Record<`${BpjsProgramme}Employee`, Rupiah>>): ByProgramme {
  const programmes = bpjsProgrammes.map((programme) => [
    programme,
    { employer: shares[`${programme}Employer`], employee: shares[`${programme}Employee`] ?? 0 },
  ]);
  return Object.fromEntries(programmes) as ByProgramme;
}

/** One row for each locked payslip of the month that holds any. */
export const contributionsIn = ({ db }: Scope, period: Period) =>
  db.selectFrom('bpjsContributions').where(ofMonth(period));

export const summedShares = bpjsShares.map((share) => sql<Rupiah>`coalesce(sum(${sql.ref(share)}), 0)`.as(share));

/** Each person's `Contribution` for the month, by employee id. */
export async function readContributions(scope: Scope, period: Period, among?: readonly string[]) {
  const rows = await contributionsIn(scope, period)
    .select(['employeeId', sql<Rupiah>`max(wage)`.as('wage'), sql<Rupiah>`sum(back_pay)`.as('backPay')])
    .select(summedShares)
    .$call((all) => (among ? all.where(isAnyOf('employeeId', among)) : all))
    .groupBy('employeeId')
    .execute();
  return indexBy(rows, ({ employeeId }) => employeeId);
}
