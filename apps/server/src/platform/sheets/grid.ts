import type { Cell } from '@cloud-hr/rules/cells';

/** One sheet as it was saved. Blank rows are kept, so that a row's place gives its number. */
export interface Grid {
  name: string;
  rows: Cell[][];
  /** Read from separated text, where a stray separator moves the rest of its row. */
  isText: boolean;
}

export const sheetLimits = { megabytes: 200, columns: 200 };

export type SheetFault =
  | { fault: 'oldFormat' | 'notASheet' | 'notUtf8' | 'uncalculated' | 'tooLarge' | 'tooManyRows' }
  | { fault: 'strayQuote'; row: number };

export type PackedGrid = Omit<Grid, 'rows'> & { batches: string[] };

export type Decoded = { grids: PackedGrid[] } | SheetFault;

/** A for the first column, and AA for the twenty-seventh. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
