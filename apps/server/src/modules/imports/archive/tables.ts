import { groupBy } from '@cloud-hr/rules/lists';
import { sql, type RawBuilder } from 'kysely';
import Papa from 'papaparse';
import type { ArchiveEntry } from '#platform/archives';
import type { Snapshot } from '#platform/database';

/** The server's own bookkeeping, and each user's private notifications. */
const tablesLeftOut = [
  'approved_totals',
  'clock_months',
  'idempotent_calls',
  'notifications',
  'payslip_drift',
  'request_deciders',
  'sent_reminders',
  'tax_changes',
  'tax_tallies',
  'tax_standings',
];

/** Beside every binary column, which is how secrets and hashes are kept. A webhook's address can hold a token. */
const columnsLeftOut = ['face_references.embedding', 'webhooks.url', 'api_keys.last_four'];

interface StoredColumn {
  table: string;
  name: string;
  type: string;
}

/** Read from the catalogue, so that a new table is in the export from its first day. */
async function listColumns({ db }: Snapshot): Promise<StoredColumn[]> {
  const { rows } = await sql<StoredColumn>`
    select relname as "table", attname as name, typname as type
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

const formulaStarts = sql.join([...'=+-@\t\r'].map((character) => sql.lit(character.charCodeAt(0))));

function valueOf({ name, type }: Omit<StoredColumn, 'table'>): RawBuilder<unknown> {
  const column = sql.id(name);
  if (type === 'bool') return sql`${column}::text`;
  if (type !== 'text') return column;
  // A spreadsheet would run text that starts like a formula. A phone number is none, and must come back as it was.
  return sql`case when ascii(${column}) in (${formulaStarts}) and ${column} !~ '^[+-][0-9]+$'
    then '''' || ${column} else ${column} end as ${column}`;
}

function entryOf({ csvOf }: Snapshot, table: string, query: RawBuilder<unknown>): ArchiveEntry {
  async function* content() {
    yield Buffer.from(Papa.BYTE_ORDER_MARK);
    yield* csvOf(query);
  }
  return { path: `data/${table}.csv`, content: content(), compress: true };
}

/** One CSV for each of the company's tables. Each must be read to its end before the next is asked for. */
export async function* tableEntries(snapshot: Snapshot, companyId: string): AsyncGenerator<ArchiveEntry> {
  const company = sql.lit(companyId);
  for (const [table, columns] of groupBy(await listColumns(snapshot), (column) => column.table)) {
    const owner = sql.id(table === 'companies' ? 'id' : 'company_id');
    const values = sql.join(columns.map(valueOf));
    yield entryOf(snapshot, table, sql`select ${values} from ${sql.id(table)} where ${owner} = ${company}`);
  }
  const members = sql`
    select users.id, ${valueOf({ name: 'address', type: 'text' })}
    from memberships join users on users.id = user_id where company_id = ${company}`;
  yield entryOf(snapshot, 'users', members);
}
