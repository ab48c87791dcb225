create table work_schedules (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  days_per_week int not null,
  cycle jsonb not null,
  anchor date not null,
  works_on_holidays boolean not null,
  superseded jsonb not null default '[]',
  archived boolean not null default false,
  revision int not null default 0,
  primary key (company_id, id)
);
create unique index work_schedules_name_key on work_schedules (lower(name), company_id);

-- For the whole company where it names neither a unit nor an employee.
create table schedule_assignments (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  schedule_id uuid not null,
  org_unit_id uuid,
  employee_id uuid check (employee_id is null or org_unit_id is null),
  valid_from date not null,
  valid_to date check (valid_to >= valid_from),
  revision int not null default 0,
  primary key (company_id, id),
  foreign key (company_id, schedule_id) references work_schedules,
  foreign key (company_id, org_unit_id) references org_units on delete cascade,
  foreign key (company_id, employee_id) references employees on delete cascade
);
create unique index schedule_assignments_start_key
  on schedule_assignments (coalesce(employee_id, org_unit_id, company_id), valid_from, company_id);

-- A null shift gives the day off.
create table roster_days (
  company_id uuid,
  employee_id uuid not null,
  date date not null,
  shift jsonb,
  primary key (company_id, employee_id, date),
  foreign key (company_id, employee_id) references employees on delete cascade
);
create index on roster_days (company_id, date);

-- Only what the company changed: the shipped holidays stay in the code, so an upgrade brings the next year's.
create table holiday_changes (
  company_id uuid references companies,
  date date not null,
  kind text not null,
  -- Null removes the shipped holiday of this date and kind.
  name text,
  thr_for text[] not null default '{}',
  -- Empty for every location.
  location_ids uuid[] not null default '{}',
  revision int not null default 1,
  primary key (company_id, date, kind)
);

create table cuti_bersama_choices (
  company_id uuid references companies,
  from_year int not null,
  observed boolean not null,
  primary key (company_id, from_year)
);

call own_by_company('work_schedules', 'schedule_assignments', 'roster_days', 'holiday_changes', 'cuti_bersama_choices');
