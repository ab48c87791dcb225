create table employees (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  -- The same for every employment of one person, across rehires and transfers within the group.
  person_id uuid not null default gen_random_uuid(),
  -- The employment before this one. No foreign key, since it may be another company's.
  previous_employee_id uuid,
  previous_company_id uuid references companies,
  number text not null,
  full_name text not null,
  search_text text collate "C" not null generated always as (lower(full_name || ' ' || number)) stored,
  nik text,
  npwp text,
  email text,
  phone text,
  birth_date date,
  birth_place text,
  sex text,
  religion text,
  marital_status text,
  address text,
  emergency_name text,
  emergency_relation text,
  emergency_phone text,
  dependants jsonb not null default '[]',
  nationality text not null default 'IDN',
  passport_number text,
  join_date date not null,
  -- Earlier than join_date after a transfer within the group.
  service_date date not null,
  probation_end date,
  end_date date check (end_date >= join_date),
  leaving_reason text,
  must_clock boolean not null default true,
  machine_pin text,
  pay_basis text not null,
  overtime_exempt boolean not null default false,
  bank_bic text,
  bank_account text,
  bank_holder text,
  tax_treatment text not null,
  tax_method text not null,
  treaty_rate int,
  bpjs_kesehatan_number text,
  bpjs_kpj text,
  bpjs_enrolment jsonb not null,
  extra_health_members int not null default 0,
  revision int not null default 0,
  updated_at timestamptz not null,
  primary key (company_id, id),
  constraint employees_number_key unique (number, company_id),
  constraint employees_machine_pin_key unique (machine_pin, company_id)
);
-- Holds all that a page, a search and a count of the list read.
create index on employees (company_id, search_text) include (id, join_date, end_date);
create index on employees (nik, company_id);
create index on employees (person_id, company_id);

-- One row for each term of a fixed-term contract (PKWT): the first, and every extension.
create table contracts (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  reference text,
  revision int not null default 0,
  primary key (id, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  constraint contracts_overlap exclude using gist (employee_id with =, daterange(start_date, end_date, '[]') with &&)
);

create table documents (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  kind text not null,
  title text,
  file_id uuid not null,
  expires_on date,
  uploaded_at timestamptz not null,
  uploaded_by uuid not null,
  revision int not null default 0,
  primary key (id, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, file_id) references files
);
create index on documents (employee_id, company_id);
create index on documents (file_id, company_id);

-- Holds each reminder to once for a deadline and stage. A changed deadline is reminded of again.
create table sent_reminders (
  company_id uuid,
  employee_id uuid not null,
  record_id uuid not null,
  due_on date not null,
  days_ahead int not null,
  primary key (employee_id, record_id, due_on, days_ahead, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade
);

create table ptkp_statuses (
  company_id uuid,
  employee_id uuid not null,
  from_year int not null,
  status text not null,
  primary key (company_id, employee_id, from_year),
  foreign key (company_id, employee_id) references employees on delete cascade
);

create table movements (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity,
  employee_id uuid not null,
  type text not null,
  effective_date date not null,
  to_position_id uuid,
  to_manager_id uuid,
  clears_manager boolean not null default false,
  to_location_id uuid,
  to_worker_type text,
  new_salary bigint,
  leaving_reason text,
  -- The other side of a transfer within the group. Its name is kept here, since its rows cannot be read from this side.
  other_company_id uuid references companies,
  other_company_name text,
  other_employee_id uuid,
  request_id uuid,
  -- The manager's exit that brought this about. Withdrawing that takes this back too.
  cause_id uuid,
  note text,
  recorded_at timestamptz not null,
  primary key (id, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, to_position_id) references positions,
  foreign key (company_id, to_manager_id) references employees,
  foreign key (company_id, to_location_id) references work_locations
);
create index on movements (company_id, employee_id);
create index on movements (to_manager_id, company_id);
create unique index on movements (employee_id, company_id) where leaving_reason is not null;

-- Derived from the movements. An employee has exactly one row on every day, before joining and after leaving too.
create table employee_terms (
  company_id uuid,
  employee_id uuid not null,
  valid_from date not null,
  valid_to date not null,
  position_id uuid not null,
  manager_id uuid,
  location_id uuid not null,
  worker_type text not null,
  base_salary bigint not null,
  primary key (company_id, employee_id, valid_from),
  foreign key (company_id, employee_id) references employees on delete cascade
);
create index on employee_terms (manager_id, company_id);
create index on employee_terms (position_id, company_id);

alter table memberships add foreign key (company_id, employee_id) references employees;
alter table org_units add foreign key (company_id, head_employee_id) references employees;

call own_by_company('employees', 'contracts', 'documents', 'sent_reminders', 'ptkp_statuses', 'movements', 'employee_terms');

-- Everyone under a manager on a day: their reports, the people in and below the units they head, and so on down.
create function managed_by(manager uuid, day date) returns setof uuid language sql stable rows 20 as $$
  with recursive units as (
    select id from org_units where head_employee_id = manager
    union
    select child.id from org_units child join units on child.parent_id = units.id
  ), people as (
    (select employee_id from employee_terms where manager_id = manager and day between valid_from and valid_to
    union
    select employee_id from employee_terms join positions on positions.id = position_id
    where org_unit_id in (select id from units) and day between valid_from and valid_to)
    union
    select report.employee_id from employee_terms report join people on report.manager_id = people.employee_id
    where day between valid_from and valid_to
  )
  select employee_id from people where employee_id <> manager
$$;
