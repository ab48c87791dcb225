import { payslipLabels, runLabels, totalLabels, type Payslip } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import { slipSectionLabels, type SlipSection } from '@cloud-hr/rules/payslip';
import { formatDate } from '@cloud-hr/rules/time';
import { peopleText } from '#features/people';
import { Card, Columns, Divider, Facts, Stack, Text, type Fact } from '#ui';
import { AmountRow } from './AmountRow';
import { PayslipLines, type LineAction } from './PayslipLines';
import { text } from './text';

function NetPay({ net, gross, deductions, pph21 }: Payslip) {
  return (
    <Card gap={2}>
      <Stack gap={0}>
        <Text color="muted">{totalLabels.net}</Text>
        <Text variant="display" color={net < 0 ? 'danger' : 'accent'} selectable>
          {formatRupiah(net)}
        </Text>
      </Stack>
      <Divider />
      <AmountRow label={slipSectionLabels.earning} amount={formatRupiah(gross)} />
      <AmountRow label={slipSectionLabels.deduction} amount={formatRupiah(0 - deductions)} />
      <AmountRow label={pph21 < 0 ? text.taxRefund : slipSectionLabels.tax} amount={formatRupiah(0 - pph21)} />
    </Card>
  );
}

function YearToDate({ yearToDate, decemberEstimate: estimate }: Payslip) {
  return (
    <Card title={payslipLabels.yearToDate} gap={2}>
      <AmountRow label={totalLabels.taxableGross} amount={formatRupiah(yearToDate.taxableGross)} />
      <AmountRow label={payslipLabels.oldAgeContributions} amount={formatRupiah(yearToDate.oldAgeContributions)} />
      <AmountRow label={totalLabels.pph21} amount={formatRupiah(yearToDate.pph21)} />
      {estimate && (
        <>
          <Divider />
          <AmountRow
            strong
            label={estimate.pph21 < 0 ? text.decemberRefund : text.decemberTax}
            amount={formatRupiah(Math.abs(estimate.pph21))}
          />
          <Text variant="small" color="muted">
            {text.decemberHint(formatRupiah(estimate.yearTax))}
          </Text>
        </>
      )}
    </Card>
  );
}

export function PayslipBody({ slip, actionFor }: { slip: Payslip; actionFor?: LineAction }) {
  const { employee, particulars } = slip;
  const part = (section: SlipSection) => ({
    title: slipSectionLabels[section],
    lines: slip.lines.filter((line) => line.section === section),
    actionFor,
  });
  return (
    <Columns minWidth={380}>
      <Stack>
        <NetPay {...slip} />
        <PayslipLines {...part('earning')} subtitle={text.tapHint} />
        <PayslipLines {...part('deduction')} />
        <PayslipLines {...part('tax')} />
      </Stack>
      <Stack>
        <PayslipLines {...part('benefit')} subtitle={payslipLabels.benefitsHint} />
        <YearToDate {...slip} />
        <Card title={text.details}>
          <Facts
            facts={[
              [peopleText.number, employee.number],
              [peopleText.position, `${employee.positionTitle} · ${employee.orgUnitName}`],
              [runLabels.payDate, formatDate(slip.payDate)],
              ...particulars.map(({ label, value }): Fact => [label, value]),
            ]}
          />
        </Card>
      </Stack>
    </Columns>
  );
}
