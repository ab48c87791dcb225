import { payslipLabels, runLabels, titleOfYearToDate, totalLabels, type Payslip } from '@cloud-hr/contract/payroll';
import { formatRupiah } from '@cloud-hr/rules/money';
import { slipSectionLabels, type SlipSection } from '@cloud-hr/rules/payslip';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import { peopleText } from '#features/people';
import { Card, Columns, Facts, FigureTable, Stack, Text, type Fact } from '#ui';
import { NetPayCard } from './NetPayCard';
import { PayslipLines, type LineAction } from './PayslipLines';
import { text } from './text';

function YearToDate({ slip }: { slip: Payslip }) {
  const { yearToDate, decemberEstimate: estimate } = slip;
  return (
    <Card title={titleOfYearToDate(slip)} gap={1}>
      <FigureTable
        rows={[
          { cells: [totalLabels.taxableGross, formatRupiah(yearToDate.taxableGross)] },
          { cells: [payslipLabels.oldAgeContributions, formatRupiah(yearToDate.oldAgeContributions)] },
          { cells: [totalLabels.pph21, formatRupiah(yearToDate.pph21)] },
          estimate !== null && {
            cells: [
              estimate.pph21 < 0 ? text.decemberRefund : text.decemberTax,
              formatRupiah(Math.abs(estimate.pph21)),
            ],
            strong: true,
          },
        ]}
      />
      {estimate && (
        <Text variant="small" color="muted">
          {text.decemberHint(formatRupiah(estimate.yearTax))}
        </Text>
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
        <NetPayCard {...slip} />
        <PayslipLines {...part('earning')} subtitle={text.openHint} />
        <PayslipLines {...part('deduction')} />
        <PayslipLines {...part('tax')} />
      </Stack>
      <Stack>
        <PayslipLines {...part('benefit')} subtitle={payslipLabels.benefitsHint} />
        <YearToDate slip={slip} />
        <Card title={text.details}>
          <Facts
            facts={[
              [peopleText.number, employee.number],
              [peopleText.position, joinWordings([employee.positionTitle, employee.orgUnitName])],
              [runLabels.payDate, formatDate(slip.payDate)],
              ...particulars.map(({ label, value }): Fact => [label, value]),
            ]}
          />
        </Card>
      </Stack>
    </Columns>
  );
}
