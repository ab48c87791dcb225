import { unique } from '@cloud-hr/rules/lists';
import {
  addPeriods,
  monthOf,
  periodOf,
  periodsBetween,
  rangeOfPeriod,
  rangeOfYear,
  yearOf,
  type Period,
} from '@cloud-hr/rules/time';
import type { Client } from '../client';
import type { Demo } from './group';

const CUT_OFF_DAY = 20;
const LOCK_DAY = 26;

async function carryWagesOn({ companies }: Client, period: Period) {
  const { from, to } = rangeOfYear(yearOf(period));
  for (const { locationId, wages } of await companies.listMinimumWages({}))
    if (!wages.some((wage) => wage.from <= to && (wage.to ?? to) >= from))
      await companies.carryMinimumWage({ locationId, from });
}

/** Calculates a run, carrying on whatever table it finds lapsed. */
async function calculate({ payroll, law }: Client, id: string) {
  const run = await payroll.calculate({ id });
  if (run.totals?.peopleWithErrors === 0) return run;
  const { items } = await payroll.listProblems({ id, code: 'missingRule' });
  for (const table of unique(items.flatMap(({ link }) => link.split('/').slice(-1)))) await law.carryOn({ table });
  return items.length > 0 ? payroll.calculate({ id }) : run;
}

async function lock(officer: Client, id: string) {
  const { revision } = await calculate(officer, id);
  await officer.payroll.lock({ id, revision });
}

/** The system before this one paid each earlier month of the year much as a trial of the last of them does. */
async function enterOpenings(officer: Client, period: Period) {
  if (monthOf(period) === 1) return;
  const [january, to] = [`${yearOf(period)}-01`, addPeriods(period, -1)];
  const { id } = await officer.payroll.createRun({ period: to });
  await calculate(officer, id);
  const { items: slips } = await officer.payroll.listRunPayslips({ id });
  await officer.payroll.deleteRun({ id });
  const { items: people } = await officer.employees.list();
  for (const { employee, taxableGross, bpjsEmployee, bpjsEmployer, pph21 } of slips) {
    const person = people.find((one) => one.id === employee.id);
    const joined = periodOf(person?.joinDate ?? period);
    if (joined > to || person?.workerType === 'nonEmployee') continue;
    const insurance = Math.round(bpjsEmployer * 0.45);
    await officer.compensation.saveOpening({
      employeeId: employee.id,
      from: joined > january ? joined : january,
      to,
      salary: taxableGross - insurance,
      insurance,
      oldAgeContributions: Math.round(bpjsEmployee * 0.75),
      tax: Math.max(pph21, 0),
    });
  }
}

async function payMonth({ server }: Demo, officer: Client, period: Period, isFirst: boolean) {
  const { payroll } = officer;
  await carryWagesOn(officer, period);
  if (isFirst) await enterOpenings(officer, period);
  for (const { holiday, dueDate, unpaid, name } of await payroll.listThrDeadlines({
    from: rangeOfPeriod(period).from,
  })) {
    if (unpaid === 0 || periodOf(dueDate) !== period) continue;
    server.clock.set(dueDate);
    await lock(officer, (await payroll.createRun({ period, kind: 'thr', thrHoliday: holiday, note: name.id })).id);
  }
  server.clock.set(`${period}-${LOCK_DAY}`, '15:30');
  await lock(officer, (await payroll.createRun({ period })).id);
}

export async function seedPayroll(demo: Demo): Promise<void> {
  const { server, today, factory, shops } = demo;
  const period = periodOf(today);
  const officers = [await factory.as('Dimas Prasetyo'), shops.admin];
  // Until tax returns are due, the locked months reach back to December.
  const locked = periodsBetween(addPeriods(period, monthOf(period) === 4 ? -4 : -3), addPeriods(period, -1));
  for (const { compensation } of officers)
    await compensation.saveSettings({ ...(await compensation.getSettings({})), cutOffDay: CUT_OFF_DAY });
  for (const month of locked) for (const officer of officers) await payMonth(demo, officer, month, month === locked[0]);

  server.clock.set(today);
  await factory.admin.movements.record({
    employeeId: factory.idOf('Rina Marlina'),
    type: 'salaryChange',
    effectiveDate: rangeOfPeriod(addPeriods(period, -2)).from,
    newSalary: 7_800_000,
  });
  for (const officer of officers) {
    await carryWagesOn(officer, period);
    const { id } = await officer.payroll.createRun({ period });
    const bonus = {
      employeeId: factory.idOf('Rizky Firmansyah'),
      componentId: 'bonus',
      amount: 2_500_000,
      note: 'Target penjualan',
    };
    if (officer === officers[0]) await officer.payroll.setInputs({ id, inputs: [bonus] });
    await calculate(officer, id);
  }
}
