create table workflows (
  company_id uuid references companies,
  subject text not null,
  steps jsonb not null,
  revision int not null,
  primary key (company_id, subject)
);

create table requests (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity,
  subject text not null,
  status text not null,
  employee_id uuid,
  -- A user or an API key.
  requester_id uuid not null,
  requester_name text not null,
  title jsonb not null,
  reason text,
  from_date date not null,
  to_date date not null check (to_date >= from_date),
  payload jsonb not null,
  steps jsonb not null default '[]',
  current_step int not null default 0,
  history jsonb not null default '[]',
  -- When the current step's approvers were last told of it.
  notified_on date,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees
);
-- Unlike the primary key, this is chosen for a look-up by id even before the table is analysed.
create unique index on requests (id);
create index on requests (employee_id, to_date);
create index on requests (subject, company_id, to_date);
create index on requests (company_id, created_at, sequence);
create index on requests (status, company_id) where status = 'pending';

create table request_files (
  company_id uuid,
  request_id uuid not null,
  file_id uuid not null,
  primary key (request_id, file_id, company_id),
  foreign key (company_id, request_id) references requests on delete cascade,
  foreign key (company_id, file_id) references files
);

create table delegations (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  from_user_id uuid not null,
  to_user_id uuid not null check (to_user_id <> from_user_id),
  from_date date not null,
  to_date date not null,
  primary key (company_id, id),
  foreign key (from_user_id, company_id) references memberships (user_id, company_id) on delete cascade on update cascade,
  foreign key (to_user_id, company_id) references memberships (user_id, company_id) on delete cascade on update cascade,
  constraint delegations_overlap
    exclude using gist (company_id with =, from_user_id with =, daterange(from_date, to_date, '[]') with &&)
);

call own_by_company('workflows', 'requests', 'request_files', 'delegations');
