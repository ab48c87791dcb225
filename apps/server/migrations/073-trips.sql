create table trips (
  company_id uuid,
  request_id uuid primary key,
  destination text not null,
  advance bigint not null,
  foreign key (company_id, request_id) references requests on delete cascade
);

-- An expense claim, or with a trip, its settlement.
create table claims (
  company_id uuid,
  request_id uuid primary key,
  trip_id uuid,
  description text not null,
  receipts jsonb not null,
  spent bigint not null,
  per_diem bigint not null,
  advance bigint not null,
  -- The payroll period whose locked run settled it.
  paid_period text,
  foreign key (company_id, request_id) references requests on delete cascade,
  foreign key (company_id, trip_id) references requests on delete cascade
);
create index on claims (trip_id) where trip_id is not null;

call own_by_company('trips', 'claims');
