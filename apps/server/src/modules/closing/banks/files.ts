import type { PaymentFormat } from '@cloud-hr/contract/closing';
import { sheetTypes, writeSheet } from '#platform/sheets';
import type { Workers } from '#platform/workers';
import { bca } from './bca';
import { bni } from './bni';
import { bri } from './bri';
import type { BankLayout, Order } from './layout';
import { mandiri } from './mandiri';
import { sheet } from './sheet';

export const bankLayouts: Record<PaymentFormat, BankLayout> = { bca, mandiri, bni, bri, sheet };

export function writeBankFile(
  workers: Workers,
  format: PaymentFormat,
  title: string,
  order: Order,
): Promise<File> | File {
  const layout = bankLayouts[format];
  const rows = layout.rows(order);
  if (layout.sheet) return writeSheet(workers, { title, format: 'xlsx', name: layout.sheet, rows });
  return new File([rows.map((row) => `${row.join(',')}\r\n`).join('')], `${title}.csv`, { type: sheetTypes.csv });
}
