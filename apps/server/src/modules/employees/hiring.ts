import { employees, type NewEmployee } from '@cloud-hr/contract/employees';
import { yearOf } from '@cloud-hr/rules/time';
import { bpjsProgrammes } from '@cloud-hr/rules/worker';
import { randomUUID } from 'node:crypto';
import { invite } from '#modules/companies';
import { audit, findOne, implement, type Scope } from '#pipeline';
import { insertMany, type NewRow } from '#platform/database';
import { applyMovements } from './terms';

/** The id is made by the caller, so that people hired together can be each other's managers. */
type Hire = NewEmployee & { id: string };

const everyProgramme = Object.fromEntries(bpjsProgrammes.map((programme) => [programme, { from: null, to: null }]));

function rowsFor({ now }: Scope, hire: Hire, headOfficeId: string) {
  const { workerType, positionId, managerId, locationId, baseSalary, ptkpStatus, contractEnd, ...person } = hire;
  const isStaff = workerType !== 'nonEmployee';
  const usualTreatment = person.payBasis === 'daily' ? 'nonPermanentDaily' : 'permanent';
  const employee: NewRow<'employees'> = {
    ...person,
    serviceDate: person.serviceDate ?? person.joinDate,
    taxTreatment: person.taxTreatment ?? (isStaff ? usualTreatment : 'nonEmployee'),
    bpjsEnrolment: person.bpjsEnrolment ?? (isStaff ? everyProgramme : {}),
    mustClock: person.mustClock ?? isStaff,
    updatedAt: now,
  };
  const movement: NewRow<'movements'> = {
    employeeId: person.id,
    type: 'hire',
    effectiveDate: person.joinDate,
    toPositionId: positionId,
    toManagerId: managerId,
    toLocationId: locationId ?? headOfficeId,
    toWorkerType: workerType,
    newSalary: baseSalary,
    recordedAt: now,
  };
  return { employee, movement, ptkp: { employeeId: person.id, fromYear: yearOf(person.joinDate), status: ptkpStatus } };
}

/** Hires one person or ten thousand with the same few queries. */
export async function hireEmployees(scope: Scope, hires: readonly Hire[]): Promise<void> {
  const headOffice = await findOne(scope.db.selectFrom('workLocations').select('id').where('isHeadOffice', '=', true));
  const rows = hires.map((hire) => rowsFor(scope, hire, headOffice.id));
  await insertMany(
    scope.db,
    'employees',
    rows.map(({ employee }) => employee),
  );
  await insertMany(
    scope.db,
    'ptkpStatuses',
    rows.map(({ ptkp }) => ptkp),
  );
  await insertMany(
    scope.db,
    'movements',
    rows.map(({ movement }) => movement),
  );
  await insertMany(
    scope.db,
    'contracts',
    hires.flatMap(({ id, joinDate, contractEnd }) =>
      contractEnd ? [{ employeeId: id, startDate: joinDate, endDate: contractEnd }] : [],
    ),
  );
  await applyMovements(
    scope,
    hires.map(({ id }) => id),
  );
  for (const { id, fullName } of hires) audit(scope, { subject: fullName, employeeId: id });
}

export const hiringHandlers = implement(employees, {
  async create(scope, { invite: wantsInvitation, ...employee }) {
    const id = randomUUID();
    await hireEmployees(scope, [{ ...employee, id }]);
    const address = employee.email ?? employee.phone;
    if (wantsInvitation && address)
      await invite(scope, [{ address, name: employee.fullName, employeeId: id, roles: [] }]);
    return { id };
  },
});
