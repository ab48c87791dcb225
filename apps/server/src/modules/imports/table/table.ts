import { importRefusals, type SheetReading } from '@cloud-hr/contract/imports';
import { dateOrderOf, isBlank, type Cell, type DateContext } from '@cloud-hr/rules/cells';
import { groupBy, inBatches } from '@cloud-hr/rules/lists';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { Grid } from '#platform/sheets';
import { sortOut } from './clutter';
import { matchColumns, type Column } from './columns';
import type { Field, Reading } from './fields';
import { Findings } from './findings';
import { findHeader, noHeader, type Header } from './header';
import { Row } from './row';
import { text } from './text';

/** What a kind of import looks for in a file. */
export interface Shape {
  fields: readonly Field[];
  asksAboutAmounts?: boolean;
  /** Rewrites a report that is no plain table. Rows keep their places. */
  reshape?(rows: Cell[][]): Cell[][];
  /** The first columns' fields, if this row shows that the file has no header. */
  headless?(firstRow: Cell[]): Field[] | null;
}

export type Progress = (done: number, total: number) => Promise<void>;

/** Other requests are served between two batches. */
const ROWS_AT_ONCE = 2000;

function headerOf(rows: Cell[][], { fields, headless }: Shape, given?: number): Header {
  const known = given ? null : headless?.(rows.find((row) => row.filter((cell) => !isBlank(cell)).length > 1) ?? []);
  if (!known) return findHeader(rows, fields, given);
  const headings = known.map((field) => ({ cell: null, title: '', claims: [{ field, isSure: true, rank: 0 }] }));
  return { ...noHeader, headings, score: known.length };
}

function chooseSheet(grids: Grid[], shape: Shape, { sheet, headerRow, lastRow }: SheetReading) {
  const candidates = grids.flatMap(({ rows: all, isText }, index) => {
    if (sheet === undefined ? all.length === 0 : index !== sheet) return [];
    const rows = (shape.reshape?.(all) ?? all).slice(0, lastRow);
    return { index, rows, isText, header: headerOf(rows, shape, headerRow) };
  });
  const [best, ...others] = candidates.sort((a, b) => b.header.score - a.header.score);
  if (!best) throw importRefusals.empty();
  const rivals = others.filter(({ header }) => header.score > 1 && header.score * 2 > best.header.score);
  return { ...best, rivals: rivals.map(({ index }) => grids[index]?.name ?? '') };
}

/** A file's rows of data, with its columns matched to the fields of one kind of import. */
export class Table {
  readonly sheet;
  readonly columns: Column[];
  readonly rows: Row[];
  readonly skipped;
  readonly dates: DateContext;
  readonly findings: Findings;
  private readonly matched: Map<string | undefined, Column[]>;
  private readonly readers = new Map<Column, (cell: Cell) => Reading<unknown>>();

  constructor(
    grids: Grid[],
    readonly shape: Shape,
    reading: SheetReading,
    today: LocalDate,
    private readonly progress: Progress,
  ) {
    const { fields, asksAboutAmounts = false } = shape;
    this.sheet = chooseSheet(grids, shape, reading);
    const { rows, header, isText } = this.sheet;
    const { data, skipped } = sortOut(rows, header);
    const cells = data.map((line) => line.cells);

    this.skipped = skipped;
    this.findings = new Findings(reading.answers);
    this.columns = matchColumns(header.headings, cells, { fields, chosen: reading.columns, asksAboutAmounts });
    this.matched = groupBy(this.columns, ({ field }) => field?.key);
    this.rows = data.map((line) => new Row(this, line.number, line.cells));

    const dateCells = () =>
      this.columns.filter(({ field }) => field?.kind === 'date').flatMap((one) => this.cellsOf(one));
    const order = reading.dateOrder ?? dateOrderOf([...this.columns.map(({ cell }) => cell), ...dateCells()]);
    this.dates = { order, today };

    if (!isText || header.row === 0) return;
    for (const [n, own] of cells.entries())
      if (!own.slice(header.headings.length).every(isBlank)) this.rows[n]?.refuse(null, text.shifted);
  }

  columnsOf({ key }: Field): Column[] {
    return this.matched.get(key) ?? [];
  }

  has(field: Field): boolean {
    return this.matched.has(field.key);
  }

  fieldNamed(key: unknown): Field | undefined {
    return this.shape.fields.find((field) => field.key === key);
  }

  private cellsOf(column: Column): Cell[] {
    return [column.cell, ...this.rows.map((row) => row.cell(column))];
  }

  readerOf<Value>(field: Field<Value>, column: Column): (cell: Cell) => Reading<Value> {
    if (!this.readers.has(column))
      this.readers.set(
        column,
        field.reader(this.dates, () => this.cellsOf(column)),
      );
    return this.readers.get(column) as (cell: Cell) => Reading<Value>;
  }

  /** Says once, and not for every row, that the file needs a column for one of these. */
  needs(...fields: Field[]): boolean {
    const isMet = fields.some((field) => this.has(field));
    if (!isMet) this.findings.aboutFile('error', text.noColumn, fields[0]?.label);
    return isMet;
  }

  /** Reads every row, and keeps what the sound ones give. */
  async read<Result>(readRow: (row: Row) => Result | null): Promise<Result[]> {
    const results: Result[] = [];
    for (const [n, batch] of inBatches(this.rows, ROWS_AT_ONCE).entries()) {
      await this.progress(n * ROWS_AT_ONCE, this.rows.length);
      for (const row of batch) {
        const result = row.isSound ? readRow(row) : null;
        if (result !== null && row.isSound) results.push(result);
      }
    }
    return results;
  }
}
