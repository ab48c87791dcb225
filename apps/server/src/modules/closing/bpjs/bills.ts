import {
  bpjsAgencies,
  bpjsAgencyNames,
  closing,
  MAX_SUSPECTS,
  type AgencyMonth,
  type BpjsAgency,
} from '@cloud-hr/contract/closing';
import { suspectsOf, type Contributor } from '@cloud-hr/rules/closing';
import { idsOf } from '@cloud-hr/rules/lists';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { addPeriods, formatPeriod, rangeOfPeriod, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { employeesOn, findPeople, personColumns, visibleTo } from '#modules/employees';
import { ofMonth } from '#modules/payroll';
import { audit, changesBetween, findOne, findPage, implement, type Scope } from '#pipeline';
import { containsWords, isAnyOf } from '#platform/database';
import {
  byProgramme,
  contributionsIn,
  programmesOf,
  readContributions,
  sharesOf,
  summedShares,
  totalFor,
} from './contributions';
import { mayJoinOrLeaveIn, readMembers } from './members';

function reasonFor({ now, before }: Contributor): Phrase {
  if (before === null || before === now)
    return { id: 'Mungkin belum terdaftar di BPJS.', en: 'May not be registered with BPJS.' };
  if (before === 0) return { id: 'Baru membayar iuran bulan ini.', en: 'Contributes for the first time this month.' };
  if (now === 0) return { id: 'Tidak lagi membayar iuran bulan ini.', en: 'No longer contributes this month.' };
  return {
    id: `Iuran berubah dari ${formatRupiah(before)} menjadi ${formatRupiah(now)}.`,
    en: `The contribution changed from ${formatRupiah(before)} to ${formatRupiah(now)}.`,
  };
}

/** What each person contributed to the agency this month and the month before. */
async function readContributors({ db }: Scope, period: Period, agency: BpjsAgency) {
  const total = sql.join(sharesOf(agency).map(sql.ref), sql` + `);
  const [now, before] = [ofMonth(period), ofMonth(addPeriods(period, -1))];
  const { rows } = await sql<Contributor & { employeeId: string }>`
    select employee_id, coalesce(sum(${total}) filter (where ${now}), 0) as now,
      coalesce(sum(${total}) filter (where ${before}), (select 0 from bpjs_contributions where ${before} limit 1)) as before
    from bpjs_contributions where ${now} or ${before} group by employee_id`.execute(db);
  return rows;
}

async function findSuspects(scope: Scope, period: Period, agency: BpjsAgency, difference: Rupiah) {
  const people = difference === 0 ? [] : await readContributors(scope, period, agency);
  const { explained, suspects } = suspectsOf(people, difference);
  const largest = suspects.slice(0, MAX_SUSPECTS);
  const named = await findPeople(
    scope,
    largest.map(({ person }) => person.employeeId),
  );
  return {
    explained,
    suspectCount: suspects.length,
    suspects: largest.map(({ person, amount }) => ({
      employeeId: person.employeeId,
      name: named.get(person.employeeId)?.fullName ?? '',
      reason: reasonFor(person),
      amount,
    })),
  };
}

const namesOf = (people: { fullName: string }[]) => people.map(({ fullName }) => fullName);

export const billHandlers = implement(closing, {
  async getBpjs(scope, { period }) {
    const bills = await scope.db.selectFrom('bpjsBills').selectAll().where('period', '=', period).execute();
    const membersOf = await readMembers(scope, period, mayJoinOrLeaveIn(period));
    const shares = await findOne(contributionsIn(scope, period).select(summedShares));
    const totals = byProgramme(shares);
    const months: AgencyMonth[] = [];
    for (const agency of bpjsAgencies) {
      const [total, members] = [totalFor(agency, shares), membersOf(agency)];
      const bill = bills.find((one) => one.agency === agency)?.amount ?? null;
      months.push({
        ...(await findSuspects(scope, period, agency, total - (bill ?? total))),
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
    const all = contributionsIn(scope, period);
    const contributors = sought.where('id', 'in', all.select('employeeId'));
    const page = await findPage(contributors.orderBy('searchText').orderBy('id'), paging);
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
    const shares = await findOne(all.select(summedShares).where('employeeId', 'in', sought));
    return { ...page, items, totals: byProgramme(shares) };
  },
});
