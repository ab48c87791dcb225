import { attendance, consentLabels, privacyNotice, type ConsentState } from '@cloud-hr/contract/attendance';
import type { Instant } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { auditEmployee } from '#modules/employees';
import { implement, ownEmployeeId, type Scope } from '#pipeline';
import { json, takeTurn } from '#platform/database';
import { eraseWithdrawn } from './retention';
import { findRules } from './settings';

interface Answer {
  given: boolean;
  retentionDays: number;
  at: Instant;
}

/** A column for a query on `employees`. */
export const latestAnswer = sql<Answer | null>`(
  select json_build_object('given', given, 'retentionDays', retention_days, 'at', at) from clock_consents
  where employee_id = employees.id order by sequence desc limit 1)`.as('answer');

export function consentStateOf(answer: Answer | null, { retentionDays }: { retentionDays: number }): ConsentState {
  if (!answer) return 'unasked';
  if (!answer.given) return 'declined';
  return answer.retentionDays < retentionDays ? 'outdated' : 'given';
}

/** One person's clocks, consent and reference photo change one at a time. */
export const takePersonsTurn = ({ db }: Scope, employeeId: string) => takeTurn(db, 'clock', employeeId);

const consentField = { id: 'Persetujuan selfie dan lokasi', en: 'Consent to selfies and location' };

export const consentHandlers = implement(attendance, {
  async answerNotice(scope, { given }) {
    const employeeId = ownEmployeeId(scope);
    const { retentionDays } = await findRules(scope);
    const notice = json(Object.values(privacyNotice(retentionDays)));
    await takePersonsTurn(scope, employeeId);
    await scope.db
      .insertInto('clockConsents')
      .values({ employeeId, given, notice, retentionDays, at: scope.now })
      .execute();
    if (!given) await eraseWithdrawn(scope, employeeId);
    await auditEmployee(scope, employeeId, null, [
      { field: consentField, from: null, to: consentLabels[given ? 'given' : 'declined'] },
    ]);
  },
});
