create extension if not exists btree_gist;

-- Each transaction names its company, or its user; outside one, both are null and no owned row is visible.
create function current_company() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.company_id', true), '')::uuid;

create function current_account() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.user_id', true), '')::uuid;

-- Every table with a company_id is passed to this.
create procedure own_by_company(variadic tables regclass[]) language plpgsql as $$
declare
  owned regclass;
begin
  foreach owned in array tables loop
    execute format('alter table %s alter company_id set default current_company(), alter company_id set not null,
      enable row level security, force row level security', owned);
    execute format('create policy own_company on %s using (company_id = (select current_company()))', owned);
  end loop;
end $$;

-- The queue's tables belong to the database owner, and requests may run as a lesser role.
create function enqueue_jobs(task text, payloads json, attempts int, priority int) returns void
language plpgsql security definer set search_path = pg_catalog as $$
begin
  perform graphile_worker.add_jobs(array(
    select (task, payload, null, null, attempts, null, priority, null)::graphile_worker.job_spec
    from json_array_elements(payloads) payload
  ));
end $$;

create table attempts (
  key bytea primary key,
  count int not null,
  resets_at timestamptz not null
);
