import { employeeLabels, employees, hiringRefusals, INDONESIA, type NewEmployee } from '@cloud-hr/contract/employees';
import { idsOf, remembering } from '@cloud-hr/rules/lists';
import { formatRupiah } from '@cloud-hr/rules/money';
import { DAWN, FOREVER, formatDate, yearOf } from '@cloud-hr/rules/time';
import { bpjsProgrammes, loopFinder, nextEmployeeNumber } from '@cloud-hr/rules/worker';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { audit, changesBetween, findOne, implement, type AuditedFields, type Scope } from '#pipeline';
import { insertMany, type NewRow } from '#platform/database';
import { confidential } from './audited';
import { checkBank, checkDates } from './checks';
import { employeesHired } from './events';
import { inviteNewEmployee } from './inviting';
import { holdersOfNik } from './people';
import type { EmployeeRecord } from './tables';
import { applyHires } from './terms';

type Link = Pick<EmployeeRecord, 'personId' | 'previousEmployeeId' | 'previousCompanyId'>;

/** The id is made by the caller, so that people hired together can be each other's managers. */
type Hire = NewEmployee & { id: string } & Partial<Link>;

const auditedFields: AuditedFields<Hire> = {
  number: employeeLabels.number,
  joinDate: { label: employeeLabels.joinDate, show: formatDate },
  baseSalary: confidential(employeeLabels.baseSalary, formatRupiah),
  bankAccount: confidential(employeeLabels.bankAccount),
};

/** The JP regulation, unlike the others, does not name foreigners. */
const usualEnrolment = remembering((isIndonesian: boolean) => {
  const programmes = bpjsProgrammes.filter((programme) => programme !== 'jp' || isIndonesian);
  return Object.fromEntries(programmes.map((programme) => [programme, { from: null, to: null }]));
});

function employeeRow({ now }: Scope, hire: Hire): NewRow<'employees'> {
  const { workerType, positionId, managerId, locationId, baseSalary, ptkpStatus, contractEnd, ...person } = hire;
  const isStaff = workerType !== 'nonEmployee';
  const usualTreatment = person.payBasis === 'daily' ? 'nonPermanentDaily' : 'permanent';
  // Spreading forty fields again would take a tenth of a large import's time.
  return Object.assign(person, {
    personId: person.personId ?? person.id,
    serviceDate: person.serviceDate ?? person.joinDate,
    taxTreatment: person.taxTreatment ?? (isStaff ? usualTreatment : 'nonEmployee'),
    bpjsEnrolment: person.bpjsEnrolment ?? (isStaff ? usualEnrolment(person.nationality === INDONESIA) : {}),
    mustClock: person.mustClock ?? isStaff,
    updatedAt: now,
  });
}

function movementRow({ now }: Scope, hire: Hire, headOfficeId: string): NewRow<'movements'> {
  return {
    employeeId: hire.id,
    type: 'hire',
    effectiveDate: hire.joinDate,
    toPositionId: hire.positionId,
    toManagerId: hire.managerId,
    toLocationId: hire.locationId ?? headOfficeId,
    toWorkerType: hire.workerType,
    newSalary: hire.baseSalary,
    recordedAt: now,
  };
}

const ptkpRow = ({ id, joinDate, ptkpStatus }: Hire) => ({
  employeeId: id,
  fromYear: yearOf(joinDate),
  status: ptkpStatus,
});

const contractRows = ({ id, workerType, joinDate, contractEnd }: Hire) =>
  workerType === 'contract' && contractEnd ? [{ employeeId: id, startDate: joinDate, endDate: contractEnd }] : [];

function checkHires(hires: readonly Hire[]): void {
  const isInLoop = loopFinder(
    hires.map(({ id, managerId }) => ({ employeeId: id, managerId, from: DAWN, to: FOREVER })),
  );
  for (const hire of hires) {
    checkDates(hire);
    checkBank(hire.bankBic);
    if (isInLoop(hire.id)) throw hiringRefusals.reportingLoop({ name: hire.fullName });
  }
}

/** Hires one person or ten thousand with the same few queries. */
export async function hireEmployees(scope: Scope, hires: readonly Hire[]): Promise<void> {
  const { db } = scope;
  checkHires(hires);
  const headOffice = await findOne(db.selectFrom('workLocations').select('id').where('isHeadOffice', '=', true));
  await insertMany(
    db,
    'employees',
    hires.map((hire) => employeeRow(scope, hire)),
  );
  await insertMany(db, 'ptkpStatuses', hires.map(ptkpRow));
  await insertMany(db, 'contracts', hires.flatMap(contractRows));
  const movements = hires.map((hire) => movementRow(scope, hire, headOffice.id));
  await insertMany(db, 'movements', movements);
  await applyHires(scope, movements);
  await employeesHired.emit(scope, { employeeIds: idsOf(hires) });
  for (const hire of hires)
    audit(scope, { subject: hire.fullName, employeeId: hire.id, changes: changesBetween(null, hire, auditedFields) });
}

export async function suggestNumber({ db }: Scope): Promise<string> {
  const highest = await db
    .selectFrom('employees')
    .select('number')
    .where('number', '~', '[0-9]$')
    .orderBy(sql`length(number)`, 'desc')
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return nextEmployeeNumber(highest?.number);
}

export const hiringHandlers = implement(employees, {
  async create(scope, { invite, ...employee }) {
    const hire = { ...employee, id: randomUUID() };
    await hireEmployees(scope, [hire]);
    if (invite) await inviteNewEmployee(scope, hire);
    return hire;
  },

  suggestNumber: async (scope) => ({ number: await suggestNumber(scope) }),

  findByNik: (scope, { nik }) => holdersOfNik(scope, nik),
});
