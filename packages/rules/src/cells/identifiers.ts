import { accept, ask, isBlank, refuse, textOf, type Cell, type Reading } from './cell';
import { EXCEL_DIGITS, isScientific } from './excel';

/** A staff, machine, phone or account number, as text with its leading zeros. */
export function readIdentifier(cell: Cell): Reading<string> {
  if (isScientific(cell)) return refuse(cell, 'digitsCut');
  if (typeof cell === 'number') return readNumericIdentifier(cell);
  // Some programs write every number with a decimal.
  const text = textOf(cell).replace(/^(\d{1,15})\.0$/, '$1');
  const isFormulaError = /^#(N\/A|.+[!?])$/.test(text);
  return typeof cell === 'string' && !isBlank(cell) && !isFormulaError ? accept(text) : refuse(cell, 'notIdentifier');
}

/** The 16-digit NIK of an identity card. */
export function readNationalId(cell: Cell): Reading<string> {
  const nik = readUnpunctuated(cell);
  if (!nik.ok) return nik;
  if (!/^\d{16}$/.test(nik.value)) return refuse(cell, 'notNik');
  // The last four digits count from 0001, so this one passed through Excel as a number before it became text.
  return nik.value.endsWith('0000') ? ask('lastDigitsUnsure') : nik;
}

/** Its 15 or 16 digits, without punctuation. */
export function readNpwp(cell: Cell): Reading<string> {
  const npwp = readUnpunctuated(cell);
  if (!npwp.ok || /^\d{15,16}$/.test(npwp.value)) return npwp;
  return refuse(cell, /^[1-9]\d{12,13}$/.test(npwp.value) ? 'npwpZerosLost' : 'notNpwp');
}

function readNumericIdentifier(cell: number): Reading<string> {
  if (!Number.isInteger(cell) || cell < 0) return refuse(cell, 'notIdentifier');
  const digits = String(cell);
  // A 16th digit other than zero was written by some other program, and is whole as long as a float can hold it.
  const mayBeCut = digits.length > EXCEL_DIGITS && (digits.endsWith('0') || !Number.isSafeInteger(cell));
  return mayBeCut ? ask('lastDigitsUnsure') : accept(digits);
}

function readUnpunctuated(cell: Cell): Reading<string> {
  const reading = readIdentifier(cell);
  return reading.ok ? accept(reading.value.replace(/[ .-]/g, '')) : reading;
}
