import { closing, type AccountMapping } from '@cloud-hr/contract/closing';
import { refusals } from '@cloud-hr/contract/core';
import { journalOf, netPosting, postingsOf, type Account } from '@cloud-hr/rules/closing';
import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import { sql } from 'kysely';
import { ofMonth } from '#modules/payroll';
import { audit, changesBetween, implement, type Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import { readNamedComponents } from './components';

async function readMappings(scope: Scope): Promise<AccountMapping[]> {
  const own = indexBy(await scope.db.selectFrom('ledgerAccounts').selectAll().execute(), (row) => row.posting);
  const usual = (await readNamedComponents(scope)).flatMap((component) =>
    postingsOf(component.id, component).map((posting) => ({ ...posting, label: component.label })),
  );
  return [...usual, { ...netPosting, label: { id: 'Gaji bersih', en: 'Net pay' } }].map((mapping) => ({
    ...mapping,
    ...own.get(mapping.posting),
    own: own.has(mapping.posting),
  }));
}

function mappingFor(mappings: AccountMapping[], posting: string): AccountMapping {
  const mapping = mappings.find((one) => one.posting === posting);
  if (!mapping) throw refusals.notFound();
  return mapping;
}

function auditMapping(scope: Scope, before: AccountMapping, after: Account): void {
  const fields = { code: { id: 'Kode akun', en: 'Account code' }, name: { id: 'Nama akun', en: 'Account name' } };
  audit(scope, { subject: before.label, changes: changesBetween<Account>(before, after, fields) });
}

export const journalHandlers = implement(closing, {
  async getJournal(scope, { period }) {
    const rows = await scope.db
      .selectFrom('payrollUnitSums')
      .select(['orgUnitId', 'componentSums'])
      .select(sql<string | null>`(select name from org_units where id = org_unit_id)`.as('unit'))
      .where(ofMonth(period))
      .orderBy('unit')
      .orderBy('orgUnitId')
      .execute();
    const accounts = indexBy(await readMappings(scope), (mapping) => mapping.posting);
    return [...groupBy(rows, (row) => row.orgUnitId).values()].flatMap((runs) => {
      const [unit, sums] = [runs[0]?.unit ?? '', runs.flatMap((run) => run.componentSums)];
      return journalOf(sums, accounts).map((line) => ({ unit, ...line }));
    });
  },

  listAccounts: readMappings,

  async setAccount(scope, { posting, withOthers, ...account }) {
    const mappings = await readMappings(scope);
    const chosen = mappingFor(mappings, posting);
    const moved = withOthers ? mappings.filter(({ code }) => code === chosen.code) : [chosen];
    await insertMany(
      scope.db,
      'ledgerAccounts',
      moved.map((mapping) => ({ posting: mapping.posting, ...account })),
      sql`on conflict (company_id, posting) do update set code = excluded.code, name = excluded.name`,
    );
    for (const mapping of moved) auditMapping(scope, mapping, account);
  },

  async resetAccount(scope, { posting }) {
    const before = mappingFor(await readMappings(scope), posting);
    await scope.db.deleteFrom('ledgerAccounts').where('posting', '=', posting).execute();
    auditMapping(scope, before, mappingFor(await readMappings(scope), posting));
  },
});
