import type { Cell } from '@cloud-hr/rules/cells';
import { decodeText } from './decode-text';
import { decodeWorkbook } from './decode-workbook';
import { sheetLimits, type Decoded } from './grid';

const [ZIP, COMPOUND_FILE] = ['504b0304', 'd0cf11e0'];

function decode(bytes: Uint8Array): Decoded | Promise<Decoded> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE) return { fault: 'oldFormat' };
  return signature === ZIP ? decodeWorkbook(bytes).catch(() => ({ fault: 'notASheet' })) : decodeText(bytes);
}

const isFilled = (cell: Cell) => cell !== null && cell !== '';

/** Goes by the content, whatever the file is named. */
export async function decodeSheets({ bytes, maxRows }: { bytes: Uint8Array; maxRows: number }): Promise<Decoded> {
  const decoded = await decode(bytes);
  if ('fault' in decoded) return decoded;
  for (const { rows } of decoded.grids) {
    rows.length = rows.findLastIndex((row) => row.some(isFilled)) + 1;
    if (rows.length > maxRows) return { fault: 'tooManyRows' };
    if (rows.some((row) => row.splice(sheetLimits.columns).some(isFilled))) return { fault: 'tooLarge' };
  }
  return decoded;
}
