import { refusals } from '@cloud-hr/contract/core';
import {
  choiceLabels,
  nameOfRun,
  payroll,
  payrollRefusals,
  pkwtTaxLabels,
  type ManualInput,
  type PayChoices,
} from '@cloud-hr/contract/payroll';
import { groupBy, indexBy, keysOf, unique } from '@cloud-hr/rules/lists';
import { formatRate, formatRupiah } from '@cloud-hr/rules/money';
import {
  canBeEntered,
  isStandardComponent,
  nameOfComponent,
  standardComponents,
  type RunKind,
  type StandardComponentId,
} from '@cloud-hr/rules/payroll';
import { joinWordings } from '@cloud-hr/rules/text';
import { sql } from 'kysely';
import { readComponents } from '#modules/compensation';
import { checkVisible } from '#modules/employees';
import { audit, changesBetween, implement, type AuditedFields, type Scope } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';
import { refreshPeople } from './calculating';
import { readEntries } from './gathering/entries';
import { findPopulation, pageOfPopulation } from './gathering/population';
import { readRunTerms, type RunTerms } from './gathering/terms';
import { findRun, holdOpenRun, nameSome } from './run-records';

/** These come first in the grid, then the company's own components, then the other standard ones. */
const leadingColumns: Record<RunKind, StandardComponentId[]> = {
  regular: ['baseSalary', 'overtime', 'bonus', 'absence'],
  thr: ['thr'],
  bonus: ['bonus'],
  correction: ['baseSalary', 'overtime', 'bonus'],
};

const needs = 'payroll.read';

const auditedChoices: AuditedFields<PayChoices> = {
  ...choiceLabels,
  companyUangPisah: { label: choiceLabels.companyUangPisah, show: formatRupiah, needs },
  pensionBenefit: { label: choiceLabels.pensionBenefit, show: formatRupiah, needs },
  pensionEmployerShare: { label: choiceLabels.pensionEmployerShare, show: formatRate },
  pkwtTax: { label: choiceLabels.pkwtTax, show: (tax) => pkwtTaxLabels[tax] },
};

async function findMembers(scope: Scope, terms: RunTerms, employeeIds: readonly string[]) {
  await checkVisible(scope, 'payroll', employeeIds);
  const members = indexBy(await findPopulation(scope, terms, employeeIds), ({ id }) => id);
  const outsiders = employeeIds.filter((id) => !members.has(id));
  if (outsiders.length > 0) throw payrollRefusals.notInRun(await nameSome(scope, outsiders));
  return members;
}

function checkComponents({ facts }: RunTerms, inputs: readonly ManualInput[]): void {
  for (const componentId of unique(inputs.map((input) => input.componentId))) {
    if (!isStandardComponent(componentId)) {
      if (!Object.hasOwn(facts.components, componentId)) throw refusals.notFound();
    } else if (!canBeEntered(standardComponents[componentId])) throw payrollRefusals.cannotBeEntered({ componentId });
  }
}

/** Sets any number of cells in an open run. Of two for one cell, the later wins. */
export async function setManualInputs(scope: Scope, runId: string, inputs: readonly ManualInput[]): Promise<void> {
  const run = await holdOpenRun(scope, runId);
  const terms = await readRunTerms(scope, run);
  const byPerson = groupBy(inputs, ({ employeeId }) => employeeId);
  const ids = [...byPerson.keys()];
  checkComponents(terms, inputs);
  const members = await findMembers(scope, terms, ids);
  const entriesOf = await readEntries(scope, runId, ids);
  const money = (amount?: number | null) => (typeof amount === 'number' ? formatRupiah(amount) : null);

  const rows = [...byPerson].flatMap(([employeeId, own]) => {
    const cells = indexBy(entriesOf(employeeId).entered, ({ componentId }) => componentId);
    const changes = own.map(({ componentId, amount, note }) => {
      const before = cells.get(componentId);
      if (amount === null) cells.delete(componentId);
      else
        cells.set(componentId, { componentId, amount, note: note === undefined ? before?.note : (note ?? undefined) });
      const field = nameOfComponent(componentId, terms.facts.components[componentId]?.name);
      return { field, from: money(before?.amount), to: money(amount), needs } as const;
    });
    audit(scope, { subject: joinWordings([nameOfRun(run), members.get(employeeId)?.fullName]), employeeId, changes });
    return [...cells.values()].map(({ componentId, amount, note = null }) => ({
      runId,
      employeeId,
      componentId,
      amount,
      note,
    }));
  });
  await scope.db.deleteFrom('payrollInputs').where('runId', '=', runId).where(isAnyOf('employeeId', ids)).execute();
  await insertMany(scope.db, 'payrollInputs', rows);
  await refreshPeople(scope, run, ids);
}

