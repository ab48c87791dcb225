import {
  importNeeds,
  rowOutcomes,
  type ImportKind,
  type ImportRequest,
  type RowCounts,
} from '@cloud-hr/contract/imports';
import { groupBy } from '@cloud-hr/rules/lists';
import { sql } from 'kysely';
import { demand, type Scope } from '#pipeline';
import { importEmployees } from './employees/importing';
import { runSteps, type Entry, type Kind } from './kind';
import { importInputs } from './kinds/inputs';
import { importLeave } from './kinds/leave';
import { importLoans } from './kinds/loans';
import { importOpening } from './kinds/opening';
import { importPay } from './kinds/pay';
import { importRoster } from './kinds/roster';
import { importScans } from './kinds/scans';
import { checkParallel } from './parallel/reading';
import { progressOf } from './progress';
import { quote, type Table } from './table';
import { text } from './text';
import { openFile } from './uploads';

const kinds: Record<ImportKind, Kind> = {
  employees: importEmployees,
  pay: importPay,
  inputs: importInputs,
  leave: importLeave,
  loans: importLoans,
  opening: importOpening,
  roster: importRoster,
  scans: importScans,
  parallel: checkParallel,
};

export function admitTo(scope: Scope, kind: ImportKind): Kind {
  for (const permission of importNeeds[kind]) demand(scope, permission);
  return kinds[kind];
}

const skippedEntries = ({ sheet }: Table) =>
  sheet.skipped.map(({ number, cells, reason }): Entry => ({
    row: number,
    subject: cells.map(quote).filter(Boolean).slice(0, 3).join(' · '),
    outcome: 'skipped',
    changes: () => [{ field: text.readAs, from: null, to: reason }],
  }));

/** Reads a file against the company's data as it now stands. */
export async function planImport(scope: Scope, request: ImportRequest, { isSave }: { isSave: boolean }) {
  const kind = admitTo(scope, request.kind);
  const { tableFor, ...file } = await openFile(scope, request.kind, request);
  const importer = await kind(scope, request);
  const table = await tableFor(importer);
  if (table.rows.length === 0) table.findings.aboutFile('error', text.noRows);
  if (table.sheet.rivals.length > 0)
    table.findings.aboutFile('warning', text.otherSheets(table.sheet.rivals.join(', ')));
  if (table.dates.order === 'monthFirst' && !request.dateOrder) table.findings.aboutFile('warning', text.monthFirst);

  const progress = progressOf(scope, request.fileId, isSave ? 'saving' : 'matching');
  const plan = await importer.plan(table, { isSave, progress });
  const entries = groupBy([...plan.entries, ...skippedEntries(table)], ({ outcome }) => outcome);
  const counts = Object.fromEntries(rowOutcomes.map((one) => [one, entries.get(one)?.length ?? 0])) as RowCounts;
  return { ...file, table, plan, entries, counts, progress };
}

export type Planned = Awaited<ReturnType<typeof planImport>>;

/** Plans, and also meets the refusals that only saving would. Leaves nothing behind. */
export async function rehearseImport(scope: Scope, request: ImportRequest): Promise<Planned> {
  const planned = await planImport(scope, request, { isSave: false });
  const { rehearsal = [] } = planned.plan;
  if (rehearsal.length > 0 && planned.table.isReady) {
    await sql`savepoint import`.execute(scope.db);
    await runSteps(rehearsal, planned.progress);
    await sql`rollback to savepoint import`.execute(scope.db);
  }
  return planned;
}
