import { bpjsAgencies, bpjsAgencyNames, closing, type AgencyMonth } from '@cloud-hr/contract/closing';
import { suspectsOf, type Contributor } from '@cloud-hr/rules/closing';
import { unique } from '@cloud-hr/rules/lists';
import { formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings, type Phrase } from '@cloud-hr/rules/text';
import { addPeriods, formatPeriod, rangeOfPeriod } from '@cloud-hr/rules/time';
import { employeesOn, findPeople, personColumns, visibleTo } from '#modules/employees';
import { audit, changesBetween, implement, pageFrom, type Scope } from '#pipeline';
import { containsWords, isAnyOf } from '#platform/database';
import { addedUp, programmesOf, readContributions, totalFor } from './contributions';
import { readMembers } from './members';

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

async function nameSuspects(scope: Scope, people: (Contributor & { employeeId: string })[], difference: number) {
  const { explained, suspects } = suspectsOf(people, difference);
  const named = await findPeople(
    scope,
    suspects.map(({ person }) => person.employeeId),
  );
  return {
    explained,
    suspects: suspects.map(({ person, amount }) => ({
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
    const now = await readContributions(scope, period);
    const before = bills.length > 0 ? await readContributions(scope, addPeriods(period, -1)) : null;
    const membersOf = await readMembers(scope, period);
    const totals = addedUp([...now.values()]);
    const months: AgencyMonth[] = [];
    for (const agency of bpjsAgencies) {
      const [total, members] = [totalFor(agency, totals), membersOf(agency)];
      const bill = bills.find((one) => one.agency === agency)?.amount ?? null;
      const people = unique([...now.keys(), ...(before?.keys() ?? [])]).map((employeeId) => ({
        employeeId,
        now: totalFor(agency, now.get(employeeId)?.programmes),
        before: before?.size ? totalFor(agency, before.get(employeeId)?.programmes) : null,
      }));
      months.push({
        ...(await nameSuspects(scope, people, total - (bill ?? total))),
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
    const contributions = await readContributions(scope, period);
    const people = await employeesOn(scope, rangeOfPeriod(period).to)
      .select(personColumns)
      .where(visibleTo(scope, 'payroll', 'employees.id'))
      .where(isAnyOf('employees.id', [...contributions.keys()]))
      .where(containsWords('searchText', search))
      .orderBy('searchText')
      .execute();
    const rows = people.flatMap((employee) => {
      const contributed = contributions.get(employee.id);
      return contributed ? [{ ...contributed, employee }] : [];
    });
    return { ...pageFrom(rows, paging), totals: addedUp(rows) };
  },
});
