import { importRefusals } from '@cloud-hr/contract/imports';
import { ManualInput, payroll } from '@cloud-hr/contract/payroll';
import { describeInputs, setManualInputs } from '#modules/payroll';
import { differenceIn, nothingPlanned, outcomeOf, savingAs, type Kind } from '../kind';
import { checkingFields, checkTotals, payField } from '../pay-columns';
import { personFields, readEachPerson, who } from '../people';
import { asMoney, checkedBy, type Row } from '../table';
import { text } from './text';

const amounts = checkedBy(ManualInput.shape.amount, asMoney);

export const importInputs: Kind = async (scope, { runId }) => {
  if (!runId) throw importRefusals.noRun();
  const { members, columns, entriesOf } = await describeInputs(scope, runId);
  const components = columns.map((column) => ({
    ...payField(column),
    ...amounts,
    isCalculated: column.source !== 'manual',
    example: column.taxLine === 'final' ? undefined : null,
  }));

  const inputsIn = (row: Row, employeeId: string) =>
    components.flatMap((field) => {
      // Zero takes the place of a calculated amount, which a mere dash must not do.
      const amount = field.isCalculated && !row.has(field) ? null : row.get(field);
      const before = entriesOf(employeeId).entered.find(({ componentId }) => componentId === field.key)?.amount ?? null;
      if (amount === null || amount === (before ?? (field.isCalculated ? null : 0))) return [];
      if (amount < 0 && field.side === 'deduction') row.refuse(field, text.inputs.negativeDeduction);
      return { field, before, employeeId, componentId: field.key, amount };
    });

  return {
    fields: [...personFields, ...components, ...checkingFields],
    asksAboutAmounts: true,
    async plan(table) {
      if (!table.needs(...components)) return nothingPlanned;
      const entries = await readEachPerson(scope, table, (row, { id }) => {
        const inputs = inputsIn(row, id);
        if (inputs.length > 0 && !members.has(id)) row.refuse(who.number, text.inputs.notInRun);
        checkTotals(row, components);
        const changes = () => inputs.map(({ field, before, amount }) => differenceIn(field, before, amount));
        return { inputs, outcome: outcomeOf(inputs), changes };
      });
      const changed = entries.filter(({ inputs }) => inputs.length > 0);
      const steps = savingAs(scope, payroll.setInputs, changed, (batch) =>
        setManualInputs(
          scope,
          runId,
          batch.flatMap(({ inputs }) => inputs),
        ),
      );
      return { entries, steps };
    },
  };
};
