-- Ends the transaction unless something holds, so that the queries which were sent behind it never run.
create function expect(holds boolean) returns void language plpgsql as $$
begin
  if holds is not true then
    raise assert_failure using message = 'What the transaction counted on no longer holds';
  end if;
end $$;
