import { groupBy } from '@cloud-hr/rules/lists';
import { groupDigits } from '@cloud-hr/rules/money';
import { needsRetaxing, type Recipient } from '@cloud-hr/rules/tax';
import { taxStatusIn } from '@cloud-hr/rules/taxpayer';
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

interface LockedMonth {
  employeeId: string;
  period: Period;
  /** As the month's last payslip taxed them. */
  recipient: Recipient;
  /** No salary is still to come, which would tax the whole month again. */
  isClosed: boolean;
}

/** In order, by employee id. */
async function readLockedMonths({ db }: Scope, employeeIds: readonly string[]) {
  const lastForEveryone = sql`(
    select max(period) from payroll_runs where status = 'locked' and kind = 'regular' and employee_id is null)`;
  const { rows } = await sql<LockedMonth>`
    select employee_id, period, (array_agg(recipient order by lock_order desc))[1] as recipient,
      bool_or(kind = 'regular') or period <= coalesce(${lastForEveryone}, '')
        or period < max(period) over (partition by employee_id) as is_closed
    from locked_payslips where ${isAnyOf('employeeId', employeeIds)}
    group by employee_id, period order by period`.execute(db);
  return groupBy(rows, ({ employeeId }) => employeeId);
}

function firstOpenMonth({ joinDate }: EmployeeRecord, locked: readonly LockedMonth[] = []): Period {
  const last = locked.at(-1);
  return last ? addPeriods(last.period, last.isClosed ? 1 : 0) : periodOf(joinDate);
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

async function askForRetaxing(scope: Scope, person: EmployeeRecord, locked: readonly LockedMonth[] = []) {
  for (const { period, recipient, isClosed } of locked)
    if (isClosed && needsRetaxing(period, recipient, taxStatusIn(period, person)))
      await askForCorrection(scope, period, [person], text.retaxed);
}

/** Unless a month is stated, a new treatment leaves locked pay as it was taxed. */
export const dateNewTreatments = profilesEdited.listen(async (scope, edits) => {
  const changed = edits.filter((edit) => edit.treatmentFrom || edit.before.taxTreatment !== edit.after.taxTreatment);
  if (changed.length === 0) return;
  const idsIn = (some: typeof changed) => some.map(({ after }) => after.id);
  const locked = await readLockedMonths(scope, idsIn(changed));
  const dated = changed.map((edit) => ({
    ...edit,
    from: edit.treatmentFrom ?? firstOpenMonth(edit.after, locked.get(edit.after.id)),
  }));
  for (const person of await dateTreatments(scope, dated)) await askForRetaxing(scope, person, locked.get(person.id));
  for (const [from, some] of groupBy(dated, (edit) => edit.from))
    await askForSettlement(scope, addPeriods(from, -1), idsIn(some));
});
