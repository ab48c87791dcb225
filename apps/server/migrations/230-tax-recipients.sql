alter table employees
  -- The treatments before tax_treatment, in order, each with its last month.
  add earlier_treatments jsonb not null default '[]',
  add has_second_employer boolean not null default false,
  add foreign_tin text,
  add tax_country text,
  add kitas_number text,
  add domicile_receipt text;

-- A change of treatment had no date until now, but the locked payslips show when it took effect.
-- A month whose salary is still to come takes the present treatment.
with closed as materialized (
  select company_id, max(period) as last from payroll_runs where status = 'locked' and kind = 'regular' group by company_id
), months as (
  select distinct on (employee_id, period) employee_id, period, recipient ->> 'treatment' as treatment
  from locked_payslips join closed using (company_id) where period <= last
  order by employee_id, period, lock_order desc
), placed as (
  -- A year has one annual slip. A month taxed otherwise amid its months becomes one of them, and awaits its correction.
  select months.*, tax_treatment, not is_annual and bool_or(is_annual) over (in_year order by period)
    and (bool_or(is_annual) over (in_year order by period desc) or tax_treatment in ('permanent', 'pensioner')
      and max(period) over (partition by employee_id) < left(period, 4) || '-12') as is_amid
  from months join employees on employees.id = employee_id,
    lateral (select treatment in ('permanent', 'pensioner') as is_annual) kind
  window in_year as (partition by employee_id, left(period, 4))
), followed as (
  select placed.*, lead(treatment, 1, tax_treatment) over (partition by employee_id order by period) as next
  from placed where not is_amid
), histories as (
  select employee_id, jsonb_agg(jsonb_build_object('treatment', treatment, 'until', period) order by period) as earlier
  from followed where treatment <> next group by employee_id
)
update employees set earlier_treatments = earlier from histories where id = employee_id;

-- It served only to find those dates.
drop index payslips_employee_id_idx1;
