create table assessments (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  type text not null,
  assessor_id uuid not null,
  -- For an acting assignment, also its last day.
  due_date date not null,
  scores jsonb not null default '{}',
  note text,
  result text not null default 'pending',
  -- The competencies and targets as they stood when the result was given.
  criteria jsonb,
  decided_on date,

  -- Acting assignments only.
  position_id uuid,
  starts_on date check (starts_on <= due_date),
  mentorship_id uuid,
  allowance bigint,
  promotion_salary bigint,
  extensions jsonb not null default '[]',

  revision int not null default 0,
  primary key (company_id, id),
  foreign key (company_id, employee_id) references employees,
  foreign key (company_id, assessor_id) references employees,
  foreign key (company_id, position_id) references positions,
  foreign key (company_id, mentorship_id) references mentorships,
  constraint assessments_two_people check (assessor_id <> employee_id),
  constraint assessments_one_acting
    exclude using gist (employee_id with =, daterange(starts_on, due_date, '[]') with &&) where (type = 'acting')
);
create unique index assessments_one_review on assessments (employee_id) where type = 'regular' and result = 'pending';
create index on assessments (employee_id, company_id);
create index on assessments (assessor_id, company_id);

call own_by_company('assessments');
