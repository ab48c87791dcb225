create table payment_files (
  company_id uuid,
  id uuid not null,
  number int not null,
  run_id uuid not null,
  format text not null,
  debit_account text,
  transfer_date date not null,
  made_at timestamptz not null,
  made_by text not null,
  downloaded boolean not null default false,
  primary key (id, company_id),
  unique (company_id, number),
  foreign key (run_id, company_id) references payroll_runs
);

create table payments (
  company_id uuid,
  id uuid not null,
  file_id uuid not null,
  payslip_id uuid not null,
  employee_id uuid not null,
  -- As the file gives them.
  reference text not null,
  employee_number text not null,
  name text not null,
  bic text,
  account text,
  account_changed boolean not null,
  amount bigint not null check (amount > 0),
  -- Why the money did not go, after which another file may pay it.
  withdrawn text,
  primary key (id, company_id),
  foreign key (file_id, company_id) references payment_files,
  foreign key (payslip_id, company_id) references payslips,
  foreign key (company_id, employee_id) references employees
);
create index on payments (file_id);
create unique index payments_once on payments (payslip_id) where withdrawn is null;

create table bpjs_bills (
  company_id uuid references companies,
  period text not null,
  agency text not null,
  amount bigint not null,
  primary key (company_id, period, agency)
);

create table ledger_accounts (
  company_id uuid references companies,
  posting text not null,
  code text not null,
  name text not null,
  primary key (company_id, posting)
);

call own_by_company('payment_files', 'payments', 'bpjs_bills', 'ledger_accounts');
