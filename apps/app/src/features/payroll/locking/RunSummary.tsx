import { runLabels, totalLabels, type PayrollRun } from '@cloud-hr/contract/payroll';
import { formatRupiah, groupDigits } from '@cloud-hr/rules/money';
import { formatDate } from '@cloud-hr/rules/time';
import { FigureTable } from '#ui';

/** What a lock commits the company to. The officer and the approver see the same figures. */
export function RunSummary({ payDate, totals }: Pick<PayrollRun, 'payDate' | 'totals'>) {
  const figures = totals && [
    { cells: [totalLabels.people, groupDigits(totals.people)] },
    { cells: [totalLabels.net, formatRupiah(totals.net)], strong: true },
    { cells: [totalLabels.pph21, formatRupiah(totals.pph21)] },
    { cells: [totalLabels.employerCost, formatRupiah(totals.employerCost)] },
  ];
  return <FigureTable rows={[{ cells: [runLabels.payDate, formatDate(payDate)] }, ...(figures ?? [])]} />;
}
