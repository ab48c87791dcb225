import { attendance, settingLabels, type ClockRules } from '@cloud-hr/contract/attendance';
import { refusals } from '@cloud-hr/contract/core';
import { formatDate } from '@cloud-hr/rules/time';
import { findCompany } from '#modules/companies';
import { audit, changesBetween, implement, type Scope } from '#pipeline';
import { json, takeTurn } from '#platform/database';
import { DEFAULT_FACE_THRESHOLD } from '#platform/faces';

export const defaultRules: ClockRules = {
  faceCheckRequired: true,
  offlineClockEnabled: true,
  faceThreshold: DEFAULT_FACE_THRESHOLD,
  retentionDays: 90,
};

export async function findRules({ db }: Scope): Promise<ClockRules & { revision: number }> {
  const saved = await db.selectFrom('attendanceSettings').selectAll().executeTakeFirst();
  return { ...defaultRules, ...saved?.rules, revision: saved?.revision ?? 0 };
}

export const settingHandlers = implement(attendance, {
  getSettings: async (scope) => ({
    ...(await findRules(scope)),
    attendanceFrom: (await findCompany(scope)).attendanceFrom,
  }),

  async updateSettings(scope, { revision, ...rules }) {
    await takeTurn(scope.db, 'attendanceSettings', scope.companyId);
    const before = await findRules(scope);
    if (before.revision !== revision) throw refusals.editedElsewhere();
    const row = { rules: json(rules), revision: revision + 1 };
    await scope.db
      .insertInto('attendanceSettings')
      .values(row)
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet(row))
      .execute();
    audit(scope, { changes: changesBetween<ClockRules>(before, rules, settingLabels) });
  },

  async start(scope, { from: attendanceFrom }) {
    const before = { attendanceFrom: (await findCompany(scope)).attendanceFrom };
    await scope.db.updateTable('companies').set({ attendanceFrom }).where('id', '=', scope.companyId).execute();
    const fields = { attendanceFrom: { label: settingLabels.attendanceFrom, show: formatDate } };
    audit(scope, { changes: changesBetween(before, { attendanceFrom }, fields) });
  },

  async getFlags(scope) {
    const rules = await findRules(scope);
    return { face_check_required: rules.faceCheckRequired, offline_clock_enabled: rules.offlineClockEnabled };
  },

  getMap({ services }) {
    const { MAP_REGION: region, MAP_API_KEY: key } = services.settings;
    if (!region || !key) return { styleUrl: null };
    return {
      styleUrl: `https://maps.geo.${region}.amazonaws.com/v2/styles/Standard/descriptor?key=${encodeURIComponent(key)}`,
    };
  },
});
