// These enter other companies, so nothing else may use the transaction meanwhile.
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import { addDays, type DateRange } from '@cloud-hr/rules/time';
import { readRecurringAmounts } from '#modules/compensation';
import { inSisterCompany, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

/** Those who came by a transfer or a rehire. */
const arrivalsOf = ({ db }: Scope) =>
  db
    .selectFrom('employees')
    .select(['id', 'previousEmployeeId', 'previousCompanyId'])
    .where('previousEmployeeId', 'is not', null)
    .$castTo<Arrival>();

interface Arrival {
  id: string;
  previousEmployeeId: string;
  previousCompanyId: string;
}

/** What `read` finds for each person's earlier employment, by their id here. */
async function readWhereTheyWere<Found>(
  scope: Scope,
  arrivals: readonly Arrival[],
  read: (there: Scope, idsThere: string[]) => Promise<Map<string, Found[]>>,
): Promise<Map<string, Found[]>> {
  const found = new Map<string, Found[]>();
  for (const [companyId, people] of groupBy(arrivals, (person) => person.previousCompanyId)) {
    const idsThere = people.map((person) => person.previousEmployeeId);
    const foundThere = await inSisterCompany(scope, companyId, (there) => read(there, idsThere));
    for (const { id, previousEmployeeId } of people) found.set(id, foundThere.get(previousEmployeeId) ?? []);
  }
  return found;
}

/** THR for this year or later that was paid earlier in unbroken service, so is not owed again (Permenaker 6/2016 Pasal 8). */
export async function readEarlierThr(
  scope: Scope,
  year: number,
  among?: readonly string[],
): Promise<Map<string, { thrYear: number | null }[]>> {
  const arrivals = await arrivalsOf(scope)
    .where('joinDate', '>=', `${year - 1}-01-01`)
    .whereRef('serviceDate', '<', 'joinDate')
    .$call((all) => (among ? all.where(isAnyOf('id', among)) : all))
    .execute();
  return readWhereTheyWere(scope, arrivals, async (there, ids) => {
    const slips = await there.db
      .selectFrom('lockedPayslips')
      .select(['employeeId', 'thrYear'])
      .where(isAnyOf('employeeId', ids))
      .where('thrYear', '>=', year)
      .execute();
    const paid = [groupBy(slips, ({ employeeId }) => employeeId), await readEarlierThr(there, year, ids)];
    return new Map(ids.map((id) => [id, paid.flatMap((byPerson) => byPerson.get(id) ?? [])]));
  });
}

/** Those who arrive from a sister company in the month with fewer allowances and deductions than they had there. */
export async function findArrivalsShortOfPay(scope: Scope, month: DateRange): Promise<string[]> {
  const arrivals = await arrivalsOf(scope)
    .where('previousCompanyId', '<>', scope.companyId)
    .where(({ between }) => between('joinDate', month.from, month.to))
    .execute();
  if (arrivals.length === 0) return [];
  const lastDays = { from: addDays(month.from, -1), to: month.to };
  const before = await readWhereTheyWere(scope, arrivals, (there, ids) => readRecurringAmounts(there, lastDays, ids));
  const now = await readRecurringAmounts(scope, month, idsOf(arrivals));
  const countIn = (amounts: typeof now, id: string) =>
    new Set(amounts.get(id)?.map(({ componentId }) => componentId)).size;
  return idsOf(arrivals).filter((id) => countIn(now, id) < countIn(before, id));
}
