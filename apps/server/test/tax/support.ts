import type { Client } from '../../dev/client';
import { textOfPdf } from '../support/files';

/** The amounts on lines 1 to 23 of a printed annual slip, by number. */
export async function linesOfPdf(pdf: Blob) {
  const [, table] = (await textOfPdf(pdf)).replace(/\s+/g, ' ').split(/Jumlah \(Rp\)|C\. IDENTITAS/);
  const lines: Record<number, number> = {};
  for (const [, number, amount] of table.matchAll(/(\d+) [A-Z].*? (\(?[\d.]+\)?)(?= \d+ [A-Z]| $)/g))
    lines[number] = Number(amount.replace('(', '-').replace(/[.)]/g, ''));
  return lines;
}

export async function changeTax(admin: Client, id: string, changes: object) {
  const { revision, details } = await admin.employees.get({ id });
  await admin.employees.updateTax({ ...details, ...changes, id, revision });
}
