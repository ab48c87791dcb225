create table payroll_runs (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity,
  period text collate "C" not null,
  kind text not null,
  mode text not null,
  employee_id uuid,
  note text,
  pay_date date not null,
  thr_holiday date,
  thr_for_everyone boolean not null default false,
  status text not null default 'draft',
  revision int not null default 0,
  -- Set while a calculation is under way. A batch of any other calculation is dropped.
  calculation_id uuid,
  people_done int not null default 0,
  people_total int not null default 0,
  calculated_at timestamptz,
  facts jsonb,
  totals jsonb,
  provisional jsonb not null default '[]',
  leavers_owed uuid[] not null default '{}',
  request_id uuid,
  lock_order int,
  locked_at timestamptz,
  locked_by text,
  updated_at timestamptz not null,
  primary key (id, company_id),
  foreign key (company_id, employee_id) references employees,
  unique (company_id, lock_order),
  check ((status = 'locked') = (lock_order is not null))
);
create index on payroll_runs (company_id, period);
create unique index payroll_runs_regular_key on payroll_runs (company_id, period, employee_id) nulls not distinct
  where kind = 'regular';

create table payroll_inputs (
  company_id uuid,
  run_id uuid not null,
  employee_id uuid not null,
  component_id text not null,
  amount bigint not null,
  note text,
  primary key (run_id, employee_id, component_id, company_id),
  foreign key (run_id, company_id) references payroll_runs on delete cascade,
  foreign key (company_id, employee_id) references employees on delete cascade
);

create table payroll_choices (
  company_id uuid,
  run_id uuid not null,
  employee_id uuid not null,
  days_worked int,
  company_uang_pisah bigint,
  pension_benefit bigint,
  pension_employer_share int,
  pkwt_tax text,
  annualised boolean not null,
  waive_arrears boolean not null,
  primary key (run_id, employee_id, company_id),
  foreign key (run_id, company_id) references payroll_runs on delete cascade,
  foreign key (company_id, employee_id) references employees on delete cascade
);

create table payslips (
  company_id uuid,
  id uuid not null,
  run_id uuid not null,
  employee_id uuid not null,
  org_unit_id uuid not null,
  location_id uuid not null,
  gross bigint not null,
  deductions bigint not null,
  bpjs_employee bigint not null,
  bpjs_employer bigint not null,
  taxable_gross bigint not null,
  pph21 bigint not null,
  net bigint not null check (net = gross - deductions - pph21),
  employer_cost bigint not null,
  salary bigint not null,
  tax_allowance bigint not null,
  other_allowances bigint not null,
  honorarium bigint not null,
  insurance bigint not null,
  natura bigint not null,
  bonus bigint not null,
  old_age_contributions bigint not null,
  zakat bigint not null,
  tax bigint not null,
  dtp bigint not null,
  final bigint not null,
  final_tax bigint not null,
  previous_net bigint,
  days_worked int not null,
  thr_year int,
  has_natura boolean not null,
  -- The days whose facts the payslip rests on.
  reads_from date not null,
  reads_to date not null,
  attendance_to date,
  -- Months that were locked without this person, and that this payslip pays in full. Separated by spaces.
  missed_months text,
  period text collate "C" not null,
  kind text not null,
  -- Of all that the lock must find unchanged.
  digest text not null,
  filing jsonb,
  severance_filing jsonb,
  recipient jsonb not null,
  payee jsonb not null,
  basis jsonb not null,
  errors jsonb not null,
  warnings jsonb not null,
  arrears jsonb,
  lines jsonb not null,
  primary key (id, company_id),
  unique (run_id, employee_id),
  foreign key (run_id, company_id) references payroll_runs on delete cascade,
  foreign key (company_id, employee_id) references employees
-- Keeps the lines out of the row, so that summing a year reads only figures.
) with (toast_tuple_target = 1400);
create index on payslips (employee_id, reads_to);
create unique index payslips_salary_once on payslips (employee_id, period) where kind = 'regular';
create unique index payslips_thr_once on payslips (employee_id, thr_year) where thr_year is not null;
create index on payslips (employee_id) where final <> 0;
create index on payslips (employee_id) where kind = 'regular' and filing ->> 'form' in ('BP21', 'BP26');

-- Too small to be worth a try at compressing.
alter table payslips alter digest set storage plain, alter filing set storage plain, alter recipient set storage plain,
  alter payee set storage plain, alter basis set storage plain;
do $$ begin
  alter table payslips alter lines set compression lz4;
-- PostgreSQL can be built without it, and then compresses more slowly.
exception when feature_not_supported then null;
end $$;

call own_by_company('payroll_runs', 'payroll_inputs', 'payroll_choices', 'payslips');

-- With the period in the join, one month's payslips are found through its runs.
create view locked_payslips with (security_invoker) as
  select payslips.*, payroll_runs.pay_date, payroll_runs.lock_order
  from payslips join payroll_runs on payroll_runs.id = payslips.run_id and payroll_runs.period = payslips.period
  where payroll_runs.status = 'locked';

create function refuse_change_to_locked_run() returns trigger language plpgsql as $$
begin
  raise check_violation using message = 'A locked payroll run cannot change', constraint = 'payroll_run_locked';
end $$;

create function keep_part_of_locked_run() returns trigger language plpgsql as $$
begin
  if exists (select from payroll_runs where id in (old.run_id, new.run_id) and status = 'locked') then
    raise check_violation using message = 'A locked payroll run cannot change', constraint = 'payroll_run_locked';
  end if;
  return coalesce(new, old);
end $$;

create trigger keep_locked before update or delete on payroll_runs
  for each row when (old.status = 'locked') execute function refuse_change_to_locked_run();

do $$
declare
  part text;
begin
  foreach part in array array['payslips', 'payroll_inputs', 'payroll_choices'] loop
    execute format('create trigger keep_locked before insert or update or delete on %I
      for each row execute function keep_part_of_locked_run()', part);
    execute format('create trigger keep_whole before truncate on %I execute function refuse_change_to_locked_run()', part);
  end loop;
end $$;
