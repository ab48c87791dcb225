import { keysOf } from '@cloud-hr/rules/lists';
import { addDays, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import { isDeepStrictEqual } from 'node:util';
import { findOne, type Scope } from '#pipeline';
import { auditedFields } from './audited';
import { editEmployees } from './bulk-edits';
import { inComingEmployment, isAboutToTransfer } from './coming-transfer';
import { profilesEdited, type ProfileEdit } from './events';
import { ptkpStatusIn } from './people';
import type { EmployeeRecord } from './tables';

type Field = keyof EmployeeRecord;

const eachEmployersOwn: Field[] = [
  'number',
  'probationEnd',
  'mustClock',
  'machinePin',
  'payBasis',
  'overtimeExempt',
  'taxTreatment',
  'taxMethod',
  'treatyRate',
  'bpjsEnrolment',
];
const bankFields: Field[] = ['bankBic', 'bankAccount', 'bankHolder'];

/** An account goes whole, so that a new number never lands beside another bank's name. */
function personalChanges({ before, after }: ProfileEdit): Partial<EmployeeRecord> {
  const differs = (field: Field) => !isDeepStrictEqual(before[field], after[field]);
  const changed = keysOf(auditedFields)
    .filter((field) => !eachEmployersOwn.includes(field))
    .filter((field) => (bankFields.includes(field) ? bankFields.some(differs) : differs(field)));
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}

async function ptkpOf({ db }: Scope, id: string, year: number) {
  return (await findOne(db.selectFrom('employees').select(ptkpStatusIn(year).as('status')).where('id', '=', id)))
    .status;
}

async function forward(scope: Scope, edit: ProfileEdit, lastDay: LocalDate): Promise<void> {
  const values = personalChanges(edit);
  if (keysOf(values).length === 0 && !edit.ptkpYear) return;
  const fromYear = Math.max(edit.ptkpYear ?? 0, yearOf(addDays(lastDay, 1)));
  const status = edit.ptkpYear ? await ptkpOf(scope, edit.after.id, fromYear) : undefined;
  await inComingEmployment(scope, edit.after, async (there, id) => {
    const ptkp = status && { fromYear, status, before: await ptkpOf(there, id, fromYear) };
    await editEmployees(there, [{ id, values, ptkp }]);
  });
}

export const forwardEdits = profilesEdited.listen(async (scope, edits) => {
  for (const edit of edits)
    if (edit.after.endDate && isAboutToTransfer(scope, edit.after)) await forward(scope, edit, edit.after.endDate);
});
