import type { InputColumn } from '@cloud-hr/contract/payroll';
import { groupDigits } from '@cloud-hr/rules/money';
import { slipSectionLabels } from '@cloud-hr/rules/payslip';
import { memo } from 'react';
import { commonText, space, Text, useColors } from '#ui';
import { totalOfColumn, type SheetProps } from './cells';
import { boxOf, grid, nameBoxOf } from './gridShape.web';
import { text } from './text';

export function GridHead({ columns }: { columns: readonly InputColumn[] }) {
  const colors = useColors();
  const background = colors.wash.neutral;
  return (
    <div
      role="row"
      aria-rowindex={1}
      style={{ display: 'flex', position: 'sticky', top: 0, zIndex: 2, height: grid.headHeight, background }}
    >
      <div role="columnheader" style={nameBoxOf(colors, background)}>
        <Text variant="small" strong color="muted">
          {text.employee}
        </Text>
      </div>
      {columns.map(({ id, name, kind }) => (
        <div key={id} role="columnheader" style={{ ...boxOf(colors, grid.cellWidth), padding: `0 ${space(2)}px` }}>
          <Text variant="small" strong align="right" lines={2}>
            {name}
          </Text>
          <Text variant="tiny" align="right" color={kind === 'deduction' ? 'warning' : 'muted'}>
            {slipSectionLabels[kind]}
          </Text>
        </div>
      ))}
    </div>
  );
}

/** Kept from being added up again on every scroll. */
export const GridTotals = memo(function GridTotals({ rows, columns }: Pick<SheetProps, 'rows' | 'columns'>) {
  const colors = useColors();
  const background = colors.wash.neutral;
  return (
    <div
      role="row"
      aria-rowindex={rows.length + 2}
      style={{ display: 'flex', position: 'sticky', bottom: 0, zIndex: 2, height: grid.rowHeight, background }}
    >
      <div role="rowheader" style={nameBoxOf(colors, background)}>
        <Text strong>{commonText.total}</Text>
      </div>
      {columns.map((column) => {
        const total = totalOfColumn(rows, column);
        return (
          <div key={column.id} role="gridcell" style={{ ...boxOf(colors, grid.cellWidth), padding: `0 ${space(2)}px` }}>
            {total !== 0 && (
              <Text strong align="right">
                {groupDigits(total)}
              </Text>
            )}
          </div>
        );
      })}
    </div>
  );
});
