import { addDays, monthOf, rangeOfPeriod, yearOf, earlier, type Period } from '@cloud-hr/rules/time';
import { unique } from '@cloud-hr/rules/lists';
import type { Client } from '../client';
import type { Demo } from './group';

async function issueReady({ tax }: Client, set: { year: number; month?: number }) {
  if ((await tax.listDue(set)).counts.ready > 0) await tax.issue(set);
}

/** The latest month is left with one BPJS bill still to enter. */
async function closeMonth({ server, today }: Demo, officer: Client, period: Period, isLatest: boolean) {
  const { closing } = officer;
  server.clock.set(earlier(today, addDays(rangeOfPeriod(period).to, 5)));
  for (const { id: runId, unpaid, payDate } of (await closing.getPayments({ period })).runs) {
    if (unpaid === 0) continue;
    const order = { runId, format: 'bca', debitAccount: '0099887766', transferDate: payDate } as const;
    for (const { id } of await closing.createPaymentFiles(order)) await closing.downloadPaymentFile({ id });
  }
  for (const { agency, total } of await closing.getBpjs({ period }))
    if (!isLatest || agency === 'kesehatan') await closing.setBpjsBill({ period, agency, amount: total });
  await issueReady(officer, { year: yearOf(period), month: monthOf(period) });
  if (monthOf(period) === 12) await issueReady(officer, { year: yearOf(period) });
}

/** The factory is up to date. The shops' months are left for a visitor to close. */
export async function seedClosing(demo: Demo): Promise<void> {
  const officer = await demo.factory.as('Dimas Prasetyo');
  const { items } = await officer.payroll.listRuns({ status: 'locked' });
  const periods = unique(items.map(({ period }) => period)).sort();
  for (const period of periods) await closeMonth(demo, officer, period, period === periods.at(-1));
}
