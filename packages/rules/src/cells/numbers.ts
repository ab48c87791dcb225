import { Exact, roundHalfUp, type Rupiah } from '../money';
import { accept, ask, refuse, textOf, type Cell, type Reading } from './cell';
import { EXCEL_DIGITS, isScientific } from './excel';

/** A number's digits on each side of its decimal mark. `whole` carries the sign. */
interface Digits {
  whole: string;
  fraction: string;
}

const indonesianStyle = /^(-?(?:[1-9]\d{0,2}(?:[. ]\d{3})+|\d+))(?:,(\d{1,30}))?$/;
const englishStyle = /^(-?(?:[1-9]\d{0,2}(?:,\d{3})+|\d+))(?:\.(\d{1,30}))?$/;

/** `7,5` or `7.5`. Asks about `1.500`, which each style reads differently. */
export function readDecimal(cell: Cell): Reading<number> {
  const [value, other = value] = waysToRead(cell).map(toNumber);
  if (value === undefined) return refuse(cell, 'notNumber');
  return other === value ? accept(value) : ask('unclearSeparator');
}

export function readMoney(cell: Cell): Reading<Rupiah> {
  const amount = amountIn(cell);
  if (typeof amount === 'number') return accept(amount);
  return amount === 'unclearSeparator' ? ask(amount) : refuse(cell, amount);
}

/** The amount, or why there is none. Sen, which formulas leave behind, are rounded to the nearest rupiah. */
export function amountIn(cell: Cell): Rupiah | 'digitsCut' | 'notMoney' | 'unclearSeparator' {
  if (isScientific(cell)) return 'digitsCut';
  const ways = waysToRead(typeof cell === 'string' ? bareAmount(textOf(cell)) : cell);
  // Rupiah never have three decimals, so `500.000` and `500,000` are both half a million.
  const digits = ways.find(({ fraction }) => fraction === '') ?? ways[0];
  if (!digits) return 'notMoney';
  if (mayBeThousands(digits, cell)) return 'unclearSeparator';
  return roundHalfUp(new Exact(BigInt(digits.whole + digits.fraction), 10n ** BigInt(digits.fraction.length)));
}

/** `(Rp. 150.000,-)` becomes `-150.000`, and an accountant's dash becomes `0`. */
function bareAmount(text: string): string {
  return text
    .replace(/[–—−]/g, '-')
    .replace(/^([-(]?) ?(?:rp|idr)\.? ?/i, '$1')
    .replace(/^\( ?(\d.*?) ?\)$/, '-$1')
    .replace(/(\d)[.,]-+$/, '$1')
    .replace(/^- /, '-')
    .replace(/^-+$/, '0');
}

/** An English Excel stores a typed `5.250` as 5.25, and the text `5250.000` is likelier a slip than Rp5.250. */
function mayBeThousands(digits: Digits, cell: Cell): boolean {
  const amount = toNumber(digits);
  if (Math.abs(amount) < 1000 && !Number.isInteger(amount)) return true;
  return typeof cell === 'string' && /^\d{3}(\d*0)?$/.test(digits.fraction);
}

/** One entry for each style in which the cell is a number that can be held exactly. */
function waysToRead(cell: Cell): Digits[] {
  // Nine places drop the noise of floating point, and cannot be taken for a group of thousands.
  const text = typeof cell === 'number' ? cell.toFixed(9) : textOf(cell);
  return [indonesianStyle, englishStyle].flatMap((style) => {
    const [, grouped, fraction = ''] = style.exec(text) ?? [];
    const whole = grouped?.replace(/[., ]/g, '');
    return whole && Math.abs(Number(whole)) < 10 ** EXCEL_DIGITS ? [{ whole, fraction }] : [];
  });
}

function toNumber({ whole, fraction }: Digits): number {
  return Number(`${whole}.${fraction}`);
}
