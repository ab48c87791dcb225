import { lawWith, type CompanyRow, type Law } from '@cloud-hr/rules/law';
import type { Scope } from '#pipeline';

export type OwnRow = CompanyRow & { id: string; revision: number };

export async function readOwnRows({ db }: Scope): Promise<OwnRow[]> {
  const rows = await db
    .selectFrom('lawRows')
    .select(['id', 'revision', 'tableName as table', 'validFrom as from', 'validTo as to'])
    .select(['value', 'source', 'provisional'])
    .execute();
  return rows.map(({ provisional, ...row }) => ({ ...row, origin: provisional ? 'provisional' : 'company' }));
}

/** The shipped tables with this company's rows laid over them. */
export async function readLaw(scope: Scope): Promise<Law> {
  return lawWith(await readOwnRows(scope));
}

export async function isYearConfirmed({ db }: Scope, year: number): Promise<boolean> {
  return Boolean(await db.selectFrom('lawConfirmations').select('year').where('year', '=', year).executeTakeFirst());
}
