import { totalLabels, type PayrollRun } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import { Columns, commonText, Stat } from '#ui';
import { text } from './text';

export function RunTotals({ totals }: Pick<PayrollRun, 'totals'>) {
  if (!totals?.people) return null;
  const { net, people, pph21, taxableGross, bpjsEmployee, bpjsEmployer, employerCost, gross } = totals;
  const bpjs = bpjsEmployee + bpjsEmployer;
  return (
    <Columns minWidth={160} gap={3}>
      <Stat label={totalLabels.net} value={formatRupiah(net)} detail={commonText.people(people)} color="accent" />
      <Stat
        label={totalLabels.pph21}
        value={formatRupiah(pph21)}
        detail={pph21 < 0 ? text.refunded : text.taxedOn(formatRupiah(taxableGross))}
      />
      {bpjs !== 0 && (
        <Stat label={text.bpjs} value={formatRupiah(bpjs)} detail={text.bpjsShare(formatRupiah(bpjsEmployer))} />
      )}
      <Stat
        label={totalLabels.employerCost}
        value={formatRupiah(employerCost)}
        detail={text.grossOf(formatRupiah(gross))}
      />
    </Columns>
  );
}
