create table loans (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity,
  employee_id uuid not null,
  purpose text not null,
  principal bigint not null check (principal > 0),
  installment bigint not null check (installment > 0),
  granted_on date not null,
  first_period text not null,
  paused_from text,
  paused_to text,
  revision int not null default 0,
  primary key (id, company_id),
  foreign key (company_id, employee_id) references employees
);
create index on loans (company_id, employee_id);

-- The balance is the sum of the amounts. An entry is undone by its opposite, never edited.
create table loan_entries (
  company_id uuid,
  id uuid not null default gen_random_uuid(),
  sequence bigint generated always as identity,
  loan_id uuid not null,
  kind text not null,
  -- The run, the repayment or the entry undone: whatever must count only once.
  cause_id uuid not null,
  date date not null,
  period text,
  amount bigint not null,
  note text,
  primary key (id, company_id),
  constraint loan_entries_cause_key unique (loan_id, kind, cause_id, company_id),
  foreign key (loan_id, company_id) references loans on delete cascade
);
create index on loan_entries (company_id);

call own_by_company('loans', 'loan_entries');
