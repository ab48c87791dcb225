-- A company's own rows, laid over the shipped tables in date order. A later row cuts an earlier one short when read,
-- so removing it brings the earlier one back.
create table law_rows (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  table_name text not null,
  valid_from date not null,
  valid_to date check (valid_to >= valid_from),
  value jsonb not null,
  source text not null,
  provisional boolean not null default false,
  revision int not null default 0,
  primary key (company_id, id),
  unique (company_id, table_name, valid_from, provisional)
);

create table law_confirmations (
  company_id uuid references companies,
  year int not null,
  confirmed_on date not null,
  confirmed_by text not null,
  primary key (company_id, year)
);

call own_by_company('law_rows', 'law_confirmations');
