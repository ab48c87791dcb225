import type { Content, TableCell } from 'pdfmake/interfaces';
import { pdfColors } from '#platform/pdf';

export type Fact = [label: string, value: string | null];

export function section(title: string): Content {
  const band: TableCell = { text: title, bold: true, fillColor: pdfColors.wash, margin: [4, 1] };
  return { margin: [0, 7, 0, 2], layout: 'noBorders', table: { widths: ['*'], body: [[band]] } };
}

function factColumn(facts: Fact[]): Content {
  const body = facts.map(([label, value]) => [{ text: label, color: pdfColors.muted }, value ?? '-']);
  return { layout: 'noBorders', table: { widths: [88, '*'], body } };
}

/** In two columns, read down the first and then the second. */
export function factList(facts: Fact[]): Content {
  const half = Math.ceil(facts.length / 2);
  return { columnGap: 16, margin: [4, 0], columns: [factColumn(facts.slice(0, half)), factColumn(facts.slice(half))] };
}

export const numbered = (facts: Fact[]): Content =>
  factList(facts.map(([label, value], n) => [`${n + 1}. ${label}`, value]));
