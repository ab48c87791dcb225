import { employees, type EmployeeRow } from '@cloud-hr/contract/employees';
import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { yearOf } from '@cloud-hr/rules/time';
import { nikWarnings, probationWarnings, salaryWarnings } from '@cloud-hr/rules/worker';
import { refusals } from '@cloud-hr/contract/core';
import { findMinimumWages } from '#modules/companies';
import { can, findOne, implement, type Scope } from '#pipeline';
import { termsOf } from './contracts';
import { rowsOn } from './lists';
import { holdersOfNik, ptkpStatusIn } from './people';
import { ptkpYearsOf } from './ptkp';
import { signInAddressOf } from './sign-in';
import type { EmployeeRecord } from './tables';
import { seesPersonal, visibleTo } from './visibility';

const text = {
  sharedNik: (name: string, number: string) => ({
    id: `NIK ini juga tercatat pada ${name} (${number}).`,
    en: `${name} (${number}) has the same NIK.`,
  }),
  managerLeft: {
    id: 'Atasannya sudah berhenti. Catat pergerakan untuk menetapkan atasan baru.',
    en: 'Their manager has left. Record a movement to name a new one.',
  },
  noTerm: {
    id: 'Masa kontrak belum dicatat, jadi tidak ada pengingat dan uang kompensasi PKWT.',
    en: 'No contract term is recorded, so there will be no reminder and no PKWT compensation.',
  },
  taxedAsOutsider: {
    id: 'Pajaknya dihitung sebagai bukan pegawai, padahal ia karyawan. Periksa Pajak dan BPJS.',
    en: 'This member of staff is taxed as a non-employee. Check Tax and BPJS.',
  },
} satisfies Texts;

async function warningsAbout(scope: Scope, employee: EmployeeRecord, job: Required<EmployeeRow>): Promise<Phrase[]> {
  const { workerType, managerId, status } = job;
  const [manager] = managerId && status === 'active' ? await rowsOn(scope, [managerId], scope.today) : [];
  const isOnContract = workerType === 'contract';
  const holders = employee.nik ? await holdersOfNik(scope, employee.nik) : [];
  const lacksTerm = isOnContract && (await termsOf(scope, employee.id)).length === 0;
  const isOnProbation = employee.probationEnd !== null && employee.probationEnd >= scope.today;
  const minimumWage = (await findMinimumWages(scope)).on(job.locationId, scope.today);
  return [
    ...nikWarnings(employee),
    ...(status === 'active' ? salaryWarnings(job, minimumWage?.value) : []),
    ...holders
      .filter(({ personId }) => personId !== employee.personId)
      .map(({ fullName, number }) => text.sharedNik(fullName, number)),
    ...(isOnProbation ? probationWarnings({ ...employee, isOnContract }) : []),
    ...(manager?.status === 'inactive' ? [text.managerLeft] : []),
    ...(lacksTerm ? [text.noTerm] : []),
    ...(workerType !== 'nonEmployee' && employee.taxTreatment === 'nonEmployee' ? [text.taxedAsOutsider] : []),
  ];
}

function otherEmploymentsOf({ db }: Scope, { id, personId }: EmployeeRecord) {
  return db
    .selectFrom('employees')
    .select(['id', 'number', 'joinDate', 'endDate'])
    .where('personId', '=', personId)
    .where('id', '<>', id)
    .orderBy('joinDate', 'desc')
    .execute();
}

export const profileHandlers = implement(employees, {
  async get(scope, { id }) {
    const employee = await findOne(
      scope.db
        .selectFrom('employees')
        .selectAll()
        .select(ptkpStatusIn(yearOf(scope.today)).as('ptkpStatus'))
        .where('id', '=', id)
        .where(visibleTo(scope, 'job', 'id')),
    );
    const [job] = await rowsOn(scope, [id], scope.today);
    if (!job) throw refusals.notFound();
    const isAdmin = can(scope, 'pay.read');
    const { revision, serviceDate, probationEnd, mustClock } = employee;
    return {
      ...job,
      revision,
      serviceDate,
      probationEnd,
      mustClock,
      details: seesPersonal(scope, id)
        ? {
            ...employee,
            baseSalary: job.baseSalary,
            signInAddress: await signInAddressOf(scope, id),
            ptkpYears: await ptkpYearsOf(scope, id),
          }
        : null,
      warnings: isAdmin ? await warningsAbout(scope, employee, job) : [],
      otherEmployments: isAdmin ? await otherEmploymentsOf(scope, employee) : [],
    };
  },
});
