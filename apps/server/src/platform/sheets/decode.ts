import { decodeText } from './decode-text';
import { decodeWorkbook } from './decode-workbook';
import type { Decoded } from './grid';

const [ZIP, COMPOUND_FILE] = ['504b0304', 'd0cf11e0'];

/** Goes by the content, whatever the file is named. */
export async function decodeSheets({ bytes, maxRows }: { bytes: Uint8Array; maxRows: number }): Promise<Decoded> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE) return { fault: 'oldFormat' };
  if (signature !== ZIP) return decodeText(bytes, maxRows);
  return decodeWorkbook(bytes, maxRows).catch(() => ({ fault: 'notASheet' }));
}
