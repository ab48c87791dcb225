import { addDays, type DateRange } from '../time';
import { overlay, type Dated } from './dated';
import { shippedLaw, type Law, type TableName } from './law';

/** A month with no row has no incentive, so these tables may have gaps and never lapse. */
const incentives: readonly TableName[] = ['dtpLimits'];

export const isIncentive = (table: TableName): boolean => incentives.includes(table);

export type CompanyRow = Dated<unknown> & { table: TableName };

/** A provisional row only fills a hole, so a figure that an upgrade brings takes its place. The company's own win. */
export function layeredRows<Row extends Dated<unknown>>(shipped: readonly Row[], own: readonly Row[]): Row[] {
  const inOrder = [...own].sort((a, b) => a.from.localeCompare(b.from));
  const layers = [
    ...inOrder.filter((row) => row.origin === 'provisional'),
    ...shipped,
    ...inOrder.filter((row) => row.origin !== 'provisional'),
  ];
  return layers.reduce<Row[]>((rows, row) => overlay(rows, row) as Row[], []);
}

export function lawWith(own: readonly CompanyRow[]): Law {
  const changed = [...new Set(own.map((row) => row.table))].map((table) => {
    const rows = layeredRows<Dated<unknown>>(
      shippedLaw[table].rows,
      own.filter((row) => row.table === table),
    );
    return [table, { ...shippedLaw[table], rows }] as const;
  });
  return { ...shippedLaw, ...Object.fromEntries(changed) };
}

/** The first run of days between two rows that neither covers. */
export function firstGap(rows: readonly Pick<Dated<unknown>, 'from' | 'to'>[]): DateRange | null {
  for (const [index, row] of rows.entries()) {
    const before = rows[index - 1]?.to;
    if (before && addDays(before, 1) < row.from) return { from: addDays(before, 1), to: addDays(row.from, -1) };
  }
  return null;
}
