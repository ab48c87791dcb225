import { contract as api } from '@cloud-hr/contract';
import { refusals } from '@cloud-hr/contract/core';
import type { PayrollRun } from '@cloud-hr/contract/payroll';
import { shippedLaw } from '@cloud-hr/rules/law';
import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import {
  calculatePayslip,
  employerCostOf,
  explainLines,
  nameOfComponent,
  type SlipTotals,
} from '@cloud-hr/rules/payroll';
import { noTaxTotals } from '@cloud-hr/rules/tax';
import { bpjsProgrammes } from '@cloud-hr/rules/worker';
import { on, wholePage, type Handler } from './handler';
import { colleagues, newId, type Colleague } from './people';

/** A month whose legal figures are all shipped, so the sample never lapses. */
const sample = { period: '2026-01', kind: 'regular', payDate: '2026-01-28' } as const;
const [RUN_ID, LOCKED_AT] = [newId(), '2026-01-26T08:30:00.000Z'];

function payslipOf(employee: Colleague) {
  const { joinDate, baseSalary } = employee;
  const slip = calculatePayslip(
    {
      run: { ...sample, components: {}, prorationMethod: 'workingDays', riskClass: 'veryLow', dtp: false },
      employee: {
        workerType: 'permanent',
        joinDate,
        serviceDate: joinDate,
        lastDay: null,
        payBasis: 'monthly',
        salary: [{ from: joinDate, to: null, amount: baseSalary }],
        recurring: [],
        schedule: { daysPerWeek: 5, scheduledDates: [], holidays: [] },
        minimumWage: 5_729_876,
        bpjs: Object.fromEntries(bpjsProgrammes.map((programme) => [programme, { from: sample.period, to: null }])),
      },
      tax: {
        recipient: { treatment: 'permanent', ptkpStatus: 'TK0', method: 'gross', hasTaxId: true },
        earlierRuns: noTaxTotals,
        earlierMonths: noTaxTotals,
      },
    },
    shippedLaw,
  );
  return { ...slip, ...sample, id: newId(), runId: RUN_ID, employeeId: employee.id, employee };
}

function runOf(slips: ReturnType<typeof payslipOf>[]): PayrollRun {
  const sum = (figure: keyof SlipTotals) => sumBy(slips, (slip) => slip[figure]);
  return {
    ...sample,
    id: RUN_ID,
    mode: 'auto',
    scope: 'all',
    employeeId: null,
    employeeName: null,
    thrHoliday: null,
    note: null,
    status: 'locked',
    revision: 0,
    progress: null,
    requestId: null,
    calculatedAt: LOCKED_AT,
    lockedAt: LOCKED_AT,
    updatedAt: LOCKED_AT,
    lockedBy: 'Dimas Prasetyo',
    totals: {
      people: slips.length,
      peopleWithErrors: 0,
      gross: sum('gross'),
      deductions: sum('deductions'),
      bpjsEmployee: sum('bpjsEmployee'),
      bpjsEmployer: sum('bpjsEmployer'),
      taxableGross: sum('taxableGross'),
      pph21: sum('pph21'),
      net: sum('net'),
      employerCost: sumBy(slips, ({ lines }) => employerCostOf(lines)),
    },
  };
}

export function payrollHandlers(): Handler[] {
  const slips = colleagues.map(payslipOf);
  const run = runOf(slips);
  const lines = groupBy(
    slips.flatMap((slip) => slip.lines),
    ({ componentId }) => componentId,
  );
  return [
    on(api.payroll.listThrDeadlines, () => []),
    on(api.payroll.listRuns, () => wholePage([run])),
    on(api.payroll.getRun, () => ({ ...run, notices: [], lockNeedsApproval: false })),
    on(api.payroll.listProblems, () => ({ ...wholePage([]), kinds: [] })),
    on(api.payroll.listRunPayslips, ({ search = '' }) =>
      wholePage(
        slips
          .filter(({ employee }) => employee.fullName.toLowerCase().includes(search.toLowerCase()))
          .map((slip) => ({ ...slip, change: null, causes: [], errors: 0, warnings: 0 })),
      ),
    ),
    on(api.payroll.listInputColumns, () => [{ id: 'bonus', name: 'Bonus', kind: 'earning' as const }]),
    on(api.payroll.listInputs, () =>
      wholePage(
        colleagues.map(({ id, number, fullName }) => ({
          employeeId: id,
          number,
          fullName,
          entered: {},
          calculated: {},
        })),
      ),
    ),
    on(api.payroll.listComponentTotals, () =>
      [...lines].map(([componentId, own]) => ({
        componentId,
        name: nameOfComponent(componentId),
        section: own[0]?.section ?? 'earning',
        people: own.length,
        amount: sumBy(own, ({ amount }) => amount),
        previous: null,
      })),
    ),
    on(api.payroll.listPayslips, (_, { me }) => wholePage(slips.filter(({ employeeId }) => employeeId === me.id))),
    on(api.payroll.getPayslip, ({ id }) => {
      const slip = slips.find((one) => one.id === id);
      if (!slip) throw refusals.notFound();
      return {
        ...slip,
        lines: explainLines(slip.lines),
        particulars: [],
        yearToDate: { ...slip, oldAgeContributions: slip.taxTotals.oldAgeContributions },
        decemberEstimate: null,
        preview: null,
      };
    }),
  ];
}
