-- Calculating again deletes a run's payslips, and the foreign key looks for a payment of each. It cannot use a partial
-- index, so without this one it reads every payment for every payslip.
create index on payments (payslip_id);
