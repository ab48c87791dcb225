import type { Cell } from '@cloud-hr/rules/cells';
import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { sheetLimits, type Decoded, type PackedGrid } from './grid';
import { RowPacker } from './packing';

const isXml = ({ name }: UnzipFileInfo) => /\.(xml|rels)$/.test(name);

/** From the archive's directory. fflate never unpacks a part past the size that is stated there. */
function unpackedSize(bytes: Uint8Array): number {
  let size = 0;
  unzipSync(bytes, {
    filter(part) {
      if (isXml(part)) size += Math.max(part.originalSize, part.size);
      return false;
    },
  });
  return size;
}

const formulaWithoutResult = /<c (?![^>]*t="str")[^>]*><f[^>]*>[^<]*<\/f>(<v ?\/>|<v><\/v>)?<\/c>/;

const asBuffer = (part: Uint8Array) => Buffer.from(part.buffer, part.byteOffset, part.length);

const lacksResults = (xml: Buffer) => xml.includes('</f>') && formulaWithoutResult.test(xml.toString());

/** read-excel-file takes `#N/A` for an empty cell, which would drop an amount without a word. */
const withErrorsAsText = (xml: Buffer) =>
  xml.includes(' t="e"') ? Buffer.from(xml.toString().replace(/(<(?:\w+:)?c\b[^>]*) t="e"/g, '$1 t="str"')) : xml;

export async function decodeWorkbook(bytes: Uint8Array, maxRows: number): Promise<Decoded> {
  if (unpackedSize(bytes) > sheetLimits.megabytes * 2 ** 20) return { fault: 'tooLarge' };
  const parts = Object.entries(unzipSync(bytes, { filter: isXml })).map(([name, part]) => ({
    name,
    xml: asBuffer(part),
  }));
  if (parts.some(({ xml }) => lacksResults(xml))) return { fault: 'uncalculated' };

  const stored = zipSync(Object.fromEntries(parts.map(({ name, xml }) => [name, withErrorsAsText(xml)])), { level: 0 });
  const grids: PackedGrid[] = [];
  for (const { sheet, data } of await readExcelFile(stored.buffer as ArrayBuffer)) {
    const packer = new RowPacker(maxRows);
    for (const row of data) packer.add(row as Cell[]);
    if (packer.fault) return packer.fault;
    grids.push({ name: sheet, batches: packer.packed(), isText: false });
  }
  return { grids };
}
