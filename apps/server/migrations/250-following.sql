-- The document, often another company's, that this one was copied from for a transfer or a rehire.
alter table documents add column original_id uuid;

update documents copy set original_id = (
  select (array_agg(original.id))[1]
  from documents original
  join files on (files.id, files.company_id) = (original.file_id, original.company_id)
  where (original.employee_id, original.company_id) = (owner.previous_employee_id, owner.previous_company_id)
    and (original.uploaded_at, original.uploaded_by, original.kind) = (copy.uploaded_at, copy.uploaded_by, copy.kind)
    and (files.name, files.size) = (select name, size from files where (id, company_id) = (copy.file_id, copy.company_id))
  -- Of two that look alike, neither is taken: deleting one would otherwise delete the other's copy.
  having count(*) = 1)
from employees owner
where (owner.id, owner.company_id) = (copy.employee_id, copy.company_id) and owner.previous_employee_id is not null;

-- The last day whose movements the nightly job has dealt with.
alter table webhooks add column told_through date;
update webhooks set told_through = (now() at time zone 'Asia/Jakarta')::date - 1;
alter table webhooks alter column told_through set not null;
