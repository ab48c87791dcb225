import type { InputRow } from '@cloud-hr/contract/payroll';
import { amountIn } from '@cloud-hr/rules/cells';
import { groupBy, unique } from '@cloud-hr/rules/lists';
import { editOf, type Edit, type SheetProps } from './cells';

/** Excel drops leading zeros, so a number also matches without them, as long as it names one person. */
function finderByNumber(rows: readonly InputRow[]): (number: string) => InputRow | undefined {
  const bare = (number: string) => number.trim().toLowerCase().replace(/^0+/, '');
  const alike = groupBy(rows, ({ number }) => bare(number));
  return (number) => {
    const found = alike.get(bare(number)) ?? [];
    return found.length === 1 ? found[0] : found.find((row) => row.number === number.trim());
  };
}

/** Cells copied from a spreadsheet, laid from the focused cell. Rows that open with employee numbers find their own person. */
export function readPaste(
  clipboard: string,
  { rows, everyone, columns }: Pick<SheetProps, 'rows' | 'everyone' | 'columns'>,
  at: { row: number; column: number },
): { edits: Edit[]; unknown: string[] } | 'tooBig' {
  const lines = clipboard
    .replace(/\r?\n$/, '')
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  const personWith = finderByNumber(everyone);
  const keyed = lines.filter(([number = '', ...rest]) => rest.length > 0 && personWith(number));
  const hasNames = keyed.every(
    ([, second = '', ...rest]) => rest.length > 0 && /\p{L}/u.test(second) && typeof amountIn(second) !== 'number',
  );
  // An amount can happen to equal someone's number, but hardly half of them, each a different one.
  const isKeyed = unique(keyed.map(([number]) => number)).length * 2 >= lines.length;
  const firstAmount = isKeyed ? 1 + Number(hasNames) : 0;

  const pasted = { edits: [] as Edit[], unknown: [] as string[] };
  for (const [n, [number = '', ...rest]] of lines.entries()) {
    const row = firstAmount === 0 ? rows[at.row + n] : personWith(number);
    if (!row && firstAmount > 0) {
      if (number.trim()) pasted.unknown.push(number);
      continue;
    }
    for (const [offset, cell] of [number, ...rest].slice(firstAmount).entries()) {
      const column = columns[at.column + offset];
      if (!row || !column) return 'tooBig';
      pasted.edits.push(editOf(row, column, cell));
    }
  }
  return pasted;
}
