-- A movement before it counts: a draft, or one sent for approval. The movement that it becomes takes its id.
create table movement_proposals (
  company_id uuid,
  id uuid not null,
  employee_id uuid not null,
  details jsonb not null,
  -- What it would change, as worded when it was sent. Both are null for a draft.
  summary jsonb,
  request_id uuid unique,
  proposed_by text not null,
  revision int not null default 0,
  primary key (id, company_id),
  foreign key (company_id, employee_id) references employees on delete cascade,
  foreign key (company_id, request_id) references requests
);
create index on movement_proposals (employee_id, company_id);

alter table movements add foreign key (company_id, request_id) references requests;

call own_by_company('movement_proposals');
