import { slipFormNames, slipRefusals, tax } from '@cloud-hr/contract/tax';
import { idsOf } from '@cloud-hr/rules/lists';
import type { Texts } from '@cloud-hr/rules/text';
import { randomUUID } from 'node:crypto';
import { checkVisible, ownedBy, visibleTo } from '#modules/employees';
import { audit, changesBetween, findOne, implement, type Change, type Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import { canIssue, nextVersion, readDueSlips, type Due } from './due';
import { tallyAsIssued } from './due-list';
import { isSuperseded, showSlip } from './issued';
import { refusalFor } from './obstacles';
import { printLater } from './printing';
import type { IssuedSlip } from './tables';
import { holdTallies, outdateStandings } from './tallies';
import { handOver } from './transfers';

const labels = {
  number: { id: 'Nomor Coretax', en: 'Coretax number' },
  reason: { id: 'Alasan pembatalan', en: 'Reason for cancelling' },
} satisfies Texts;

const isPending = ({ status }: Due) => status === 'ready' || status === 'outdated';

function auditSlip(scope: Scope, slip: Pick<IssuedSlip, 'employeeId' | 'year' | 'content'>, changes?: Change[]): void {
  const { employeeId, year, content } = slip;
  audit(scope, { employeeId, changes, subject: `${content.taxpayer.name} · ${slipFormNames[content.form]} ${year}` });
}

// Whoever adds a version holds the tallies, so no two add the same one.
export const slipHandlers = implement(tax, {
  async issue(scope, { employeeId, objectCode: onlyCode, ...set }) {
    if (employeeId) await checkVisible(scope, 'payroll', [employeeId]);
    await holdTallies(scope);
    const all = await readDueSlips(scope, set, employeeId ? [employeeId] : undefined);
    const due = all.filter(({ objectCode }) => !onlyCode || objectCode === onlyCode);
    const rows = due.filter(employeeId ? canIssue : isPending).flatMap(({ person, objectCode, slip, latest }) => {
      const key = { id: randomUUID(), employeeId: person.id, objectCode, issuedOn: scope.today };
      return slip ? [Object.assign(key, set, nextVersion(latest), { content: slip })] : [];
    });
    const obstacles = due.flatMap(({ obstacle }) => obstacle ?? []);
    if (rows.length === 0) throw obstacles[0] ? refusalFor(obstacles[0]) : slipRefusals.nothingToIssue();

    await insertMany(scope.db, 'taxSlips', rows);
    await tallyAsIssued(scope, set, rows);
    for (const row of rows) auditSlip(scope, row);
    await printLater(scope, idsOf(rows));
    return { ids: idsOf(rows), waiting: obstacles.length };
  },

  async cancelSlip(scope, { id, reason }) {
    await holdTallies(scope);
    const { superseded, ...slip } = await findOne(
      scope.db.selectFrom('taxSlips').selectAll().select(isSuperseded.as('superseded')).where('id', '=', id),
    );
    if (superseded || slip.cancelReason) throw slipRefusals.notInForce();
    const cancellation = {
      ...slip,
      id: randomUUID(),
      version: slip.version + 1,
      cancelReason: reason,
      issuedOn: scope.today,
      fileId: null,
    };
    await insertMany(scope.db, 'taxSlips', [cancellation]);
    await outdateStandings(scope, [slip.employeeId]);
    auditSlip(scope, slip, changesBetween(null, { reason }, { reason: labels.reason }));
    await printLater(scope, [cancellation.id]);
    await handOver(scope, [slip.employeeId]);
    return { id: cancellation.id };
  },

  async listSlips(scope, { employeeId, year }) {
    let slips = scope.db
      .selectFrom('taxSlips')
      .selectAll()
      .select(isSuperseded.as('superseded'))
      .where(visibleTo(scope, 'payroll', 'taxSlips.employeeId'));
    slips = employeeId
      ? slips.where('employeeId', '=', employeeId)
      : slips.where(ownedBy(scope, 'taxSlips.employeeId'));
    if (year) slips = slips.where('year', '=', year);
    return (await slips.orderBy('year', 'desc').orderBy('month', 'desc').orderBy('version', 'desc').execute()).map(
      showSlip,
    );
  },

  async setSlipNumber(scope, { id, number }) {
    const slip = await findOne(scope.db.selectFrom('taxSlips').selectAll().where('id', '=', id));
    await scope.db.updateTable('taxSlips').set({ number }).where('id', '=', id).execute();
    auditSlip(scope, slip, changesBetween({ number: slip.number }, { number }, { number: labels.number }));
    await handOver(scope, [slip.employeeId]);
  },
});
