import { importRefusals } from '@cloud-hr/contract/imports';
import { inHalfDays, leave } from '@cloud-hr/contract/leave';
import { readDecimal, textOf } from '@cloud-hr/rules/cells';
import { formatLeaveDays, keepsBalance } from '@cloud-hr/rules/leave';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { leaveTypesOf, setOpeningBalances, usableDaysFinder } from '#modules/leave';
import { differenceIn, nothingPlanned, outcomeOf, savingAs, type Kind } from '../kind';
import { personFields, readEachPerson } from '../people';
import { checkedBy, defineFields, type Row } from '../table';
import { text } from './text';

const asDays = checkedBy<number>(
  z
    .number()
    .min(0)
    .max(366)
    .refine(...inHalfDays),
  {
    kind: 'number',
    reader: () => (cell) => readDecimal(typeof cell === 'string' ? textOf(cell).replace(/ ?(hari|days?)$/i, '') : cell),
    show: formatLeaveDays,
  },
);

const { quota, taken } = defineFields({
  quota: {
    ...asDays,
    label: text.leave.quota,
    names: 'Hak cuti|Jatah cuti|Kuota cuti|Hak|Jatah|Kuota|Entitlement|Quota',
  },
  taken: {
    ...asDays,
    label: text.leave.taken,
    names: 'Cuti terpakai|Cuti diambil|Sudah diambil|Terpakai|Diambil|Digunakan|Leave taken|Taken|Used',
  },
});

function balanceField(type: { id: string; name: Wording; isAnnual: boolean }) {
  const name = joinWordings([type.name]);
  const usual = type.isAnnual ? 'Sisa cuti|Saldo cuti|Sisa|Saldo|Leave balance|Balance|Remaining|Days left' : '';
  return {
    ...asDays,
    key: type.id,
    isAnnual: type.isAnnual,
    label: text.leave.left(name),
    names: `Saldo ${name.id}|${name.en} balance|${usual}`,
    perhaps: `${name.id}|${name.en}${type.isAnnual ? '|Cuti|Leave' : ''}`,
    example: 7,
  };
}

function quotaLessTaken(row: Row): number | null {
  if (!row.has(quota) && !row.has(taken)) return null;
  const [granted, used] = [row.need(quota), row.get(taken) ?? 0];
  if (granted === null) return null;
  return used > granted ? row.refuse(taken, text.leave.overdrawn) : granted - used;
}

export const importLeave: Kind = async (scope, { date = scope.today }) => {
  const types = await leaveTypesOf(scope).where('archived', '=', false).execute();
  const balances = types.filter((type) => keepsBalance(type.quota)).map(balanceField);
  if (balances.length === 0) throw importRefusals.noLeaveTypes();

  return {
    fields: [...personFields, ...balances, ...(balances.some(({ isAnnual }) => isAnnual) ? [quota, taken] : [])],
    async plan(table) {
      if (!table.needs(...balances, taken)) return nothingPlanned;
      const usableDaysOf = await usableDaysFinder(scope, date);
      const entries = await readEachPerson(scope, table, (row, { id: employeeId }) => {
        const openings = balances.flatMap((field) => {
          const days = field.isAnnual && !table.has(field) && table.has(taken) ? quotaLessTaken(row) : row.get(field);
          if (days === null) return [];
          return { field, before: usableDaysOf(employeeId, field.key), employeeId, leaveTypeId: field.key, days };
        });
        const differing = openings.filter(({ before, days }) => days !== before);
        const changes = () => differing.map(({ field, before, days }) => differenceIn(field, before, days));
        return { openings, outcome: outcomeOf(differing), changes };
      });
      const all = entries.flatMap(({ openings }) => openings);
      return { entries, steps: savingAs(scope, leave.adjust, all, (batch) => setOpeningBalances(scope, batch, date)) };
    },
  };
};
