import { groupBy } from '@cloud-hr/rules/lists';
import { sql, type RawBuilder } from 'kysely';
import Papa from 'papaparse';
import type { Scope } from '#pipeline';
import type { ArchiveEntry } from '#platform/archives';

/** The server's own bookkeeping, and each user's private notifications. */
const tablesLeftOut = ['idempotent_calls', 'notifications', 'payslip_drift', 'sent_reminders'];

/** Beside every binary column, which is how secrets and hashes are kept. A webhook's address can hold a token. */
const columnsLeftOut = ['face_references.embedding', 'webhooks.url', 'api_keys.last_four'];

const ROWS_AT_ONCE = 500;

interface StoredColumn {
  table: string;
  name: string;
  isNumber: boolean;
}

/** Read from the catalogue, so that a new table is in the export from its first day. */
async function listColumns({ db }: Scope): Promise<StoredColumn[]> {
  const { rows } = await sql<StoredColumn>`
    select relname as "table", attname as name, typcategory = 'N' as is_number
    from pg_policy
    join pg_class on pg_class.oid = polrelid
    join pg_attribute on attrelid = polrelid
    join pg_type on pg_type.oid = atttypid
    where polname = 'own_company' and pg_table_is_visible(polrelid) and relname <> all(${tablesLeftOut})
      and attnum > 0 and not attisdropped and attgenerated = '' and attname <> 'company_id' and typname <> 'bytea'
      and relname || '.' || attname <> all(${columnsLeftOut})
    order by relname, attnum`.execute(db);
  return rows;
}

// A phone number is no formula, and must come back as it was.
const toCsv = (rows: unknown[][]) => `${Papa.unparse(rows, { escapeFormulae: /^(?![+-]\d+$)[=+\-@\t\r]/ })}\r\n`;

async function* csvOf({ db }: Scope, names: string[], query: RawBuilder<unknown>): AsyncGenerator<string> {
  yield Papa.BYTE_ORDER_MARK + toCsv([names]);
  await sql`declare exported no scroll cursor for ${query}`.execute(db);
  const fetchRows = async () => (await sql<object>`fetch ${sql.lit(ROWS_AT_ONCE)} from exported`.execute(db)).rows;
  for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) yield toCsv(rows.map(Object.values));
  await sql`close exported`.execute(db);
}

/** One CSV for each of the company's tables. Each must be read to its end before the next is asked for. */
export async function* tableEntries(scope: Scope): AsyncGenerator<ArchiveEntry> {
  const entryOf = (table: string, names: string[], query: RawBuilder<unknown>) => ({
    path: `data/${table}.csv`,
    content: csvOf(scope, names, query),
    compress: true,
  });
  for (const [table, columns] of groupBy(await listColumns(scope), (column) => column.table)) {
    const values = columns.map(({ name, isNumber }) => (isNumber ? sql.id(name) : sql`${sql.id(name)}::text`));
    const owner = sql.id(table === 'companies' ? 'id' : 'company_id');
    const query = sql`select ${sql.join(values)} from ${sql.id(table)} where ${owner} = ${scope.companyId}`;
    yield entryOf(
      table,
      columns.map(({ name }) => name),
      query,
    );
  }
  const members = sql`select users.id, address from memberships join users on users.id = user_id where company_id = ${scope.companyId}`;
  yield entryOf('users', ['id', 'address'], members);
}
