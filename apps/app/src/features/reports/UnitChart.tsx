import type { UnitFigures } from '@cloud-hr/contract/reports';
import { sumBy } from '@cloud-hr/rules/lists';
import { formatRupiah, groupDigits } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { BarChart, Card } from '#ui';
import { text } from './text';

const LARGEST = 6;

/** Cost once the month has any, and until then people. */
export function UnitChart({ units, isGroup }: { units: UnitFigures[]; isGroup: boolean }) {
  const hasCost = units.some(({ payrollCost }) => payrollCost);
  const valueOf = (unit: UnitFigures) => (hasCost ? (unit.payrollCost ?? 0) : unit.headcount);
  const ranked = [...units].sort((a, b) => valueOf(b) - valueOf(a));
  const rest = ranked.length > LARGEST + 1 ? ranked.splice(LARGEST) : [];
  const bars = ranked.map((unit) => ({
    label: joinWordings([unit.name, isGroup && unit.companyName]),
    values: [valueOf(unit)],
  }));
  if (rest.length > 0) bars.push({ label: text.otherUnits(rest.length), values: [sumBy(rest, valueOf)] });
  return (
    <Card title={hasCost ? text.costByUnit : text.headcountByUnit} style={{ flexGrow: 1 }}>
      <BarChart
        layout="rows"
        bars={bars}
        format={hasCost ? formatRupiah : groupDigits}
        series={[{ label: hasCost ? text.cost : text.headcount, tone: 'accent' }]}
      />
    </Card>
  );
}
