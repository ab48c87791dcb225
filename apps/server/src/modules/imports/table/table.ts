import { importRefusals, type SheetReading } from '@cloud-hr/contract/imports';
import { dateOrderFinder, isBlank, type Cell, type DateContext, type DateOrder } from '@cloud-hr/rules/cells';
import { groupBy, inBatches, remembering } from '@cloud-hr/rules/lists';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { Grid } from '#platform/sheets';
import { forEachYielding } from '#platform/yielding';
import { sortOut, type Clutter } from './clutter';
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

const ROWS_BETWEEN_REPORTS = 2000;

/** Most columns repeat a few values, each of which is then read and checked only once. */
const READINGS_KEPT = 10_000;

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
  readonly rows: Row[] = [];
  readonly findings: Findings;
  private readonly matched: Map<string | undefined, Column[]>;
  private readonly readers = new Map<Column, (cell: Cell) => Reading<unknown>>();

  constructor(
    readonly shape: Shape,
    readonly sheet: { index: number; header: Header; rivals: string[]; skipped: Clutter[] },
    readonly columns: Column[],
    readonly dates: DateContext,
    answers: SheetReading['answers'],
    private readonly progress: Progress,
  ) {
    this.findings = new Findings(answers);
    this.matched = groupBy(columns, ({ field }) => field?.key);
  }

  /** Nothing is wrong, and nothing is left to ask. */
  get isReady(): boolean {
    return !this.findings.blocksSaving && !this.columns.some(({ doubt }) => doubt);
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
        remembering(
          field.reader(this.dates, () => this.cellsOf(column)),
          READINGS_KEPT,
        ),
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
    for (const [n, batch] of inBatches(this.rows, ROWS_BETWEEN_REPORTS).entries()) {
      await this.progress(n * ROWS_BETWEEN_REPORTS, this.rows.length);
      await forEachYielding(batch, (row) => {
        const result = row.isSound ? readRow(row) : null;
        if (result !== null && row.isSound) results.push(result);
      });
    }
    return results;
  }
}

async function dateOrderIn(columns: Column[], data: Cell[][]): Promise<DateOrder> {
  const finder = dateOrderFinder();
  for (const { cell, field, index } of columns) {
    finder.weigh(cell);
    if (field?.kind === 'date') await forEachYielding(data, (cells) => finder.weigh(cells[index] ?? null));
  }
  return finder.order();
}

export async function openTable(
  grids: Grid[],
  shape: Shape,
  reading: SheetReading,
  today: LocalDate,
  progress: Progress,
) {
  const { fields, asksAboutAmounts = false } = shape;
  const { rows, isText, ...sheet } = chooseSheet(grids, shape, reading);
  const { headings, row: headerRow } = sheet.header;
  const { data, numbers, skipped } = await sortOut(rows, sheet.header);
  const columns = matchColumns(headings, data, { fields, chosen: reading.columns, asksAboutAmounts });
  const dates = { order: reading.dateOrder ?? (await dateOrderIn(columns, data)), today };

  const table = new Table(shape, { ...sheet, skipped }, columns, dates, reading.answers, progress);
  await forEachYielding(numbers, (number, n) => {
    const cells = data[n] ?? [];
    const row = new Row(table, number, cells);
    if (isText && headerRow > 0 && !cells.slice(headings.length).every(isBlank)) row.refuse(null, text.shifted);
    table.rows.push(row);
  });
  return table;
}
