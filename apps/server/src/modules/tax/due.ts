import { API_PREFIX, type Refusal } from '@cloud-hr/contract/core';
import { slipRefusals, slipVariantLabels, type DueStatus, type SlipSet, type TaxSlip } from '@cloud-hr/contract/tax';
import { indexBy } from '@cloud-hr/rules/lists';
import { taxObjectLabels, type TaxObjectCode } from '@cloud-hr/rules/tax';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { dateOf, monthOf, periodOf, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Scope } from '#pipeline';
import { readWithholdings } from './months';
import type { Parties } from './parties';
import type { IssuedSlip, SlipContent } from './tables';
import { readTaxYears } from './years';

/** A slip as it would be issued today, or else why it cannot be. */
interface Draft {
  person: Parties['person'];
  objectCode: TaxObjectCode;
  kind: Phrase;
  slip?: SlipContent;
  obstacle?: () => Refusal;
}

// A hashed set of the few corrections. A look-up for each slip is quadratic just after a year's are issued.
export const isSuperseded = sql<boolean>`((tax_slips.employee_id, year, coalesce(month, 0), object_code, version + 1) in (
  select employee_id, year, coalesce(month, 0), object_code, version from tax_slips where version > 0))`;

export const latestSlips = ({ db }: Scope, { year, month }: SlipSet) =>
  db
    .selectFrom('taxSlips')
    .where('year', '=', year)
    .where('month', 'is not distinct from', month ?? null)
    .where(({ not }) => not(isSuperseded));

export function showSlip({ content, ...slip }: IssuedSlip & { superseded?: boolean }): TaxSlip {
  const months = { fromMonth: monthOf(content.from), toMonth: monthOf(content.to) };
  const totals = { ...content.totals };
  return {
    superseded: false,
    ...slip,
    ...content,
    ...months,
    totals,
    pdfUrl: `${API_PREFIX}/tax-slips/${slip.id}/pdf`,
  };
}

/** The first month of the year in which each person is in a run that is not locked. */
async function readOpenMonths({ db }: Scope, year: number): Promise<Map<string, Period>> {
  const { rows } = await sql<{ employeeId: string; period: Period }>`
    select employee_id, min(period) as period from payslips
    where run_id = any(array(select id from payroll_runs where status <> 'locked' and period like ${`${year}-%`}))
    group by employee_id`.execute(db);
  return new Map(rows.map(({ employeeId, period }) => [employeeId, period]));
}

async function annualDrafts(scope: Scope, year: number, employeeId?: string): Promise<Draft[]> {
  const openMonths = await readOpenMonths(scope, year);
  const years = await readTaxYears(scope, year, employeeId ? [employeeId] : undefined);
  return years.map(({ person, heading, slip, obstacle }) => {
    const draft = { person, objectCode: heading.objectCode, kind: slipVariantLabels[heading.variant] };
    const period = openMonths.get(person.id);
    if (slip && period && period <= heading.to)
      return { ...draft, obstacle: () => slipRefusals.monthNotLocked({ period }) };
    return { ...draft, slip, obstacle };
  });
}

async function monthlyDrafts(scope: Scope, period: Period, employeeId?: string): Promise<Draft[]> {
  return (await readWithholdings(scope, period)).flatMap((paid) => {
    const { person, form, objectCode, withholder, taxpayer, deemed, rate, gross, tax } = paid;
    if ((form !== 'BP21' && form !== 'BP26') || (employeeId && person.id !== employeeId)) return [];
    const slip: SlipContent = {
      ...{ form, objectCode, withholder, taxpayer, deemed, rate },
      from: period,
      to: period,
      variant: null,
      ptkpStatus: paid.recipient.ptkpStatus,
      hasDtp: paid.dtp > 0,
      finalTax: paid.final,
      totals: { gross, tax },
    };
    return [{ person, objectCode, kind: joinWordings([form, taxObjectLabels[objectCode]]), slip }];
  });
}

/** A new address or signer does not make last year's slip wrong. */
function essenceOf({ taxpayer, withholder, ...figures }: SlipContent) {
  return { ...figures, name: taxpayer.name, tin: taxpayer.tin, npwp: withholder.npwp };
}

function statusOf({ slip }: Draft, latest?: IssuedSlip): DueStatus {
  if (!slip) return 'waiting';
  if (!latest) return 'ready';
  return isDeepStrictEqual(essenceOf(slip), essenceOf(latest.content)) ? 'issued' : 'outdated';
}

export async function readDueSlips(scope: Scope, set: SlipSet, employeeId?: string) {
  const { year, month } = set;
  const drafts = await (month
    ? monthlyDrafts(scope, periodOf(dateOf(year, month, 1)), employeeId)
    : annualDrafts(scope, year, employeeId));
  const issued = await latestSlips(scope, set)
    .selectAll()
    .$call((slips) => (employeeId ? slips.where('employeeId', '=', employeeId) : slips))
    .execute();
  const byKey = indexBy(issued, (slip) => slip.employeeId + slip.objectCode);
  return drafts.flatMap((draft) => {
    const latest = byKey.get(draft.person.id + draft.objectCode);
    const hadNoIncome = draft.slip !== undefined && draft.slip.totals.gross <= 0;
    return hadNoIncome && !latest ? [] : [{ ...draft, latest, status: statusOf(draft, latest) }];
  });
}
