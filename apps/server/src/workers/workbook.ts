import type { WorkbookTask } from '#platform/workbooks';
import { readCells, writeCells } from '../platform/workbooks/cells';
import { encodeGrid } from '../platform/workbooks/grid';

export default function workOnWorkbook(task: WorkbookTask) {
  if (task.kind === 'create') return encodeGrid(task.sheet, task.rows);
  return task.kind === 'read' ? readCells(task.bytes, task.sheet) : writeCells(task.bytes, task.sheet, task.numbers);
}
