import { unique } from '@cloud-hr/rules/lists';
import { useLayoutEffect, useRef, useState, type ClipboardEvent, type FocusEvent, type KeyboardEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { fontFamily, radius, useColors, useOverlays, useSay } from '#ui';
import type { SheetProps } from './cells';
import { GridHead, GridTotals } from './GridBands.web';
import { GridRow } from './GridRow.web';
import { grid } from './gridShape.web';
import { readPaste } from './readPaste';
import { text } from './text';

const SPARE_ROWS = 4;
const PAGE_ROWS = 10;
const NUMBERS_NAMED = 8;

/** Rows and columns to move by. Left and right first move the caret, unless the whole cell is selected. */
function stepFor({ key, shiftKey, ctrlKey }: KeyboardEvent, { value, selectionStart, selectionEnd }: HTMLInputElement) {
  const [back, far] = [shiftKey ? -1 : 1, ctrlKey ? Infinity : 1];
  const steps: Record<string, [number, number] | false> = {
    Enter: [back, 0],
    Tab: [0, back],
    ArrowDown: [far, 0],
    ArrowUp: [-far, 0],
    PageDown: [PAGE_ROWS, 0],
    PageUp: [-PAGE_ROWS, 0],
    ArrowLeft: selectionStart === 0 && [0, -far],
    ArrowRight: selectionEnd === value.length && [0, far],
  };
  return steps[key];
}

const within = (place: number, count: number) => Math.max(0, Math.min(count - 1, place));

/** A spreadsheet of people by components. Only the rows in view, and the one being edited, are drawn. */
export function InputGrid(sheet: SheetProps) {
  const { rows, columns, unsaved, readOnly, onEdit } = sheet;
  const [colors, say, { toast }] = [useColors(), useSay(), useOverlays()];
  const frame = useRef<HTMLDivElement>(null);
  const [firstInView, setFirstInView] = useState(0);
  const [focused, setFocused] = useState<{ row: number; column: number; isWanted?: boolean }>({ row: 0, column: 0 });
  const at = { ...focused, row: within(focused.row, rows.length) };
  const length = Math.ceil(useWindowDimensions().height / grid.rowHeight) + SPARE_ROWS;
  const drawn = unique([at.row, ...Array.from({ length }, (_, n) => firstInView - SPARE_ROWS + n)]).sort(
    (a, b) => a - b,
  );

  // A key can lead to a row that is not drawn yet.
  useLayoutEffect(() => {
    if (!focused.isWanted) return;
    const input = frame.current?.querySelector<HTMLInputElement>(
      `[data-row="${focused.row}"][data-column="${focused.column}"]`,
    );
    input?.focus({ preventScroll: true });
    input?.select();
    input?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [focused]);

  function onFocus({ target }: FocusEvent) {
    if (!(target instanceof HTMLInputElement)) return;
    setFocused({ row: Number(target.dataset.row), column: Number(target.dataset.column) });
    target.select();
  }

  function onKeyDown(event: KeyboardEvent) {
    const { target } = event;
    if (!(target instanceof HTMLInputElement)) return;
    const step = stepFor(event, target);
    if (!step) return;
    const next = { row: within(at.row + step[0], rows.length), column: within(at.column + step[1], columns.length) };
    if (event.key === 'Tab' && next.column === at.column) return;
    event.preventDefault();
    // Leaving the cell saves it, also where there is no further one to go to.
    target.blur();
    setFocused({ ...next, isWanted: true });
  }

  function onPaste(event: ClipboardEvent) {
    event.preventDefault();
    if (readOnly) return;
    const pasted = readPaste(event.clipboardData.getData('text/plain'), sheet, at);
    if (pasted === 'tooBig') return toast({ tone: 'danger', message: text.tooBig });
    const { edits, unknown } = pasted;
    onEdit(edits);
    setFocused({ ...at, isWanted: true });
    const skipped = unknown.slice(0, NUMBERS_NAMED).join(', ') + (unknown.length > NUMBERS_NAMED ? ', …' : '');
    if (skipped) toast({ tone: 'danger', message: text.unknownNumbers(skipped) });
    else if (edits.length > 1) toast({ message: text.pasted(edits.length) });
  }

  return (
    <div
      ref={frame}
      onScroll={({ currentTarget }) => setFirstInView(Math.floor(currentTarget.scrollTop / grid.rowHeight))}
      style={{
        flex: '0 1 auto',
        overflow: 'auto',
        scrollPadding: `${grid.headHeight}px 0 ${grid.rowHeight}px ${grid.nameWidth}px`,
        border: `1px solid ${colors.line}`,
        borderRadius: radius.card,
        background: colors.card,
        fontFamily,
      }}
    >
      {/* An inline style cannot reach a placeholder, and the browser's own grey is too faint on a dark ground. */}
      <style>{`[role=grid] input::placeholder { color: ${colors.muted}; opacity: 1 }`}</style>
      <div
        role="grid"
        aria-label={say(text.inputs)}
        aria-rowcount={rows.length + 2}
        {...{ onFocus, onKeyDown, onPaste }}
        style={{
          position: 'relative',
          display: 'flex',
          flexDirection: 'column',
          justifyContent: 'space-between',
          width: grid.nameWidth + columns.length * grid.cellWidth,
          height: grid.headHeight + (rows.length + 1) * grid.rowHeight,
        }}
      >
        <GridHead columns={columns} />
        {drawn.map((index) => {
          const row = rows[index];
          const tabStop = index === at.row ? at.column : undefined;
          return (
            row && <GridRow key={row.employeeId} {...{ row, index, tabStop, columns, unsaved, readOnly, onEdit }} />
          );
        })}
        <GridTotals rows={rows} columns={columns} />
      </div>
    </div>
  );
}
