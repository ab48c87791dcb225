import { law, lawRefusals } from '@cloud-hr/contract/law';
import { firstGap, isIncentive, shippedLaw, type Dated, type TableName } from '@cloud-hr/rules/law';
import { addDays, addMonths, covers, formatDate } from '@cloud-hr/rules/time';
import { audit, changesBetween, findOne, implement, updateRecord, type Scope } from '#pipeline';
import { json, takeTurn } from '#platform/database';
import { layouts } from './layouts';
import { readOwnRows } from './reading';
import { checkedValue, describeValue } from './values';
import { firstDayWithout, rowsOf, tableNamed } from './viewing';

type Row = Dated<unknown>;

const takeTurnAtLaw = ({ db, companyId }: Scope) => takeTurn(db, 'law', companyId);

function columnsOf(table: TableName, { from, to, value, source }: Row) {
  return { tableName: table, validFrom: from, validTo: to, value: json(checkedValue(layouts[table], value)), source };
}

function findRow({ db }: Scope, id: string) {
  const rows = db
    .selectFrom('lawRows')
    .select(['tableName as table', 'validFrom as from', 'validTo as to', 'value', 'source']);
  return findOne(rows.where('id', '=', id));
}

/** A row may cut an earlier one short, but may not run into a later one of the company's. */
async function checkNoOverlap(scope: Scope, table: TableName, row: Row & { id?: string }): Promise<void> {
  const others = (await readOwnRows(scope)).filter((other) => other.table === table && other.id !== row.id);
  const overlapped = others.find((other) => other.origin === 'company' && covers(row, other.from));
  if (overlapped) throw lawRefusals.overlap({ from: overlapped.from });
}

async function concludeChange(scope: Scope, table: TableName, before: Row | null, after: Row | null): Promise<void> {
  const gap = isIncentive(table) ? null : firstGap(rowsOf(table, await readOwnRows(scope)));
  if (gap) throw lawRefusals.gap(gap);
  const changes = changesBetween(before, after, {
    from: { label: { id: 'Berlaku mulai', en: 'In force from' }, show: formatDate },
    to: { label: { id: 'Berlaku sampai', en: 'In force until' }, show: formatDate },
    value: { label: { id: 'Nilai', en: 'Value' }, show: (value) => describeValue(layouts[table], value) },
    source: { id: 'Dasar hukum', en: 'Source' },
  });
  audit(scope, { subject: shippedLaw[table].title, changes });
}

async function insertRow(scope: Scope, table: TableName, row: Row, provisional: boolean) {
  const insert = scope.db.insertInto('lawRows').values({ ...columnsOf(table, row), provisional });
  const created = await findOne(insert.returning('id'));
  await concludeChange(scope, table, null, row);
  return created;
}

export const changingHandlers = implement(law, {
  async addRow(scope, { table: name, ...row }) {
    const table = tableNamed(name);
    await takeTurnAtLaw(scope);
    await checkNoOverlap(scope, table, row);
    return insertRow(scope, table, row, false);
  },

  async updateRow(scope, { revision, ...row }) {
    await takeTurnAtLaw(scope);
    const { table, ...before } = await findRow(scope, row.id);
    await checkNoOverlap(scope, table, row);
    await updateRecord(scope, 'lawRows', { ...columnsOf(table, row), provisional: false, id: row.id, revision });
    await concludeChange(scope, table, before, row);
  },

  async deleteRow(scope, { id }) {
    await takeTurnAtLaw(scope);
    const { table, ...before } = await findRow(scope, id);
    await scope.db.deleteFrom('lawRows').where('id', '=', id).execute();
    await concludeChange(scope, table, before, null);
  },

  async carryOn(scope, { table: name }) {
    const table = tableNamed(name);
    await takeTurnAtLaw(scope);
    const rows = rowsOf(table, await readOwnRows(scope));
    const [last, from] = [rows.at(-1), firstDayWithout(table, rows)];
    // Half a year ahead at most, so that a second press does not add a second year.
    if (!last || !from || from > addMonths(scope.today, 6)) throw lawRefusals.nothingToCarry();
    const to = addDays(addMonths(from, 12), -1);
    return insertRow(scope, table, { from, to, value: last.value, source: last.source }, true);
  },

  async confirmYear(scope, { year }) {
    const confirmation = { confirmedOn: scope.today, confirmedBy: scope.actor.name };
    await scope.db
      .insertInto('lawConfirmations')
      .values({ year, ...confirmation })
      .onConflict((conflict) => conflict.columns(['companyId', 'year']).doUpdateSet(confirmation))
      .execute();
    audit(scope, { subject: String(year) });
  },
});
