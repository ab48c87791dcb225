import { employeeIdsOf, idsOf } from '@cloud-hr/rules/lists';
import { sql } from 'kysely';
import { findClaimants } from '#modules/trips';
import type { Scope } from '#pipeline';
import { json } from '#platform/database';
import { findMissedMonths } from './missed-months';
import { findPopulation } from './population';
import { readDrift } from './rechecks';
import type { RunTerms } from './terms';

/** Those with changed facts, a missed month or a claim left behind, and those whose year ends in the month. */
async function findCorrected(scope: Scope, terms: RunTerms, people: Awaited<ReturnType<typeof findPopulation>>) {
  const { run, month } = terms;
  const settled = await scope.db
    .selectFrom('lockedPayslips')
    .select('employeeId')
    .where('period', '=', run.period)
    .where(sql<boolean>`filing ->> 'form' = 'BPA1'`)
    .where('employeeId', 'not in', scope.db.selectFrom('employees').select('id').where('endDate', '<', month.from))
    .execute();
  const changingStatus = await scope.db
    .selectFrom('employees')
    .select('id as employeeId')
    .where(sql<boolean>`earlier_treatments @> ${json([{ until: run.period }])}`)
    .execute();
  const drifted = (await readDrift(scope, terms, idsOf(people))).filter(({ hasDrifted }) => hasDrifted);
  const missed = await findMissedMonths(scope, terms, idsOf(people));
  const leavers = people.filter(({ endDate }) => endDate && endDate <= month.to);
  const claimants = await findClaimants(scope, idsOf(leavers));
  return [...employeeIdsOf([...settled, ...changingStatus, ...drifted]), ...missed.keys(), ...claimants];
}

/** The ids to calculate. A bonus concerns only those with something entered, and a correction adds those it corrects. */
export async function findPayees(scope: Scope, terms: RunTerms): Promise<string[]> {
  const people = await findPopulation(scope, terms);
  const ids = idsOf(people).sort();
  const { id: runId, kind, employeeId: onlyOne } = terms.run;
  if (kind === 'regular' || kind === 'thr' || onlyOne) return ids;
  const entered = await scope.db
    .selectFrom('payrollInputs')
    .select('employeeId')
    .distinct()
    .where('runId', '=', runId)
    .execute();
  const corrected = kind === 'correction' ? await findCorrected(scope, terms, people) : [];
  const concerned = new Set([...employeeIdsOf(entered), ...corrected]);
  return ids.filter((id) => concerned.has(id));
}
