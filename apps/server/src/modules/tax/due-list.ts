import {
  dueStatuses,
  slipVariantLabels,
  tax,
  type DueSlip,
  type DueStatus,
  type SlipSet,
} from '@cloud-hr/contract/tax';
import { employeeIdsOf, groupBy, indexBy, sumBy, unique } from '@cloud-hr/rules/lists';
import { taxObjectLabels } from '@cloud-hr/rules/tax';
import { joinWordings } from '@cloud-hr/rules/text';
import { abbreviated, monthName, monthOf } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { findPage, implement, type Scope } from '#pipeline';
import { containsWords, isChosen } from '#platform/database';
import { keyOfDraft } from './drafts';
import { canIssue, readDueSlips, type Due } from './due';
import { keyOfSlip, showSlip, type SlipKey } from './issued';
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

/** Spares the next reader from working everyone out again. The tallies must be held since the slips were drafted. */
export async function tallyAsIssued(scope: Scope, set: SlipSet, slips: readonly SlipKey[]): Promise<void> {
  for (const [objectCode, some] of groupBy(slips, (slip) => slip.objectCode))
    await scope.db
      .updateTable('taxStandings')
      .set({ status: 'issued' satisfies DueStatus })
      .where(({ and }) => and({ tally: slipTally(scope, set).name, kind: objectCode }))
      .where(isChosen('employeeId', employeeIdsOf(some)))
      .execute();
}

/** It tells apart the two slips of someone who was rehired. */
function describePartYear({ from, to }: Due['heading']) {
  const months = unique([from, to].map(monthOf));
  return monthOf(to) - monthOf(from) < 11 && joinWordings(months.map(monthName).map(abbreviated), '–');
}

function showDue(due: Due): DueSlip {
  const { person, objectCode, heading, status, slip, obstacle, latest } = due;
  return {
    employee: person,
    objectCode,
    status,
    kind: heading.variant
      ? joinWordings([describePartYear(heading), slipVariantLabels[heading.variant]])
      : joinWordings([heading.form, taxObjectLabels[objectCode]]),
    canIssue: canIssue(due),
    waitsFor: obstacle ? refusalFor(obstacle).body.message : null,
    remedies: obstacle ? remediesFor(obstacle, person.id) : [],
    gross: slip?.totals.gross ?? null,
    tax: slip?.totals.tax ?? null,
    latest: latest ? showSlip(latest) : null,
  };
}

/** The counts are of everyone, and the other figures of those found. */
async function addUp(scope: Scope, tally: Tally, isFound: RawBuilder<boolean>) {
  const sumFound = (figure: string) => sql<number>`coalesce(sum(${sql.ref(figure)}) filter (where ${isFound}), 0)`;
  const groups = await standingsOf(scope, tally)
    .select(({ fn }) => [
      'status',
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere(isFound).as('found'),
    ])
    .select([sumFound('gross').as('gross'), sumFound('tax').as('tax')])
    .groupBy('status')
    .execute();
  const counts = dueStatuses.map((status) => [status, groups.find((group) => group.status === status)?.count ?? 0]);
  return {
    counts: Object.fromEntries(counts) as Record<DueStatus, number>,
    total: sumBy(groups, (group) => group.found),
    gross: sumBy(groups, (group) => group.gross),
    tax: sumBy(groups, (group) => group.tax),
  };
}

export const dueListHandlers = implement(tax, {
  async listDue(scope, { search, status, limit, offset, ...set }) {
    const tally = slipTally(scope, set);
    await bringUpToDate(scope, tally);
    const isFound = sql<boolean>`${containsWords('searchText', search)} and status = coalesce(${status ?? null}, status)`;
    const sums = await addUp(scope, tally, isFound);
    const found = standingsOf(scope, tally)
      .select(['employeeId', 'kind as objectCode'])
      .where(isFound)
      .orderBy('searchText')
      .orderBy('employeeId')
      .orderBy('kind');
    const page = await findPage(found, { limit, offset }, sums.total);
    const dueByKey = indexBy(await readDueSlips(scope, set, employeeIdsOf(page.items)), keyOfDraft);
    return { ...page, ...sums, items: page.items.flatMap((key) => dueByKey.get(keyOfSlip(key)) ?? []).map(showDue) };
  },
});
