import type { Phrase } from '../text';
import { questions, refusals } from './texts';

/** A `Date` holds the sheet's wall-clock date and time in its UTC fields. A formula is its stored value. */
export type Cell = string | number | boolean | Date | null;

export interface CellProblem {
  ok: false;
  /** A refused cell is wrong. A questioned one may be right, but only a person can tell what it means. */
  kind: 'refusal' | 'question';
  code: keyof typeof refusals | keyof typeof questions;
  /** The cause and the remedy. The caller adds the row and column. */
  message: Phrase;
}

export type Reading<Value> = { ok: true; value: Value } | CellProblem;
export type Reader<Value> = (cell: Cell) => Reading<Value>;

export function accept<Value>(value: Value): Reading<Value> {
  return { ok: true, value };
}

export function ask(code: keyof typeof questions): CellProblem {
  return { ok: false, kind: 'question', code, message: questions[code] };
}

/** A blank cell is refused for being blank, whatever was expected of it. */
export function refuse(cell: Cell, reason: keyof typeof refusals): CellProblem {
  const code = isBlank(cell) ? 'blank' : reason;
  return { ok: false, kind: 'refusal', code, message: refusals[code] };
}

/** Without stray spaces, the invisible marks that pasting leaves, or the `'` or `="…"` that makes Excel keep text. */
export function textOf(cell: Cell): string {
  const text = String(cell ?? '');
  // Nearly every cell is clean already, or only padded, and a large file has millions.
  if (/^ *(?:\w[!-~]*(?: [!-~]+)* *)?$/.test(text)) return text.trim();
  return text
    .normalize()
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/^\s*['‘’]/, '')
    .replace(/^="(.*)"$/, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Case and punctuation aside: `Laki-laki` and `LAKI LAKI` have one key. */
export function keyOf(cell: Cell): string {
  return textOf(cell)
    .toLowerCase()
    .replace(/[ ./_-]/g, '');
}

/** People write a dash for "none". */
export function isBlank(cell: Cell): boolean {
  if (typeof cell !== 'string') return cell === null;
  return !/\w/.test(cell) && /^[-–—]*$/.test(textOf(cell));
}

/** Reads a blank cell as null instead of refusing it. */
export function optional<Value>(read: Reader<Value>): Reader<Value | null> {
  return (cell) => {
    const reading = read(cell);
    return !reading.ok && reading.code === 'blank' ? accept(null) : reading;
  };
}
