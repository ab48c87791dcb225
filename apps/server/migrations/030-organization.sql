create table org_units (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  parent_id uuid,
  name text not null,
  head_employee_id uuid,
  created_on date,
  -- A deleted unit stays, for the charts and calendars of earlier days.
  deleted_on date,
  revision int not null default 0,
  primary key (company_id, id),
  foreign key (company_id, parent_id) references org_units
);
create index on org_units (head_employee_id);
create unique index org_units_name_key on org_units (coalesce(parent_id, company_id), lower(name), company_id)
  where deleted_on is null;

-- What a unit was, up to and including a day. After its last row here, it is as org_units has it.
create table past_org_units (
  company_id uuid,
  id uuid not null,
  until date not null,
  parent_id uuid,
  name text not null,
  head_employee_id uuid,
  primary key (company_id, id, until),
  foreign key (company_id, id) references org_units on delete cascade
);

create table positions (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  org_unit_id uuid not null,
  title text not null,
  grade int not null,
  created_on date,
  -- A deleted position stays, for histories and earlier charts.
  deleted_on date,
  revision int not null default 0,
  primary key (company_id, id),
  foreign key (company_id, org_unit_id) references org_units
);
create unique index positions_title_key on positions (org_unit_id, lower(title), company_id) where deleted_on is null;

-- What a position was, up to and including a day.
create table past_positions (
  company_id uuid,
  id uuid not null,
  until date not null,
  org_unit_id uuid not null,
  title text not null,
  grade int not null,
  primary key (company_id, id, until),
  foreign key (company_id, id) references positions
);

call own_by_company('org_units', 'past_org_units', 'positions', 'past_positions');