async function readCalculatedAmounts({ db }: Scope, runId: string, ids: readonly string[]) {
  const { rows } = await sql<{ employeeId: string; amounts: Record<string, number> }>`
    select employee_id, jsonb_object_agg(line ->> 'componentId', line -> 'amount') as amounts
    from payslips, jsonb_array_elements(lines) line
    where run_id = ${runId} and ${isAnyOf('employeeId', ids)}
      and line -> 'working' ->> 'kind' not in ('entered', 'arrears', 'retaxed', 'bpjs')
    group by employee_id`.execute(db);
  return new Map(rows.map(({ employeeId, amounts }) => [employeeId, amounts]));
}

export async function inputColumnsOf(scope: Scope, id: string) {
  const { kind } = await findRun(scope, id);
  const used = await scope.db
    .selectFrom('payrollInputs')
    .select('componentId')
    .distinct()
    .where('runId', '=', id)
    .execute();
  const own = Object.values(await readComponents(scope)).filter(
    (component) => !component.archived || used.some(({ componentId }) => componentId === component.id),
  );
  const standard = (key: StandardComponentId) => ({ id: key, ...standardComponents[key] });
  const rest = keysOf(standardComponents).filter((key) => !leadingColumns[kind].includes(key));
  return [...leadingColumns[kind].map(standard), ...own, ...rest.map(standard).filter(canBeEntered)];
}

export const inputHandlers = implement(payroll, {
  listInputColumns: (scope, { id }) => inputColumnsOf(scope, id),

  async listInputs(scope, { id, ...paging }) {
    const run = await findRun(scope, id);
    const page = await pageOfPopulation(scope, await readRunTerms(scope, run), paging);
    const ids = page.items.map((person) => person.id);
    const entriesOf = await readEntries(scope, id, ids);
    const calculated = await readCalculatedAmounts(scope, id, ids);
    const items = page.items.map(({ id: employeeId, number, fullName }) => ({
      employeeId,
      number,
      fullName,
      entered: Object.fromEntries(
        entriesOf(employeeId).entered.map(({ componentId, amount }) => [componentId, amount]),
      ),
      calculated: calculated.get(employeeId) ?? {},
    }));
    return { ...page, items };
  },

  setInputs: (scope, { id, inputs }) => setManualInputs(scope, id, inputs),

  async setChoices(scope, { id: runId, employeeId, ...choices }) {
    const run = await holdOpenRun(scope, runId);
    const members = await findMembers(scope, await readRunTerms(scope, run), [employeeId]);
    const before = (await readEntries(scope, runId, [employeeId]))(employeeId).choices ?? null;
    await scope.db
      .insertInto('payrollChoices')
      .values({ ...choices, runId, employeeId })
      .onConflict((conflict) => conflict.columns(['runId', 'employeeId', 'companyId']).doUpdateSet(choices))
      .execute();
    await refreshPeople(scope, run, [employeeId]);
    const subject = joinWordings([nameOfRun(run), members.get(employeeId)?.fullName]);
    audit(scope, { subject, employeeId, changes: changesBetween(before, choices, auditedChoices) });
  },
});
