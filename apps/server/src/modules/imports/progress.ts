import { importStages, type ImportStage } from '@cloud-hr/contract/imports';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import type { Progress } from './table';

// An import is one transaction, so no other process could see a row that it wrote. All can see its connection's name,
// which also goes back by itself however the transaction ends.

export function progressOf({ db }: Scope, fileId: string, stage: ImportStage): Progress {
  return async (done, total) => {
    const name = `import ${fileId} ${stage} ${Math.floor((100 * done) / total)}`;
    await sql`select set_config('application_name', ${name}, true)`.execute(db);
  };
}

export async function readProgress({ db }: Scope, fileId: string) {
  const { rows } = await sql<{ name: string }>`
    select application_name as name from pg_stat_activity
    where starts_with(application_name, ${`import ${fileId} `})`.execute(db);
  const [, , stage, percent = 0] = rows[0]?.name.split(' ') ?? [];
  return { stage: importStages.find((known) => known === stage) ?? 'reading', percent: Number(percent) };
}
