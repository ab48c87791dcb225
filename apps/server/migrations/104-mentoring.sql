create table mentorships (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  mentor_id uuid not null,
  mentee_id uuid not null,
  goal text not null,
  started_on date not null,
  target_date date,
  ended_on date,
  revision int not null default 0,
  primary key (company_id, id),
  foreign key (company_id, mentor_id) references employees,
  foreign key (company_id, mentee_id) references employees,
  constraint mentorships_two_people check (mentor_id <> mentee_id)
);
create index on mentorships (mentor_id, company_id);
create index on mentorships (mentee_id, company_id);

create table mentoring_sessions (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  mentorship_id uuid not null,
  date date not null,
  notes text not null,
  revision int not null default 0,
  primary key (company_id, id),
  constraint mentoring_sessions_pair foreign key (company_id, mentorship_id) references mentorships
);
create index on mentoring_sessions (mentorship_id, company_id);

create table action_items (
  company_id uuid,
  session_id uuid not null,
  id uuid not null,
  place int not null,
  text text not null,
  due_date date,
  done boolean not null default false,
  primary key (company_id, session_id, id),
  foreign key (company_id, session_id) references mentoring_sessions on delete cascade
);

call own_by_company('mentorships', 'mentoring_sessions', 'action_items');
