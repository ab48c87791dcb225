-- Where each person stands in a set of slips or in a month's Coretax files, so that a screen can count and add up
-- everyone without working everyone out. All of it can be made again, and no slip or file is made from it.
create table tax_tallies (
  company_id uuid,
  name text not null,
  -- The year whose open runs bear on it, if any.
  open_year int,
  -- A digest of what bears on everyone.
  basis text not null,
  outdated uuid[] not null default '{}',
  primary key (company_id, name)
);

create table tax_standings (
  company_id uuid,
  employee_id uuid not null,
  gross bigint not null,
  tax bigint not null,
  dtp bigint,
  imported bigint,
  has_finding boolean,
  tally text collate "C" not null,
  kind text collate "C" not null,
  status text not null,
  search_text text collate "C"
);
create index on tax_standings (company_id, tally);

-- Written with each change to what a tally reads, and cleared as the tallies take it in.
-- Writers only append, and there is no foreign key, so that no write ever waits for a tally.
create table tax_changes (
  company_id uuid,
  -- Null for everyone.
  employee_ids uuid[],
  -- Set when only an open run of that year has changed.
  open_year int
);
create index on tax_changes (company_id);

call own_by_company('tax_tallies', 'tax_standings', 'tax_changes');

create function note_tax_change() returns trigger language plpgsql as $$
begin
  execute format('insert into tax_changes (company_id, employee_ids)
    select company_id, array_agg(distinct %I) from changed group by company_id', tg_argv[0]);
  return null;
end $$;

create procedure watch_for_tax(watched regclass, employee_column text) language plpgsql as $$
begin
  execute format($make$
    create trigger tax_insert after insert on %1$s referencing new table as changed execute function note_tax_change(%2$L);
    create trigger tax_update after update on %1$s referencing new table as changed execute function note_tax_change(%2$L);
    create trigger tax_delete after delete on %1$s referencing old table as changed execute function note_tax_change(%2$L);
  $make$, watched, employee_column);
end $$;

call watch_for_tax('employees', 'id');
call watch_for_tax('ptkp_statuses', 'employee_id');
call watch_for_tax('opening_months', 'employee_id');
call watch_for_tax('earlier_employers', 'employee_id');

-- Payslips change only together with their run.
create function note_tax_change_of_run() returns trigger language plpgsql as $$
declare
  run constant payroll_runs := coalesce(new, old);
begin
  insert into tax_changes (company_id, employee_ids, open_year) values (
    run.company_id,
    case when run.employee_id is not null then array[run.employee_id] end,
    case when run.status <> 'locked' then left(run.period, 4)::int end);
  return null;
end $$;

create trigger tax_write after insert or update or delete on payroll_runs
  for each row execute function note_tax_change_of_run();
