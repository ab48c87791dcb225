import { groupBy } from '@cloud-hr/rules/lists';
import { groupDigits } from '@cloud-hr/rules/money';
import type { TaxTreatment } from '@cloud-hr/rules/taxpayer';
import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { addPeriods, formatPeriod, periodOf, yearOf, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { dateTreatments, profilesEdited, type EmployeeRecord } from '#modules/employees';
import { notify } from '#modules/notifications';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { correctionRunPath } from './obstacles';
import { readTaxYears } from './years';

const text = {
  unsettled: { id: 'Pajak setahun perlu dihitung ulang', en: "A year's tax needs settling" },
  retaxed: { id: 'Pajak bulan terkunci perlu dikoreksi', en: "A locked month's tax needs correcting" },
} satisfies Texts;

type Named = Pick<EmployeeRecord, 'id' | 'fullName'>;

/** Each person's months in order, as their last payslip taxed them. */
async function readLockedMonths({ db }: Scope, employeeIds: readonly string[]) {
  const { rows } = await sql<{ employeeId: string; period: Period; treatment: TaxTreatment; hasSalary: boolean }>`
    select employee_id, period, bool_or(kind = 'regular') as has_salary,
      (array_agg(recipient ->> 'treatment' order by lock_order desc))[1] as treatment
    from locked_payslips where ${isAnyOf('employeeId', employeeIds)}
    group by employee_id, period order by period`.execute(db);
  return groupBy(rows, ({ employeeId }) => employeeId);
}

/** Whoever edits a profile may not run payroll, and no monthly run goes back to the tax of a locked month. */
function askForCorrection(scope: Scope, period: Period, people: readonly Named[], title: Phrase): Promise<void> {
  const only = people.length === 1 ? people[0] : undefined;
  const month = formatPeriod(period);
  const body = {
    id: `Perlakuan pajak ${only?.fullName ?? `${groupDigits(people.length)} orang`} berubah. Buat penggajian koreksi untuk ${month.id}.`,
    en: `The tax treatment of ${only?.fullName ?? `${groupDigits(people.length)} people`} has changed. Make a correction run for ${month.en}.`,
  };
  const request = { to: { role: 'payrollAdmin' }, title, body, link: correctionRunPath(period, only?.id) } as const;
  return notify(scope, people.length > 0 ? [request] : []);
}

async function askForSettlement(scope: Scope, period: Period, employeeIds: readonly string[]): Promise<void> {
  const unsettled = (await readTaxYears(scope, yearOf(period), employeeIds))
    .filter(({ obstacle }) => obstacle?.kind === 'notSettled' && obstacle.period === period)
    .map(({ person }) => person);
  await askForCorrection(scope, period, unsettled, text.unsettled);
}

/** Unless a month is stated, a new treatment leaves locked pay as it was taxed. */
export const dateNewTreatments = profilesEdited.listen(async (scope, edits) => {
  const changed = edits.filter((edit) => edit.treatmentFrom || edit.before.taxTreatment !== edit.after.taxTreatment);
  if (changed.length === 0) return;
  const idsIn = (some: typeof changed) => some.map(({ after }) => after.id);
  const lockedMonths = await readLockedMonths(scope, idsIn(changed));
  const dated = changed.map((edit) => {
    const locked = lockedMonths.get(edit.after.id) ?? [];
    const lastPaid = locked.findLast(({ hasSalary }) => hasSalary)?.period;
    const from = edit.treatmentFrom ?? (lastPaid ? addPeriods(lastPaid, 1) : periodOf(edit.after.joinDate));
    const retaxed = locked.filter(
      ({ period, treatment, hasSalary }) => hasSalary && period >= from && treatment !== edit.after.taxTreatment,
    );
    return { ...edit, from, retaxed };
  });
  await dateTreatments(scope, dated);
  for (const [from, some] of groupBy(dated, (edit) => edit.from))
    await askForSettlement(scope, addPeriods(from, -1), idsIn(some));
  for (const { after, retaxed } of dated)
    for (const { period } of retaxed) await askForCorrection(scope, period, [after], text.retaxed);
});
