import type pg from 'pg';

const REQUEST_ROLE = 'cloud_hr_requests';

/**
 * Row security holds an ordinary owner, but a superuser ignores it. For such a user, this prepares a lesser role
 * for requests to run as, and returns its name.
 */
export async function prepareRequestRole(client: pg.Client): Promise<string | null> {
  const { rowCount } = await client.query(
    'select from pg_roles where rolname = current_user and (rolsuper or rolbypassrls)',
  );
  if (!rowCount) return null;
  await client.query(`
    do $$ begin
      create role ${REQUEST_ROLE} nologin role current_user;
    -- Roles belong to the whole cluster, so another database's server may be creating it too.
    exception when duplicate_object or unique_violation then null;
    end $$;
    grant usage on schema public to ${REQUEST_ROLE};
    grant select, insert, update, delete on all tables in schema public to ${REQUEST_ROLE};
    grant usage on all sequences in schema public to ${REQUEST_ROLE};`);
  return REQUEST_ROLE;
}
