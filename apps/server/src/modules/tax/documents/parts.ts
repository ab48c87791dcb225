import type { Content, TableCell } from 'pdfmake/interfaces';
import { pdfColors } from '#platform/pdf';

export type Fact = [label: string, value: string | null | undefined];

/** In points, a little more than the average capital's. */
const LETTER_WIDTH = 6;

/** Text that may wrap is measured and placed word by word, which is most of what a page costs. */
export const oneLine = (text: string) => ({ text, noWrap: true });

export function section(title: string): Content {
  const band: TableCell = { ...oneLine(title), bold: true, fillColor: pdfColors.wash, margin: [4, 1] };
  return { margin: [0, 6, 0, 2], layout: 'noBorders', table: { widths: ['*'], body: [[band]] } };
}

/** Widths are fixed, so that a long unbroken value is split and never pushes its column off the page. */
function factColumn(facts: Fact[], valueWidth: number): Content {
  const body = facts.map(([label, value]): TableCell[] => [
    { ...oneLine(label), color: pdfColors.muted },
    value && value.length * LETTER_WIDTH > valueWidth ? value.replace(/\s+/g, ' ') : oneLine(value ?? '-'),
  ]);
  return { layout: 'plain', table: { widths: [96, valueWidth], body } };
}

/** In two columns, read down the first and then the second. */
export function factList(facts: Fact[]): Content {
  const half = Math.ceil(facts.length / 2);
  const columns = [facts.slice(0, half), facts.slice(half)].map((some) => factColumn(some, 148));
  return { columnGap: 10, margin: [4, 0], columns };
}

/** For what is long, such as an address. */
export const wideFacts = (facts: Fact[]): Content => ({ margin: [4, 0], stack: [factColumn(facts, 406)] });

export const numbered = (facts: Fact[]): Fact[] => facts.map(([label, value], n) => [`${n + 1}. ${label}`, value]);
