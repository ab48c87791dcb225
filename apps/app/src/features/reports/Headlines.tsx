import type { MonthFigures } from '@cloud-hr/contract/reports';
import { formatDecimal, formatRupiah, groupDigits } from '@cloud-hr/rules/money';
import type { Phrase } from '@cloud-hr/rules/text';
import { formatPeriod, periodOf } from '@cloud-hr/rules/time';
import { api, useCompany, useRead } from '#data';
import { Columns, NO_VALUE, Stat } from '#ui';
import { text } from './text';

const hoursOf = ({ overtimeMinutes }: MonthFigures) => formatDecimal(overtimeMinutes / 60, 1);
const daysOf = ({ leaveDays }: MonthFigures) => formatDecimal(leaveDays);

/** The last of the months. Its payroll is locked late, so until then the cost is that of the month before. */
export function Headlines({ months }: { months: MonthFigures[] }) {
  const [before, latest] = months.slice(-2);
  if (!before || !latest) return null;
  const paid = [latest, before].find(({ payrollCost }) => payrollCost);
  const compared = (figureOf: (month: MonthFigures) => Phrase) => ({
    value: figureOf(latest),
    detail: text.monthBefore(figureOf(before)),
  });
  return (
    <Columns minWidth={160} gap={3}>
      <Stat
        label={text.headcount}
        value={groupDigits(latest.headcount)}
        detail={text.turnoverOf(latest.joiners, latest.leavers)}
      />
      {latest.payrollCost !== null && (
        <Stat
          label={text.cost}
          value={paid?.payrollCost ? formatRupiah(paid.payrollCost) : NO_VALUE}
          detail={paid ? formatPeriod(paid.period) : text.notLocked}
        />
      )}
      <Stat label={text.overtime} {...compared(hoursOf)} />
      <Stat label={text.leave} {...compared(daysOf)} />
    </Columns>
  );
}

/** For an admin's Home. It draws nothing until the company has employees. */
export function CurrentHeadlines() {
  const input = { period: periodOf(useCompany().today), withCompanyIds: [] };
  const months = useRead(api.reports.overview, input).data?.months;
  return months?.at(-1)?.headcount ? <Headlines months={months} /> : null;
}
