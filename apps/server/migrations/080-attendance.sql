-- A company with no row has the defaults.
create table attendance_settings (
  company_id uuid primary key references companies,
  rules jsonb not null,
  revision int not null
);

create table sites (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  lat double precision not null,
  lng double precision not null,
  radius_m int not null,
  revision int not null default 0,
  primary key (company_id, id),
  constraint sites_name_key unique (name, company_id)
);

-- Someone with no row may clock at any of the company's sites.
create table allowed_sites (
  company_id uuid,
  employee_id uuid not null,
  site_id uuid not null,
  primary key (employee_id, site_id, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, site_id) references sites
);

create table work_plans (
  company_id uuid,
  employee_id uuid not null,
  home_weekdays int[] not null default '{}',
  home jsonb,
  primary key (employee_id, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade
);

create table work_mode_exceptions (
  company_id uuid,
  employee_id uuid not null,
  date date not null,
  mode text not null,
  primary key (employee_id, date, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade
);

-- What was assigned to a unit, or with none to everyone. Later hires get it too, in this order.
create table group_work_assignments (
  company_id uuid references companies,
  sequence bigint generated always as identity,
  org_unit_id uuid,
  assignment jsonb not null,
  primary key (company_id, sequence),
  foreign key (company_id, org_unit_id) references org_units
);

-- Every answer is kept with the notice that it answered, as proof. The latest one stands.
create table clock_consents (
  company_id uuid,
  employee_id uuid not null,
  sequence bigint generated always as identity,
  given boolean not null,
  notice jsonb not null,
  retention_days int not null,
  at timestamptz not null,
  primary key (employee_id, sequence, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade
);

create table face_references (
  company_id uuid,
  employee_id uuid not null,
  file_id uuid not null,
  embedding jsonb not null,
  model text not null,
  set_by text not null,
  set_at timestamptz not null,
  primary key (employee_id, company_id),
  foreign key (company_id, employee_id) references employees
);

-- Selfies have no foreign key to files: each file deleted would then search this table.
create table clock_records (
  company_id uuid,
  employee_id uuid not null,
  date date not null,
  id uuid not null default gen_random_uuid(),
  kind text not null,
  at timestamptz not null,
  device_time timestamptz not null,
  received_at timestamptz not null,
  updated_at timestamptz not null,
  zone text not null,
  source text not null,
  flags text[] not null default '{}',
  review text,
  reviewed_by text,
  review_note text,
  mode text,
  site_name text,
  distance_m int,
  within_area boolean,
  position jsonb,
  fence jsonb,
  selfie_file_id uuid,
  face_count int,
  face_distance double precision,
  face_model text,
  primary key (employee_id, date, company_id, id),
  foreign key (company_id, employee_id) references employees
);
-- Most are partial, so that a machine's log of half a million lines has little to keep up.
create unique index clock_records_id_key on clock_records (id, company_id) where source = 'app';
create index on clock_records (company_id, review, at) where review is not null;
create index on clock_records (company_id, at) where selfie_file_id is not null;
create index on clock_records (updated_at, company_id);
-- Records arrive in date order, so a few pages are enough to find everyone's day or month.
create index on clock_records using brin (date) with (pages_per_range = 32, autosummarize = on);

create table correction_requests (
  company_id uuid,
  request_id uuid not null,
  first_in timestamptz,
  last_out timestamptz,
  primary key (request_id, company_id),
  foreign key (company_id, request_id) references requests on delete cascade
);

create table attendance_corrections (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity,
  employee_id uuid not null,
  date date not null,
  first_in timestamptz,
  last_out timestamptz,
  reason text not null,
  by text not null,
  -- Null when HR entered it.
  request_id uuid unique,
  recorded_at timestamptz not null,
  primary key (id, company_id),
  foreign key (company_id, employee_id) references employees,
  foreign key (company_id, request_id) references requests,
  check (first_in is not null or last_out is not null)
);
create index on attendance_corrections (employee_id, date, company_id);

call own_by_company('attendance_settings', 'sites', 'allowed_sites', 'work_plans', 'work_mode_exceptions',
  'clock_consents', 'face_references', 'clock_records', 'correction_requests', 'attendance_corrections',
  'group_work_assignments');
