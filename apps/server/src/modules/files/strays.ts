import { idsOf } from '@cloud-hr/rules/lists';
import { addMinutes, DAWN, daysBetween, MINUTES_PER_DAY, type Instant, type LocalDate } from '@cloud-hr/rules/time';
import { field } from '@cloud-hr/contract/core';
import { defineDailyJob, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { folderOf, keyOf } from './store';

const [FOLDERS, NIGHTS_PER_ROUND] = [256, 16];

/** Far longer than any transaction, so that no row can still be on its way. */
const SETTLED_AFTER = 2 * MINUTES_PER_DAY;

function prefixesDueOn(day: LocalDate): string[] {
  const night = daysBetween(DAWN, day) % NIGHTS_PER_ROUND;
  const numbers = Array.from({ length: FOLDERS / NIGHTS_PER_ROUND }, (_, step) => night + step * NIGHTS_PER_ROUND);
  return numbers.map((number) => number.toString(16).padStart(2, '0'));
}

/** A database restored from a backup knows nothing of later files, and a newer backup would still need them. */
async function wasInUseAfter({ db }: Scope, at: Instant): Promise<boolean> {
  const entries = db.selectFrom('auditEntries').select('id').where('at', '>=', at);
  return Boolean(await entries.where('at', '<', addMinutes(at, MINUTES_PER_DAY)).limit(1).executeTakeFirst());
}

/** A process that is killed between writing a file and committing its row leaves bytes that nothing else erases. */
export const eraseStrays = defineDailyJob('files.eraseStrays', async (scope) => {
  const { storage } = scope.services;
  const settledBefore = addMinutes(scope.now, -SETTLED_AFTER);
  for (const prefix of prefixesDueOn(scope.today)) {
    const listed = await storage.list(folderOf(scope, prefix));
    const settled = listed.filter(
      ({ name, writtenAt }) => writtenAt < settledBefore && field.id.safeParse(name).success,
    );
    if (settled.length === 0) continue;
    const names = settled.map(({ name }) => name);
    const known = new Set(idsOf(await scope.db.selectFrom('files').select('id').where(isAnyOf('id', names)).execute()));
    for (const { name, writtenAt } of settled)
      if (!known.has(name) && (await wasInUseAfter(scope, writtenAt))) await storage.remove(keyOf(scope, name));
  }
});
