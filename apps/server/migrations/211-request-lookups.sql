-- The request's own dates, held to them by the key. A month's leave is then found without a look-up for each request.
alter table leave_requests add first_day date, add last_day date;
update leave_requests set first_day = from_date, last_day = to_date
from (select id, from_date, to_date from requests order by sequence offset 0) requests where requests.id = request_id;
create unique index on requests (id, from_date, to_date, company_id);
alter table leave_requests alter first_day set not null, alter last_day set not null,
  drop constraint leave_requests_company_id_request_id_fkey,
  add foreign key (request_id, first_day, last_day, company_id) references requests (id, from_date, to_date, company_id)
    on update cascade on delete cascade;
create index on leave_requests (last_day, first_day, company_id);

drop index requests_subject_company_id_to_date_idx;
create index on requests (subject, company_id, to_date, from_date);
create index on requests (status, company_id) where status not in ('pending', 'approved');
create index on requests (requester_id, employee_id, company_id);
create index on requests (updated_at, company_id);

-- Who approved or rejected a step, and so may go on reading the request.
create table request_deciders (
  company_id uuid,
  -- A user or an API key.
  actor_id uuid not null,
  request_id uuid not null,
  employee_id uuid,
  primary key (request_id, actor_id, company_id),
  foreign key (company_id, request_id) references requests on delete cascade
);
create index on request_deciders (actor_id, employee_id, company_id);

call own_by_company('request_deciders');

insert into request_deciders (company_id, actor_id, request_id, employee_id)
select distinct company_id, (entry ->> 'actorId')::uuid, id, employee_id
from requests, jsonb_array_elements(history) entry
where entry ->> 'action' in ('approved', 'rejected');

analyze leave_requests, request_deciders;
