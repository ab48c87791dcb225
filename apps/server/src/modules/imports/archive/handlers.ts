import { imports, type ArchivePart } from '@cloud-hr/contract/imports';
import type { Instant } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findCompany } from '#modules/companies';
import { readBytes } from '#modules/files';
import { defineSlowWork, demand, enterAs, implement, type Scope } from '#pipeline';
import { spoolZip, type ArchiveEntry } from '#platform/archives';
import { tableEntries } from './tables';

type Span = Pick<ArchivePart, 'from' | 'to'>;

const PART_BYTES = 500 * 2 ** 20;
const FILES_IN_A_PART = 10_000;

const READ_ME = `data/    Satu berkas CSV (UTF-8) untuk tiap jenis catatan. Kolom berakhiran _id merujuk ke kolom id di berkas lain.
files/   Dokumen, foto, dan bukti potong. Namanya diawali id dari data/files.csv.
Jumlah uang dalam rupiah, tarif dalam perseratus persen, dan waktu dalam UTC.
Kata sandi, kunci, data pengenal wajah, dan notifikasi pribadi tidak disertakan.

data/    One CSV file (UTF-8) for each kind of record. A column ending in _id refers to the id column of another file.
files/   Documents, photos and tax slips. Each name starts with its id in data/files.csv.
Amounts are in rupiah, rates in hundredths of a percent, and times in UTC.
Passwords, keys, face templates and personal notifications are left out.
`;

const safeName = (name: string) => name.replace(/[^\p{L}\d .()-]/gu, '_');

const attachedFiles = ({ db }: Scope) => db.selectFrom('files').where('heldFor', 'is', null);

async function* entriesOf(scope: Scope, { from, to }: Span): AsyncGenerator<ArchiveEntry> {
  yield { path: 'README.txt', content: Buffer.from(READ_ME), compress: true };
  if (!from) yield* tableEntries(scope);

  let files = attachedFiles(scope).select(['id', 'name']).orderBy('createdAt');
  if (from) files = files.where('createdAt', '>=', from);
  if (to) files = files.where('createdAt', '<', to);
  // One lost file must not bar the way to all the others.
  const unreadable: string[] = [];
  for (const stored of await files.execute()) {
    const path = `files/${stored.id} ${safeName(stored.name)}`;
    const content = await readBytes(scope, stored.id).catch((err: unknown) =>
      scope.services.log.warn({ err }, 'file not exported'),
    );
    if (content) yield { path, content, compress: false };
    else unreadable.push(`${path}\n`);
  }
  if (unreadable.length > 0)
    yield { path: 'UNREADABLE-FILES.txt', content: Buffer.from(unreadable.join('')), compress: true };
}

/** In a transaction of its own, so that every table is read as of one moment. */
function buildArchive({ services, now, companyId, actor }: Scope, span: Span): Promise<File> {
  return services.database.transaction(async (db) => {
    await sql`set transaction isolation level repeatable read, read only`.execute(db);
    const scope = await enterAs({ services, db, now }, companyId, actor);
    const name = [(await findCompany(scope)).name, scope.today, span.from && `(${span.from.slice(0, 16)})`];
    return spoolZip(`${safeName(name.filter(Boolean).join(' '))}.zip`, entriesOf(scope, span));
  });
}

const whenBuilt = defineSlowWork<Span, File>();

export const archiveHandlers = implement(imports, {
  async listArchiveParts(scope) {
    demand(scope, 'payroll.read');
    const weightSoFar = sql`sum(greatest(size, ${Math.ceil(PART_BYTES / FILES_IN_A_PART)})) over (order by created_at)`;
    const numbered = attachedFiles(scope).select(['createdAt', 'size', sql`${weightSoFar} / ${PART_BYTES}`.as('part')]);
    const { rows } = await sql<{ first: Instant; files: number; bytes: number }>`
      select min(created_at) as first, count(*) as files, sum(size) as bytes from ${numbered} numbered
      group by part order by part`.execute(scope.db);
    const parts = rows.map(({ first, ...part }, n) => ({
      ...part,
      from: n > 0 ? first : null,
      to: rows[n + 1]?.first ?? null,
    }));
    return parts.length > 0 ? parts : [{ from: null, to: null, files: 0, bytes: 0 }];
  },

  downloadArchive(scope, span) {
    demand(scope, 'payroll.read');
    return whenBuilt(span, () => buildArchive(scope, span));
  },
});
