import { employeeLabels, treatmentRefusals } from '@cloud-hr/contract/employees';
import { startsSecondAnnualSlip, treatmentsBefore, withoutLastChange } from '@cloud-hr/rules/taxpayer';
import { formatPeriod, periodOf, yearOf, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { audit, changesBetween, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { confidential } from './audited';
import type { ProfileEdit } from './events';

const auditedFields = { from: confidential(employeeLabels.treatmentFrom, formatPeriod) };

type DatedEdit = ProfileEdit & { from: Period };

/** Another month for the same treatment moves its start, earlier or later. */
function dated({ before, after, from }: DatedEdit): ProfileEdit['after'] {
  const history = before.taxTreatment === after.taxTreatment ? withoutLastChange(before) : before;
  const earlierTreatments = from > periodOf(after.joinDate) ? treatmentsBefore(from, after.taxTreatment, history) : [];
  const person = { ...after, earlierTreatments };
  if (startsSecondAnnualSlip(person))
    throw treatmentRefusals.secondAnnualSlip({ name: person.fullName, year: yearOf(from) });
  return person;
}

/** Makes the treatment that each edit saved hold only from its month, and returns the people as they then stand. */
export async function dateTreatments(scope: Scope, edits: readonly DatedEdit[]) {
  const people = edits.map(dated);
  const histories = people.map(({ id, earlierTreatments: earlier }) => ({ id, earlier }));
  await sql`
    update employees set earlier_treatments = dated.earlier
    from jsonb_to_recordset(${json(histories)}) dated (id uuid, earlier jsonb)
    where employees.id = dated.id`.execute(scope.db);
  for (const { after, from } of edits) {
    const changes = changesBetween(null, { from }, auditedFields);
    audit(scope, { subject: after.fullName, employeeId: after.id, changes });
  }
  return people;
}
