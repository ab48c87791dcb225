import { bpjsAgencies, MAX_SUSPECTS, type BpjsAgency } from '@cloud-hr/contract/closing';
import { suspectsOf, type Contributor } from '@cloud-hr/rules/closing';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Phrase } from '@cloud-hr/rules/text';
import { addPeriods, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findPeople } from '#modules/employees';
import type { Scope } from '#pipeline';
import { listOf } from '#platform/database';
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

/** For each payslip of the month: whose it is, and its total for each agency. */
function readPaid(scope: Scope, period: Period) {
  const totals = bpjsAgencies.map((agency) => sql.join(sharesOf(agency).map(sql.ref), sql` + `).as(agency));
  return scope.db
    .selectFrom(contributionsIn(scope, period).select('employeeId').select(totals).as('paid'))
    .select(listOf('employeeId').as('employeeIds'))
    .select(bpjsAgencies.map((agency) => listOf<Rupiah>(agency).as(agency)))
    .executeTakeFirstOrThrow();
}

/** Gives the function that lists what each person paid an agency in the month and in the month before. */
export async function readContributors(scope: Scope, period: Period) {
  const months = { now: await readPaid(scope, period), before: await readPaid(scope, addPeriods(period, -1)) };
  const unpaid = (employeeId: string) => ({
    employeeId,
    now: 0,
    before: months.before.employeeIds.length > 0 ? 0 : null,
  });
  const people = new Map<string, Record<BpjsAgency, ReturnType<typeof unpaid>>>();
  for (const month of ['now', 'before'] as const) {
    months[month].employeeIds.forEach((id, place) => {
      const paid = people.get(id) ?? { kesehatan: unpaid(id), ketenagakerjaan: unpaid(id) };
      for (const agency of bpjsAgencies)
        paid[agency][month] = (paid[agency][month] ?? 0) + (months[month][agency][place] ?? 0);
      people.set(id, paid);
    });
  }
  return (agency: BpjsAgency) => [...people.values()].map((paid) => paid[agency]);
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
