import type { Cell } from '@cloud-hr/rules/cells';
import { sheetLimits, type SheetFault } from './grid';

// Rows leave the worker as batches of JSON. A whole grid would be cloned in one go, stopping the main thread for seconds.

type PackedCell = Exclude<Cell, Date> | [time: number | null];

const CELLS_IN_A_BATCH = 10_000;

const isFilled = (cell: Cell) => cell !== null && cell !== '';

function packCell(cell: Cell): PackedCell {
  if (cell instanceof Date) return [cell.getTime()];
  return typeof cell === 'number' && !Number.isFinite(cell) ? String(cell) : cell;
}

/** Takes a sheet's rows in order, drops the blank ones at its end, and keeps it within the limits. */
export class RowPacker {
  fault: SheetFault | null = null;
  private readonly batches: string[] = [];
  private batch: PackedCell[][] = [];
  private cells = 0;
  private rows = 0;
  private blankRows = 0;

  constructor(private readonly maxRows: number) {}

  add(row: Cell[]): void {
    this.rows++;
    if (!row.some(isFilled)) this.blankRows++;
    else if (this.rows > this.maxRows) this.fault ??= { fault: 'tooManyRows' };
    else if (row.splice(sheetLimits.columns).some(isFilled)) this.fault ??= { fault: 'tooLarge' };
    else {
      for (; this.blankRows > 0; this.blankRows--) this.batch.push([]);
      this.batch.push(row.map(packCell));
      if ((this.cells += row.length) >= CELLS_IN_A_BATCH) this.packed();
    }
  }

  /** Every row so far. */
  packed(): string[] {
    this.batches.push(JSON.stringify(this.batch));
    [this.batch, this.cells] = [[], 0];
    return this.batches;
  }
}

const unpackCell = (cell: PackedCell): Cell => (Array.isArray(cell) ? new Date(cell[0] ?? NaN) : cell);

export const unpackRows = (batch: string): Cell[][] =>
  (JSON.parse(batch) as PackedCell[][]).map((row) => row.map(unpackCell));
