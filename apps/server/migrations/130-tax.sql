create table tax_slips (
  company_id uuid,
  id uuid not null,
  employee_id uuid not null,
  year int not null,
  -- Null on an annual slip.
  month int,
  object_code text not null,
  version int not null,
  content jsonb not null,
  issued_on date not null,
  file_id uuid,
  -- Coretax assigns it after the upload.
  number text,
  primary key (id, company_id),
  unique nulls not distinct (employee_id, year, month, object_code, version),
  foreign key (company_id, employee_id) references employees,
  foreign key (company_id, file_id) references files
);
create index on tax_slips (company_id, year, month);

call own_by_company('tax_slips');

create function refuse_change_to_tax_slip() returns trigger language plpgsql as $$
begin
  raise check_violation using message = 'An issued tax slip cannot change';
end $$;

create trigger keep_issued
  before delete or update of employee_id, year, month, object_code, version, content, issued_on on tax_slips
  for each row execute function refuse_change_to_tax_slip();

create trigger keep_printed before update of file_id on tax_slips
  for each row when (old.file_id is not null) execute function refuse_change_to_tax_slip();
