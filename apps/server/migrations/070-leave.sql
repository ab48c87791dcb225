create table leave_types (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity,
  -- Set on a type that was copied from the standard set.
  standard_code text,
  name jsonb not null,
  is_annual boolean not null,
  counting text not null,
  quota jsonb not null,
  pay text not null,
  allows_half_days boolean not null,
  needs_attachment boolean not null,
  only_for text,
  -- The first year that gets a grant.
  kept_from_year int not null,
  archived boolean not null default false,
  revision int not null default 0,
  primary key (company_id, id),
  unique (standard_code, company_id),
  constraint leave_types_name_key unique (name, company_id)
);
create unique index leave_types_annual_key on leave_types (company_id) where is_annual;

create table leave_requests (
  company_id uuid,
  request_id uuid primary key,
  leave_type_id uuid not null,
  half_days jsonb not null,
  -- The dates that count as leave, by the person's calendar.
  days jsonb not null,
  foreign key (company_id, request_id) references requests on delete cascade,
  foreign key (company_id, leave_type_id) references leave_types
);

create table leave_entries (
  company_id uuid,
  id bigint generated always as identity primary key,
  employee_id uuid not null,
  leave_type_id uuid not null,
  kind text not null,
  date date not null,
  days numeric(6, 1) not null,
  usable_through date,
  request_id uuid,
  note text,
  author_name text,
  created_at timestamptz not null,
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, leave_type_id) references leave_types,
  foreign key (company_id, request_id) references requests on delete cascade
);
create index on leave_entries (employee_id);
create index on leave_entries (request_id) where request_id is not null;
create unique index on leave_entries (employee_id, leave_type_id, date) where kind = 'granted';

call own_by_company('leave_types', 'leave_requests', 'leave_entries');
