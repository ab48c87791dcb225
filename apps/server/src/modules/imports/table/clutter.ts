import { isBlank, textOf, type Cell } from '@cloud-hr/rules/cells';
import type { Phrase } from '@cloud-hr/rules/text';
import { forEachYielding } from '#platform/yielding';
import type { Header } from './header';
import { text } from './text';

export interface Clutter {
  number: number;
  cells: Cell[];
  reason: Phrase;
}

const total = /^((sub|grand)[ -]?)?(total|jumlah|t o t a l|j u m l a h)(?![\w-])/i;
const example = /^(contoh|example)(?![\w-])/i;
const footer = /^(mengetahui|menyetujui|dibuat|disetujui|diperiksa|catatan|keterangan|prepared|approved|notes?)\b/i;

/** A legend or a signature block has few cells in a row. */
const FOOTER_WIDTH = 3;

function firstTexts(cells: Cell[], count: number): string[] {
  const texts: string[] = [];
  for (const cell of cells) {
    if (cell !== null && cell !== '' && !isBlank(cell)) texts.push(textOf(cell));
    if (texts.length === count) break;
  }
  return texts;
}

const isNarrow = (cells: Cell[]) => firstTexts(cells, FOOTER_WIDTH + 1).length <= FOOTER_WIDTH;

/** Parts the rows under a header into data and what only stands among it. Blank rows are neither. */
export async function sortOut(rows: Cell[][], header: Header) {
  const headerRows = rows.slice(Math.max(0, header.row - 2), header.row).map((cells) => firstTexts(cells, 2));
  const isWide = header.headings.filter(({ title }) => title).length > 2 * FOOTER_WIDTH;
  const lastOfTable = isWide ? rows.findLastIndex((cells) => !isNarrow(cells)) : Infinity;
  let isInFooter = false;

  function whySkipped(first: string, second: string | undefined, index: number): Phrase | null {
    const isNote = footer.test(first) && isNarrow(rows[index] ?? []);
    isInFooter ||= isNote && index > lastOfTable;
    if (total.test(first)) return text.skips.total;
    if (example.test(first) || example.test(second ?? '')) return text.skips.example;
    if (second === undefined || isNote || isInFooter) return text.skips.note;
    return headerRows.some((texts) => texts[0] === first && texts[1] === second) ? text.skips.header : null;
  }

  const [data, numbers, skipped]: [Cell[][], number[], Clutter[]] = [[], [], []];
  await forEachYielding(rows, (cells, index) => {
    const [first, second] = index < header.row ? [] : firstTexts(cells, 2);
    if (first === undefined) return;
    const reason = whySkipped(first, second, index);
    if (reason) skipped.push({ number: index + 1, cells, reason });
    else {
      data.push(cells);
      numbers.push(index + 1);
    }
  });
  return { data, numbers, skipped };
}
