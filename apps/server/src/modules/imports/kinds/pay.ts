import { compensation } from '@cloud-hr/contract/compensation';
import { field as schemas } from '@cloud-hr/contract/core';
import { effectiveDateLabel } from '@cloud-hr/contract/movements';
import type { Rupiah } from '@cloud-hr/rules/money';
import { standardComponents } from '@cloud-hr/rules/payroll';
import { covers, DAWN, FOREVER, later, type LocalDate } from '@cloud-hr/rules/time';
import {
  auditPay,
  readComponents,
  readRecurringAmounts,
  setRecurringAmounts,
  type OwnComponent,
} from '#modules/compensation';
import { can, type Scope } from '#pipeline';
import { differenceIn, nothingPlanned, outcomeOf, savingAs, type Kind } from '../kind';
import { gatherMoves } from '../moves';
import { checkingFields, checkTotals, payField, type PayField } from '../pay-columns';
import { personFields, readEachPerson } from '../people';
import { asDate, asMoney, checkedBy, defineFields, type Row } from '../table';
import { text } from './text';

const amounts = { ...checkedBy(schemas.rupiah, asMoney), example: 500_000 };

const salary = { ...payField({ id: 'baseSalary', ...standardComponents.baseSalary }), ...amounts, example: 5_750_000 };

const { from } = defineFields({
  from: { ...asDate, label: effectiveDateLabel, names: 'Tanggal berlaku|Mulai berlaku|Effective date', example: null },
});

function recurringField(component: OwnComponent): PayField {
  const field = { ...payField(component), ...amounts };
  if (component.source !== 'attendance') return field;
  // A payroll sheet has the month's amount under the same heading as the daily rate.
  return {
    ...field,
    label: text.pay.perDay(component.name),
    names: '',
    perhaps: `${component.name}|${field.names}`,
    example: 25_000,
  };
}

interface AmountChange {
  field: PayField;
  employeeId: string;
  componentId: string;
  from: LocalDate;
  before: Rupiah | null;
  amount: Rupiah;
}

function saveAmounts(scope: Scope, changes: readonly AmountChange[]) {
  for (const { employeeId, field, before, amount, from: day } of changes) {
    const was = before === null ? undefined : { amount: before, rate: null };
    auditPay(scope, employeeId, field.label, from.show(day), [was, { amount, rate: null }]);
  }
  return setRecurringAmounts(scope, changes);
}

export const importPay: Kind = async (scope, { date = scope.today }) => {
  const recurring = Object.values(await readComponents(scope))
    .filter(({ archived, source }) => !archived && source !== 'manual')
    .map(recurringField);

  return {
    fields: [...personFields, salary, ...recurring, from, ...checkingFields],
    asksAboutAmounts: true,
    async plan(table) {
      if (!table.needs(salary, ...recurring)) return nothingPlanned;
      const [moves, held] = [await gatherMoves(scope), await readRecurringAmounts(scope, { from: DAWN, to: FOREVER })];

      function salaryChange(row: Row, employeeId: string, effectiveDate: LocalDate) {
        const before = moves.termsOn(employeeId, effectiveDate)?.baseSalary ?? null;
        const amount = row.has(salary) ? row.get(salary) : null;
        if (amount === null || amount === before) return [];
        if (!can(scope, 'employees.manage')) row.refuse(salary, text.pay.salaryNeedsHr);
        const isMade = moves.add(row, salary, { employeeId, effectiveDate, type: 'salaryChange', newSalary: amount });
        return isMade ? [{ field: salary, before, amount }] : [];
      }

      const amountChanges = (row: Row, employeeId: string, day: LocalDate) =>
        recurring.flatMap((field) => {
          const amount = row.get(field);
          const now = held.get(employeeId)?.find((span) => span.componentId === field.key && covers(span, day));
          const before = now?.amount ?? null;
          return amount === null || amount === (before ?? 0)
            ? []
            : { field, before, amount, employeeId, componentId: field.key, from: day };
        });

      const entries = await readEachPerson(scope, table, (row, { id, joinDate }) => {
        const day = later(row.get(from) ?? date, joinDate);
        const own = amountChanges(row, id, day);
        const all = [...salaryChange(row, id, day), ...own];
        checkTotals(row, [salary, ...recurring]);
        const changes = () => [
          ...all.map(({ field, before, amount }) => differenceIn(field, before, amount)),
          ...(all.length > 0 ? [differenceIn(from, null, day)] : []),
        ];
        return { own, outcome: outcomeOf(all), changes };
      });

      const changed = entries.flatMap(({ own }) => own);
      const amountSteps = savingAs(scope, compensation.setAmounts, changed, (batch) => saveAmounts(scope, batch));
      return { entries, ...moves.planned(amountSteps) };
    },
  };
};
