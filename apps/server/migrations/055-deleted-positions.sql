-- A foreign key cannot tell a deleted position from a live one. This runs after that key has locked the position,
-- so a hire and a deletion at the same moment cannot both succeed.
create function refuse_deleted_positions() returns trigger language plpgsql as $$
begin
  if exists (select from positions where deleted_on is not null and id in (select to_position_id from recorded)) then
    raise foreign_key_violation using constraint = 'movements_live_position';
  end if;
  return null;
end $$;

create trigger live_position after insert on movements referencing new table as recorded
  for each statement execute function refuse_deleted_positions();
