create table overtime_requests (
  company_id uuid,
  request_id uuid primary key,
  start_time text not null,
  -- On the next day when it is not after the start.
  end_time text not null,
  break_minutes int not null,
  minutes int not null check (minutes > 0),
  foreign key (company_id, request_id) references requests on delete cascade
);

call own_by_company('overtime_requests');
