create function local_date(at timestamptz, zone text) returns date language sql immutable parallel safe
  return ((at at time zone 'UTC') + interval '1 hour' * case zone when 'WIB' then 7 when 'WITA' then 8 else 9 end)::date;

-- The roles that a membership gives on a day. They are worked out on each request, so a change takes effect at once.
create function roles_on(membership memberships, day date) returns text[] language plpgsql stable as $$
begin
  if membership.employee_id is null then
    return membership.roles;
  end if;
  if (select end_date < day from employees where id = membership.employee_id) then
    return '{leaver}';
  end if;
  if exists (select from org_units where head_employee_id = membership.employee_id) or exists (
    select from employee_terms where manager_id = membership.employee_id and day between valid_from and valid_to
  ) then
    return '{employee,manager}' || array_remove(membership.roles, 'manager');
  end if;
  return '{employee}' || membership.roles;
end $$;

create table sign_in_policies (
  company_id uuid primary key references companies,
  admins_need_two_step boolean not null
);
call own_by_company('sign_in_policies');

-- Opens a company for the rest of the transaction, if the user is its member. One call saves a round trip per request.
create function enter_as_member(member uuid, company uuid, at timestamptz)
returns table (
  name text, employee_id uuid, roles text[], company_name text, group_id uuid, time_zone text, lacks_two_step boolean
) language plpgsql rows 1 as $$
begin
  perform set_config('app.company_id', company::text, true), set_config('app.user_id', '', true);
  select m.name, m.employee_id, roles_on(m, local_date(at, c.time_zone)), c.name, c.group_id, c.time_zone, false
  into name, employee_id, roles, company_name, group_id, time_zone, lacks_two_step
  from memberships m join companies c on c.id = m.company_id
  where m.user_id = member and m.company_id = company;
  if not found then
    perform set_config('app.company_id', '', true);
    return;
  end if;
  if roles && '{hrAdmin,payrollAdmin}' then
    lacks_two_step := exists (select from sign_in_policies where admins_need_two_step)
      and not exists (select from authenticators where user_id = member and confirmed_at is not null);
  end if;
  return next;
end $$;
