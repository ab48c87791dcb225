import { imports, type ArchivePart } from '@cloud-hr/contract/imports';
import type { Instant } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findCompany } from '#modules/companies';
import { readBytes } from '#modules/files';
import { demand, enterAs, implement, type Scope } from '#pipeline';
import { spool, zipped, type ArchiveEntry, type Write } from '#platform/archives';
import type { Snapshot } from '#platform/database';
import { StreamedFile } from '#platform/http';
import { buildPlaces, downloadPlaces } from './places';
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

async function* entriesOf(scope: Scope, snapshot: Snapshot, { from, to }: Span): AsyncGenerator<ArchiveEntry> {
  yield { path: 'README.txt', content: Buffer.from(READ_ME), compress: true };
  if (!from) yield* tableEntries(snapshot, scope.companyId);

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

async function build(asked: Scope, span: Span, write: Write): Promise<void> {
  const { services, now, companyId, actor } = asked;
  const free = buildPlaces(asked).take();
  try {
    await services.database.snapshot(async (snapshot) => {
      const scope = await enterAs({ services, db: snapshot.db, now }, companyId, actor);
      for await (const bytes of zipped(entriesOf(scope, snapshot, span))) await write(bytes);
    });
  } finally {
    free();
  }
}

/** Begins when it is first read, which is after the download's audit row has been committed. */
async function* archiveOf(scope: Scope, span: Span): AsyncGenerator<Uint8Array> {
  const free = downloadPlaces(scope).take();
  try {
    yield* spool((write) => build(scope, span, write));
  } finally {
    free();
  }
}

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

  async downloadArchive(scope, span) {
    demand(scope, 'payroll.read');
    // Also asked here, so that a refused download leaves no audit row.
    downloadPlaces(scope).check();
    buildPlaces(scope).check();
    const title = [(await findCompany(scope)).name, scope.today, span.from && `(${span.from.slice(0, 16)})`];
    const name = `${safeName(title.filter(Boolean).join(' '))}.zip`;
    return new StreamedFile(archiveOf(scope, span), name, 'application/zip');
  },
});
