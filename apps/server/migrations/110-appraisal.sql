create table appraisal_templates (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  questions jsonb not null,
  revision int not null default 0,
  primary key (company_id, id)
);
create unique index appraisal_templates_name_key on appraisal_templates (lower(name), company_id);

create table appraisal_cycles (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  template_id uuid,
  -- Copied from the template when the cycle opens.
  template_name text not null,
  questions jsonb not null,
  period text not null,
  with_self boolean not null,
  due_date date not null,
  status text not null default 'open',
  closed_on date,
  reminded_on date,
  revision int not null default 0,
  primary key (company_id, id),
  foreign key (company_id, template_id) references appraisal_templates
);
create unique index appraisal_cycles_period_key on appraisal_cycles (template_id, lower(period));

-- Each person in a cycle has one of kind 'manager', which carries the score, and may have one of kind 'self'.
create table appraisals (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  cycle_id uuid not null,
  employee_id uuid not null,
  kind text not null,
  rater_id uuid,
  answers jsonb not null default '{}',
  comments jsonb not null default '{}',
  auto_score numeric(3, 2) check (auto_score between 1 and 5),
  adjusted_score numeric(3, 2) check (adjusted_score between 1 and 5),
  adjust_reason text check ((adjust_reason is null) = (adjusted_score is null)),
  adjusted_by text,
  status text not null default 'draft' check ((status = 'draft') = (auto_score is null)),
  primary key (id, company_id),
  unique (company_id, cycle_id, employee_id, kind),
  foreign key (company_id, cycle_id) references appraisal_cycles on delete cascade,
  foreign key (company_id, employee_id) references employees,
  foreign key (company_id, rater_id) references employees,
  constraint appraisals_rater check ((rater_id = employee_id) = (kind = 'self'))
);
create index on appraisals (rater_id, company_id);
create index on appraisals (employee_id, company_id);

call own_by_company('appraisal_templates', 'appraisal_cycles', 'appraisals');
