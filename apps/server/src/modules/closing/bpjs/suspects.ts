import { bpjsAgencies, MAX_SUSPECTS, type BpjsAgency } from '@cloud-hr/contract/closing';
import { suspectsOf, type Contributor } from '@cloud-hr/rules/closing';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Phrase } from '@cloud-hr/rules/text';
import { addPeriods, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findPeople } from '#modules/employees';
import type { Scope } from '#pipeline';
import { contributionsIn, sharesOf } from './contributions';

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

/** Someone's total for each of `bpjsAgencies`, on one payslip. */
type Paid = [employeeId: string, ...totals: Rupiah[]];

/** As one JSON value, which is read several times faster than a row for each person. */
async function readPaid(scope: Scope, period: Period): Promise<Paid[]> {
  const totals = bpjsAgencies.map((agency) => sql.join(sharesOf(agency).map(sql.ref), sql` + `));
  const everyone = sql<Paid[] | null>`json_agg(json_build_array(employee_id, ${sql.join(totals)}))`;
  return (await contributionsIn(scope, period).select(everyone.as('paid')).executeTakeFirst())?.paid ?? [];
}

/** Gives the function that lists what each person paid an agency in the month and in the month before. */
export async function readContributors(scope: Scope, period: Period) {
  const months = { now: await readPaid(scope, period), before: await readPaid(scope, addPeriods(period, -1)) };
  return (agency: BpjsAgency) => {
    const people = new Map<string, Contributor & { employeeId: string }>();
    for (const month of ['now', 'before'] as const) {
      for (const [employeeId, ...totals] of months[month]) {
        const person = people.get(employeeId) ?? { employeeId, now: 0, before: months.before.length > 0 ? 0 : null };
        person[month] = (person[month] ?? 0) + (totals[bpjsAgencies.indexOf(agency)] ?? 0);
        people.set(employeeId, person);
      }
    }
    return [...people.values()];
  };
}

export async function nameSuspects(scope: Scope, people: (Contributor & { employeeId: string })[], difference: Rupiah) {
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
