-- Sums of payslips' lines, so that no screen has to unpack a month of them.

-- Written whenever the run's totals are.
alter table payroll_runs add component_sums jsonb not null default '[]';

-- These two are written by the lock, and then change no more than the payslips do.
create table payroll_unit_sums (
  company_id uuid,
  run_id uuid not null,
  org_unit_id uuid not null,
  component_sums jsonb not null,
  primary key (run_id, org_unit_id, company_id),
  foreign key (run_id, company_id) references payroll_runs
);

create table bpjs_contributions (
  company_id uuid,
  run_id uuid not null,
  employee_id uuid not null,
  wage bigint not null,
  back_pay bigint not null,
  kesehatan_employer bigint not null,
  kesehatan_employee bigint not null,
  jht_employer bigint not null,
  jht_employee bigint not null,
  jp_employer bigint not null,
  jp_employee bigint not null,
  jkk_employer bigint not null,
  jkm_employer bigint not null,
  primary key (run_id, employee_id, company_id),
  foreign key (run_id, company_id) references payroll_runs
);

alter table payroll_runs disable trigger keep_locked;

do $$
declare
  run record;
begin
  for run in select id, company_id, status, facts from payroll_runs where status <> 'draft' loop
    with by_person as (
      select org_unit_id, "componentId", section, sum(amount) as amount,
        row_number() over (partition by employee_id, "componentId" order by min(ordinality)) = 1 as counts
      from payslips, rows from (jsonb_to_recordset(lines) as ("componentId" text, section text, amount bigint))
        with ordinality
      where run_id = run.id group by employee_id, org_unit_id, "componentId", section
    ), by_unit as (
      select org_unit_id, jsonb_agg(total) as sums from (
        select org_unit_id, jsonb_build_object('componentId', "componentId", 'section', section,
          'people', count(*) filter (where counts), 'amount', sum(amount)) as total
        from by_person group by "componentId", section, rollup (org_unit_id)
      ) totals group by org_unit_id
    ), of_units as (
      insert into payroll_unit_sums
      select run.company_id, run.id, org_unit_id, sums from by_unit where org_unit_id is not null and run.status = 'locked'
    )
    update payroll_runs set component_sums = sums from by_unit where id = run.id and org_unit_id is null;

    continue when run.status <> 'locked';
    insert into bpjs_contributions
    select run.company_id, run.id, employee_id,
      coalesce(max((working ->> 'wage')::bigint) filter (where working ->> 'kind' = 'bpjs'), 0),
      coalesce(sum(amount) filter (where working ->> 'kind' = 'arrears' and (
        "componentId" in ('baseSalary', 'actingAllowance')
        or run.facts -> 'components' -> "componentId" ->> 'wageClass' in ('base', 'fixedAllowance'))), 0),
      coalesce(sum(amount) filter (where "componentId" = 'kesehatanEmployer'), 0),
      coalesce(sum(amount) filter (where "componentId" = 'kesehatanEmployee'), 0),
      coalesce(sum(amount) filter (where "componentId" = 'jhtEmployer'), 0),
      coalesce(sum(amount) filter (where "componentId" = 'jhtEmployee'), 0),
      coalesce(sum(amount) filter (where "componentId" = 'jpEmployer'), 0),
      coalesce(sum(amount) filter (where "componentId" = 'jpEmployee'), 0),
      coalesce(sum(amount) filter (where "componentId" = 'jkkEmployer'), 0),
      coalesce(sum(amount) filter (where "componentId" = 'jkmEmployer'), 0)
    from payslips, jsonb_to_recordset(lines) as line ("componentId" text, amount bigint, working jsonb)
    where run_id = run.id group by employee_id having bool_or("componentId" ~ 'Employe[er]$');
  end loop;
end $$;

alter table payroll_runs enable trigger keep_locked;

call own_by_company('payroll_unit_sums', 'bpjs_contributions');

do $$
declare
  part text;
begin
  foreach part in array array['payroll_unit_sums', 'bpjs_contributions'] loop
    execute format('create trigger keep_locked before insert or update or delete on %I
      for each row execute function keep_part_of_locked_run()', part);
    execute format('create trigger keep_whole before truncate on %I execute function refuse_change_to_locked_run()', part);
  end loop;
end $$;

-- A process of the release before, still running, would lock a run without them, and the journal would leave it out.
create function require_sums() returns trigger language plpgsql as $$
begin
  if not exists (select from payroll_unit_sums where run_id = new.id) then
    raise check_violation using message = 'A payroll run cannot be locked without its sums';
  end if;
  return new;
end $$;

create trigger require_sums before update of status on payroll_runs
  for each row when (new.status = 'locked') execute function require_sums();
