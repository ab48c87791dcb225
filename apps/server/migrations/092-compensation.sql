-- A company with no row has the defaults.
create table payroll_settings (
  company_id uuid primary key references companies,
  cut_off_day int,
  pay_day int,
  proration_method text not null,
  dtp_from text,
  dtp_to text,
  caps_overtime boolean not null,
  uang_pisah jsonb not null,
  revision int not null
);

-- Locked payslips name components by id, so one is archived and never deleted.
create table pay_components (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  kind text not null,
  source text not null,
  wage_class text not null,
  tax_line text,
  non_cash boolean not null,
  natura_limit text,
  capped boolean not null,
  amount bigint,
  rate int,
  archived boolean not null default false,
  revision int not null default 0,
  primary key (company_id, id)
);
create unique index pay_components_name_key on pay_components (company_id, lower(name)) where not archived;

-- Each row holds until the next for the same person and component, so none can overlap. An amount of zero is a stop.
create table recurring_amounts (
  company_id uuid,
  employee_id uuid not null,
  component_id uuid not null,
  valid_from date not null,
  amount bigint,
  rate int check ((rate is null) <> (amount is null)),
  primary key (employee_id, component_id, valid_from, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, component_id) references pay_components
);
create index on recurring_amounts (company_id, component_id);

-- Months that were paid in another system.
create table opening_months (
  company_id uuid,
  employee_id uuid not null,
  period text not null,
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
  primary key (employee_id, period, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade
);
create index on opening_months (company_id, period);

create table earlier_employers (
  company_id uuid,
  employee_id uuid not null,
  year int not null,
  origin text not null,
  name text not null,
  slip_number text,
  months int not null,
  net bigint not null,
  tax bigint not null,
  primary key (employee_id, year, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade
);
create index on earlier_employers (company_id, year);

call own_by_company('payroll_settings', 'pay_components', 'recurring_amounts', 'opening_months', 'earlier_employers');
