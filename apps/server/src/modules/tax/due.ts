import type { DueStatus, SlipSet } from '@cloud-hr/contract/tax';
import { employeeIdsOf, indexBy } from '@cloud-hr/rules/lists';
import { rangeOfYear } from '@cloud-hr/rules/time';
import { isDeepStrictEqual } from 'node:util';
import type { Scope } from '#pipeline';
import { isChosen } from '#platform/database';
import { keyOfDraft, readDrafts, type Draft } from './drafts';
import { keyOfSlip, latestSlips } from './issued';
import { readParties } from './parties';
import type { IssuedSlip, SlipContent } from './tables';

export interface Due extends Draft {
  latest?: IssuedSlip;
  status: DueStatus;
}

/** A new address or signer does not make last year's slip wrong. */
function essenceOf({ taxpayer, withholder, nonResident, ...figures }: SlipContent) {
  return [figures, taxpayer.name, taxpayer.tin, nonResident?.tin ?? null, withholder.npwp];
}

function statusOf({ slip, obstacle }: Draft, latest?: IssuedSlip): DueStatus {
  if (obstacle) return 'waiting';
  if (!latest) return 'ready';
  const isSame = slip && isDeepStrictEqual(essenceOf(slip), essenceOf(latest.content));
  if (latest.cancelReason) return slip && !isSame ? 'ready' : 'cancelled';
  if (!slip) return 'notDue';
  return isSame ? 'issued' : 'outdated';
}

/** Slips whose pay has since been taken back, or taxed under another code. */
async function readNoLongerDue(scope: Scope, year: number, issued: readonly IssuedSlip[]): Promise<Draft[]> {
  if (issued.length === 0) return [];
  const parties = await readParties(scope, rangeOfYear(year).to, isChosen('employees.id', employeeIdsOf(issued)));
  const byId = indexBy(parties, ({ person }) => person.id);
  return issued.flatMap(({ employeeId, objectCode, content }) => {
    const person = byId.get(employeeId)?.person;
    return person ? [{ person, objectCode, heading: content }] : [];
  });
}

/** Every slip of a set that is due or has been issued, for some people or for everyone. */
export async function readDueSlips(scope: Scope, set: SlipSet, employeeIds?: readonly string[]): Promise<Due[]> {
  const drafts = await readDrafts(scope, set, employeeIds);
  const issued = await latestSlips(scope, set).selectAll().where(isChosen('employeeId', employeeIds)).execute();
  const [drafted, latestOf] = [new Set(drafts.map(keyOfDraft)), indexBy(issued, keyOfSlip)];
  const others = issued.filter((slip) => !drafted.has(keyOfSlip(slip)));
  return [...drafts, ...(await readNoLongerDue(scope, set.year, others))].map((draft) => {
    const latest = latestOf.get(keyOfDraft(draft));
    return Object.assign(draft, { latest, status: statusOf(draft, latest) });
  });
}

/** Asked for by name, a slip is issued again after a cancellation, and corrected for any change, such as an address. */
export const canIssue = ({ slip, latest }: Due): boolean =>
  slip !== undefined && (Boolean(latest?.cancelReason) || !isDeepStrictEqual(slip, latest?.content));

/** A slip that follows a cancellation is a new one, and gets a new number in Coretax. */
export function nextVersion(latest?: IssuedSlip): Pick<IssuedSlip, 'version' | 'correction' | 'number'> {
  const version = latest ? latest.version + 1 : 0;
  return latest && !latest.cancelReason
    ? { version, correction: latest.correction + 1, number: latest.number }
    : { version, correction: 0, number: null };
}
