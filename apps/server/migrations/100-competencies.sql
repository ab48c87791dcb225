create table competencies (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  description text,
  level_descriptions text[] not null,
  levels int not null generated always as (cardinality(level_descriptions)) stored,
  archived boolean not null default false,
  revision int not null default 0,
  primary key (company_id, id)
);
create unique index competencies_name_key on competencies (lower(name), company_id);

create table position_targets (
  company_id uuid,
  position_id uuid not null,
  competency_id uuid not null,
  target int not null,
  primary key (company_id, position_id, competency_id),
  foreign key (company_id, position_id) references positions on delete cascade,
  foreign key (company_id, competency_id) references competencies on delete cascade
);

create table employee_competencies (
  company_id uuid,
  employee_id uuid not null,
  competency_id uuid not null,
  personal_target int,
  -- The latest of level_changes.
  actual int,
  primary key (company_id, employee_id, competency_id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, competency_id) references competencies on delete cascade
);

create table level_changes (
  company_id uuid,
  id bigint generated always as identity,
  employee_id uuid not null,
  competency_id uuid not null,
  level int not null,
  date date not null,
  source text not null,
  note text,
  recorded_by text not null,
  primary key (company_id, employee_id, id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  constraint level_changes_competency foreign key (company_id, competency_id) references competencies
);

call own_by_company('competencies', 'position_targets', 'employee_competencies', 'level_changes');
