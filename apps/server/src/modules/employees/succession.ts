import { NewEmployee } from '@cloud-hr/contract/employees';
import { treatmentIn } from '@cloud-hr/rules/taxpayer';
import { earlier, periodOf, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import { randomUUID } from 'node:crypto';
import { dropMember, invite } from '#modules/companies';
import { readFile } from '#modules/files';
import { findOne, type Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import { documentsOf, storeCopy } from './documents';
import { hireEmployees } from './hiring';
import { employeesOn, ptkpStatusIn } from './people';
import { ptkpYearsOf } from './ptkp';
import { signInAddressOf } from './sign-in';

/** What an employment hands on to the same person's next one, which starts on `day`. */
export async function readPredecessor(scope: Scope, id: string, day: LocalDate) {
  const employee = await findOne(
    employeesOn(scope, day)
      .selectAll('employees')
      .select(['workerType', 'baseSalary', ptkpStatusIn(yearOf(day)).as('ptkpStatus')])
      .where('employees.id', '=', id),
  );
  const laterPtkp = (await ptkpYearsOf(scope, id)).filter(({ fromYear }) => fromYear > yearOf(day));
  const taxTreatment = treatmentIn(periodOf(earlier(day, employee.endDate ?? day)), employee);
  return { ...employee, taxTreatment, laterPtkp, signInAddress: await signInAddressOf(scope, id) };
}

export type Predecessor = Awaited<ReturnType<typeof readPredecessor>>;

/** Opens the linked employment in this company, with the person's data and sign-in. `job` says what differs. */
export async function hireSuccessor(scope: Scope, before: Predecessor, job: Partial<NewEmployee>): Promise<string> {
  const { db } = scope;
  const id = randomUUID();
  const changesKind = (before.workerType === 'nonEmployee') !== (job.workerType === 'nonEmployee');
  const afresh = changesKind && { taxTreatment: null, bpjsEnrolment: null, mustClock: null };
  const earlierHere = await db
    .updateTable('employees')
    .set({ machinePin: null })
    .where('personId', '=', before.personId)
    .returning('id')
    .execute();

  await hireEmployees(scope, [
    {
      ...NewEmployee.parse({ ...before, probationEnd: null, ...afresh, ...job }),
      id,
      personId: before.personId,
      previousEmployeeId: before.id,
      previousCompanyId: before.companyId,
    },
  ]);
  await insertMany(
    db,
    'ptkpStatuses',
    before.laterPtkp.map((year) => ({ ...year, employeeId: id })),
  );

  // Roles from an earlier employment do not come back with the person.
  for (const earlier of earlierHere) await dropMember(scope, earlier.id);
  if (before.signInAddress)
    await invite(scope, [{ address: before.signInAddress, name: before.fullName, employeeId: id, roles: [] }]);
  return id;
}

export async function copyDocuments(
  scope: Scope,
  fromEmployeeId: string,
  employeeId: string,
  inNewCompany: (work: (scope: Scope) => Promise<void>) => Promise<void> = (work) => work(scope),
): Promise<void> {
  for (const document of await documentsOf(scope, fromEmployeeId)) {
    const file = await readFile(scope, document.fileId);
    await inNewCompany((there) => storeCopy(there, employeeId, document, file));
  }
}
