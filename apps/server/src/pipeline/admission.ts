import { refusals } from '@cloud-hr/contract/core';
import type { Instant } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { command, statement, type Slots } from '#platform/database';
import { hashToken } from '#platform/secrets';
import { companyIdOf, tokenOf } from './credentials';
import { memberScope, type Member } from './membership';
import type { AccountScope, PublicScope, Scope } from './scope';

interface Presented {
  tokenHash: Buffer;
  now: Instant;
}

function presentedBy(scope: PublicScope): Presented {
  const token = tokenOf(scope);
  if (!token) throw refusals.unauthorized();
  return { tokenHash: hashToken(token), now: scope.now };
}

const isLiveSession = ({ tokenHash, now }: Slots<Presented>) => sql`token_hash = ${tokenHash} and expires_at > ${now}`;

const findSession = statement(
  (_db, presented: Slots<Presented>) => sql<{ sessionId: string; userId: string }>`
    select id as session_id, user_id from sessions where ${isLiveSession(presented)}`,
);

type Entering = Presented & { companyId: string | null };

/** The session and its membership. Reading it opens the company. */
const entering = (presented: Slots<Entering>) => sql`sessions
  left join enter_as_member(user_id, ${presented.companyId}, ${presented.now}) member on true
  where ${isLiveSession(presented)}`;

const enterBySession = statement(
  (_db, presented: Slots<Entering>) => sql<{ userId: string; asText: string } & (Member | { roles: null })>`
    select user_id, member.*, member::text as as_text from ${entering(presented)}`,
);

const enterUnlessChanged = command(
  (_db, presented: Slots<Entering & { asText: string }>) =>
    sql`select expect((select member::text = ${presented.asText} from ${entering(presented)}))`,
);

export async function admitToAccount(scope: PublicScope): Promise<AccountScope> {
  const [session] = await findSession(scope.db, presentedBy(scope));
  if (!session) throw refusals.unauthorized();
  return { ...scope, ...session };
}

/** How a session last stood in a company. It is a guess at how it stands now, and by itself admits nobody. */
interface Admission {
  tokenHash: Buffer;
  companyId: string;
  member: Member & { userId: string; asText: string };
}

const lastAdmissions = new LRUCache<string, Admission>({ max: 5000 });

const keyOf = (tokenHash: Buffer, companyId: string | null) => `${tokenHash.toString('base64')} ${companyId}`;

export const lastAdmissionOf = (scope: PublicScope) =>
  lastAdmissions.get(keyOf(presentedBy(scope).tokenHash, companyIdOf(scope.caller)));

export const forgetAdmission = ({ tokenHash, companyId }: Admission) =>
  lastAdmissions.delete(keyOf(tokenHash, companyId));

/** `scope.db` is a transaction. */
export async function admitToCompany(scope: PublicScope): Promise<Scope> {
  const [{ tokenHash, now }, companyId] = [presentedBy(scope), companyIdOf(scope.caller)];
  const [member] = await enterBySession(scope.db, { tokenHash, now, companyId });
  if (!member) throw refusals.unauthorized();
  if (!companyId || !member.roles) throw refusals.forbidden();
  lastAdmissions.set(keyOf(tokenHash, companyId), { tokenHash, companyId, member });
  return memberScope(scope, member.userId, companyId, member);
}

/** PostgreSQL admits them afresh just ahead of the first query, and runs nothing more if anything has changed. */
export async function admitAsBefore(scope: PublicScope, { tokenHash, companyId, member }: Admission): Promise<Scope> {
  await enterUnlessChanged(scope.db, { tokenHash, now: scope.now, companyId, asText: member.asText });
  return memberScope(scope, member.userId, companyId, member);
}
