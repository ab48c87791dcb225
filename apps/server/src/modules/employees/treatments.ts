import { employeeLabels, treatmentRefusals } from '@cloud-hr/contract/employees';
import { startsSecondAnnualSlip, treatmentsBefore } from '@cloud-hr/rules/taxpayer';
import { formatPeriod, periodOf, yearOf, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { audit, changesBetween, type Scope } from '#pipeline';
import { json } from '#platform/database';
import { confidential } from './audited';
import type { ProfileEdit } from './events';

const auditedFields = { from: confidential(employeeLabels.treatmentFrom, formatPeriod) };

/** Makes the treatment that each edit saved hold only from its month, so that earlier months keep theirs. */
export async function dateTreatments(scope: Scope, edits: readonly (ProfileEdit & { from: Period })[]) {
  const dated = edits.map(({ before, after: { id, fullName, taxTreatment, joinDate }, from }) => {
    const earlierTreatments = from > periodOf(joinDate) ? treatmentsBefore(from, taxTreatment, before) : [];
    if (startsSecondAnnualSlip({ earlierTreatments, taxTreatment }))
      throw treatmentRefusals.secondAnnualSlip({ name: fullName, year: yearOf(from) });
    audit(scope, { subject: fullName, employeeId: id, changes: changesBetween(null, { from }, auditedFields) });
    return { id, earlier: earlierTreatments };
  });
  await sql`
    update employees set earlier_treatments = dated.earlier
    from jsonb_to_recordset(${json(dated)}) dated (id uuid, earlier jsonb)
    where employees.id = dated.id`.execute(scope.db);
}
