import { contractRefusals, employeeLabels, employees } from '@cloud-hr/contract/employees';
import { explainPkwtBreach, pkwtBreaches } from '@cloud-hr/rules/employment';
import { findRule, type Law } from '@cloud-hr/rules/law';
import { employeeIdsOf } from '@cloud-hr/rules/lists';
import type { Phrase } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { readLaw } from '#modules/law';
import { audit, changesBetween, findOne, implement, updateRecord, type AuditedFields, type Scope } from '#pipeline';
import { employedDuring, employeesOn, lockEmployee } from './people';
import { checkVisible } from './visibility';

interface Dates {
  startDate: LocalDate;
  endDate: LocalDate;
}

type Term = Dates & { reference: string | null };

const auditedFields: AuditedFields<Term> = {
  startDate: { label: employeeLabels.contractStart, show: formatDate },
  endDate: { label: employeeLabels.contractEnd, show: formatDate },
  reference: employeeLabels.contractReference,
};

const outlastsContractWork: Phrase = {
  id: 'Status kerjanya berubah sebelum masa ini berakhir. Majukan akhir kontrak agar uang kompensasinya benar.',
  en: 'The worker type changes before this term ends. Shorten the term, so that its compensation is right.',
};

/** True of a term that has been neither extended nor followed by another worker type. */
export const hasNoSequel = sql<boolean>`not exists (
    select from contracts next where next.employee_id = contracts.employee_id and next.start_date > contracts.start_date offset 0
  ) and 'contract' = (
    select worker_type from employee_terms where employee_id = contracts.employee_id order by valid_from desc limit 1)`;

/** Those who work on past a term that ends by a day, with nothing to say on what footing. Checks no access. */
export async function findUndecidedContracts({ db }: Scope, through: LocalDate): Promise<string[]> {
  const terms = db.selectFrom('contracts').select('employeeId').where('endDate', '<=', through).where(hasNoSequel);
  const staysOn = sql<boolean>`(select end_date is null from employees where id = employee_id)`;
  return employeeIdsOf(await terms.where(staysOn).execute());
}

export function termsOf({ db }: Scope, employeeId: string) {
  const isCutShort = sql<boolean>`exists (select from employee_terms
    where employee_id = contracts.employee_id and end_date between valid_from and valid_to and worker_type <> 'contract')`;
  return db
    .selectFrom('contracts')
    .selectAll()
    .select([isCutShort.as('isCutShort'), hasNoSequel.as('hasNoSequel')])
    .where('employeeId', '=', employeeId)
    .orderBy('startDate')
    .execute();
}

const rangeOf = ({ startDate, endDate }: Dates) => ({ from: startDate, to: endDate });

function lengthWarnings(term: Dates, all: readonly Dates[], law: Law): Phrase[] {
  if (!findRule(law, 'pkwtLimits', term.startDate)) return [];
  const earlier = all.filter(({ endDate }) => endDate < term.startDate);
  return pkwtBreaches(rangeOf(term), earlier.map(rangeOf), law).map(explainPkwtBreach);
}

/** Checks and audits a term's creation, edit or removal. */
async function noteTerm(scope: Scope, employeeId: string, before: Term | null, after: Term | null): Promise<void> {
  const { fullName } = await lockEmployee(scope, employeeId);
  audit(scope, { subject: fullName, employeeId, changes: changesBetween(before, after, auditedFields) });
  if (!after) return;
  const onContract = await employeesOn(scope, after.startDate)
    .select('employees.id')
    .where('employees.id', '=', employeeId)
    .where('workerType', '=', 'contract')
    .where(employedDuring({ from: after.startDate, to: after.startDate }))
    .executeTakeFirst();
  if (!onContract) throw contractRefusals.notOnContract();
}

export const contractHandlers = implement(employees, {
  async listContracts(scope, { employeeId }) {
    await checkVisible(scope, 'job', [employeeId]);
    const [terms, law] = [await termsOf(scope, employeeId), await readLaw(scope)];
    return terms.map((term) => ({
      ...term,
      warnings: [...lengthWarnings(term, terms, law), ...(term.isCutShort ? [outlastsContractWork] : [])],
    }));
  },

  async checkContract(scope, { employeeId, ...term }) {
    if (employeeId) await checkVisible(scope, 'job', [employeeId]);
    return lengthWarnings(term, employeeId ? await termsOf(scope, employeeId) : [], await readLaw(scope));
  },

  async addContract(scope, term) {
    await noteTerm(scope, term.employeeId, null, term);
    return findOne(scope.db.insertInto('contracts').values(term).returning('id'));
  },

  async updateContract(scope, term) {
    const before = await updateRecord(scope, 'contracts', term);
    await noteTerm(scope, before.employeeId, before, term);
  },

  async deleteContract(scope, { id }) {
    const term = await findOne(scope.db.deleteFrom('contracts').where('id', '=', id).returningAll());
    await noteTerm(scope, term.employeeId, term, null);
  },
});
