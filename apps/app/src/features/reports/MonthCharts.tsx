import type { MonthFigures } from '@cloud-hr/contract/reports';
import { formatDecimal, type Rupiah } from '@cloud-hr/rules/money';
import type { Wording } from '@cloud-hr/rules/text';
import { abbreviated, monthName, monthOf } from '@cloud-hr/rules/time';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { BarChart, Card, Columns, Empty, type Series, useIsWide } from '#ui';
import { text } from './text';

const FEWEST_MONTHS = 6;

const inShort = (amount: Rupiah) =>
  amount < 1e9
    ? text.millions(formatDecimal(amount / 1e6, amount < 1e8 ? 1 : 0))
    : text.billions(formatDecimal(amount / 1e9, 1));

interface MonthChartProps {
  title: Wording;
  subtitle?: Wording;
  months: MonthFigures[];
  series: (Series & { of(month: MonthFigures): number })[];
  format?(value: number): Wording;
  height?: number;
}

function MonthChart({
  title,
  subtitle,
  months,
  series,
  height,
  format = (value) => formatDecimal(value, 1),
}: MonthChartProps) {
  const bars = months.slice(useIsWide() ? 0 : -FEWEST_MONTHS).map((month) => ({
    label: abbreviated(monthName(monthOf(month.period))),
    values: series.map(({ of }) => of(month)),
  }));
  return (
    <Card title={title} subtitle={subtitle} style={{ flexGrow: 1 }}>
      {bars.some(({ values }) => values.some(Boolean)) ? (
        <BarChart {...{ series, bars, format, height }} layout={series.length > 1 ? 'pairs' : 'columns'} />
      ) : (
        <Empty icon={ChartColumn} tone="neutral" title={text.nothingYet} />
      )}
    </Card>
  );
}

export function CostChart({ months }: { months: MonthFigures[] }) {
  // The months before the company's first run here did not cost nothing: they are unknown.
  const firstPaid = Math.max(
    0,
    months.findIndex(({ payrollCost }) => payrollCost),
  );
  return (
    <MonthChart
      title={text.cost}
      subtitle={text.costDetail}
      months={months.slice(Math.min(firstPaid, months.length - FEWEST_MONTHS))}
      format={inShort}
      height={useIsWide() ? 250 : undefined}
      series={[{ label: text.cost, tone: 'accent', of: ({ payrollCost }) => payrollCost ?? 0 }]}
    />
  );
}

export function PeopleCharts({ months }: { months: MonthFigures[] }) {
  return (
    <Columns minWidth={480}>
      <MonthChart
        title={text.headcount}
        months={months}
        series={[{ label: text.headcount, tone: 'accent', of: ({ headcount }) => headcount }]}
      />
      <MonthChart
        title={text.turnover}
        months={months}
        series={[
          { label: text.joiners, tone: 'accent', of: ({ joiners }) => joiners },
          { label: text.leavers, tone: 'danger', of: ({ leavers }) => leavers },
        ]}
      />
      <MonthChart
        title={text.overtime}
        months={months}
        series={[{ label: text.overtime, tone: 'accent', of: ({ overtimeMinutes }) => overtimeMinutes / 60 }]}
      />
      <MonthChart
        title={text.leave}
        months={months}
        series={[{ label: text.leave, tone: 'info', of: ({ leaveDays }) => leaveDays }]}
      />
    </Columns>
  );
}
