create table companies (
  id uuid primary key,
  group_id uuid,
  name text not null,
  npwp text,
  nitku text,
  bpjs_numbers jsonb not null default '{}',
  risk_class text not null,
  address text,
  logo_file_id uuid,
  signer_name text,
  signer_npwp text,
  time_zone text not null,
  attendance_from date,
  shows_setup boolean not null default true,
  revision int not null default 0,
  created_at timestamptz not null
);

create table memberships (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users,
  -- As the inviter typed it, so that a list of users reveals nothing of the account behind an address.
  name text not null,
  employee_id uuid unique,
  roles text[] not null default '{}',
  revision int not null default 0,
  primary key (company_id, id),
  unique (user_id, company_id)
);

create table work_locations (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  is_head_office boolean not null default false,
  region_code text not null,
  time_zone text not null,
  nitku text,
  revision int not null default 0,
  wages_revision int not null default 0,
  primary key (company_id, id)
);
create unique index on work_locations (company_id) where is_head_office;
create unique index work_locations_name_key on work_locations (lower(name), company_id);

-- A figure holds until the end of its year, or until the next one starts.
create table minimum_wages (
  company_id uuid,
  location_id uuid not null,
  valid_from date not null,
  amount bigint not null,
  provisional boolean not null default false,
  primary key (company_id, location_id, valid_from),
  foreign key (company_id, location_id) references work_locations on delete cascade
);

create table files (
  company_id uuid,
  id uuid not null,
  name text not null,
  type text not null,
  size int not null,
  -- Set while an upload waits to be attached to a record, which only its uploader may do.
  held_for uuid,
  created_at timestamptz not null,
  primary key (company_id, id)
);
create index on files (company_id) where held_for is not null;
alter table companies add foreign key (id, logo_file_id) references files;

create table audit_entries (
  company_id uuid,
  id bigint generated always as identity,
  at timestamptz not null,
  actor_id uuid not null,
  actor_name text not null,
  operation text not null,
  subject jsonb,
  employee_id uuid,
  changes jsonb not null,
  needs text,
  primary key (company_id, at, id)
);

call own_by_company('memberships', 'work_locations', 'minimum_wages', 'files', 'audit_entries');

create policy own_memberships on memberships for select using (user_id = (select current_account()));

alter table companies enable row level security, force row level security;
create policy own_company on companies using (id = (select current_company()));
create policy scheduled_jobs on companies for select
  using ((select current_setting('app.listing_companies', true)) = 'on');
