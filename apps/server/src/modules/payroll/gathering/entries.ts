import type { PayChoices } from '@cloud-hr/contract/payroll';
import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import type { EnteredAmount } from '@cloud-hr/rules/payroll';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

export interface Entries {
  entered: EnteredAmount[];
  choices: PayChoices | undefined;
}

/** What the admin entered for these people in one run, by employee id. */
export async function readEntries({ db }: Scope, runId: string, employeeIds: readonly string[]) {
  const among = isAnyOf('employeeId', employeeIds);
  const inputs = await db
    .selectFrom('payrollInputs')
    .selectAll()
    .where('runId', '=', runId)
    .where(among)
    .orderBy('componentId')
    .execute();
  const choices = await db.selectFrom('payrollChoices').selectAll().where('runId', '=', runId).where(among).execute();
  const [inputsOf, choicesOf] = [groupBy(inputs, (row) => row.employeeId), indexBy(choices, (row) => row.employeeId)];
  return (employeeId: string): Entries => ({
    entered: (inputsOf.get(employeeId) ?? []).map(({ componentId, amount, note }) => ({
      componentId,
      amount,
      note: note ?? undefined,
    })),
    choices: choicesOf.get(employeeId),
  });
}
