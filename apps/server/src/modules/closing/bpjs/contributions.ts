import type { BpjsAgency, ByProgramme } from '@cloud-hr/contract/closing';
import { groupBy, sumBy } from '@cloud-hr/rules/lists';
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

interface Line {
  id: string;
  amount: Rupiah;
  wage: Rupiah | null;
}

const payers = { employer: 'Employer', employee: 'Employee' };

/** What each person's locked payslips of a month hold for BPJS, corrections to earlier months included. */
export async function readContributions(scope: Scope, period: Period): Promise<Map<string, Contributed>> {
  const components = Object.entries<PayComponent>({ ...standardComponents, ...(await readComponents(scope)) });
  const idsWhere = (matches: (component: PayComponent) => boolean) =>
    components.filter(([, one]) => matches(one)).map(([id]) => id);
  const wageIds = idsWhere(({ wageClass }) => wageClass === 'base' || wageClass === 'fixedAllowance');
  const { rows } = await sql<{ employeeId: string; lines: Line[] | null }>`
    select employee_id, (
      select json_agg(line) from (
        select "componentId" as id, amount, (working ->> 'wage')::bigint as wage
        from jsonb_to_recordset(lines) as ("componentId" text, amount bigint, working jsonb)
        where "componentId" = any(${idsWhere(({ source }) => source === 'bpjs')})
          or ("componentId" = any(${wageIds}) and working ->> 'kind' = 'arrears')
      ) line
    ) as lines
    from locked_payslips where period = ${period}`.execute(scope.db);

  const contributions = new Map<string, Contributed>();
  for (const [employeeId, slips] of groupBy(rows, (row) => row.employeeId)) {
    const lines = slips.flatMap((slip) => slip.lines ?? []);
    if (lines.every(({ id }) => wageIds.includes(id))) continue;
    const total = (...ids: string[]) => sumBy(lines, ({ id, amount }) => (ids.includes(id) ? amount : 0));
    contributions.set(employeeId, {
      wage: Math.max(...lines.map(({ wage }) => wage ?? 0)),
      backPay: total(...wageIds),
      programmes: byProgramme((programme, payer) => total(programme + payers[payer])),
    });
  }
  return contributions;
}
