import type { WorkbookTask } from '#platform/workbooks';
import { readCells, writeCells } from '../platform/workbooks/cells';

export default function workOnWorkbook({ bytes, sheet, numbers }: WorkbookTask) {
  return numbers ? writeCells(bytes, sheet, numbers) : readCells(bytes, sheet);
}
