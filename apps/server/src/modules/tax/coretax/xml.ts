import type { CoretaxForm } from '@cloud-hr/contract/tax';

/** Elements in the order that the schema wants them. Null is written as nil. */
export type XmlRecord = Record<string, string | number | null>;

const recordNames: Record<CoretaxForm, string> = { BPMP: 'MmPayroll', BPA1: 'A1', BP21: 'Bp21', BP26: 'BP26' };

const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** XML cannot hold control characters even as entities, so they become spaces. */
const escaped = (text: string) => text.replace(/[&<>\p{Cc}\uFFFE\uFFFF]/gu, (character) => entities[character] ?? ' ');

function element([name, value]: [string, XmlRecord[string]]): string {
  return value === null ? `\t\t\t<${name} xsi:nil="true"/>` : `\t\t\t<${name}>${escaped(String(value))}</${name}>`;
}

export function coretaxXml(form: CoretaxForm, npwp: string, records: readonly XmlRecord[]): string {
  const name = recordNames[form];
  return [
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>',
    `<${name}Bulk xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">`,
    `\t<TIN>${npwp}</TIN>`,
    `\t<ListOf${name}>`,
    ...records.map((record) => [`\t\t<${name}>`, ...Object.entries(record).map(element), `\t\t</${name}>`].join('\n')),
    `\t</ListOf${name}>`,
    `</${name}Bulk>\n`,
  ].join('\n');
}
