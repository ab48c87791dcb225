import { describeIssue, Refusal } from '@cloud-hr/contract/core';
import type { Severity } from '@cloud-hr/contract/imports';
import { isBlank, textOf, type Cell } from '@cloud-hr/rules/cells';
import { sum } from '@cloud-hr/rules/lists';
import { joinWordings, type Phrase, type Wording } from '@cloud-hr/rules/text';
import type { z } from 'zod';
import type { Column } from './columns';
import { reject, type Field } from './fields';
import { quote } from './header';
import type { Table } from './table';
import { text } from './text';

/** A field stands for the column that is matched to it. Null is the whole row. */
type Place = Field | Column | null;

const isFormulaError = (cell: Cell) => typeof cell === 'string' && /^#(N\/A|[A-Z/\d]+[!?]|##+)$/.test(cell);

/** A column with no heading goes by what it is read as. */
function nameOfPlace(place: Place): Wording | null {
  if (!place || 'key' in place) return place?.label ?? null;
  const { letter, title, field } = place;
  return title ? `${letter} · ${title}` : joinWordings([letter, field?.label]);
}

/** One row of data. What cannot be read from it gives null, and is noted under the row's number and its column. */
export class Row {
  isSound = true;

  constructor(
    private readonly table: Table,
    readonly number: number,
    private readonly cells: Cell[],
  ) {}

  private columnAt(place: Place): Column | undefined {
    return place && 'key' in place ? this.table.columnsOf(place)[0] : (place ?? undefined);
  }

  cell(place: Place): Cell {
    const column = this.columnAt(place);
    return column ? (this.cells[column.index] ?? null) : null;
  }

  has(place: Place): boolean {
    return !isBlank(this.cell(place));
  }

  /** Null for a blank cell. Among amounts, a dash is zero. */
  get<Value>(field: Field<Value>, column = this.columnAt(field)): Value | null {
    const cell = this.cell(column ?? null);
    if (!column || (field.kind === 'money' ? textOf(cell) === '' : isBlank(cell))) return null;
    const reading = isFormulaError(cell) ? reject(text.formulaError) : this.table.readerOf(field, column)(cell);
    return reading.ok ? reading.value : this.query(field, column, reading.message);
  }

  need<Value>(field: Field<Value>, why: Phrase = text.chooseForBlank): Value | null {
    if (this.has(field)) return this.get(field);
    const lack = this.columnAt(field) ? text.blank : text.noColumn;
    return this.query(field, field, field.choices ? why : lack);
  }

  /** Over all the columns of a field that takes many. */
  sum(field: Field<number>): number | null {
    const amounts = this.table.columnsOf(field).flatMap((column) => this.get(field, column) ?? []);
    return amounts.length > 0 ? sum(amounts) : null;
  }

  private query<Value>(field: Field<Value>, place: Place, message: Phrase): Value | null {
    if (!field.choices) return this.refuse(place, message);
    const answer = this.table.findings.ask(field, this.has(place) ? quote(this.cell(place)) : '', message);
    return answer ?? this.note('question', place, message);
  }

  note(severity: Severity, place: Place, message: Phrase): null {
    const column = nameOfPlace(this.columnAt(place) ?? place);
    this.table.findings.all.push({ severity, row: this.number, column, value: quote(this.cell(place)), message });
    if (severity !== 'warning') this.isSound = false;
    return null;
  }

  refuse(place: Place, message: Phrase): null {
    return this.note('error', place, message);
  }

  warn(place: Place, message: Phrase): null {
    return this.note('warning', place, message);
  }

  /** Notes what a form would have refused, under the field that it names. */
  refuseAs({ body }: Refusal, place: Place = null): null {
    return this.refuse(this.table.fieldNamed(body.problems[0]?.field) ?? place, body.message);
  }

  /** Runs one of a form's checks. */
  check(work: () => void, place?: Place): void {
    try {
      work();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.refuseAs(error, place);
    }
  }

  /** Checks with a form's own schema. */
  parse<Schema extends z.ZodType>(schema: Schema, input: unknown, place: Place = null): z.output<Schema> | null {
    const { data, error } = schema.safeParse(input, { reportInput: true });
    for (const issue of error?.issues ?? [])
      this.refuse(this.table.fieldNamed(issue.path[0]) ?? place, describeIssue(issue));
    return data ?? null;
  }
}
