import { refusals } from '@cloud-hr/contract/core';
import { law, legalTopics, type LegalRow, type LegalTableSummary, type LegalValue } from '@cloud-hr/contract/law';
import { isIncentive, layeredRows, shippedLaw, type Dated, type TableName } from '@cloud-hr/rules/law';
import { keysOf } from '@cloud-hr/rules/lists';
import { addDays, covers, DAWN, later, type LocalDate } from '@cloud-hr/rules/time';
import { implement, type Scope } from '#pipeline';
import { layouts, layoutsByTopic } from './layouts';
import { readOwnRows, type OwnRow } from './reading';
import { briefValue, rangeOfValue } from './values';

/** A figure is asked for this long before it lapses. */
const DAYS_OF_NOTICE = 60;

export function tableNamed(name: string): TableName {
  if (!Object.hasOwn(layouts, name)) throw refusals.notFound();
  return name as TableName;
}

export function rowsOf(table: TableName, ownRows: readonly OwnRow[]): LegalRow[] {
  const own = ownRows.filter((row) => row.table === table).map((row) => ({ ...row, own: row }));
  return layeredRows<Dated<unknown> & { own?: OwnRow }>(shippedLaw[table].rows, own).map((row) => ({
    origin: 'shipped',
    own: null,
    ...row,
    value: row.value as LegalValue,
  }));
}

export function firstDayWithout(table: TableName, rows: readonly LegalRow[]): LocalDate | null {
  const lastDay = rows.at(-1)?.to;
  return lastDay && !isIncentive(table) ? addDays(lastDay, 1) : null;
}

async function tableViewer(scope: Scope) {
  const { db, today } = scope;
  const ownRows = await readOwnRows(scope);
  const confirmation = await db
    .selectFrom('lawConfirmations')
    .select('confirmedOn')
    .orderBy('confirmedOn', 'desc')
    .executeTakeFirst();

  return (table: TableName) => {
    const [rows, layout] = [rowsOf(table, ownRows), layouts[table]];
    const current = rows.find((row) => covers(row, today));
    const lapse = firstDayWithout(table, rows);
    const summary: LegalTableSummary = {
      table,
      topic: legalTopics.find((topic) => table in layoutsByTopic[topic]) ?? 'tax',
      title: shippedLaw[table].title,
      current: current
        ? { ...current, figure: briefValue(layout, current.value), range: rangeOfValue(layout, current.value) }
        : null,
      confirmedOn: later(shippedLaw[table].confirmedOn, confirmation?.confirmedOn ?? DAWN),
      lapsesOn: lapse && lapse <= addDays(today, DAYS_OF_NOTICE) ? lapse : null,
      provisionalFrom: rows.find((row) => row.origin === 'provisional')?.from ?? null,
    };
    return { ...summary, layout, rows };
  };
}

export const viewingHandlers = implement(law, {
  listTables: async (scope) => keysOf(layouts).map(await tableViewer(scope)),

  getTable: async (scope, { table }) => (await tableViewer(scope))(tableNamed(table)),

  async getYear({ db }, { year }) {
    const confirmation = db.selectFrom('lawConfirmations').select(['confirmedOn as on', 'confirmedBy as by']);
    return { confirmed: (await confirmation.where('year', '=', year).executeTakeFirst()) ?? null };
  },
});
