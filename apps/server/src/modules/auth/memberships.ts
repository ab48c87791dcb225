import type { Membership } from '@cloud-hr/contract/auth';
import { sql } from 'kysely';
import type { AccountScope, Member } from '#pipeline';

/** Every company in which the user has a role, by name. */
export function listMemberships({ services, userId, now }: AccountScope): Promise<Membership[]> {
  return services.database.transaction(async (db) => {
    await sql`select set_config('app.user_id', ${userId}, true)`.execute(db);
    const own = await db.selectFrom('memberships').select('companyId').where('userId', '=', userId).execute();
    const { rows } = await sql<Member & { companyId: string }>`
      select company_id, member.*
      from unnest(${own.map(({ companyId }) => companyId)}::uuid[]) company_id,
        enter_as_member(${userId}, company_id, ${now}) member
      where member.roles <> '{}'
      order by company_name`.execute(db);
    return rows;
  });
}
