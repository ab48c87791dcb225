import type { BpjsAgency, ByProgramme } from '@cloud-hr/contract/closing';
import { sumBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { standardComponents, type PayComponent } from '@cloud-hr/rules/payroll';
import type { Period } from '@cloud-hr/rules/time';
import { bpjsProgrammes, type BpjsProgramme } from '@cloud-hr/rules/worker';
import { sql } from 'kysely';
import { readComponents } from '#modules/compensation';
import type { Scope } from '#pipeline';

export const programmesOf: Record<BpjsAgency, BpjsProgramme[]> = {
  kesehatan: ['kesehatan'],
  ketenagakerjaan: ['jht', 'jp', 'jkk', 'jkm'],
};

export interface Contributed {
  /** Before any floor or cap. Zero for someone who has only a correction this month. */
  wage: Rupiah;
  /** Wage for earlier months that was paid in this one. */
  backPay: Rupiah;
  programmes: ByProgramme;
}

function byProgramme(share: (programme: BpjsProgramme, payer: 'employer' | 'employee') => Rupiah): ByProgramme {
  const shares = bpjsProgrammes.map((programme) => [
    programme,
    { employer: share(programme, 'employer'), employee: share(programme, 'employee') },
  ]);
  return Object.fromEntries(shares) as ByProgramme;
}

export const addedUp = (all: Contributed[]): ByProgramme =>
  byProgramme((programme, payer) => sumBy(all, (one) => one.programmes[programme][payer]));

export const totalFor = (agency: BpjsAgency, programmes?: ByProgramme): Rupiah =>
  programmes
    ? sumBy(programmesOf[agency], (programme) => programmes[programme].employer + programmes[programme].employee)
    : 0;

const payers = { employer: 'Employer', employee: 'Employee' };

/** What each person's locked payslips of a month hold for BPJS, corrections to earlier months included. */
export async function readContributions(scope: Scope, period: Period): Promise<Map<string, Contributed>> {
  const components = Object.entries<PayComponent>({ ...standardComponents, ...(await readComponents(scope)) });
  const idsWhere = (matches: (component: PayComponent) => boolean) =>
    components.filter(([, one]) => matches(one)).map(([id]) => id);
  const wageIds = idsWhere(({ wageClass }) => wageClass === 'base' || wageClass === 'fixedAllowance');
  const shareIds = idsWhere(({ source }) => source === 'bpjs');
  const totalOf = (ids: string[]) => sql`coalesce(sum(amount) filter (where "componentId" = any(${ids})), 0)`;
  const { rows } = await sql<{ employeeId: string; wage: Rupiah; backPay: Rupiah; shares: Rupiah[] }>`
    select employee_id, coalesce(max((working ->> 'wage')::bigint), 0) as wage, ${totalOf(wageIds)} as back_pay,
      json_build_array(${sql.join(shareIds.map((id) => totalOf([id])))}) as shares
    from locked_payslips, jsonb_to_recordset(lines) as line ("componentId" text, amount bigint, working jsonb)
    where period = ${period}
      and ("componentId" = any(${shareIds}) or "componentId" = any(${wageIds}) and working ->> 'kind' = 'arrears')
    group by employee_id having bool_or("componentId" = any(${shareIds}))`.execute(scope.db);

  return new Map(
    rows.map(({ employeeId, wage, backPay, shares }) => {
      const programmes = byProgramme((programme, payer) => shares[shareIds.indexOf(programme + payers[payer])] ?? 0);
      return [employeeId, { wage, backPay, programmes }];
    }),
  );
}
