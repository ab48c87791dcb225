import { compensation, settingsLabels as labels } from '@cloud-hr/contract/compensation';
import { refusals } from '@cloud-hr/contract/core';
import { prorationMethodLabels, type PayrollSettings } from '@cloud-hr/rules/compensation';
import type { ServiceStep } from '@cloud-hr/rules/law';
import { formatDecimal } from '@cloud-hr/rules/money';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatPeriod } from '@cloud-hr/rules/time';
import { audit, changesBetween, implement, type AuditedFields } from '#pipeline';
import { json, takeTurn } from '#platform/database';
import { readPayrollSettings } from './reading';

const showStep = ({ fromYears, months }: ServiceStep) => ({
  id: `${formatDecimal(months).id} × upah mulai ${fromYears} tahun`,
  en: `${formatDecimal(months).en} × wage from year ${fromYears}`,
});

const auditedFields: AuditedFields<PayrollSettings> = {
  ...labels,
  prorationMethod: { label: labels.prorationMethod, show: (method) => prorationMethodLabels[method] },
  dtpFrom: { label: labels.dtpFrom, show: formatPeriod },
  dtpTo: { label: labels.dtpTo, show: formatPeriod },
  uangPisah: { label: labels.uangPisah, show: (steps) => joinWordings(steps.map(showStep)) },
};

export const settingsHandlers = implement(compensation, {
  getSettings: readPayrollSettings,

  async saveSettings(scope, { revision, ...given }) {
    await takeTurn(scope.db, 'payrollSettings', scope.companyId);
    const before = await readPayrollSettings(scope);
    if (before.revision !== revision) throw refusals.editedElsewhere();
    const settings = { ...given, uangPisah: given.uangPisah.sort((a, b) => a.fromYears - b.fromYears) };
    const row = { ...settings, uangPisah: json(settings.uangPisah), revision: revision + 1 };
    await scope.db
      .insertInto('payrollSettings')
      .values(row)
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet(row))
      .execute();
    audit(scope, { changes: changesBetween<PayrollSettings>(before, settings, auditedFields) });
  },
});
