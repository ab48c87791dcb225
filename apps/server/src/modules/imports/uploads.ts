import { importRefusals, maxImportRows, type ImportKind, type SheetReading } from '@cloud-hr/contract/imports';
import { openUpload } from '#modules/files';
import { defineSlowWork, type Scope } from '#pipeline';
import { readSheets, sheetLimits, type Grid, type SheetFault } from '#platform/sheets';
import { progressOf } from './progress';
import { openTable, type Shape, type Table } from './table';

const whenDecoded = defineSlowWork<SheetReading, Grid[]>();

function refusalFor(fault: SheetFault, rows: number) {
  if (fault.fault === 'strayQuote') return importRefusals.strayQuote({ row: fault.row });
  if (fault.fault === 'tooManyRows') return importRefusals.tooManyRows({ rows });
  return fault.fault === 'tooLarge' ? importRefusals.tooLarge(sheetLimits) : importRefusals[fault.fault]();
}

/** Call before any other work: the operation starts again once the file is read. `reading` is its own input. */
export async function openFile(scope: Scope, kind: ImportKind, reading: SheetReading) {
  const upload = await openUpload(scope, reading.fileId);
  const rows = maxImportRows[kind];
  const grids = whenDecoded(reading, async () => {
    // Titles, totals and blank rows do not count toward the limit, but are not yet told apart.
    const decoded = await readSheets(scope.services.workers, await upload.read(), 2 * rows);
    if ('fault' in decoded) throw refusalFor(decoded, rows);
    return decoded;
  });

  async function tableFor(shape: Shape): Promise<Table> {
    const table = await openTable(grids, shape, reading, scope.today, progressOf(scope, reading.fileId, 'checking'));
    if (table.rows.length > rows) throw importRefusals.tooManyRows({ rows });
    return table;
  }
  return { fileName: upload.name, sheets: grids.map(({ name }) => name), tableFor };
}
