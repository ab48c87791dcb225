import { companies, companyLabels, profileRefusals } from '@cloud-hr/contract/companies';
import { riskClassLabels } from '@cloud-hr/rules/worker';
import { sql } from 'kysely';
import { audit, changesBetween, implement, updateRecord } from '#pipeline';
import { json } from '#platform/database';
import { findCompany } from './company';

/** A NITKU is the 16-digit NPWP and six more digits; a 15-digit NPWP gains a leading zero. PER-6/PJ/2024. */
export function checkNitku(npwp: string | null, nitku: string | null): void {
  const start = npwp?.padStart(16, '0');
  if (start && nitku && !nitku.startsWith(start)) throw profileRefusals.foreignNitku({ npwp: start });
}

export const profileHandlers = implement(companies, {
  async get(scope) {
    const company = await findCompany(scope);
    const { kesehatan = null, ketenagakerjaan = null } = company.bpjsNumbers;
    return { ...company, bpjsNumbers: { kesehatan, ketenagakerjaan }, hasLogo: company.logoFileId !== null };
  },

  async update(scope, { revision, bpjsNumbers, ...profile }) {
    checkNitku(profile.npwp, profile.nitku);
    const before = await updateRecord(scope, 'companies', {
      ...profile,
      bpjsNumbers: json(bpjsNumbers),
      id: scope.companyId,
      revision,
    });

    // A corrected NPWP is also the start of every branch's NITKU.
    const nitku = sql<string>`case when is_head_office then ${profile.nitku}
      else coalesce(lpad(${profile.npwp}, 16, '0') || right(nitku, 6), nitku) end`;
    await scope.db
      .updateTable('workLocations')
      .set({ nitku, revision: sql`revision + 1` })
      .where('nitku', 'is distinct from', nitku)
      .execute();

    const changes = changesBetween(
      { ...before, ...before.bpjsNumbers },
      { ...before, ...profile, ...bpjsNumbers },
      {
        ...companyLabels,
        riskClass: { label: companyLabels.riskClass, show: (riskClass) => riskClassLabels[riskClass] },
      },
    );
    audit(scope, { subject: profile.name, changes });
  },

  async showSetup({ db, companyId }, { showsSetup }) {
    await db.updateTable('companies').set({ showsSetup }).where('id', '=', companyId).execute();
  },
});
