import { bpjsAgencies, bpjsAgencyNames, closing, type AgencyMonth } from '@cloud-hr/contract/closing';
import { idsOf } from '@cloud-hr/rules/lists';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatPeriod, rangeOfPeriod } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { employeesOn, personColumns, visibleTo } from '#modules/employees';
import { ofMonth } from '#modules/payroll';
import { audit, changesBetween, findOne, findPage, implement } from '#pipeline';
import { containsWords, isAnyOf } from '#platform/database';
import { byProgramme, contributionsIn, programmesOf, readContributions, summedShares, totalFor } from './contributions';
import { mayJoinOrLeaveIn, readMembers } from './members';
import { nameSuspects, readContributors } from './suspects';

const namesOf = (people: { fullName: string }[]) => people.map(({ fullName }) => fullName);

export const billHandlers = implement(closing, {
  async getBpjs(scope, { period }) {
    const bills = await scope.db.selectFrom('bpjsBills').selectAll().where('period', '=', period).execute();
    const membersOf = await readMembers(scope, period, mayJoinOrLeaveIn(period));
    const shares = await findOne(contributionsIn(scope, period).select(summedShares));
    const totals = byProgramme(shares);
    const differs = bills.some(({ agency, amount }) => amount !== totalFor(agency, shares));
    const contributorsTo = differs ? await readContributors(scope, period) : () => [];
    const months: AgencyMonth[] = [];
    for (const agency of bpjsAgencies) {
      const [total, members] = [totalFor(agency, shares), membersOf(agency)];
      const bill = bills.find((one) => one.agency === agency)?.amount ?? null;
      months.push({
        ...(await nameSuspects(scope, contributorsTo(agency), total - (bill ?? total))),
        agency,
        total,
        bill,
        programmes: programmesOf[agency].map((programme) => ({ programme, ...totals[programme] })),
        joiners: namesOf(members.filter(({ joins }) => joins)),
        leavers: namesOf(members.filter(({ leaves }) => leaves)),
      });
    }
    return months;
  },

  async setBpjsBill(scope, { period, agency, amount }) {
    const { db } = scope;
    const old = db.deleteFrom('bpjsBills').where('period', '=', period).where('agency', '=', agency);
    const before = (await old.returning('amount').executeTakeFirst()) ?? null;
    if (amount !== null) await db.insertInto('bpjsBills').values({ period, agency, amount }).execute();
    const changes = changesBetween(
      before,
      { amount },
      { amount: { label: { id: 'Tagihan', en: 'Bill' }, show: formatRupiah } },
    );
    audit(scope, { subject: joinWordings([bpjsAgencyNames[agency], formatPeriod(period)]), changes });
  },

  async listContributions(scope, { period, search, ...paging }) {
    const sought = scope.db
      .selectFrom('employees')
      .select('id')
      .where(visibleTo(scope, 'payroll', 'id'))
      .where(containsWords('searchText', search));
    // Neither subquery becomes a join, whose plan would depend on statistics that a month just locked does not have.
    const contributes = sql<boolean>`exists (
      select from bpjs_contributions where ${ofMonth(period)} and employee_id = employees.id offset 0)`;
    const counted = contributionsIn(scope, period).where(sql<boolean>`(employee_id in ${sought}) is true`);
    const page = await findPage(
      sought.where(contributes).orderBy('searchText').orderBy('id'),
      paging,
      counted.select(sql<number>`count(distinct employee_id)`.as('total')),
    );
    const people = await employeesOn(scope, rangeOfPeriod(period).to)
      .select(personColumns)
      .where(isAnyOf('employees.id', idsOf(page.items)))
      .orderBy('searchText')
      .orderBy('employees.id')
      .execute();
    const contributions = await readContributions(scope, period, idsOf(people));
    const items = people.flatMap((employee) => {
      const own = contributions.get(employee.id);
      return own ? { employee, wage: own.wage, programmes: byProgramme(own) } : [];
    });
    const shares = await findOne(counted.select(summedShares));
    return { ...page, items, totals: byProgramme(shares) };
  },
});
