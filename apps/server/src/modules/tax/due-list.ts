import {
  dueStatuses,
  slipVariantLabels,
  tax,
  type DueSlip,
  type DueStatus,
  type SlipSet,
} from '@cloud-hr/contract/tax';
import { employeeIdsOf, indexBy, sumBy } from '@cloud-hr/rules/lists';
import { taxObjectLabels } from '@cloud-hr/rules/tax';
import { joinWordings } from '@cloud-hr/rules/text';
import { sql } from 'kysely';
import { findPage, implement, type Scope } from '#pipeline';
import { containsWords } from '#platform/database';
import { canIssue, readDueSlips, type Due } from './due';
import { showSlip } from './issued';
import { refusalFor, remediesFor } from './obstacles';
import { bringUpToDate, standingsOf, type Tally } from './tallies';

export const slipTally = (scope: Scope, set: SlipSet): Tally => ({
  name: ['slips', set.year, set.month].filter(Boolean).join(' '),
  openYear: set.month ? null : set.year,
  workOut: async (employeeIds) =>
    (await readDueSlips(scope, set, employeeIds)).map(({ person, objectCode, status, slip }) => ({
      employeeId: person.id,
      searchText: person.searchText,
      kind: objectCode,
      status,
      gross: slip?.totals.gross ?? 0,
      tax: slip?.totals.tax ?? 0,
    })),
});

function showDue(due: Due): DueSlip {
  const { person, objectCode, heading, status, slip, obstacle, latest } = due;
  return {
    employee: person,
    objectCode,
    status,
    kind: heading.variant
      ? slipVariantLabels[heading.variant]
      : joinWordings([heading.form, taxObjectLabels[objectCode]]),
    canIssue: canIssue(due),
    waitsFor: obstacle ? refusalFor(obstacle).body.message : null,
    remedies: obstacle ? remediesFor(obstacle, person.id) : [],
    gross: slip?.totals.gross ?? null,
    tax: slip?.totals.tax ?? null,
    latest: latest ? showSlip(latest) : null,
  };
}

export const dueListHandlers = implement(tax, {
  async listDue(scope, { search, status, limit, offset, ...set }) {
    const tally = slipTally(scope, set);
    await bringUpToDate(scope, tally);
    const standings = standingsOf(scope, tally);
    const isFound = sql<boolean>`${containsWords('searchText', search)} and status = coalesce(${status ?? null}, status)`;
    const sumFound = (figure: string) => sql<number>`coalesce(sum(${sql.ref(figure)}) filter (where ${isFound}), 0)`;
    const groups = await standings
      .select(({ fn }) => [
        'status',
        fn.countAll<number>().as('count'),
        fn.countAll<number>().filterWhere(isFound).as('found'),
      ])
      .select([sumFound('gross').as('gross'), sumFound('tax').as('tax')])
      .groupBy('status')
      .execute();
    const found = standings
      .select(['employeeId', 'kind'])
      .where(isFound)
      .orderBy('searchText')
      .orderBy('employeeId')
      .orderBy('kind');
    const total = sumBy(groups, (group) => group.found);
    const page = await findPage(found, { limit, offset }, { executeTakeFirstOrThrow: async () => ({ total }) });
    const shown = await readDueSlips(scope, set, employeeIdsOf(page.items));
    const byKey = indexBy(shown.map(showDue), ({ employee, objectCode }) => employee.id + objectCode);
    const counts = dueStatuses.map((one) => [one, groups.find((group) => group.status === one)?.count ?? 0]);
    return {
      ...page,
      items: page.items.flatMap(({ employeeId, kind }) => byKey.get(employeeId + kind) ?? []),
      counts: Object.fromEntries(counts) as Record<DueStatus, number>,
      gross: sumBy(groups, (group) => group.gross),
      tax: sumBy(groups, (group) => group.tax),
    };
  },
});
