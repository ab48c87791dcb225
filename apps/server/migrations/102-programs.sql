create table dev_programs (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  description text,
  activities jsonb not null,
  on_offer boolean not null,
  archived boolean not null default false,
  revision int not null default 0,
  primary key (company_id, id)
);
create unique index dev_programs_name_key on dev_programs (lower(name), company_id);

create table program_competencies (
  company_id uuid,
  program_id uuid not null,
  competency_id uuid not null,
  primary key (company_id, program_id, competency_id),
  foreign key (company_id, program_id) references dev_programs on delete cascade,
  foreign key (company_id, competency_id) references competencies on delete cascade
);

create table enrollments (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  program_id uuid not null,
  status text not null,
  -- Until it is accepted, the day it was asked for.
  started_on date not null,
  closed_on date,
  closed_by text,
  score int,
  -- The evaluation's note, or why a request was declined.
  note text,
  -- Actual levels by competency id, as they stood at the start and at the evaluation.
  levels_before jsonb not null default '{}',
  levels_after jsonb not null default '{}',
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees,
  constraint enrollments_program foreign key (company_id, program_id) references dev_programs
);
create unique index enrollments_open_key on enrollments (employee_id, program_id) where closed_on is null;
create index on enrollments (employee_id, company_id);
create index on enrollments (program_id, company_id);

-- An enrollment's own copy, which follows edits to the program only until it is closed.
create table enrollment_activities (
  company_id uuid,
  enrollment_id uuid not null,
  activity_id uuid not null,
  place int not null,
  title text not null,
  due_date date,
  done_on date,
  primary key (company_id, enrollment_id, activity_id),
  foreign key (company_id, enrollment_id) references enrollments on delete cascade
);

create table activity_evidence (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  enrollment_id uuid not null,
  activity_id uuid not null,
  file_id uuid,
  note text,
  added_at timestamptz not null,
  primary key (company_id, enrollment_id, id),
  foreign key (company_id, enrollment_id, activity_id) references enrollment_activities,
  foreign key (company_id, file_id) references files
);

call own_by_company('dev_programs', 'program_competencies', 'enrollments', 'enrollment_activities', 'activity_evidence');
