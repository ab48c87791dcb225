-- A cancellation is a version too. A slip that is issued after one counts its corrections afresh.
alter table tax_slips add correction int, add cancel_reason text;
update tax_slips set correction = version;
alter table tax_slips alter correction set not null;

create trigger keep_status before update of correction, cancel_reason on tax_slips
  for each row execute function refuse_change_to_tax_slip();
