import assert from 'node:assert/strict';
import { createKiller } from '../kills';
import { sides, type Side } from '../pair';
import { calculate, untilCalculated } from '../runs';
import { EMPLOYEES, type Scene, type Site } from '../site';
import { secondsFor, until } from '../waiting';

/** Either process can take the job. The one that did shows by its open transaction; null if it is over already. */
const WHO_CALCULATES = `
  select application_name as side from pg_stat_activity
  where datname = current_database() and application_name = any($1) and xact_start < query_start
  union all select null from payroll_runs where id = $2 and status = 'calculated'`;

const resultOf = ({ ask }: Site, id: string) =>
  ask(
    `select totals, count(*), md5(string_agg(lines::text || net, '' order by payslips.id))
    from payroll_runs join payslips on run_id = payroll_runs.id where run_id = $1 group by totals`,
    [id],
  );

/** A calculation whose process dies is finished without being asked again, and gives what an undisturbed one gave. */
export const calculation: Scene = async (site, kills) => {
  const { admin, ask } = site;
  const killer = createKiller(site);
  const undisturbed = new Map<string, unknown>();
  for (const period of site.unpaidMonths.slice(0, kills)) {
    const { id } = await calculate(site, (await admin().payroll.createRun({ period })).id);
    undisturbed.set(id, await resultOf(site, id));
  }

  async function interrupt(id: string): Promise<boolean> {
    await admin().payroll.calculate({ id });
    const look = async () => (await ask<{ side: Side | null }>(WHO_CALCULATES, [sides, id]))[0];
    const { side } = await until('a calculation began', look, 1);
    const isDraft = async () =>
      (await ask("select from payroll_runs where id = $1 and status = 'draft'", [id])).length > 0;
    return side !== null && killer.kill(side, isDraft);
  }

  let seconds = 0;
  while (killer.hits() < kills) {
    const ids = [...undisturbed.keys()].slice(0, kills - killer.hits());
    for (const id of ids) await until('a kill hit a calculation', () => interrupt(id));
    const finishAll = async () => {
      for (const id of ids) await untilCalculated(site, id);
    };
    seconds = Math.max(seconds, await secondsFor(finishAll));
    for (const id of ids) assert.deepEqual(await resultOf(site, id), undisturbed.get(id));
  }
  for (const id of undisturbed.keys()) await admin().payroll.deleteRun({ id });
  return { ...killer.counts, 'payslips as if undisturbed': kills * EMPLOYEES, 'seconds to recover': seconds };
};
