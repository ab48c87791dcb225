import { reports } from '@cloud-hr/contract/reports';
import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import { addPeriods, rangeOfPeriod } from '@cloud-hr/rules/time';
import { readTurnout } from '#modules/attendance';
import { can, implement, inOtherCompany, type Scope } from '#pipeline';
import { readMonths } from './months';
import { readUnits } from './units';

async function inEachCompany<Result>(scope: Scope, otherIds: string[], read: (scope: Scope) => Promise<Result>) {
  const results = [await read(scope)];
  for (const id of new Set(otherIds)) {
    if (id !== scope.companyId) results.push(await inOtherCompany(scope, id, 'reports.read', read));
  }
  return results;
}

/** One row for each value of `key`, in its order, with every other field added up. */
function addUpBy<Row extends object>(key: keyof Row, rows: Row[]): Row[] {
  const groups = [...groupBy(rows, (row) => String(row[key]))].sort(([a], [b]) => a.localeCompare(b));
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  return groups.map(
    ([value, group]) =>
      Object.fromEntries(
        fields.map((field) => [field, field === key ? value : sumBy(group, (row) => Number(row[field]))]),
      ) as Row,
  );
}

export const overviewHandlers = implement(reports, {
  async overview(scope, { period, withCompanyIds }) {
    const year = { from: rangeOfPeriod(addPeriods(period, -11)).from, to: rangeOfPeriod(period).to };
    const companies = await inEachCompany(scope, withCompanyIds, async (company) => ({
      showsCost: can(company, 'payroll.read'),
      months: await readMonths(company, year, [scope.companyId, ...withCompanyIds]),
      units: await readUnits(company, period),
    }));
    const hidden = companies.every(({ showsCost }) => showsCost) ? {} : { payrollCost: null };
    return {
      months: addUpBy(
        'period',
        companies.flatMap(({ months }) => months),
      ).map((month) => ({ ...month, ...hidden })),
      units: companies.flatMap(({ units }) => units).map((unit) => ({ ...unit, ...hidden })),
    };
  },

  async attendance(scope, { period, withCompanyIds }) {
    const turnouts = await inEachCompany(scope, withCompanyIds, (company) => readTurnout(company, period));
    return addUpBy('date', turnouts.flat());
  },
});
