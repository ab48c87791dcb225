-- Clocks are nearly all of a log, and are found by their employee. The other entries have an index of their own, which
-- holds all that a filter or a search reads. An index row has room for 600 characters of any width.
alter table audit_entries add search_text text collate "C" generated always as (
  case when operation <> 'attendance.clock' then left(lower(
    actor_name || ' ' || coalesce((subject ->> 'id') || ' ' || (subject ->> 'en'), subject #>> '{}', '')), 600) end
) stored;

create index audit_entries_clocks on audit_entries (employee_id, at, company_id) include (id)
  where operation = 'attendance.clock';
create index audit_entries_changes on audit_entries (company_id, at, id, employee_id)
  include (operation, needs, search_text) where operation <> 'attendance.clock';
