import { totalLabels, type PayslipSummary } from '@cloud-hr/contract/payroll';
import type { Column } from '#ui';
import { payrollText } from './text';

type Withheld = Pick<PayslipSummary, 'deductions' | 'pph21'>;

const sumOf = ({ deductions, pph21 }: Withheld) => deductions + pph21;

interface Shown {
  /** Otherwise they share one column, since a table that left out the tax would not add up. */
  apart: boolean;
  totals?: Withheld | null;
  sortable?: boolean;
}

/** What stands between gross and net pay. An export always has both figures. */
export function withheldColumns({ apart, totals, sortable }: Shown): Column<Withheld>[] {
  const money = { kind: 'money', onPhone: 'hidden' } as const;
  const each = (['deductions', 'pph21'] as const).map((key) => ({
    ...money,
    title: totalLabels[key],
    value: (slip: Withheld) => slip[key],
    total: totals?.[key],
    sort: sortable ? key : undefined,
    hidden: !apart,
  }));
  if (apart) return each;
  return [
    ...each,
    {
      ...money,
      keepsInTable: true,
      title: payrollText.withheld,
      value: sumOf,
      total: totals ? sumOf(totals) : undefined,
    },
  ];
}
