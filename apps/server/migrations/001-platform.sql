create extension if not exists btree_gist;

-- Each transaction names its company, or its user; outside one, both are null and no owned row is visible.
create function current_company() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.company_id', true), '')::uuid;

create function current_account() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.user_id', true), '')::uuid;

-- A backup or a migration sees every company. It says so as it connects and never changes its mind, which lets this
-- be immutable: the planner then drops it from the policies of every other connection, and their indexes still serve.
create function sees_all_companies() returns boolean language plpgsql immutable parallel safe as $$
begin
  return coalesce(current_setting('app.all_companies', true) = 'on', false);
end $$;

-- Every table with a company_id is passed to this.
create procedure own_by_company(variadic tables regclass[]) language plpgsql as $$
declare
  owned regclass;
begin
  foreach owned in array tables loop
    execute format('alter table %s alter company_id set default current_company(), alter company_id set not null,
      enable row level security, force row level security', owned);
    execute format('create policy own_company on %s using (company_id = (select current_company()))', owned);
    execute format('create policy all_companies on %s using (sees_all_companies())', owned);
  end loop;
end $$;

-- The queue's tables belong to the database owner, and requests may run as a lesser role.
create function enqueue_jobs(task text, payloads json, attempts int, priority int, lane text, minutes int)
returns void language plpgsql security definer set search_path = pg_catalog as $$
begin
  perform graphile_worker.add_jobs(array(
    select (task, payload, lane, now() + minutes * interval '1 minute', attempts, null, priority, null)
      ::graphile_worker.job_spec
    from json_array_elements(payloads) payload
  ));
end $$;

-- When each job runner was last at work. The jobs of one that falls silent go to the others.
create table job_runners (
  id text primary key,
  seen_at timestamptz not null
);

create table attempts (
  key bytea primary key,
  count int not null,
  resets_at timestamptz not null
);
