import type { RosterDay } from '@cloud-hr/contract/calendar';
import { useState } from 'react';

export type Cell = RosterDay & { employeeId: string };

const isSame = (a: Cell, b: Cell) => a.employeeId === b.employeeId && a.date === b.date;

/** The chosen cells of the roster. They stay chosen from one week or search to the next. */
export function useSelection() {
  const [cells, setCells] = useState<Cell[]>([]);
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
