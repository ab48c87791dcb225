import type { InputRow } from '@cloud-hr/contract/payroll';
import { memo } from 'react';
import { space, Text, typeScale, useColors, useSay } from '#ui';
import type { SheetProps } from './cells';
import { boxOf, grid, nameBoxOf } from './gridShape.web';
import { useRowCells } from './useRowCells';

interface GridRowProps extends Pick<SheetProps, 'columns' | 'unsaved' | 'readOnly' | 'onEdit'> {
  row: InputRow;
  index: number;
  /** The column of the grid's one tab stop, if it is in this row. */
  tabStop: number | undefined;
}

export const GridRow = memo(function GridRow({ row, index, tabStop, columns, readOnly, ...edits }: GridRowProps) {
  const [colors, say] = [useColors(), useSay()];
  const { cellIn, setDraft, commit } = useRowCells(row, edits);
  const top = grid.headHeight + index * grid.rowHeight;
  return (
    <div
      role="row"
      aria-rowindex={index + 2}
      style={{ display: 'flex', position: 'absolute', top, height: grid.rowHeight }}
    >
      <div role="rowheader" style={nameBoxOf(colors, colors.card)}>
        <Text variant="small" strong lines={1}>
          {row.fullName}
        </Text>
        <Text variant="tiny" color="muted">
          {row.number}
        </Text>
      </div>
      {columns.map((column, place) => {
        const { value, placeholder, isInvalid } = cellIn(column);
        const background = isInvalid ? colors.wash.danger : value ? colors.wash.accent : 'transparent';
        return (
          <div key={column.id} role="gridcell" style={boxOf(colors, grid.cellWidth)}>
            <input
              aria-label={`${say(column.name)}, ${row.fullName}`}
              aria-invalid={isInvalid}
              data-row={index}
              data-column={place}
              tabIndex={place === tabStop ? 0 : -1}
              inputMode="numeric"
              autoComplete="off"
              readOnly={readOnly}
              value={value}
              placeholder={placeholder}
              onChange={({ target }) => setDraft({ column, text: target.value })}
              onKeyDown={({ key }) => key === 'Escape' && setDraft(undefined)}
              onPaste={() => setDraft(undefined)}
              onBlur={commit}
              style={{
                flex: 1,
                minWidth: 0,
                border: 0,
                padding: `0 ${space(2)}px`,
                outlineOffset: -2,
                outlineColor: colors.accent,
                textAlign: 'right',
                fontSize: typeScale.body.fontSize,
                fontFamily: 'inherit',
                fontVariantNumeric: 'tabular-nums',
                fontWeight: value ? 600 : 400,
                color: isInvalid ? colors.danger : colors.ink,
                background,
              }}
            />
          </div>
        );
      })}
    </div>
  );
});
