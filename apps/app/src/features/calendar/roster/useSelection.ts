import type { RosterDay, RosterRow } from '@cloud-hr/contract/calendar';
import { useState } from 'react';

export type Cell = RosterDay & { employeeId: string };

const isSame = (a: Cell, b: Cell) => a.employeeId === b.employeeId && a.date === b.date;

/** Once the grid shows someone else's edit, a second try may replace it. */
function asShownIn(rows: readonly RosterRow[], cell: Cell): Cell {
  const row = rows.find(({ employee }) => employee.id === cell.employeeId);
  return { ...cell, ...row?.days.find(({ date }) => date === cell.date) };
}

/** The chosen cells of the roster. They stay chosen from one week or search to the next. */
export function useSelection(rows: readonly RosterRow[] = []) {
  const [chosen, setCells] = useState<Cell[]>([]);
  const cells = chosen.map((cell) => asShownIn(rows, cell));
  const has = (cell: Cell) => cells.some((other) => isSame(cell, other));
  return {
    cells,
    has,
    clear: () => setCells([]),
    /** Chooses them all, or none if all were chosen. */
    toggle(group: Cell[]) {
      const others = cells.filter((cell) => !group.some((member) => isSame(cell, member)));
      setCells(group.every(has) ? others : [...others, ...group]);
    },
  };
}

export type Selection = ReturnType<typeof useSelection>;
