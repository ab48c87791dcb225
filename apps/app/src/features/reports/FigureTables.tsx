import type { MonthFigures, UnitFigures } from '@cloud-hr/contract/reports';
import { formatPeriod } from '@cloud-hr/rules/time';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { peopleText } from '#features/people';
import { commonText, DataList, Text } from '#ui';
import { text } from './text';

const empty = { icon: ChartColumn, title: commonText.none };

/** A phone makes do with the charts of these. */
const charted = { kind: 'number', total: true, width: 0.9, onPhone: 'hidden' } as const;

interface FigureTablesProps {
  months: MonthFigures[];
  units: UnitFigures[];
  showsCost: boolean;
  isGroup: boolean;
}

export function FigureTables({ months, units, showsCost, isGroup }: FigureTablesProps) {
  const cost =
    showsCost &&
    ({
      title: text.cost,
      value: (row: MonthFigures | UnitFigures) => row.payrollCost || null,
      kind: 'money',
      total: true,
      width: 1.6,
      onPhone: 'aside',
    } as const);
  return (
    <>
      <DataList<UnitFigures>
        showsTitle
        title={text.byUnit}
        source={{ data: units }}
        empty={empty}
        columns={[
          { title: peopleText.unit, value: ({ name }) => name },
          isGroup && { title: text.company, value: ({ companyName }) => companyName, width: 2 },
          { title: text.headcount, value: ({ headcount }) => headcount, kind: 'number', total: true },
          units.some(({ payrollCost }) => payrollCost) && cost,
        ]}
      />

      <DataList<MonthFigures>
        showsTitle
        title={text.byMonth}
        source={{ data: [...months].reverse() }}
        empty={empty}
        columns={[
          {
            title: text.month,
            value: ({ period }) => period,
            render: ({ period }) => <Text strong>{formatPeriod(period)}</Text>,
            width: 1.5,
          },
          { title: text.headcount, value: ({ headcount }) => headcount, kind: 'number' },
          { ...charted, title: text.joiners, value: ({ joiners }) => joiners },
          { ...charted, title: text.leavers, value: ({ leavers }) => leavers },
          { ...charted, title: text.overtime, value: ({ overtimeMinutes }) => overtimeMinutes / 60 },
          { ...charted, title: text.leave, value: ({ leaveDays }) => leaveDays },
          cost,
        ]}
      />
    </>
  );
}
