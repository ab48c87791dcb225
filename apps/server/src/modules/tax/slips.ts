import { dueStatuses, slipFormNames, slipRefusals, tax, type DueStatus } from '@cloud-hr/contract/tax';
import { inBatches, sumBy } from '@cloud-hr/rules/lists';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { checkVisible, ownedBy, visibleTo } from '#modules/employees';
import { audit, changesBetween, findOne, implement, pageFrom } from '#pipeline';
import { insertMany, takeTurn } from '#platform/database';
import { isSuperseded, readDueSlips, showSlip } from './due';
import { printSlips, SLIPS_PER_JOB } from './printing';
import { handOver } from './transfers';

export const slipHandlers = implement(tax, {
  async listDue(scope, { search = '', status, limit, offset, ...set }) {
    const all = await readDueSlips(scope, set);
    const words = search.toLowerCase().split(/\s+/);
    const found = all.filter(
      (due) => (!status || due.status === status) && words.every((word) => due.person.searchText.includes(word)),
    );
    const counts = dueStatuses.map((counted) => [counted, all.filter((due) => due.status === counted).length]);
    const page = pageFrom(found, { limit, offset });
    return {
      ...page,
      items: page.items.map(({ person, slip, obstacle, latest, ...due }) => ({
        ...due,
        employee: person,
        waitsFor: obstacle?.().body.message ?? null,
        gross: slip?.totals.gross ?? null,
        tax: slip?.totals.tax ?? null,
        latest: latest ? showSlip(latest) : null,
      })),
      counts: Object.fromEntries(counts) as Record<DueStatus, number>,
      gross: sumBy(found, ({ slip }) => slip?.totals.gross ?? 0),
      tax: sumBy(found, ({ slip }) => slip?.totals.tax ?? 0),
    };
  },

  async issue(scope, { employeeId, ...set }) {
    const { db, companyId, today } = scope;
    if (employeeId) await checkVisible(scope, 'payroll', [employeeId]);
    await takeTurn(db, 'taxSlips', companyId);
    const due = await readDueSlips(scope, set, employeeId);
    const rows = due.flatMap(({ person, objectCode, slip, latest, status }) => {
      // Asked for by name, a slip is corrected for any change, such as a new address.
      if (!slip || (employeeId ? isDeepStrictEqual(slip, latest?.content) : status === 'issued')) return [];
      const version = latest ? latest.version + 1 : 0;
      return [
        {
          ...set,
          id: randomUUID(),
          employeeId: person.id,
          objectCode,
          version,
          content: slip,
          issuedOn: today,
          number: latest?.number,
        },
      ];
    });
    const obstacles = due.flatMap(({ obstacle }) => obstacle ?? []);
    if (rows.length === 0) throw obstacles[0]?.() ?? slipRefusals.nothingToIssue();

    await insertMany(db, 'taxSlips', rows);
    for (const row of rows)
      audit(scope, { employeeId: row.employeeId, subject: `${slipFormNames[row.content.form]} ${set.year}` });
    const ids = rows.map(({ id }) => id);
    const batches = inBatches(ids, SLIPS_PER_JOB).map((batch) => ({ companyId, ids: batch }));
    await printSlips.enqueue(scope, batches, { lane: `tax-slips:${companyId}` });
    return { ids, waiting: obstacles.length };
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
    const before = await findOne(scope.db.selectFrom('taxSlips').selectAll().where('id', '=', id));
    await scope.db.updateTable('taxSlips').set({ number }).where('id', '=', id).execute();
    const changes = changesBetween(
      before,
      { ...before, number },
      { number: { id: 'Nomor Coretax', en: 'Coretax number' } },
    );
    audit(scope, { employeeId: before.employeeId, changes });
    await handOver(scope, [before.employeeId]);
  },
});
